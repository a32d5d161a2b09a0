import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in whether they compose accented characters.
function normalizePassword(password) {
  return password.normalize('NFC');
}

/** Returns the Argon2id hash of `password`. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, normalizePassword(password));
}
