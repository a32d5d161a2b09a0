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
 * Deletes the files of photos that were just removed from the state, once the
 * stored state no longer refers to them. A file that remains after a failure is
 * deleted at the next launch.
 */
export function deletePhotoFiles(photos) {
  return async (dispatch, getState, {persistence, services}) => {
    const [flush] = await Promise.allSettled([
      persistence.flushKeys('queue', 'drafts'),
    ]);
    if (flush.status === 'fulfilled') {
      await Promise.allSettled(
        photos.map(photo => services.photoFiles.deletePhoto(photo.fileName)),
      );
    }
  };
}

/** Deletes the files that no user's draft or queue entry refers to. Safe only at launch, when no capture is in progress. */
export function deleteUnreferencedPhotoFiles() {
  return async (dispatch, getState, {services}) => {
    const storedFileNames = await services.photoFiles
      .listFileNames()
      .catch(() => []);
    const referencedFileNames = new Set(listReferencedFileNames(getState()));
    await Promise.allSettled(
      storedFileNames
        .filter(fileName => !referencedFileNames.has(fileName))
        .map(fileName => services.photoFiles.deletePhoto(fileName)),
    );
  };
}
