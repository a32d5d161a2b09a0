import {mkdir, open, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** @param {'full' | 'thumbnail'} size */
export function getPhotoPath(photoDirectory, photoId, size) {
  return path.join(
    photoDirectory,
    photoId.slice(0, 2),
    `${photoId}.${size}.jpg`,
  );
}

/** Returns the JPEG, or null when its file is missing. */
export async function readPhotoFile(photoDirectory, photoId, size) {
  try {
    return await readFile(getPhotoPath(photoDirectory, photoId, size));
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

// Makes a rename durable. Windows cannot sync a directory.
async function syncDirectory(directory) {
  if (process.platform !== 'win32') {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}

async function writeFileAtomically(filePath, content) {
  const directory = path.dirname(filePath);
  const temporaryPath = `${filePath}.tmp`;
  await mkdir(directory, {recursive: true});
  await writeFile(temporaryPath, content, {flush: true});
  await rename(temporaryPath, filePath);
  await syncDirectory(directory);
}

/**
 * The caller holds the photo's row lock. The temporary path can therefore be
 * fixed, and a retry overwrites what a killed process left there.
 */
export async function writePhotoFiles(photoDirectory, photoId, contentBySize) {
  for (const [size, content] of Object.entries(contentBySize)) {
    await writeFileAtomically(
      getPhotoPath(photoDirectory, photoId, size),
      content,
    );
  }
}
