import {auditEvents} from '../../db/schema/index.js';
import {insertRecords, updateRecords} from './queries.js';

const BATCH_SIZE = 5000;

function pickValues(values, columns) {
  return Object.fromEntries(columns.map(column => [column, values[column]]));
}

function buildAuditEvent(definition, change, {apiKeyId, now}) {
  const {stored, values, changedColumns} = change;
  const columns = changedColumns.filter(column => column !== 'password');
  const details = pickValues(values, [...definition.keyColumns, ...columns]);
  if (stored) {
    details.previous = pickValues(stored, columns);
  }
  return {
    apiKeyId,
    action: `${definition.recordName}_${stored ? 'updated' : 'created'}`,
    recordId: values.id,
    details,
    createdAt: now,
  };
}

function buildRecord({values, fields}) {
  return {id: values.id, ...fields};
}

/** Writes validated changes, each with its audit event. */
export async function writeChanges(tx, definition, changes, options) {
  const {table, updateOverrides} = definition;
  const preparedChanges =
    (await definition.prepareChanges?.(changes)) ?? changes;
  await definition.beforeWrite?.(tx, preparedChanges);

  for (let index = 0; index < changes.length; index += BATCH_SIZE) {
    const batch = preparedChanges.slice(index, index + BATCH_SIZE);
    const newRecords = batch.filter(({stored}) => !stored).map(buildRecord);
    const updatedRecords = batch.filter(({stored}) => stored).map(buildRecord);
    await insertRecords(tx, table, newRecords);
    await updateRecords(tx, table, updatedRecords, updateOverrides);
    await insertRecords(
      tx,
      auditEvents,
      batch.map(change => buildAuditEvent(definition, change, options)),
    );
    options.onProgress?.({
      writtenCount: index + batch.length,
      totalCount: changes.length,
    });
  }
  await definition.afterWrite?.(tx, preparedChanges, options.context);
}
