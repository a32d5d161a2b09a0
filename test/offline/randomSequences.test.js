import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {selectDraft} from '../../src/store/selectors/drafts';
import {
  getEntryError,
  selectQueueEntries,
  selectQueueEntry,
} from '../../src/store/selectors/queue';
import {selectUser} from '../../src/store/slices/session';
import {retryEntry} from '../../src/store/thunks/queue';
import {groupBy} from '../../src/utils/collections';
import {startPhone} from './support/phone';
import {runCommands} from './support/runCommands';
import {REQUESTS, sequenceArbitrary} from './support/sequenceArbitrary';
import {resetFieldWork, setUpFieldWorkServer} from './support/server';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 20);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
// The constant part leaves time to shrink a failure.
const TIMEOUT_MS = 600_000 + SEQUENCE_COUNT * 10_000;

const SERVER_RECORDS_SQL = `
  select record.id, users.username, record.volume_l::float as "volumeL",
    array(
      select content_hash from photos
      where record.id in (job_id, inspection_id) order by sort_index
    ) as "photoHashes"
  from (
    select id, performed_by as author_id, volume_l from trap_jobs
    union all
    select id, inspector_id, null from inspections
  ) as record
  join users on users.id = record.author_id`;

const server = setUpFieldWorkServer();

async function removeFaults(phone) {
  phone.killProcess();
  phone.setFailingKeys([]);
  phone.network.clearFaults();
  phone.network.setOffline(false);
  await phone.restartApp();
  await phone.syncAll();
}

/** Presses Retry on each photo that used up its attempts, and waits until only refused records remain. */
async function drainQueue(phone, username) {
  if (phone.select(selectUser)?.username !== username) {
    await phone.switchUser(username);
  }
  const listUnrefusedEntries = () =>
    phone.select(selectQueueEntries).filter(({status}) => status !== 'failed');
  for (const entry of listUnrefusedEntries().filter(getEntryError)) {
    await phone.dispatch(retryEntry(entry.id));
  }
  await waitFor(() => expect(listUnrefusedEntries()).toEqual([]));
}

async function readPhoneRecord(phone, {id, draftKey, username}) {
  const entry = phone.select(selectQueueEntry, id);
  if (!entry) {
    const isDraft = phone.select(selectDraft, draftKey)?.id === id;
    return isDraft ? [{id, location: 'draft'}] : [];
  }
  expect(getEntryError(entry).code).toMatch(
    /^(request_cancelled|trap_already_recorded)$/,
  );
  const volumeL = entry.body.volumeL ?? null;
  const photoHashes = await phone.hashPhotoFiles(entry.photos);
  return [{id, username, volumeL, photoHashes, location: 'needsAttention'}];
}

/** Lets each author sync, then lists the records on the phone and on the server. */
async function collectRecords(phone, saves) {
  const records = [];
  for (const [username, userSaves] of groupBy(saves, save => save.username)) {
    await drainQueue(phone, username);
    for (const save of userSaves) {
      records.push(...(await readPhoneRecord(phone, save)));
    }
  }
  const rows = await server.runSql(SERVER_RECORDS_SQL);
  return [...records, ...rows.map(row => ({...row, location: 'server'}))];
}

function listAllowedOutcomes({
  id,
  username,
  volumeL,
  photoHashes,
  isConfirmed,
}) {
  const record = {id, username, volumeL, photoHashes};
  return [
    [{...record, location: 'server'}],
    [{...record, location: 'needsAttention'}],
    ...(isConfirmed ? [] : [[{id, location: 'draft'}]]),
  ];
}

async function checkSequence(sequence, totals) {
  await resetFieldWork(server, REQUESTS);
  const phone = await startPhone(server, sequence.username);
  try {
    const {saves, killCount} = await runCommands(server, phone, sequence);
    await removeFaults(phone);
    const records = await collectRecords(phone, saves);

    for (const save of saves) {
      expect(listAllowedOutcomes(save)).toContainEqual(
        records.filter(({id}) => id === save.id),
      );
    }
    expect(records).toHaveLength(saves.length);

    totals.kills += killCount;
    for (const {location} of records) {
      totals[location] += 1;
    }
  } finally {
    phone.killProcess();
  }
}

test(
  'delivers each saved record once, with its photos and author, or shows it under Needs attention',
  async () => {
    const totals = {kills: 0, server: 0, needsAttention: 0, draft: 0};

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, sequence =>
        checkSequence(sequence, totals),
      ),
      {numRuns: SEQUENCE_COUNT, seed: SEQUENCE_SEED},
    );

    process.stdout.write(
      `${SEQUENCE_COUNT} sequences: ${JSON.stringify(totals)}\n`,
    );
    expect(totals.server).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);
