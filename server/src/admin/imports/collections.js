/** Returns a Map from each item's key to the last item with that key. */
export function indexBy(items, getKey) {
  return new Map(items.map(item => [getKey(item), item]));
}

/** Returns a Map from each key to its items. Node 20 has no Map.groupBy. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}
