import {readPhotoFile} from '../photos/storage.js';

async function readDataUrl(photoDirectory, photoId) {
  const content = await readPhotoFile(photoDirectory, photoId, 'thumbnail');
  return content && `data:image/jpeg;base64,${content.toString('base64')}`;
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
