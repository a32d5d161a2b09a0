import {readFile} from 'node:fs/promises';
import {getPhotoPath} from '../photos/storage.js';

async function readDataUrl(photoDirectory, photoId) {
  try {
    const filePath = getPhotoPath(photoDirectory, photoId, 'thumbnail');
    return `data:image/jpeg;base64,${await readFile(filePath, 'base64')}`;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/**
 * Adds the thumbnail's `dataUrl` to each photo. It is null for a photo that is
 * not received or whose file is missing, so one lost file blocks no document.
 */
export async function addThumbnails(photos, photoDirectory) {
  const results = [];
  for (const photo of photos) {
    const dataUrl = photo.isReceived
      ? await readDataUrl(photoDirectory, photo.id)
      : null;
    results.push({...photo, dataUrl});
  }
  return results;
}
