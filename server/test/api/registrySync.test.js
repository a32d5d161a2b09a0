import {gzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';
import {entities, traps} from '../../src/db/schema/index.js';
import {createInspector} from '../support/actors.js';
import {setUpTestApp} from '../support/app.js';
import {insertEntity, updateRow} from '../support/factories.js';
import {openTransaction} from '../support/queries.js';
import {
  arrangeEntity,
  arrangeLoad,
  arrangeRequest,
  buildCleaning,
  buildInspection,
  getRecord,
  getTimestampHoursAgo,
  listIdsByPage,
  postRecord,
} from '../support/scenarios.js';

const testApp = await setUpTestApp();
const {db} = testApp;
const inspector = await createInspector(testApp);

/** Syncs `path` and returns a function that fetches the changes since then. */
async function syncResource(path) {
  const {nextUpdatedSince} = await getRecord(inspector, path, {limit: 1});
  return async () => {
    const {items} = await getRecord(inspector, path, {
      updatedSince: nextUpdatedSince,
    });
    return items;
  };
}

describe.each([
  ['entities', entities, 'entity'],
  ['traps', traps, 'trap'],
])('GET /%s', (tableName, table, recordName) => {
  const path = `/${tableName}`;

  async function insertRecord() {
    const scenario = await arrangeEntity(testApp);
    return scenario[recordName];
  }

  test('pages through totalCount distinct records', async () => {
    await Promise.all([insertRecord(), insertRecord()]);
    const {totalCount} = await getRecord(inspector, path, {limit: 1});

    const pages = await listIdsByPage(inspector, path, {limit: totalCount - 1});

    expect(pages).toHaveLength(2);
    expect(new Set(pages.flat()).size).toBe(totalCount);
  });

  test('leaves an inactive record out of a first sync', async () => {
    const {id} = await insertRecord();
    await updateRow(db, table, id, {active: false});

    const pages = await listIdsByPage(inspector, path);

    expect(pages.flat()).not.toContain(id);
  });

  test('returns only the deactivated record in the next sync', async () => {
    const [{id}] = await Promise.all([insertRecord(), insertRecord()]);
    const fetchChanges = await syncResource(path);

    await updateRow(db, table, id, {active: false});

    expect(await fetchChanges()).toMatchObject([{id, active: false}]);
  });

  test('returns a change whose transaction was open during the previous sync', async () => {
    const {id} = await insertRecord();
    const transaction = await openTransaction(
      db,
      `update ${tableName} set updated_at = now() where id = $1`,
      [id],
    );
    const fetchChanges = await syncResource(path);

    await transaction.commit();

    expect(await fetchChanges()).toMatchObject([{id}]);
  });
});

test('returns a cleaned trap with its new status in the next sync', async () => {
  const scenario = await arrangeRequest(testApp);
  const fetchChanges = await syncResource('/traps');

  const job = await postRecord(
    scenario.driver,
    '/trap-jobs',
    buildCleaning(scenario),
  );

  expect(await fetchChanges()).toMatchObject([
    {id: job.trapId, lastCleanedAt: job.cleanedAt, status: 'ok'},
  ]);
});

test.each([
  ['ok', 22],
  ['due', 24],
  ['overdue', 31],
])(
  'reports a 30-day trap as %s %d days after its cleaning',
  async (status, dayCount) => {
    const {trap} = await arrangeEntity(testApp);
    const fetchChanges = await syncResource('/traps');

    const lastCleanedAt = new Date(getTimestampHoursAgo(dayCount * 24));
    await updateRow(db, traps, trap.id, {lastCleanedAt});

    expect(await fetchChanges()).toMatchObject([{status}]);
  },
);

test('returns an inspected entity with its follow-up date in the next sync', async () => {
  const scenario = await arrangeEntity(testApp);
  const fetchChanges = await syncResource('/entities');
  const values = {result: 'warning', followUpDate: '2999-01-31'};

  await postRecord(
    inspector,
    '/inspections',
    buildInspection(scenario, values),
  );

  expect(await fetchChanges()).toMatchObject([
    {id: scenario.entity.id, latestInspection: values},
  ]);
});

test('closes a follow-up by a later inspection that reached the server first', async () => {
  const scenario = await arrangeEntity(testApp);
  const fetchChanges = await syncResource('/entities');
  const later = buildInspection(scenario);
  const earlier = buildInspection(scenario, {
    inspectedAt: getTimestampHoursAgo(5),
    followUpDate: '2999-01-31',
  });

  await postRecord(inspector, '/inspections', later);
  await postRecord(inspector, '/inspections', earlier);

  expect(await fetchChanges()).toMatchObject([
    {latestInspection: {id: later.id, followUpDate: null}},
  ]);
});

test('sends 100 traps in under 20 kB after 100 cleanings that follow an import', async () => {
  const entity = await insertEntity(db);
  await db.insert(traps).values(
    Array.from({length: 500}, (_, index) => ({
      entityId: entity.id,
      label: `Imported ${index}`,
      capacityL: 500,
      cleaningIntervalDays: 30,
    })),
  );
  const fetchChanges = await syncResource('/traps');

  await arrangeLoad(testApp, {volumes: Array(100).fill(40)});

  const changes = await fetchChanges();
  expect(changes).toHaveLength(100);
  expect(gzipSync(JSON.stringify(changes)).length).toBeLessThan(20000);
});
