import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection failure, exhausted resources, closed database, and shutdown.
const CONNECTION_SQLSTATE = /^(08|53|55000|57P)/;
// Deadlock or serialization failure, and lock timeout.
const CONFLICT_SQLSTATE = /^(40|55P03)/;
const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const NETWORK_SYSCALLS = ['getaddrinfo', 'connect'];
// pg gives these errors no code.
const DRIVER_CONNECTION_ERROR =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect|^Query read timeout/;
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** The connection failed during `COMMIT`, so the transaction may have committed. Any other error means it did not. */
export class UnconfirmedCommitError extends Error {
  constructor(cause: unknown) {
    super('The database connection failed before COMMIT was confirmed', { cause });
  }
}

export class TransactionQueueTimeoutError extends Error {
  constructor() {
    super('Timed out waiting for earlier transactions to finish');
  }
}

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConnectionError(error: unknown): boolean {
  const { code = '', message, syscall = '' } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return (
    CONNECTION_SQLSTATE.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    NETWORK_SYSCALLS.includes(syscall) ||
    DRIVER_CONNECTION_ERROR.test(message)
  );
}

/** Whether other transactions were in the way. */
export function isConflictError(error: unknown): boolean {
  const { code = '' } = unwrapQueryError(error) as NodeJS.ErrnoException;
  return CONFLICT_SQLSTATE.test(code) || error instanceof TransactionQueueTimeoutError;
}

/** Whether the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  return isConnectionError(error) || isConflictError(error) || error instanceof UnconfirmedCommitError;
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

export function isUniqueViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION;
}
