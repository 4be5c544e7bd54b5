import pg from 'pg';
import { vi } from 'vitest';

/** Returns the number of SQL statements that `action` sends. */
export async function countQueries(action: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await action();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}
