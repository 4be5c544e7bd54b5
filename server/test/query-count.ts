import pg from 'pg';
import { vi } from 'vitest';
import { SESSION_SETUP_STATEMENT } from '../src/database/connection';

/** Returns the number of SQL statements that `action` sends. */
export async function countQueries(action: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.calls.filter(([statement]) => statement !== SESSION_SETUP_STATEMENT).length;
  } finally {
    querySpy.mockRestore();
  }
}
