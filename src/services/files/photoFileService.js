import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import {buildFilePath, convertToFileUri} from './filePaths';

// iOS changes DocumentDirectoryPath on app update, so callers persist file names only.
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const MAX_DIMENSION_PX = 1600;
const JPEG_QUALITY = 80;
const MIN_FREE_BYTES = 50_000_000;

/** @type {import('../types').PhotoFileService} */
export const photoFileService = {
  async storePhoto(sourceUri, fileName) {
    const resizedImage = await resizePhoto(sourceUri);
    await mkdir(PHOTO_DIRECTORY);
    await moveFile(resizedImage.path, getPhotoPath(fileName));
    // The photo is stored at this point, and the OS clears temporary files.
    await unlink(sourceUri).catch(() => {});
  },

  async hasFreeSpace() {
    const {freeSpace} = await getFSInfo();
    return freeSpace >= MIN_FREE_BYTES;
  },

  getPhotoUri: fileName => convertToFileUri(getPhotoPath(fileName)),

  async createUploadPart(fileName) {
    const path = getPhotoPath(fileName);
    const hasContent = (await exists(path)) && (await stat(path)).size > 0;
    return hasContent
      ? {uri: convertToFileUri(path), name: fileName, type: 'image/jpeg'}
      : null;
  },

  async deletePhoto(fileName) {
    const path = getPhotoPath(fileName);
    try {
      await unlink(path);
    } catch (error) {
      if (await exists(path)) {
        throw error;
      }
    }
  },

  async listFileNames() {
    return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
  },
};

function getPhotoPath(fileName) {
  return buildFilePath(PHOTO_DIRECTORY, fileName);
}

function resizePhoto(sourceUri) {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepMetadata = false;
  return ImageResizer.createResizedImage(
    sourceUri,
    MAX_DIMENSION_PX,
    MAX_DIMENSION_PX,
    'JPEG',
    JPEG_QUALITY,
    rotationDegrees,
    outputDirectory,
    keepMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
}
