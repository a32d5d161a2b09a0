// README.md lists these limits, with those that openapi.yaml declares.
const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_JSON_BODY_BYTES = 256 * KIB;
export const MAX_ADMIN_BODY_BYTES = 20 * MIB;
export const MAX_PHOTO_BYTES = 10 * MIB;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_LOGIN_FAILURES = 10;
export const LOGIN_FAILURE_WINDOW_SECONDS = 15 * 60;
