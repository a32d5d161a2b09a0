const FORMULA = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE = /^\d[\d.,:/%-]*(e\+?\d+)?$/i;
// Excel displays and saves an integer of up to 11 digits unchanged.
const SHORT_INTEGER = /^(0|[1-9]\d{0,10})$/;

function isConvertedBySpreadsheet(text) {
  const content = text.replace(/^'+/, '');
  return (
    FORMULA.test(content) ||
    (NUMBER_OR_DATE.test(content) && !SHORT_INTEGER.test(content))
  );
}

/**
 * Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula
 * or convert to a number or date, such as `=A1`, `0412` and `1-2`.
 */
export function escapeSpreadsheetText(text) {
  return isConvertedBySpreadsheet(text) ? `'${text}` : text;
}

/** The inverse of escapeSpreadsheetText. */
export function unescapeSpreadsheetText(text) {
  return text.startsWith("'") && isConvertedBySpreadsheet(text)
    ? text.slice(1)
    : text;
}
