// Android writes a larger value but cannot read it back.
const MAX_READ_BYTES = 2 * 1024 * 1024;

export function createFakeStorage({store}) {
  let readDelayMs = 0;
  let failingReadPattern = null;
  let isDiskFull = false;

  return {
    storage: {
      async getItem(key) {
        if (readDelayMs > 0) {
          await new Promise(resolve => setTimeout(resolve, readDelayMs));
        }
        if (failingReadPattern?.test(key)) {
          throw new Error(`Disk I/O error reading key "${key}"`);
        }
        const value = store.get(key) ?? null;
        if (new Blob([value]).size > MAX_READ_BYTES) {
          throw new Error(`Row too big to fit into CursorWindow: key "${key}"`);
        }
        return value;
      },
      async setItem(key, value) {
        if (isDiskFull) {
          throw new Error(`Database or disk is full writing key "${key}"`);
        }
        await store.set(key, value);
      },
      async removeItem(key) {
        await store.delete(key);
      },
    },
    controls: {
      getItems: () => Object.fromEntries(store.entries()),
      setReadDelay(delayMs) {
        readDelayMs = delayMs;
      },
      setReadsFailing(isFailing, keyPattern = /./) {
        failingReadPattern = isFailing ? keyPattern : null;
      },
      setWritesFailing(isFailing) {
        isDiskFull = isFailing;
      },
    },
  };
}
