import { timestamp, uuid } from 'drizzle-orm/pg-core';

// Return types are inferred: Drizzle derives row types from the builder's type.

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision matches `Date`, which keyset cursors depend on. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
