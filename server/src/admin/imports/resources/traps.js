import {MAX_VOLUME_L} from '@trapline/domain';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {entities, traps} from '../../../db/schema/index.js';
import {formatLocalTime} from '../../localTime.js';
import {
  BOOLEAN,
  CASELESS_CODE,
  definePositiveIntegerType,
  LABEL,
  PAST_TIMESTAMP,
  TAG_ID,
} from '../columnTypes.js';
import {getSourceField} from '../queries.js';
import {createEntityLookup, findNamedEntities} from './references.js';
import {
  buildTagFields,
  indexRecordsByTag,
  releaseReplacedTags,
} from './tags.js';

const MAX_INTERVAL_DAYS = 3650;

async function loadContext(tx, rows, {timeZone}) {
  return {
    storedRecords: await tx
      .select({...getTableColumns(traps), licenceNo: entities.licenceNo})
      .from(traps)
      .innerJoin(entities, eq(entities.id, traps.entityId)),
    getEntity: createEntityLookup(await findNamedEntities(tx, rows)),
    timeZone,
  };
}

function resolveValues({values, stored, addWarning}, {timeZone}) {
  if (stored?.lastCleanedAt && values.lastCleanedAt < stored.lastCleanedAt) {
    addWarning(
      'lastCleanedAt',
      `The later cleaning at ${formatLocalTime(stored.lastCleanedAt, timeZone)} is kept`,
    );
    return {...values, lastCleanedAt: stored.lastCleanedAt};
  }
  return values;
}

function buildFields({values}, {getEntity, recordsByTagKey}) {
  return {
    entityId: getEntity(values.licenceNo).id,
    label: values.label,
    capacityL: values.capacityL,
    cleaningIntervalDays: values.cleaningIntervalDays,
    lastCleanedAt: values.lastCleanedAt,
    active: values.active,
    ...buildTagFields(
      values,
      recordsByTagKey,
      ({label, licenceNo}) => `trap "${label}" of entity "${licenceNo}"`,
    ),
  };
}

export const trapImport = {
  table: traps,
  recordName: 'trap',
  columns: {
    licenceNo: CASELESS_CODE,
    label: LABEL,
    capacityL: definePositiveIntegerType(MAX_VOLUME_L),
    cleaningIntervalDays: definePositiveIntegerType(MAX_INTERVAL_DAYS),
    nfcTagId: TAG_ID,
    lastCleanedAt: PAST_TIMESTAMP,
    active: BOOLEAN,
  },
  keyColumns: ['licenceNo', 'label'],
  requiredColumns: ['licenceNo', 'label', 'capacityL', 'cleaningIntervalDays'],
  defaultValues: {active: true},
  // A cleaning can commit after loadContext has read the trap.
  updateOverrides: {
    lastCleanedAt: sql`greatest(${traps.lastCleanedAt}, ${getSourceField('lastCleanedAt')})`,
  },
  loadContext,
  resolveValues,
  indexRecords: indexRecordsByTag,
  buildFields,
  beforeWrite: (tx, changes) => releaseReplacedTags(tx, traps, changes),
};
