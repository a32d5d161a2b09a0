import {sendPhoto} from '../api/files';
import {selectQueueEntries, selectQueueEntry} from '../store/selectors/queue';
import {
  selectInterruptedPhotoId,
  setInterruptedPhotoId,
} from '../store/slices/connection';
import {updateEntryPhoto} from '../store/slices/queue';
import {selectUserId} from '../store/slices/session';
import {AppError, isRefusal, serializeError} from '../utils/errors';
import {isEntryComplete, removeEntryIfComplete} from './removeEntry';

// One attempt and five retries. Only a 500 uses one: no connection, a captive
// portal, 429 and 503 say nothing about the photo.
const MAX_ATTEMPT_COUNT = 6;

function getChangesAfterFailure(photo, error) {
  if (error.code === 'photo_file_missing') {
    return {status: 'failed', error};
  }
  const serverErrorCount =
    photo.serverErrorCount + (error.status === 500 ? 1 : 0);
  if (isRefusal(error) || serverErrorCount >= MAX_ATTEMPT_COUNT) {
    return {
      status: 'failed',
      error: {...error, code: 'photo_upload_failed'},
      serverErrorCount,
    };
  }
  return {serverErrorCount};
}

function sendPhotoFile(entryId, photo) {
  return async (dispatch, getState, {client, services}) => {
    const uploadPart = await services.photoFiles
      .createUploadPart(photo.fileName)
      .catch(() => null);
    if (!selectQueueEntry(getState(), entryId)) {
      throw new AppError('request_aborted', {
        message: `Entry ${entryId} is not in the signed-in user's queue`,
      });
    }
    if (!uploadPart) {
      throw new AppError('photo_file_missing', {
        message: `File "${photo.fileName}" is missing, empty or unreadable`,
      });
    }
    await sendPhoto(client, photo.id, uploadPart);
  };
}

function uploadPhoto({userId, entryId, photo}) {
  return async dispatch => {
    const reference = {userId, entryId, photoId: photo.id};
    try {
      await dispatch(sendPhotoFile(entryId, photo));
      dispatch(updateEntryPhoto({...reference, changes: {status: 'sent'}}));
      return {isBlocking: false};
    } catch (thrown) {
      const error = serializeError(thrown);
      const changes = getChangesAfterFailure(photo, error);
      dispatch(updateEntryPhoto({...reference, changes}));
      return {isBlocking: changes.status !== 'failed' && error.status !== 500};
    }
  };
}

function selectSentEntries(state) {
  return selectQueueEntries(state).filter(entry => entry.status === 'sent');
}

// A pass begins after the photo that ended the previous one, so that a photo
// which always times out, or which a proxy refuses, does not block the others.
function selectWaitingUploads(state) {
  const userId = selectUserId(state);
  const uploads = selectSentEntries(state).flatMap(entry =>
    entry.photos
      .filter(photo => photo.status === 'waiting')
      .map(photo => ({userId, entryId: entry.id, photo})),
  );
  const interruptedPhotoId = selectInterruptedPhotoId(state);
  const startIndex =
    uploads.findIndex(({photo}) => photo.id === interruptedPhotoId) + 1;
  return [...uploads.slice(startIndex), ...uploads.slice(0, startIndex)];
}

/** Tries each waiting photo of the user's sent records once, until one blocks the rest. */
export function uploadWaitingPhotos() {
  return async (dispatch, getState) => {
    // A kill or sign-out can come between an entry's last upload and its removal.
    for (const entry of selectSentEntries(getState())) {
      await dispatch(removeEntryIfComplete(entry.id));
    }

    for (const upload of selectWaitingUploads(getState())) {
      const {isBlocking} = await dispatch(uploadPhoto(upload));
      if (isBlocking) {
        dispatch(setInterruptedPhotoId(upload.photo.id));
        break;
      }
      await dispatch(removeEntryIfComplete(upload.entryId));
    }
    return {
      shouldRetry:
        selectWaitingUploads(getState()).length > 0 ||
        selectSentEntries(getState()).some(isEntryComplete),
    };
  };
}
