import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection failure, deadlock, exhausted resources, closed database, and shutdown.
const TRANSIENT_SQLSTATE = /^(08|40|53|55000|57P)/;
const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const NETWORK_SYSCALLS = ['getaddrinfo', 'connect'];
// pg gives these errors no code.
const DRIVER_CONNECTION_ERROR =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect/;
const FOREIGN_KEY_VIOLATION = '23503';

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Whether the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const { code = '', message, syscall = '' } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return (
    TRANSIENT_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    NETWORK_SYSCALLS.includes(syscall) ||
    DRIVER_CONNECTION_ERROR.test(message)
  );
}

/** Whether a write failed because its account was deleted while the request ran. */
export function isDeletedAccountError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    /_accounts_id_fk$/.test(cause.constraint ?? '')
  );
}
