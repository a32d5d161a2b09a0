import {hash} from 'node:crypto';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {requireRecord} from '../../validation.js';
import {insertAuditEvent} from '../audit/queries.js';
import {encodePhoto} from './images.js';
import {
  findAuthorPhoto,
  insertPhotos,
  lockAuthorPhoto,
  updatePhoto,
} from './queries.js';
import {writePhotoFiles} from './storage.js';

/** Reserves the photo ids of a job or inspection for `user` to upload later. */
export async function declarePhotos(
  tx,
  {user, jobId, inspectionId, photos = []},
) {
  if (photos.length === 0) {
    return;
  }
  const insertedCount = await insertPhotos(
    tx,
    photos.map(({id, kind}, sortIndex) => ({
      id,
      kind,
      sortIndex,
      jobId,
      inspectionId,
      authorId: user.id,
    })),
  );
  if (insertedCount < photos.length) {
    throw new ApiError(
      'id_conflict',
      'photos holds an id that is repeated or belongs to another record',
    );
  }
}

function assertSameContent(photo, contentHash) {
  if (photo.contentHash !== contentHash) {
    throw new ApiError(
      'id_conflict',
      `Photo ${photo.id} was uploaded with other content`,
    );
  }
}

export async function uploadPhoto(
  db,
  {user, photoId, content, photoDirectory, now},
) {
  const photo = await findAuthorPhoto(db, user.id, photoId);
  requireRecord(photo, 'Photo', photoId);
  const record = {id: photo.id, kind: photo.kind, isReceived: true};
  const contentHash = hash('sha256', content);
  if (photo.contentHash) {
    assertSameContent(photo, contentHash);
    return {record, isCreated: false};
  }

  // Encoding is slow, so it precedes the transaction and its row lock.
  const contentBySize = await encodePhoto(content);
  return runTransaction(db, async tx => {
    const lockedPhoto = await lockAuthorPhoto(tx, user.id, photoId);
    if (lockedPhoto.contentHash) {
      assertSameContent(lockedPhoto, contentHash);
      return {record, isCreated: false};
    }
    await writePhotoFiles(photoDirectory, photoId, contentBySize);
    await updatePhoto(tx, photoId, {contentHash, receivedAt: now});
    await insertAuditEvent(tx, {
      userId: user.id,
      action: 'photo_received',
      recordId: photoId,
      now,
    });
    return {record, isCreated: true};
  });
}
