import {
  CHECKLIST_QUESTIONS,
  normalizeDigits,
  validateInspection,
} from '@trapline/domain';
import {v4 as createUuid} from 'uuid';
import {i18n} from '../../languages/i18n';
import {uniqueById} from '../../utils/collections';

const UNREGISTERED_TRAP_KEY = 'unregistered';

/**
 * `values.answersByTrap` holds the yes/no answers and `fillText` of each trap that the inspector has begun.
 *
 * @returns {import('../../store/slices/drafts').Draft}
 */
export function createInspectionDraft({entity, traps}) {
  return {
    key: `inspection:${entity.id}`,
    id: createUuid(),
    type: 'inspection',
    context: {entity, traps},
    values: {answersByTrap: {}, result: null, remarks: '', followUpDate: null},
    photos: [],
  };
}

/** Returns the typed fill level as an integer from 0 to 100, or null. */
export function parseFillPercent(text = '') {
  const digits = normalizeDigits(text).trim();
  return /^\d{1,3}$/.test(digits) && Number(digits) <= 100
    ? Number(digits)
    : null;
}

function buildChecklistRow(trap, {fillText, ...answers} = {}) {
  const fillPct = parseFillPercent(fillText);
  const isComplete =
    fillPct !== null &&
    CHECKLIST_QUESTIONS.every(question => question in answers);
  return isComplete
    ? {
        trapId: trap?.id ?? null,
        trapLabel: trap?.label ?? null,
        ...answers,
        fillPct,
      }
    : null;
}

/**
 * Returns one item per trap, or one with no trap for an entity that has none.
 * `row` is null until the item's answers are complete.
 *
 * @param {object[]} currentTraps Adds the traps registered since the draft began.
 */
export function listChecklistItems({context, values}, currentTraps) {
  const traps = uniqueById([...context.traps, ...currentTraps]);
  const isUnregistered =
    traps.length === 0 ||
    values.answersByTrap[UNREGISTERED_TRAP_KEY] !== undefined;
  return (isUnregistered ? [null] : traps).map(trap => {
    const key = trap?.id ?? UNREGISTERED_TRAP_KEY;
    const answers = values.answersByTrap[key];
    return {key, trap, answers, row: buildChecklistRow(trap, answers)};
  });
}

/** Returns the message of each invalid field, and of each unfinished checklist item under its key. */
export function validateInspectionDraft(values, items, today) {
  const begunItems = items.filter(item => item.answers);
  const errorCodes = validateInspection(
    {...values, checklist: begunItems},
    today,
  );
  return {
    ...Object.fromEntries(
      Object.entries(errorCodes).map(([field, code]) => [
        field,
        i18n.t(`errors.${code}`),
      ]),
    ),
    ...Object.fromEntries(
      begunItems
        .filter(item => !item.row)
        .map(item => [item.key, i18n.t('inspection.rowIncomplete')]),
    ),
    result: !values.result && i18n.t('inspection.resultRequired'),
  };
}
