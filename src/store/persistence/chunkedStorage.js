// Android cannot read back a value over about 2 MB. A UTF-16 code unit takes at
// most 3 bytes in UTF-8, so a chunk of this length stays under 1 MB.
export const MAX_CHUNK_LENGTH = 300000;

const NO_CHUNKS = {generation: 0, chunkCount: 0};

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    const end = text.codePointAt(limit - 1) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function listChunkKeys(key, {generation, chunkCount}) {
  return Array.from(
    {length: chunkCount},
    (_, index) => `${key}:${generation}:${index}`,
  );
}

/**
 * Stores objects of any size as JSON. `key` holds a small object itself, or
 * `{chunks: {generation, chunkCount}}` for a large one. A write puts its chunks
 * in the unused one of two generations and sets `key` last, so an interrupted
 * write leaves the previous object whole. Calls for one key must not overlap.
 *
 * @param {import('../../services/types').KeyValueStorage} storage
 */
export function createChunkedStorage(storage) {
  const chunksByKey = new Map();

  async function readObject(key) {
    const stored = JSON.parse(await storage.getItem(key));
    if (!stored?.chunks) {
      return stored;
    }
    chunksByKey.set(key, stored.chunks);
    const texts = await Promise.all(
      listChunkKeys(key, stored.chunks).map(chunkKey =>
        storage.getItem(chunkKey),
      ),
    );
    if (texts.includes(null)) {
      throw new Error(
        `Chunk ${texts.indexOf(null)} of key "${key}" is missing`,
      );
    }
    return JSON.parse(texts.join(''));
  }

  // Nothing reads these chunks, so a failed removal is not an error.
  function removeChunks(key, chunks) {
    return Promise.allSettled(
      listChunkKeys(key, chunks).map(chunkKey => storage.removeItem(chunkKey)),
    );
  }

  async function writeChunks(key, json, generation) {
    const texts = splitIntoChunks(json);
    const chunks = {generation, chunkCount: texts.length};
    try {
      for (const [index, chunkKey] of listChunkKeys(key, chunks).entries()) {
        await storage.setItem(chunkKey, texts[index]);
      }
    } catch (error) {
      // On a full disk, partial chunks would occupy the space that a save needs.
      await removeChunks(key, chunks);
      throw error;
    }
    await storage.setItem(key, JSON.stringify({chunks}));
    chunksByKey.set(key, chunks);
  }

  async function writeObject(key, object) {
    const json = JSON.stringify(object);
    const previousChunks = chunksByKey.get(key) ?? NO_CHUNKS;
    if (json.length > MAX_CHUNK_LENGTH) {
      await writeChunks(key, json, 1 - previousChunks.generation);
    } else {
      await storage.setItem(key, json);
      chunksByKey.delete(key);
    }
    await removeChunks(key, previousChunks);
  }

  return {readObject, writeObject};
}
