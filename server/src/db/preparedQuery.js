import {sql} from 'drizzle-orm';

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
