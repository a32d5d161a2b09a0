import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

// Each hash takes 19 MiB and one of the four threads that also compress responses.
const limitHashing = pLimit(1);

// Keyboards differ in whether they compose accented characters.
function normalizePassword(password) {
  return password.normalize('NFC');
}

/** Returns the Argon2id hash of `password`. */
export function hashPassword(password) {
  return limitHashing(() => hash(normalizePassword(password)));
}

export function verifyPassword(passwordHash, password) {
  return limitHashing(() => verify(passwordHash, normalizePassword(password)));
}
