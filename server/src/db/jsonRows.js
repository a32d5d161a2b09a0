import {sql} from 'drizzle-orm';

/**
 * Returns an aggregate that collects rows into a JSON array of objects with the
 * keys of `columns`. Decode its result with `createJsonRowsDecoder(columns)`.
 */
export function aggregateJsonRows(columns, order) {
  const pairs = Object.entries(columns).map(
    ([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`,
  );
  return sql`coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)}) order by ${order}), '[]')`;
}

/** Returns a function that converts the timestamps of aggregated rows to Dates. */
export function createJsonRowsDecoder(columns) {
  const timestampKeys = Object.keys(columns).filter(
    key => columns[key].dataType === 'date',
  );
  return rows => {
    for (const row of rows) {
      for (const key of timestampKeys) {
        row[key] &&= new Date(row[key]);
      }
    }
    return rows;
  };
}
