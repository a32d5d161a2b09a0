import {v4 as createUuid} from 'uuid';
import {AppError} from '../../utils/errors';
import {selectDraft} from '../selectors/drafts';
import {
  addDraftPhoto,
  removeDraft,
  removeDraftPhoto,
  setDraftValues,
} from '../slices/drafts';
import {selectUserId} from '../slices/session';
import {deletePhotoFiles} from './photoFiles';

/** Sets form values and resolves when the draft is on disk. */
export function saveDraftValues(initialDraft, values) {
  return (dispatch, getState, {persistence}) => {
    dispatch(
      setDraftValues({userId: selectUserId(getState()), initialDraft, values}),
    );
    return persistence.flushKeys('drafts');
  };
}

/** Moves a captured or picked image into permanent storage and resolves when the draft is on disk. */
export function saveDraftPhoto(initialDraft, {sourceUri, kind}) {
  return async (dispatch, getState, {persistence, services}) => {
    const userId = selectUserId(getState());
    const id = createUuid();
    const photo = {id, kind, fileName: `${id}.jpg`};
    try {
      await services.photoFiles.storePhoto(sourceUri, photo.fileName);
    } catch (cause) {
      throw new AppError('photo_not_stored', {
        message: `Cannot store "${photo.fileName}": ${cause.message}`,
        cause,
      });
    }
    dispatch(addDraftPhoto({userId, initialDraft, photo}));
    await persistence.flushKeys('drafts');
  };
}

export function discardDraftPhoto(draftKey, photo) {
  return (dispatch, getState) => {
    dispatch(
      removeDraftPhoto({
        userId: selectUserId(getState()),
        draftKey,
        photoId: photo.id,
      }),
    );
    return dispatch(deletePhotoFiles([photo]));
  };
}

export function discardDraft(draftKey) {
  return (dispatch, getState) => {
    const photos = selectDraft(getState(), draftKey)?.photos ?? [];
    dispatch(removeDraft({userId: selectUserId(getState()), draftKey}));
    return dispatch(deletePhotoFiles(photos));
  };
}
