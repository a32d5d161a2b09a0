import {USER_ROLES} from '@trapline/domain';
import {eq, isNull} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {companies, requests, tankers, users} from '../../../db/schema/index.js';
import {hashPassword} from '../../../modules/auth/passwords.js';
import {revokeUserSessions} from '../../../modules/auth/queries.js';
import {indexBy} from '../collections.js';
import {
  BOOLEAN,
  CASELESS_CODE,
  defineEnumType,
  IDENTIFIER,
  isSameValue,
  PASSWORD,
  TEXT,
  USERNAME,
} from '../columnTypes.js';
import {loadCompanyLookup} from './references.js';
import {buildLinkFields, indexUsers} from './userLinks.js';

const COLUMNS = {
  username: USERNAME,
  name: TEXT,
  role: defineEnumType(USER_ROLES),
  companyCode: CASELESS_CODE,
  linkedDriverUsername: USERNAME,
  tankerPlate: IDENTIFIER,
  active: BOOLEAN,
  password: PASSWORD,
};

const linkedDrivers = alias(users, 'linked_drivers');

function listUsers(tx) {
  return tx
    .select({
      id: users.id,
      username: users.username,
      name: users.name,
      role: users.role,
      companyCode: companies.code,
      linkedDriverUsername: linkedDrivers.username,
      tankerPlate: tankers.plate,
      active: users.active,
      createdAt: users.createdAt,
    })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .leftJoin(linkedDrivers, eq(linkedDrivers.id, users.linkedDriverId))
    .leftJoin(tankers, eq(tankers.id, users.tankerId));
}

async function loadContext(tx, rows, {now}) {
  const assignedDrivers = await tx
    .selectDistinct({id: requests.driverId})
    .from(requests)
    .where(isNull(requests.closedAt));
  return {
    storedRecords: await listUsers(tx),
    getCompany: await loadCompanyLookup(tx),
    tankerByPlateKey: indexBy(
      await tx.select().from(tankers),
      tanker => tanker.plateKey,
    ),
    assignedDriverIds: new Set(assignedDrivers.map(({id}) => id)),
    now,
  };
}

/** Returns the column whose new value hides a driver's requests from them. */
function findAccessChange(values, stored) {
  if (stored.active && values.active === false) {
    return 'active';
  }
  return ['role', 'companyCode'].find(
    column =>
      column in values &&
      !isSameValue(COLUMNS[column], values[column], stored[column]),
  );
}

function resolveValues({values, stored, addWarning}, {assignedDriverIds}) {
  if (!stored) {
    if (values.role && !values.password) {
      addWarning(
        'password',
        'The user has no password and cannot sign in; use the "user set-password" command',
      );
    }
    return values;
  }
  const {password, ...otherValues} = values;
  if (password) {
    addWarning(
      'password',
      'The password of an existing user is kept; use the "user set-password" command',
    );
  }
  const accessColumn = findAccessChange(values, stored);
  if (accessColumn && assignedDriverIds.has(stored.id)) {
    addWarning(accessColumn, 'The user has open requests; reassign them');
  }
  return otherValues;
}

function buildFields(change, context) {
  const {values, stored} = change;
  return {
    username: values.username,
    name: values.name,
    role: values.role,
    ...buildLinkFields(change, context),
    active: values.active,
    createdAt: stored?.createdAt ?? context.now,
  };
}

async function addPasswordHash(change) {
  const {password} = change.values;
  const passwordHash = password ? await hashPassword(password) : null;
  return {...change, fields: {...change.fields, passwordHash}};
}

// The foreign key requires a driver to be written before a linked assistant.
function prepareChanges(changes) {
  const orderedChanges = [
    ...changes.filter(({fields}) => !fields.linkedDriverId),
    ...changes.filter(({fields}) => fields.linkedDriverId),
  ];
  return Promise.all(
    orderedChanges.map(change =>
      change.stored ? change : addPasswordHash(change),
    ),
  );
}

function revokeDeactivatedSessions(tx, changes) {
  const userIds = changes
    .filter(({stored, values}) => stored?.active && !values.active)
    .map(({values}) => values.id);
  return revokeUserSessions(tx, userIds);
}

export const userImport = {
  table: users,
  recordName: 'user',
  columns: COLUMNS,
  keyColumns: ['username'],
  requiredColumns: ['username', 'name'],
  defaultValues: {active: true},
  loadContext,
  resolveValues,
  indexRecords: indexUsers,
  buildFields,
  prepareChanges,
  afterWrite: revokeDeactivatedSessions,
};
