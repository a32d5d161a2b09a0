import {MAX_PHOTOS_PER_RECORD, PHOTO_KINDS} from '@trapline/domain';
import {joinDetails} from './format';

/** An undefined `kind` selects all photos, as an inspection needs. */
export function filterPhotosByKind(photos, kind) {
  return kind ? photos.filter(photo => photo.kind === kind) : photos;
}

/** Each kind gets an equal share of the limit, so that an after photo can always be added. */
export function canAddPhoto(photos, kind) {
  const limit = kind
    ? MAX_PHOTOS_PER_RECORD / PHOTO_KINDS.length
    : MAX_PHOTOS_PER_RECORD;
  return filterPhotosByKind(photos, kind).length < limit;
}

/** Returns the `album` prop of PhotoThumbnail for a job. */
export function getJobAlbum(job) {
  return {
    title: joinDetails(job.entityName, job.trapLabel),
    photos: job.photos,
  };
}
