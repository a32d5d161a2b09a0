import {closeDatabase, createDatabase} from '../server/src/db/client.js';
import {tickets} from '../server/src/db/schema/index.js';
import {createClock} from './seed/clock.mjs';
import {importRegistry, loadRegistry} from './seed/importRegistry.mjs';
import {createPlan} from './seed/plan.mjs';
import {recordInspections, recordJobs} from './seed/recordFieldWork.mjs';
import {recordPlantEvents} from './seed/recordPlantEvents.mjs';

async function listPendingTicketNumbers(db) {
  const rows = await db.select().from(tickets).orderBy(tickets.number);
  return rows
    .filter(ticket => ticket.status === 'pending')
    .map(ticket => String(ticket.number));
}

/**
 * Fills a migrated, empty database with the demo town, its history, and a day
 * that is in progress at `now` in `timeZone`.
 *
 * @returns {Promise<{pendingTicketNumbers: string[]}>} The oldest ticket is first.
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
    return {pendingTicketNumbers: await listPendingTicketNumbers(db)};
  } finally {
    await closeDatabase(db);
  }
}
