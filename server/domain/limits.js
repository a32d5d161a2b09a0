// openapi.yaml declares the same values. The app applies them to its inputs, so
// that a record saved offline is never refused for its size.
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_PHOTOS_PER_RECORD = 20;
export const MAX_JOBS_PER_TICKET = 500;
export const MAX_VOLUME_L = 1000000;
