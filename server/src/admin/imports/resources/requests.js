import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {
  entities,
  requests,
  requestTraps,
  traps,
  users,
} from '../../../db/schema/index.js';
import {isAssignableDriver} from '../../requests.js';
import {indexBy} from '../collections.js';
import {
  CASELESS_CODE,
  CODE,
  isSameValue,
  LABEL_LIST,
  TIMESTAMP,
  USERNAME,
} from '../columnTypes.js';
import {CellError} from '../errors.js';
import {matchAny} from '../queries.js';
import {createEntityLookup, findNamedEntities} from './references.js';
import {
  assertServiceable,
  hasNewTraps,
  loadTrapContext,
  replaceRequestTraps,
  resolveTrapLabels,
  restoresRefusedTraps,
} from './requestTraps.js';

const COLUMNS = {
  externalReference: CODE,
  licenceNo: CASELESS_CODE,
  driverUsername: USERNAME,
  scheduledAt: TIMESTAMP,
  trapLabels: LABEL_LIST,
};

/** Lists the requests that `rows` name, with or without leading zeros. */
async function lockRequests(tx, rows) {
  const isImported = matchAny(
    sql`ltrim(${requests.externalReference}, '0')`,
    rows.map(({values}) => values.externalReference.replace(/^0+/, '')),
  );
  // The lock keeps a crew from starting a request between the read and the write.
  await tx
    .select({id: requests.id})
    .from(requests)
    .where(and(isImported, eq(requests.status, 'assigned')))
    .for('no key update');
  return tx
    .select({
      ...getTableColumns(requests),
      licenceNo: entities.licenceNo,
      driverUsername: users.username,
      trapLabels: sql`array_agg(${traps.label} order by ${traps.label})`,
    })
    .from(requests)
    .innerJoin(entities, eq(entities.id, requests.entityId))
    .innerJoin(users, eq(users.id, requests.driverId))
    .innerJoin(requestTraps, eq(requestTraps.requestId, requests.id))
    .innerJoin(traps, eq(traps.id, requestTraps.trapId))
    .where(isImported)
    .groupBy(requests.id, entities.id, users.id);
}

async function loadContext(tx, rows, {now}) {
  const namedEntities = await findNamedEntities(tx, rows);
  return {
    storedRecords: await lockRequests(tx, rows),
    getEntity: createEntityLookup(namedEntities),
    userByUsername: indexBy(
      await tx.select().from(users),
      user => user.username,
    ),
    ...(await loadTrapContext(
      tx,
      namedEntities.map(entity => entity.id),
    )),
    now,
  };
}

function resolveStartedValues({values, stored, addWarning}, context) {
  const appliedValues = restoresRefusedTraps(values, stored.id, context)
    ? {trapLabels: values.trapLabels}
    : {};
  const request = {...stored, ...appliedValues};
  for (const [column, type] of Object.entries(COLUMNS)) {
    if (!isSameValue(type, values[column], request[column])) {
      addWarning(
        column,
        `The request has status "${stored.status}", so its ${column} is kept`,
      );
    }
  }
  return appliedValues;
}

function assertSameEntity(values, stored) {
  if (
    stored &&
    !isSameValue(COLUMNS.licenceNo, values.licenceNo, stored.licenceNo)
  ) {
    throw new CellError(
      `Request "${stored.externalReference}" belongs to licenceNo "${stored.licenceNo}"; use a new externalReference for another entity`,
      'licenceNo',
    );
  }
}

function resolveValues({values: rowValues, stored, addWarning}, context) {
  assertSameEntity(rowValues, stored);
  if (stored?.status === 'cancelled') {
    addWarning(
      'externalReference',
      'The request stays cancelled; reopen it before importing changes',
    );
    return {};
  }
  const values = {
    ...rowValues,
    trapLabels: resolveTrapLabels(rowValues, stored, context),
  };
  if (!stored) {
    return values;
  }

  if (stored.status !== 'assigned') {
    return resolveStartedValues({values, stored, addWarning}, context);
  }
  if (stored.reassignedAt && values.driverUsername !== stored.driverUsername) {
    addWarning(
      'driverUsername',
      `The reassignment to "${stored.driverUsername}" is kept; use the "request reassign" command`,
    );
    return {...values, driverUsername: stored.driverUsername};
  }
  return values;
}

function resolveAssignment({values, stored, changedColumns}, context) {
  // The request stays with its collector when its driver changes company.
  if (!changedColumns.includes('driverUsername')) {
    const {driverId, companyId, reassignedAt} = stored;
    return {driverId, companyId, reassignedAt};
  }
  const driver = context.userByUsername.get(values.driverUsername);
  if (!isAssignableDriver(driver)) {
    throw new CellError('No active driver has this username', 'driverUsername');
  }
  return {
    driverId: driver.id,
    companyId: driver.companyId,
    reassignedAt: stored ? context.now : null,
  };
}

function buildFields(change, context) {
  const {values, stored} = change;
  if (hasNewTraps(change)) {
    assertServiceable(values, context);
  }
  return {
    externalReference: values.externalReference,
    entityId: context.getEntity(values.licenceNo).id,
    ...resolveAssignment(change, context),
    scheduledAt: values.scheduledAt,
    createdAt: stored?.createdAt ?? context.now,
  };
}

export const requestImport = {
  table: requests,
  recordName: 'request',
  columns: COLUMNS,
  keyColumns: ['externalReference'],
  requiredColumns: [
    'externalReference',
    'licenceNo',
    'driverUsername',
    'scheduledAt',
  ],
  loadContext,
  resolveValues,
  buildFields,
  afterWrite: replaceRequestTraps,
};
