import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify';
import {and, gte, lt} from 'drizzle-orm';
import {runTransaction} from '../../db/client.js';
import {ApiError} from '../../errors.js';
import {isCalendarDate} from '../../formats.js';
import {getDayRange} from '../../time.js';
import {auditLogExport} from './auditLog.js';
import {invoiceExport, ticketExport, unbilledTicketReport} from './billing.js';
import {openCursor, selectColumns} from './cursor.js';
import {dueTrapReport} from './dueTraps.js';
import {inspectionExport} from './inspections.js';
import {jobExport, refusedJobReport, undischargedWasteReport} from './jobs.js';

/**
 * @typedef {object} ExportDefinition
 * @property {string} description
 * @property {object} columns The SQL expression of each CSV column.
 * @property {object} [timeColumn] The column that `from` and `to` filter.
 * @property {boolean} [acceptsDays]
 * @property {object[]} orderBy
 * @property {Function} joinTables `(selection)`: adds the query's tables.
 * @property {Function} [buildCondition] `(options)`
 * @property {Function} [formatRow] `(row, options)`: derives cells in JavaScript.
 *
 * @type {Record<string, ExportDefinition>}
 */
export const EXPORT_DEFINITIONS = {
  invoices: invoiceExport,
  tickets: ticketExport,
  jobs: jobExport,
  inspections: inspectionExport,
  'audit-log': auditLogExport,
  'refused-jobs': refusedJobReport,
  'due-traps': dueTrapReport,
  'unbilled-tickets': unbilledTicketReport,
  'undischarged-waste': undischargedWasteReport,
};

function findOptionError(
  {timeColumn, acceptsDays},
  {resource, from, to, days},
) {
  const dates = [from, to].filter(date => date !== undefined);
  const invalidDate = dates.find(date => !isCalendarDate(date));
  if (invalidDate !== undefined) {
    return `Date "${invalidDate}" is invalid; expected YYYY-MM-DD`;
  }
  if (from > to) {
    return `from ${from} is after to ${to}`;
  }
  if (dates.length > 0 && !timeColumn) {
    return `Export "${resource}" does not take from or to`;
  }
  if (days !== undefined && !acceptsDays) {
    return `Export "${resource}" does not take days`;
  }
  return undefined;
}

function buildQuery(tx, definition, options) {
  const {columns, timeColumn, orderBy} = definition;
  const {from, to, timeZone} = options;
  return definition
    .joinTables(selectColumns(tx, columns))
    .where(
      and(
        definition.buildCondition?.(options),
        from && gte(timeColumn, getDayRange(from, timeZone).start),
        to && lt(timeColumn, getDayRange(to, timeZone).end),
      ),
    )
    .orderBy(...orderBy);
}

async function* formatRows(rows, definition, options) {
  for await (const row of rows) {
    yield definition.formatRow?.(row, options) ?? row;
  }
}

/** Writes `rows` as CSV. Excel needs the byte order mark to read it as UTF-8. */
export function writeCsv(rows, columns, output) {
  const stringifier = stringify({
    columns,
    header: true,
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
  });
  return pipeline(rows, stringifier, output);
}

/**
 * Writes one snapshot of an export as CSV to the stream that `openOutput`
 * returns. It is called only after the options and the query are accepted.
 *
 * @param {{resource: string, from?: string, to?: string, days?: number, timeZone: string, now: Date}} options
 * @param {() => import('node:stream').Writable} openOutput
 */
export async function writeExport(db, options, openOutput) {
  const definition = EXPORT_DEFINITIONS[options.resource];
  const optionError = findOptionError(definition, options);
  if (optionError) {
    throw new ApiError('invalid_request', optionError);
  }

  await runTransaction(db, async tx => {
    const query = buildQuery(tx, definition, options);
    const rows = await openCursor(tx, query, options.timeZone);
    await writeCsv(
      formatRows(rows, definition, options),
      Object.keys(definition.columns),
      openOutput(),
    );
  });
}
