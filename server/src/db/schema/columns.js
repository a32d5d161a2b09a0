import {numeric, timestamp, uuid} from 'drizzle-orm/pg-core';

export function defineIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

// Millisecond precision equals that of a JavaScript Date, so a timestamp in a
// pagination cursor compares equal to its stored value.
export function defineTimestampColumn() {
  return timestamp({withTimezone: true, precision: 3});
}

export function defineLitresColumn() {
  return numeric({precision: 10, scale: 1, mode: 'number'});
}
