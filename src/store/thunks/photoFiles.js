function listReferencedFileNames({drafts, queue}) {
  const allDrafts = Object.values(drafts.draftsByUserId).flatMap(draftsByKey =>
    Object.values(draftsByKey),
  );
  const allEntries = Object.values(queue.entriesByUserId).flat();
  return [...allDrafts, ...allEntries].flatMap(({photos}) =>
    photos.map(photo => photo.fileName),
  );
}

/**
 * Deletes each file of `photos` that no draft or queue entry of any user refers
 * to, in memory or on disk. A file that remains after a failure is deleted at
 * the next launch.
 */
export function releasePhotoFiles(photos) {
  return async (dispatch, getState, {persistence, services}) => {
    const referencedFileNames = new Set(listReferencedFileNames(getState()));
    const [flush] = await Promise.allSettled([
      persistence.flushKeys('queue', 'drafts'),
    ]);
    if (flush.status === 'fulfilled') {
      await Promise.allSettled(
        photos
          .filter(photo => !referencedFileNames.has(photo.fileName))
          .map(photo => services.photoFiles.deletePhoto(photo.fileName)),
      );
    }
  };
}

/** Safe only at launch, when no capture is in progress. */
export function deleteUnreferencedPhotoFiles() {
  return async (dispatch, getState, {services}) => {
    const fileNames = await services.photoFiles.listFileNames().catch(() => []);
    await dispatch(releasePhotoFiles(fileNames.map(fileName => ({fileName}))));
  };
}
