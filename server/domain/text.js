// Arabic-Indic digits start at U+0660 and Extended Arabic-Indic digits at
// U+06F0, so the low four bits of each code point are the digit's value.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]|\u0640/gu;

/** Returns true for null, undefined and strings that hold only white space. */
export function isBlank(text) {
  return (text ?? '').trim() === '';
}

/** Replaces Arabic-Indic digits with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(ARABIC_DIGITS, digit => digit.charCodeAt(0) % 16);
}

/**
 * Returns the comparison key of a plate, tag id, ticket number or search term.
 * The key ignores case, accents, separators and digit script.
 */
export function normalizeIdentifier(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(NON_ALPHANUMERIC, '')
    .toUpperCase();
}

/** Returns the stored form of a user name: trimmed and in lower case. */
export function normalizeUsername(username) {
  return username.trim().normalize('NFC').toLowerCase();
}
