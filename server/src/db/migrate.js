import {fileURLToPath} from 'node:url';
import {migrate} from 'drizzle-orm/node-postgres/migrator';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../drizzle', import.meta.url),
);

/** Applies the migrations that `db` does not have yet. */
export function migrateDatabase(db) {
  return migrate(db, {migrationsFolder: MIGRATIONS_DIRECTORY});
}
