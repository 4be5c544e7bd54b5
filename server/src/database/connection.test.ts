import { authApi } from '@sonbit/contract/auth';
import { trainingApi } from '@sonbit/contract/training';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember } from '../../test/accounts';
import { getOutcome } from '../../test/api-client';
import { startDatabaseProxy } from '../../test/database-proxy';
import { countLockWaiters } from '../../test/postgres';
import { setUpTestServer } from '../../test/set-up-test-server';
import { buildBookingBody, importWorkshop } from '../../test/training';
import { buildApp } from '../app';
import { programSessions } from '../modules/training/tables';
import { connectDatabase } from './connection';
import { isTransientDatabaseError } from './errors';

const server = setUpTestServer();

describe('while a session row is locked', () => {
  /** Runs `action` during the lock, with the pending responses of `memberCount` bookings. */
  async function runWithBlockedBookings(memberCount, action) {
    const body = buildBookingBody(await importWorkshop(server));
    const members = await Promise.all(Array.from({ length: memberCount }, () => createMember(server)));
    const otherProcessDb = connectDatabase(server.environment.DATABASE_URL, server.context.logger);
    onTestFinished(() => otherProcessDb.$client.end());
    const responses = await otherProcessDb.transaction(async (tx) => {
      await tx.select().from(programSessions).for('update');
      const pendingResponses = members.map((member) => member.send(trainingApi.createBooking, { body }));
      await action(pendingResponses);
      return pendingResponses;
    });
    await Promise.all(responses);
  }

  it('serves other requests although more bookings wait than the pool has connections', async () => {
    const reader = await createMember(server);
    await runWithBlockedBookings(15, async () => {
      await expect.poll(() => countLockWaiters(server.databaseName), { timeout: 30_000 }).toBe(7);
      expect(getOutcome(await reader.send(authApi.getAccount))).toBe('200');
      expect(await countLockWaiters(server.databaseName)).toBeLessThanOrEqual(7);
    });
  });

  it('answers a booking with 503 after the lock timeout', async () => {
    await runWithBlockedBookings(1, async ([response]) => {
      expect(getOutcome(await response)).toBe('503 service_unavailable');
    });
  });
});

describe('when the database hangs', () => {
  async function connectToHungDatabase(options?) {
    const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    const db = connectDatabase(proxy.url, server.context.logger, options);
    await db.execute(sql`select 1`);
    proxy.stopForwarding();
    return db;
  }

  it('answers /health with 503', async () => {
    const app = await buildApp({ ...server.context, db: await connectToHungDatabase() });
    expect((await app.inject('/health')).statusCode).toBe(503);
  });

  it('fails a transaction after the query timeout, and discards its connection', async () => {
    const db = await connectToHungDatabase({ queryTimeoutMs: 2000 });
    await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toSatisfy(
      isTransientDatabaseError,
    );
    expect(db.$client.totalCount).toBe(0);
  });
});
