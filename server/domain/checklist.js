export const CLEANING_GUIDELINE_FILL_PERCENT = 25;

/** The yes/no questions of a checklist row, each with the answer that is not a finding. */
export const COMPLIANT_ANSWERS = {
  accessible: true,
  lidOk: true,
  odour: false,
  recordsKept: true,
};

export const CHECKLIST_QUESTIONS = Object.keys(COMPLIANT_ANSWERS);

export function isOverFillGuideline(fillPct) {
  return fillPct >= CLEANING_GUIDELINE_FILL_PERCENT;
}

/** Returns the names of a complete row's fields that are findings. */
export function listFindings(row) {
  const findings = CHECKLIST_QUESTIONS.filter(
    question => row[question] !== COMPLIANT_ANSWERS[question],
  );
  return isOverFillGuideline(row.fillPct) ? [...findings, 'fillPct'] : findings;
}
