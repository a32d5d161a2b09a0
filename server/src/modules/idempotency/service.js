import {hash} from 'node:crypto';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {findIdempotencyKey, insertIdempotencyKey} from './queries.js';

function sortObjectKeys(key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return value;
  }
  const names = Object.keys(value).sort();
  return Object.fromEntries(names.map(name => [name, value[name]]));
}

function hashBody(body) {
  return hash('sha256', JSON.stringify(body, sortObjectKeys));
}

async function assertReplay(tx, {recordId, authorId, bodyHash}) {
  const storedKey = await findIdempotencyKey(tx, recordId);
  if (storedKey.authorId !== authorId || storedKey.bodyHash !== bodyHash) {
    throw new ApiError(
      'id_conflict',
      `id ${recordId} belongs to a record with another author or body`,
    );
  }
}

/**
 * Calls `insertRecord(tx)` once for `body.id`. A replay by the same user with
 * the same body skips it, and so skips every rule that it enforces.
 *
 * @returns {Promise<{record: object, isCreated: boolean}>} `record` is the result
 * of `findRecord(db, body.id)`, which runs after the commit has released all locks.
 */
export async function createRecordOnce(
  db,
  {user, body, insertRecord, findRecord},
) {
  const key = {recordId: body.id, authorId: user.id, bodyHash: hashBody(body)};
  const isCreated = await runTransaction(db, async tx => {
    if (await insertIdempotencyKey(tx, key)) {
      await insertRecord(tx);
      return true;
    }
    await assertReplay(tx, key);
    return false;
  });
  return {record: await findRecord(db, body.id), isCreated};
}
