import {expect, test} from 'vitest';
import {loadBackOfficeConfig, loadConfig} from '../../src/config.js';
import {generateToken} from '../../src/modules/auth/tokens.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/trapline',
  TIME_ZONE: 'Europe/Madrid',
  PHOTO_DIRECTORY: 'photos',
  URL_SIGNING_SECRET: generateToken(),
};

test('listens on loopback port 3000 when HOST and PORT are unset or empty', () => {
  expect(loadConfig({...ENVIRONMENT, PORT: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
  });
});

test.each(Object.keys(ENVIRONMENT))('refuses to load without %s', name => {
  expect(() => loadConfig({...ENVIRONMENT, [name]: ''})).toThrow(
    `${name} is not set`,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['TIME_ZONE', 'Mars/Olympus'],
  ['URL_SIGNING_SECRET', 'x'.repeat(31)],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['LOG_LEVEL', 'loud'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => loadConfig({...ENVIRONMENT, [name]: value})).toThrow(
    `${name} must`,
  );
});

test('loads the back-office settings without those of the server', () => {
  const {DATABASE_URL, TIME_ZONE} = ENVIRONMENT;

  expect(loadBackOfficeConfig({DATABASE_URL, TIME_ZONE})).toEqual({
    databaseUrl: DATABASE_URL,
    timeZone: TIME_ZONE,
  });
});
