import {MAX_PHOTOS_PER_RECORD, PHOTO_KINDS} from '@trapline/domain';

/** An undefined `kind` selects all photos, as an inspection needs. */
export function filterPhotosByKind(photos, kind) {
  return kind ? photos.filter(photo => photo.kind === kind) : photos;
}

/** Each kind gets an equal share of the limit, so before photos cannot use up the room for after photos. */
export function canAddPhoto(photos, kind) {
  const limit = kind
    ? MAX_PHOTOS_PER_RECORD / PHOTO_KINDS.length
    : MAX_PHOTOS_PER_RECORD;
  return filterPhotosByKind(photos, kind).length < limit;
}
