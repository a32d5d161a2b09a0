const FILE_SCHEME = 'file://';
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%]+/g;

export function convertToFileUri(path) {
  return path.startsWith(FILE_SCHEME) ? path : `${FILE_SCHEME}${path}`;
}

/** Replaces the characters of `fileName` that are reserved in a path or URI. */
export function buildFilePath(directory, fileName) {
  return `${directory}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
}
