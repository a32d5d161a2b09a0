import {and, sql} from 'drizzle-orm';

/**
 * Returns `execute(db, placeholderValues)` for a named prepared statement.
 * `buildQuery(db)` runs once per database object.
 */
export function definePreparedQuery(name, buildQuery) {
  const queryByDatabase = new WeakMap();
  return (db, placeholderValues) => {
    if (!queryByDatabase.has(db)) {
      queryByDatabase.set(db, buildQuery(db).prepare(name));
    }
    return queryByDatabase.get(db).execute(placeholderValues);
  };
}

/** Returns `getVariant(key, buildQuery)`, which defines one prepared query per `key`. */
function defineVariants(name) {
  const queryByKey = new Map();
  return (key, buildQuery) => {
    if (!queryByKey.has(key)) {
      const variantName = `${name}_${queryByKey.size}`;
      queryByKey.set(key, definePreparedQuery(variantName, buildQuery));
    }
    return queryByKey.get(key);
  };
}

/**
 * Like `definePreparedQuery`, for a query with optional filters. It prepares one
 * statement for each combination of filters, so that each gets its own plan.
 *
 * A condition in `conditionByFilter` applies unless the value passed under its
 * key is undefined. A null value applies, and matches no row.
 * `buildQuery(db, condition)` receives the conjunction.
 */
export function defineFilteredQuery(name, conditionByFilter, buildQuery) {
  const getVariant = defineVariants(name);
  return (db, values) => {
    const filters = Object.keys(conditionByFilter).filter(
      filter => values[filter] !== undefined,
    );
    const conditions = filters.map(filter => conditionByFilter[filter]);
    const executeQuery = getVariant(filters.join(), database =>
      buildQuery(database, and(...conditions)),
    );
    return executeQuery(db, values);
  };
}

/**
 * Returns `execute(db, columnValues, conditionValues)` for an insert or update.
 * It prepares one statement for each combination of defined columns.
 * `buildQuery(db, columns)` passes `columns` to `values` or `set`.
 */
export function defineWriteQuery(name, buildQuery) {
  const getVariant = defineVariants(name);
  return (db, columnValues, conditionValues) => {
    // Drizzle passes a placeholder's value to the column's encoder even when it is null.
    const columns = Object.fromEntries(
      Object.entries(columnValues)
        .filter(([, value]) => value !== undefined)
        .map(([key, value]) => [
          key,
          value === null ? null : sql.placeholder(key),
        ]),
    );
    const executeQuery = getVariant(JSON.stringify(columns), database =>
      buildQuery(database, columns),
    );
    return executeQuery(db, {...columnValues, ...conditionValues});
  };
}
