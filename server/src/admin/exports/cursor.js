import {sql} from 'drizzle-orm';
import pg from 'pg';
import {escapeSpreadsheetText} from '../spreadsheetText.js';

const FETCH_SIZE = 2000;

const {BOOL, JSONB, TEXT, TIMESTAMPTZ} = pg.types.builtins;

const FORMATTER_BY_TYPE_ID = {
  [BOOL]: value => (value ? 'yes' : 'no'),
  [JSONB]: value => JSON.stringify(value),
  [TEXT]: escapeSpreadsheetText,
  // A spreadsheet reads a time with a fraction or an offset as text.
  [TIMESTAMPTZ]: value => value.slice(0, 'YYYY-MM-DD HH:mm:ss'.length),
};

function formatRow(row, fields) {
  const cells = {};
  for (const {name, dataTypeID} of fields) {
    const formatValue = FORMATTER_BY_TYPE_ID[dataTypeID];
    const value = row[name];
    cells[name] = formatValue && value !== null ? formatValue(value) : value;
  }
  return cells;
}

async function* fetchRows(tx) {
  let result;
  do {
    result = await tx.execute(sql.raw(`fetch ${FETCH_SIZE} from export_rows`));
    for (const row of result.rows) {
      yield formatRow(row, result.fields);
    }
  } while (result.rows.length === FETCH_SIZE);
}

/** Starts a query whose result columns are named by the keys of `columns`. */
export function selectColumns(tx, columns) {
  const aliasedColumns = Object.entries(columns).map(([name, expression]) => [
    name,
    sql`${expression}`.as(name),
  ]);
  return tx.select(Object.fromEntries(aliasedColumns));
}

/**
 * Opens a cursor on `query` and returns an async iterable of its rows, with
 * each value formatted as a CSV cell. Memory use is independent of the row count.
 */
export async function openCursor(tx, query, timeZone) {
  await tx.execute(sql`select set_config('TimeZone', ${timeZone}, true)`);
  await tx.execute(sql`declare export_rows no scroll cursor for ${query}`);
  return fetchRows(tx);
}
