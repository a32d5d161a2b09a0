import {importRows} from '../../server/src/admin/imports/service.js';
import * as schema from '../../server/src/db/schema/index.js';
import {findUser} from '../../server/src/modules/auth/queries.js';
import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../demoData/accounts.mjs';
import {COMPANIES, TANKERS} from '../demoData/companies.mjs';
import {getTrapTagId} from '../demoData/tags.mjs';
import {convertGridToPoint} from '../demoData/town.mjs';

// The server ignores a phone time that precedes its account or request, so both
// are created before the oldest planned record.
const REGISTRATION_DAY_OFFSET = -180;

const CURRENT_RATES = {A: '120.00', B: '150.00', C: '200.00'};
const PREVIOUS_RATES = {A: '110.00', B: '140.00', C: '185.00'};

function buildTariffRows(rates, year) {
  return Object.entries(rates).map(([grade, ratePerM3]) => ({
    grade,
    validFrom: `${year}-01-01`,
    ratePerM3,
    currency: 'AED',
  }));
}

function buildEntityRow(entity, index) {
  const {licenceNo, name, area, address, contactRole, gridPosition} = entity;
  return {
    licenceNo,
    name,
    area,
    address,
    contactRole,
    phone: contactRole && `+971 4 555 ${1000 + index}`,
    active: entity.active ?? true,
    ...(gridPosition && convertGridToPoint(gridPosition)),
  };
}

function buildTrapRows(entity, clock) {
  return entity.traps.map((trap, trapIndex) => ({
    licenceNo: entity.licenceNo,
    label: trap.label,
    capacityL: trap.capacityL,
    cleaningIntervalDays: trap.cleaningIntervalDays,
    nfcTagId: trap.isUntagged ? null : getTrapTagId(entity, trapIndex),
    lastCleanedAt:
      trap.cleanedDaysAgo === null
        ? null
        : clock.getTimeOnDay(-trap.cleanedDaysAgo, 8).toISOString(),
    active: trap.active ?? true,
  }));
}

function buildRequestRow(request) {
  return {
    externalReference: request.externalReference,
    licenceNo: request.entity.licenceNo,
    driverUsername: request.driverUsername,
    scheduledAt: request.scheduledAt.toISOString(),
    trapLabels: request.traps.map(trap => trap.label).join('|'),
  };
}

/** Loads the plan's back-office records through the server's importer. */
export async function importRegistry(
  {db, clock, timeZone},
  {entities, requests},
) {
  const registeredAt = clock.getTimeOnDay(REGISTRATION_DAY_OFFSET, 8);
  const year = Number(clock.getDate(0).slice(0, 4));

  function importResource(resource, rows, now = registeredAt) {
    return importRows(db, {resource, rows, timeZone, now});
  }

  await importResource('companies', COMPANIES);
  await importResource('tankers', TANKERS);
  await importResource(
    'users',
    DEMO_ACCOUNTS.map(account => ({...account, password: DEMO_PASSWORD})),
  );
  await importResource('tariffs', [
    ...buildTariffRows(PREVIOUS_RATES, year - 1),
    ...buildTariffRows(CURRENT_RATES, year),
  ]);
  await importResource('entities', entities.map(buildEntityRow));
  await importResource(
    'traps',
    entities.flatMap(entity => buildTrapRows(entity, clock)),
    clock.now,
  );
  await importResource('requests', requests.map(buildRequestRow));
}

/** Returns functions that map planned records to their stored counterparts. */
export async function loadRegistry(db) {
  const userRows = await db.select().from(schema.users);
  const users = await Promise.all(userRows.map(({id}) => findUser(db, id)));
  const entities = await db.select().from(schema.entities);
  const traps = await db.select().from(schema.traps);
  const requests = await db.select().from(schema.requests);

  function getUser(username) {
    return users.find(user => user.username === username);
  }

  function getEntityId({licenceNo}) {
    return entities.find(entity => entity.licenceNo === licenceNo).id;
  }

  function getTrapId(entity, {label}) {
    const entityId = getEntityId(entity);
    return traps.find(
      trap => trap.entityId === entityId && trap.label === label,
    ).id;
  }

  function getRequestId({externalReference}) {
    return requests.find(
      request => request.externalReference === externalReference,
    ).id;
  }

  return {getUser, getEntityId, getTrapId, getRequestId};
}
