import {loadBackOfficeConfig} from '../../config.js';
import {closeDatabase, createDatabase} from '../../db/client.js';

/**
 * Connects to the database and calls `service(db, parameters, ...rest)`, with
 * `timeZone` and `now` added to `parameters`.
 */
export async function callService(service, parameters, ...rest) {
  const {databaseUrl, timeZone} = loadBackOfficeConfig();
  const db = createDatabase(databaseUrl);
  try {
    return await service(
      db,
      {...parameters, timeZone, now: new Date()},
      ...rest,
    );
  } finally {
    await closeDatabase(db);
  }
}
