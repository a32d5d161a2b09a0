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

/** The counterpart of `inArray` for an array passed as one placeholder. */
export function inPlaceholderArray(column, placeholderName) {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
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
  const queryByFilters = new Map();
  return (db, values) => {
    const filters = Object.keys(conditionByFilter).filter(
      filter => values[filter] !== undefined,
    );
    const key = filters.join();
    if (!queryByFilters.has(key)) {
      const condition = and(
        ...filters.map(filter => conditionByFilter[filter]),
      );
      queryByFilters.set(
        key,
        definePreparedQuery(`${name}_${queryByFilters.size}`, database =>
          buildQuery(database, condition),
        ),
      );
    }
    return queryByFilters.get(key)(db, values);
  };
}
