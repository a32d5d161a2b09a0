import {del, entries, set} from 'idb-keyval';

/** A Map whose `set` and `delete` resolve once IndexedDB has the change. */
function createBrowserStore(name, initialEntries) {
  const values = new Map(initialEntries);
  return {
    get: key => values.get(key),
    has: key => values.has(key),
    keys: () => values.keys(),
    entries: () => values.entries(),
    set(key, value) {
      values.set(key, value);
      return set([name, key], value);
    },
    delete(key) {
      values.delete(key);
      return del([name, key]);
    },
  };
}

/** Resolves with a `getStore` function whose stores survive a page reload. */
export async function loadBrowserStores() {
  const storedEntries = await entries();
  return name =>
    createBrowserStore(
      name,
      storedEntries
        .filter(([[storeName]]) => storeName === name)
        .map(([[, key], value]) => [key, value]),
    );
}
