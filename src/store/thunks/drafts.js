import {v4 as createUuid} from 'uuid';
import {AppError} from '../../utils/errors';
import {selectDraft} from '../selectors/drafts';
import {
  addDraftPhoto,
  removeDraft,
  removeDraftPhoto,
  setDraftValues,
} from '../slices/drafts';
import {requireUser, selectUserId} from '../slices/session';
import {releasePhotoFiles} from './photoFiles';

/** Sets form values and resolves when the draft is on disk. */
export function saveDraftValues(initialDraft, values) {
  return async (dispatch, getState, {persistence}) => {
    const userId = requireUser(getState()).id;
    dispatch(setDraftValues({userId, initialDraft, values}));
    await persistence.flushKeys('drafts');
  };
}

/** Moves a captured or picked image into permanent storage and resolves when the draft is on disk. */
export function saveDraftPhoto(initialDraft, {sourceUri, kind}) {
  return async (dispatch, getState, {persistence, services}) => {
    const userId = requireUser(getState()).id;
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
    return dispatch(releasePhotoFiles([photo]));
  };
}

export function discardDraft(draftKey) {
  return (dispatch, getState) => {
    const photos = selectDraft(getState(), draftKey)?.photos ?? [];
    dispatch(removeDraft({userId: selectUserId(getState()), draftKey}));
    return dispatch(releasePhotoFiles(photos));
  };
}
