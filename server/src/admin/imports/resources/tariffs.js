import {WASTE_GRADES} from '@trapline/domain';
import {eq, max} from 'drizzle-orm';
import {invoices, tariffs, tickets} from '../../../db/schema/index.js';
import {getLocalDate} from '../../../time.js';
import {
  CALENDAR_DATE,
  CURRENCY,
  defineEnumType,
  MONEY,
} from '../columnTypes.js';
import {CellError} from '../errors.js';

async function loadContext(tx, rows, {timeZone}) {
  // Issuing an invoice share-locks its tariff, so this lock precedes the read
  // of the invoices.
  const storedRecords = await tx.select().from(tariffs).for('update');
  const usages = await tx
    .select({tariffId: invoices.tariffId, lastTicketAt: max(tickets.createdAt)})
    .from(invoices)
    .innerJoin(tickets, eq(tickets.id, invoices.ticketId))
    .where(eq(invoices.status, 'issued'))
    .groupBy(invoices.tariffId);
  const lastBilledDateByTariffId = new Map(
    usages.map(({tariffId, lastTicketAt}) => [
      tariffId,
      getLocalDate(lastTicketAt, timeZone),
    ]),
  );
  return {storedRecords, lastBilledDateByTariffId};
}

function resolveValues({values, stored, addWarning}, context) {
  const coversBilledTickets = context.storedRecords.some(
    ({id, grade, validFrom}) =>
      grade === values.grade &&
      validFrom < values.validFrom &&
      context.lastBilledDateByTariffId.get(id) >= values.validFrom,
  );
  if (!stored && coversBilledTickets) {
    addWarning(
      'validFrom',
      'Invoices issued for tickets since this date keep their rate; void and reissue them to apply this tariff',
    );
  }
  for (const column of ['ratePerM3', 'currency']) {
    if (stored && values[column] !== stored[column]) {
      addWarning(
        column,
        `The stored ${column} changes from ${stored[column]} to ${values[column]}`,
      );
    }
  }
  return values;
}

function buildFields({values, changedColumns}, {lastBilledDateByTariffId}) {
  const {id, grade, validFrom, ratePerM3, currency} = values;
  if (lastBilledDateByTariffId.has(id)) {
    throw new CellError(
      'An issued invoice uses this tariff, so it cannot change; add a row with a later validFrom',
      changedColumns[0],
    );
  }
  return {grade, validFrom, ratePerM3, currency};
}

export const tariffImport = {
  table: tariffs,
  recordName: 'tariff',
  columns: {
    grade: defineEnumType(WASTE_GRADES),
    validFrom: CALENDAR_DATE,
    ratePerM3: MONEY,
    currency: CURRENCY,
  },
  keyColumns: ['grade', 'validFrom'],
  requiredColumns: ['grade', 'validFrom', 'ratePerM3', 'currency'],
  loadContext,
  resolveValues,
  buildFields,
};
