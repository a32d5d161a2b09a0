import {randomBytes} from 'node:crypto';
import {normalizeIdentifier} from '@trapline/domain';
import {eq} from 'drizzle-orm';
import {
  companies,
  entities,
  requests,
  requestTraps,
  sessions,
  tankers,
  tariffs,
  traps,
  users,
} from '../../src/db/schema/index.js';
import {generateToken, hashToken} from '../../src/modules/auth/tokens.js';

// Earlier than every phone time that a test expects the server to keep.
const CREATED_AT = new Date('2020-01-01T00:00:00Z');

function generateCode(prefix) {
  return `${prefix}-${randomBytes(5).toString('hex')}`;
}

async function insertRow(db, table, values) {
  const [row] = await db.insert(table).values(values).returning();
  return row;
}

export async function updateRow(db, table, id, values) {
  await db.update(table).set(values).where(eq(table.id, id));
}

export function insertCompany(db, values) {
  return insertRow(db, companies, {
    code: generateCode('CO'),
    name: 'Northside Haulage',
    type: 'collector',
    ...values,
  });
}

export function insertTanker(
  db,
  {plate = generateCode('TK'), nfcTagId, ...values},
) {
  return insertRow(db, tankers, {
    plate,
    plateKey: normalizeIdentifier(plate),
    nfcTagId,
    nfcTagKey: nfcTagId && normalizeIdentifier(nfcTagId),
    capacityL: 5000,
    ...values,
  });
}

export function insertUser(db, values) {
  return insertRow(db, users, {
    username: generateCode('user'),
    name: 'Sam Carter',
    createdAt: CREATED_AT,
    ...values,
  });
}

/** Creates a session for `userId` and returns its token. */
export async function createSessionToken(db, userId) {
  const token = generateToken();
  await insertRow(db, sessions, {
    tokenHash: hashToken(token),
    userId,
    createdAt: new Date(),
  });
  return token;
}

export function insertEntity(db, values) {
  return insertRow(db, entities, {
    licenceNo: generateCode('LIC'),
    name: 'Harbour Grill',
    ...values,
  });
}

export function insertTrap(db, values) {
  return insertRow(db, traps, {
    label: generateCode('Trap'),
    capacityL: 500,
    cleaningIntervalDays: 30,
    ...values,
  });
}

export async function insertRequest(db, {trapIds, ...values}) {
  const request = await insertRow(db, requests, {
    externalReference: generateCode('SR'),
    scheduledAt: new Date(),
    createdAt: CREATED_AT,
    ...values,
  });
  await db
    .insert(requestTraps)
    .values(trapIds.map(trapId => ({requestId: request.id, trapId})));
  return request;
}

export function insertTariff(db, values) {
  return insertRow(db, tariffs, {
    grade: 'B',
    validFrom: '2020-01-01',
    ratePerM3: '150.00',
    currency: 'EUR',
    ...values,
  });
}
