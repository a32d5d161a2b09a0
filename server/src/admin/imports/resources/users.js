import {CREW_ROLES, normalizeIdentifier, USER_ROLES} from '@trapline/domain';
import {eq, isNull} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {companies, requests, tankers, users} from '../../../db/schema/index.js';
import {hashPassword} from '../../../modules/auth/passwords.js';
import {revokeUserSessions} from '../../../modules/auth/queries.js';
import {groupBy, indexBy} from '../collections.js';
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
import {CellError} from '../errors.js';
import {loadCompanyLookup} from './references.js';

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
const COMPANY_TYPE_BY_ROLE = {
  driver: 'collector',
  assistant: 'collector',
  operator: 'plant',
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

function indexRecords(records) {
  return {
    userByUsername: indexBy(records, user => user.username),
    assistantsByDriver: groupBy(records, user => user.linkedDriverUsername),
  };
}

function resolveCompanyId({role, companyCode}, {getCompany}) {
  const company = companyCode ? getCompany(companyCode) : undefined;
  const expectedType = COMPANY_TYPE_BY_ROLE[role];
  if (expectedType && company?.type !== expectedType) {
    throw new CellError(
      `Role "${role}" requires a company of type "${expectedType}"`,
      'companyCode',
    );
  }
  return company?.id;
}

// A user with no role keeps these links, so clearing `role` alone suspends access.
function assertRoleAllows(role, column, allowedRoles) {
  if (role && !allowedRoles.includes(role)) {
    throw new CellError(`Role "${role}" requires an empty ${column}`, column);
  }
}

function resolveTankerId({role, tankerPlate}, companyId, {tankerByPlateKey}) {
  if (!tankerPlate) {
    return null;
  }
  assertRoleAllows(role, 'tankerPlate', CREW_ROLES);
  const tanker = tankerByPlateKey.get(normalizeIdentifier(tankerPlate));
  if (!tanker) {
    throw new CellError('No tanker has this plate', 'tankerPlate');
  }
  if (tanker.companyId !== companyId) {
    throw new CellError(
      `Tanker "${tanker.plate}" does not belong to the user's company`,
      'tankerPlate',
    );
  }
  return tanker.id;
}

function isValidLink(assistant, driver) {
  return (
    driver?.role === 'driver' &&
    isSameValue(COLUMNS.companyCode, assistant.companyCode, driver.companyCode)
  );
}

function resolveLinkedDriverId(user, {userByUsername}) {
  if (!user.linkedDriverUsername) {
    return null;
  }
  assertRoleAllows(user.role, 'linkedDriverUsername', ['assistant']);
  const driver = userByUsername.get(user.linkedDriverUsername);
  if (!isValidLink(user, driver)) {
    throw new CellError(
      `The user's company has no driver with username "${user.linkedDriverUsername}"`,
      'linkedDriverUsername',
    );
  }
  return driver.id;
}

function assertAssistantLinks(user, {assistantsByDriver}) {
  const assistant = assistantsByDriver
    .get(user.username)
    ?.find(candidate => !isValidLink(candidate, user));
  if (assistant) {
    throw new CellError(
      `Assistant "${assistant.username}" is linked to this driver; move or unlink the assistant in the same import`,
      user.role === 'driver' ? 'companyCode' : 'role',
    );
  }
}

function buildFields({values, stored, changedColumns}, context) {
  const companyId = resolveCompanyId(values, context);
  const hasMoved = ['role', 'companyCode'].some(column =>
    changedColumns.includes(column),
  );
  if (stored?.role === 'driver' && hasMoved) {
    assertAssistantLinks(values, context);
  }
  return {
    username: values.username,
    name: values.name,
    role: values.role,
    companyId,
    tankerId: resolveTankerId(values, companyId, context),
    linkedDriverId: resolveLinkedDriverId(values, context),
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
  indexRecords,
  buildFields,
  prepareChanges,
  afterWrite: revokeDeactivatedSessions,
};
