import { type Column, type SQL, sql } from 'drizzle-orm';

/** Formats like `Date.toISOString`. PostgreSQL's own JSON format depends on the connection's time zone. */
export function formatIsoTimestamp(timestamp: Column | SQL): SQL<string | null> {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** For a JSON field that is only parsed again. It keeps PostgreSQL's own format, which is much cheaper. */
export function keepJsonTimestamp(timestamp: Column): SQL<string | null> {
  return sql`${timestamp}`;
}
