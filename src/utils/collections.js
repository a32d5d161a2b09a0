export function compareValues(a, b) {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

/** Returns a copy in ascending order. `getNumber` runs once per item and may return an infinity. */
export function sortByNumber(items, getNumber) {
  const numbers = items.map(item => getNumber(item));
  return items
    .map((_, index) => index)
    .sort((a, b) => numbers[a] - numbers[b] || 0)
    .map(index => items[index]);
}

export function sortByEarliest(items, getTimestamp) {
  return sortByNumber(items, item => Date.parse(getTimestamp(item)));
}

export function sortByLatest(items, getTimestamp) {
  return sortByNumber(items, item => -Date.parse(getTimestamp(item)));
}

/** Returns a Map from each key to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first record of each id. */
export function uniqueById(records) {
  return [...groupBy(records, record => record.id).values()].map(
    ([first]) => first,
  );
}
