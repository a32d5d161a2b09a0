import {eq, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

export function matchAny(expression, values) {
  return sql`${expression} = any(${sql.param(values)})`;
}

// The records are bound as one JSON parameter. A VALUES list binds a parameter
// per cell, which is slower to build and limited to 65,535 parameters.
function buildSourceTable(table, records) {
  const columnDefinitions = Object.keys(records[0]).map(
    field =>
      sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`,
  );
  return sql`json_to_recordset(${JSON.stringify(records)}) as source (${sql.join(columnDefinitions, sql`, `)})`;
}

/** Refers to the new value of `field` in the `overrides` of updateRecords. */
export function getSourceField(field) {
  return sql`source.${sql.identifier(field)}`;
}

/** Inserts `records`, which all have the same fields. */
export async function insertRecords(tx, table, records) {
  if (records.length === 0) {
    return;
  }
  const columnNames = Object.keys(records[0]).map(field =>
    sql.identifier(toSnakeCase(table[field].name)),
  );
  await tx.execute(
    sql`insert into ${table} (${sql.join(columnNames, sql`, `)}) select * from ${buildSourceTable(table, records)}`,
  );
}

/** Updates `records` by `id`. `overrides` maps a field to an SQL expression. */
export async function updateRecords(tx, table, records, overrides) {
  if (records.length === 0) {
    return;
  }
  const assignments = Object.keys(records[0])
    .filter(field => field !== 'id')
    .map(field => [field, getSourceField(field)]);
  await tx
    .update(table)
    .set({...Object.fromEntries(assignments), ...overrides})
    .from(buildSourceTable(table, records))
    .where(eq(table.id, getSourceField('id')));
}
