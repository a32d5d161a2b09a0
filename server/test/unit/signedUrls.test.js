import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {
  assertValidSignature,
  signPhoto,
} from '../../src/modules/photos/signedUrls.js';

const secret = generateToken();
const photo = {id: randomUUID(), kind: 'before', isReceived: true};

function signAt(timestamp) {
  return signPhoto(photo, secret, new Date(timestamp)).url;
}

function verifyAt(url, timestamp) {
  const query = Object.fromEntries(new URLSearchParams(url.split('?')[1]));
  assertValidSignature(
    {photoId: photo.id, ...query},
    secret,
    new Date(timestamp),
  );
}

test('returns the same URL throughout a 12-hour period', () => {
  expect(signAt('2025-03-10T11:59:59Z')).toBe(signAt('2025-03-10T00:00:00Z'));
});

test('accepts a URL for 12 hours when it is signed at the end of a period', () => {
  const url = signAt('2025-03-10T11:59:59Z');

  expect(() => verifyAt(url, '2025-03-10T23:59:59Z')).not.toThrow();
});

test('refuses a URL after 24 hours', () => {
  const url = signAt('2025-03-10T00:00:00Z');

  expect(() => verifyAt(url, '2025-03-11T00:00:01Z')).toThrow('has expired');
});
