import { type Column, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { timestamp, uuid } from 'drizzle-orm/pg-core';

// Return types are inferred: Drizzle derives row types from the builder's type.

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision matches `Date`, which keyset cursors depend on. */
export function createTimestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Lists `columns` without their table, as the `ORDER BY` of a union, an index and `ANALYZE` require. */
export function toUnqualifiedNames(...columns: Column[]): SQL {
  return sql.raw(columns.map(({ name }) => toSnakeCase(name)).join(', '));
}
