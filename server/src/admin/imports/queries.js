import {eq, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

// These statements bind one array per column. A VALUES list binds one parameter
// per cell, which is slower to build and limited to 65,535 parameters.

export function matchAny(expression, values) {
  return sql`${expression} = any(${sql.param(values)})`;
}

function joinIdentifiers(names) {
  return sql.join(
    names.map(name => sql.identifier(name)),
    sql`, `,
  );
}

function buildSourceTable(table, records) {
  const fields = Object.keys(records[0]);
  const arrays = fields.map(field => {
    const values = records.map(record => record[field]);
    return sql`${sql.param(values)}::${sql.raw(table[field].getSQLType())}[]`;
  });
  return sql`unnest(${sql.join(arrays, sql`, `)}) as source (${joinIdentifiers(fields)})`;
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
    toSnakeCase(table[field].name),
  );
  await tx.execute(
    sql`insert into ${table} (${joinIdentifiers(columnNames)}) select * from ${buildSourceTable(table, records)}`,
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
