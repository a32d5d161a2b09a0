import {createHmac, timingSafeEqual} from 'node:crypto';
import {ApiError} from '../../errors.js';

export const URL_PERIOD_SECONDS = 12 * 60 * 60;

function calculateSignature(photoId, expires, secret) {
  return createHmac('sha256', secret)
    .update(`${photoId}:${expires}`)
    .digest('base64url');
}

// A URL stays the same within a period, so that image caches can use it, and
// expires at the end of the next period.
function getExpiry(now) {
  const periodIndex = Math.floor(now.getTime() / 1000 / URL_PERIOD_SECONDS);
  return (periodIndex + 2) * URL_PERIOD_SECONDS;
}

/** Converts `{id, kind, isReceived}` to the API's Photo. */
export function signPhoto({id, kind, isReceived}, secret, now = new Date()) {
  if (!isReceived) {
    return {id, kind, url: null, thumbnailUrl: null};
  }
  const expires = getExpiry(now);
  const query = `expires=${expires}&signature=${calculateSignature(id, expires, secret)}`;
  return {
    id,
    kind,
    url: `/photos/${id}/full?${query}`,
    thumbnailUrl: `/photos/${id}/thumbnail?${query}`,
  };
}

/** Returns a job or inspection with signed `photos` and `photoUrls`. */
export function signRecordPhotos(record, secret) {
  const photos = record.photos.map(photo => signPhoto(photo, secret));
  const photoUrls = photos.map(photo => photo.url).filter(Boolean);
  return {...record, photos, photoUrls};
}

/** Returns a request or ticket whose jobs have signed photos. */
export function signJobPhotos(record, secret) {
  const jobs = record.jobs.map(job => signRecordPhotos(job, secret));
  return {...record, jobs};
}

export function assertValidSignature(
  {photoId, expires, signature},
  secret,
  now,
) {
  const expected = Buffer.from(calculateSignature(photoId, expires, secret));
  const actual = Buffer.from(signature);
  const isAuthentic =
    actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isAuthentic || expires * 1000 < now.getTime()) {
    throw new ApiError(
      'invalid_signature',
      `The URL of photo ${photoId} has expired or has a wrong signature`,
    );
  }
}
