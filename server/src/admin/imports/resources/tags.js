import {getValueKey, TAG_ID} from '../columnTypes.js';
import {groupBy} from '../collections.js';
import {CellError} from '../errors.js';
import {matchAny} from '../queries.js';

function getTagKey({nfcTagId}) {
  return getValueKey(TAG_ID, nfcTagId);
}

export function indexRecordsByTag(records) {
  return {recordsByTagKey: groupBy(records, getTagKey)};
}

/** Returns the tag fields of `values`, unless another record has the tag. */
export function buildTagFields(values, recordsByTagKey, describeRecord) {
  const nfcTagKey = getTagKey(values);
  const otherRecord =
    nfcTagKey &&
    recordsByTagKey.get(nfcTagKey).find(({id}) => id !== values.id);
  if (otherRecord) {
    throw new CellError(
      `The tag is also assigned to ${describeRecord(otherRecord)}`,
      'nfcTagId',
    );
  }
  return {nfcTagId: values.nfcTagId, nfcTagKey};
}

/** Clears replaced tags first, so that a swap passes the unique constraint. */
export async function releaseReplacedTags(tx, table, changes) {
  const ids = changes
    .filter(
      ({stored, changedColumns}) =>
        stored && changedColumns.includes('nfcTagId'),
    )
    .map(({stored}) => stored.id);
  await tx.update(table).set({nfcTagKey: null}).where(matchAny(table.id, ids));
}
