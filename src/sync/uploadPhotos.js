import {sendPhoto} from '../api/files';
import {selectQueueEntries, selectQueueEntry} from '../store/selectors/queue';
import {updateEntryPhoto} from '../store/slices/queue';
import {selectUserId} from '../store/slices/session';
import {AppError, isRefusal, serializeError} from '../utils/errors';
import {removeEntryIfComplete} from './removeEntry';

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

function listWaitingPhotos(entry) {
  return entry.photos.filter(photo => photo.status === 'waiting');
}

/** Tries each waiting photo of the user's sent records once. */
export function uploadWaitingPhotos() {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const listSentEntries = () =>
      selectQueueEntries(getState()).filter(entry => entry.status === 'sent');

    for (const entry of listSentEntries()) {
      for (const photo of listWaitingPhotos(entry)) {
        const {isBlocking} = await dispatch(
          uploadPhoto({userId, entryId: entry.id, photo}),
        );
        if (isBlocking) {
          return {shouldRetry: true};
        }
      }
      await dispatch(removeEntryIfComplete(entry.id));
    }
    return {
      shouldRetry: listSentEntries().flatMap(listWaitingPhotos).length > 0,
    };
  };
}
