import {createChunkedStorage, MAX_CHUNK_LENGTH} from './chunkedStorage';

const SMALL_OBJECT = {text: 'small'};

/** Returns an object whose JSON takes three chunks. */
function buildLargeObject(character) {
  return {text: character.repeat(2.5 * MAX_CHUNK_LENGTH)};
}

/** Opens `items` as one launch does. Like a phone, it stores text as UTF-8. */
function openStorage(items, handleWrite = () => {}) {
  let writeIndex = 0;
  return createChunkedStorage({
    getItem: async key => items.get(key)?.toString() ?? null,
    removeItem: async key => items.delete(key),
    async setItem(key, value) {
      await handleWrite(writeIndex++);
      items.set(key, Buffer.from(value));
    },
  });
}

async function storeObject(object) {
  const items = new Map();
  await openStorage(items).writeObject('cache', object);
  return items;
}

function readStoredObject(items) {
  return openStorage(items).readObject('cache');
}

/** Replaces the stored object; the call of setItem at `haltIndex` never returns. */
function interruptWrite(items, object, haltIndex) {
  return new Promise(resolve => {
    const storage = openStorage(
      items,
      index => index === haltIndex && new Promise(() => resolve()),
    );
    storage
      .readObject('cache')
      .then(() => storage.writeObject('cache', object));
  });
}

test('reads null for a key that was never written', async () => {
  expect(await readStoredObject(new Map())).toBeNull();
});

test.each([
  [MAX_CHUNK_LENGTH, 1],
  [MAX_CHUNK_LENGTH + 1, 3],
  [2 * MAX_CHUNK_LENGTH, 3],
])(
  'reads back %i characters of JSON from %i items',
  async (length, itemCount) => {
    const object = {text: 'a'.repeat(length - '{"text":""}'.length)};

    const items = await storeObject(object);

    expect(items.size).toBe(itemCount);
    expect(await readStoredObject(items)).toEqual(object);
  },
);

test('writes no value over 1 MB for text of three-byte characters', async () => {
  const items = await storeObject(buildLargeObject('語'));

  const byteCounts = [...items.values()].map(bytes => bytes.length);
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test.each(['', 'a'])(
  'keeps a surrogate pair whole at a chunk boundary after the prefix "%s"',
  async prefix => {
    const object = {text: prefix + '🛢'.repeat(MAX_CHUNK_LENGTH)};

    expect(await readStoredObject(await storeObject(object))).toEqual(object);
  },
);

describe.each([
  ['small', SMALL_OBJECT],
  ['chunked', buildLargeObject('a')],
])('over a %s object', (_, previousObject) => {
  test.each([0, 1, 2, 3])(
    'keeps the previous object when a write halts at item %i',
    async haltIndex => {
      const items = await storeObject(previousObject);

      await interruptWrite(items, buildLargeObject('b'), haltIndex);

      expect(await readStoredObject(items)).toEqual(previousObject);
    },
  );

  test('leaves no partial chunk when the disk fills during a write', async () => {
    const items = await storeObject(previousObject);
    const previousKeys = [...items.keys()];
    const storage = openStorage(
      items,
      index => index === 2 && Promise.reject(new Error('ENOSPC')),
    );
    await storage.readObject('cache');

    await expect(
      storage.writeObject('cache', buildLargeObject('b')),
    ).rejects.toThrow('ENOSPC');

    expect([...items.keys()]).toEqual(previousKeys);
    expect(await readStoredObject(items)).toEqual(previousObject);
  });
});

test.each([
  ['small', SMALL_OBJECT, 1],
  ['chunked', buildLargeObject('b'), 4],
])(
  'removes the previous chunks after writing a %s object',
  async (_, object, itemCount) => {
    const items = await storeObject(buildLargeObject('a'));
    const storage = openStorage(items);
    await storage.readObject('cache');

    await storage.writeObject('cache', object);

    expect(items.size).toBe(itemCount);
    expect(await readStoredObject(items)).toEqual(object);
  },
);

test('rejects a read when a chunk is missing', async () => {
  const items = await storeObject(buildLargeObject('a'));
  items.delete('cache:1:1');

  await expect(readStoredObject(items)).rejects.toThrow(
    'Chunk 1 of key "cache" is missing',
  );
});
