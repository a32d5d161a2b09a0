const EMPTY_BLOB = new Blob([]);

export function createFakePhotoFiles({store}) {
  // Object URLs stand in for file paths: they stop working when the document
  // directory moves, and with every page load.
  const urisByBlob = new Map();
  let isDiskFull = false;

  return {
    photoFiles: {
      async storePhoto(sourceUri, fileName) {
        const source = await fetch(sourceUri);
        const blob = await source.blob();
        if (isDiskFull) {
          throw new Error(`ENOSPC: no space left on device for "${fileName}"`);
        }
        if (store.has(fileName)) {
          throw new Error(`EEXIST: file "${fileName}" already exists`);
        }
        await store.set(fileName, blob);
      },
      hasFreeSpace: async () => !isDiskFull,
      getPhotoUri(fileName) {
        const blob = store.get(fileName) ?? EMPTY_BLOB;
        if (!urisByBlob.has(blob)) {
          urisByBlob.set(blob, URL.createObjectURL(blob));
        }
        return urisByBlob.get(blob);
      },
      async createUploadPart(fileName) {
        const blob = store.get(fileName) ?? EMPTY_BLOB;
        return blob.size > 0
          ? new File([blob], fileName, {type: 'image/jpeg'})
          : null;
      },
      async deletePhoto(fileName) {
        await store.delete(fileName);
      },
      listFileNames: async () => [...store.keys()],
    },
    controls: {
      deleteFile: fileName => store.delete(fileName),
      truncateFile: fileName => store.set(fileName, EMPTY_BLOB),
      moveDocumentDirectory() {
        urisByBlob.forEach(uri => URL.revokeObjectURL(uri));
        urisByBlob.clear();
      },
      setDiskFull(isFull) {
        isDiskFull = isFull;
      },
    },
  };
}
