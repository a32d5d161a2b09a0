import {closeDatabase, createDatabase} from '../server/src/db/client.js';
import {createClock} from './seed/clock.mjs';
import {importRegistry, loadRegistry} from './seed/importRegistry.mjs';
import {createPlan} from './seed/plan.mjs';
import {recordInspections, recordJobs} from './seed/recordFieldWork.mjs';
import {recordPlantEvents} from './seed/recordPlantEvents.mjs';

/**
 * Fills a migrated, empty database with the demo town, its history, and a day
 * that is in progress at `now` in `timeZone`.
 */
export async function seedDemoData({
  databaseUrl,
  photoDirectory,
  timeZone,
  now = new Date(),
}) {
  const clock = createClock({now, timeZone});
  const plan = createPlan(clock);
  const db = createDatabase(databaseUrl);
  try {
    await importRegistry({db, clock, timeZone}, plan);
    const context = {
      db,
      photoDirectory,
      timeZone,
      registry: await loadRegistry(db),
    };
    const jobIds = await recordJobs(context, plan.requests);
    await recordPlantEvents({...context, jobIds}, plan.loads);
    await recordInspections(context, plan.inspections);
  } finally {
    await closeDatabase(db);
  }
}
