import path from 'node:path';
import {IANAZone} from 'luxon';
import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;

const requiredSetting = z.string({error: 'is not set'});

const databaseSettings = z.object({
  DATABASE_URL: requiredSetting.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
});

const backOfficeSettings = databaseSettings.extend({
  TIME_ZONE: requiredSetting.refine(
    name => IANAZone.isValidZone(name),
    'must be an IANA time zone name, such as Europe/Madrid',
  ),
});

const serverSettings = backOfficeSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number({error: 'must be an integer from 0 to 65535'})
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  PHOTO_DIRECTORY: requiredSetting,
  URL_SIGNING_SECRET: requiredSetting.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], {
      error: 'must be info, warn, error or silent',
    })
    .default('info'),
});

function parseSettings(schema, environment) {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const {data, error} = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new Error(
      error.issues.map(issue => `${issue.path[0]} ${issue.message}`).join('\n'),
    );
  }
  return data;
}

export function loadDatabaseUrl(environment = process.env) {
  return parseSettings(databaseSettings, environment).DATABASE_URL;
}

/** Loads the settings of the back-office command line. */
export function loadBackOfficeConfig(environment = process.env) {
  const settings = parseSettings(backOfficeSettings, environment);
  return {databaseUrl: settings.DATABASE_URL, timeZone: settings.TIME_ZONE};
}

/** Loads the settings of the HTTP server. */
export function loadConfig(environment = process.env) {
  const settings = parseSettings(serverSettings, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    timeZone: settings.TIME_ZONE,
    host: settings.HOST,
    port: settings.PORT,
    photoDirectory: path.resolve(settings.PHOTO_DIRECTORY),
    urlSigningSecret: settings.URL_SIGNING_SECRET,
    logLevel: settings.LOG_LEVEL,
  };
}
