import {groupBy} from '../imports/collections.js';

const MAX_LINES_PER_CAUSE = 20;
// The numbers and quoted values by which messages with one cause differ.
const MESSAGE_PARAMETERS = /\d+|"[^"]*"/g;

function getCause({column, message}) {
  return `${column} ${message.replace(MESSAGE_PARAMETERS, '')}`;
}

function formatRowMessage({rowNumber, column, value, message}) {
  const location = [
    `row ${rowNumber}`,
    column && `column ${column}`,
    value && `value ${JSON.stringify(value)}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${message}`;
}

/** Formats ascending row numbers as `4-9, 12`. */
function formatRowRanges(rowNumbers) {
  const ranges = [];
  for (const rowNumber of rowNumbers) {
    if (ranges.at(-1)?.last === rowNumber - 1) {
      ranges.at(-1).last = rowNumber;
    } else {
      ranges.push({first: rowNumber, last: rowNumber});
    }
  }
  return ranges
    .map(({first, last}) => (first === last ? first : `${first}-${last}`))
    .join(', ');
}

/**
 * Prints ImportRowMessages to standard error, grouped by cause, so that a fault
 * in every row does not hide a fault in one.
 */
export function printRowMessages(prefix, messages) {
  for (const group of groupBy(messages, getCause).values()) {
    for (const message of group.slice(0, MAX_LINES_PER_CAUSE)) {
      console.error(`${prefix}: ${formatRowMessage(message)}`);
    }
    const otherRowNumbers = group
      .slice(MAX_LINES_PER_CAUSE)
      .map(({rowNumber}) => rowNumber);
    if (otherRowNumbers.length > 0) {
      console.error(
        `${prefix}: likewise in rows ${formatRowRanges(otherRowNumbers)}`,
      );
    }
  }
}
