import { authApi } from '@sonbit/contract/auth';
import { type Program, trainingApi } from '@sonbit/contract/training';
import { beforeEach, expect, it, vi } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { countLockWaiters } from '../../../test/postgres';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  bookSession,
  buildBookingBody,
  buildSession,
  decideBooking,
  getBookedCount,
  importWorkshop,
  updateWorkshop,
} from '../../../test/training';
import type { Executor } from '../../database/connection';
import { lockSessions } from './locks';
import { takeSeats } from './seats';
import { bookings, programSessions } from './tables';

const WAIT_TIMEOUT_MS = 15_000;
const server = setUpTestServer();
const sessions = [buildSession('2027-01-20'), buildSession('2027-01-27')];
let member: TestUser;
let program: Program;

beforeEach(async () => {
  program = await importWorkshop(server, { sessions });
  member = await createMember(server);
});

const lockFirstSession = (tx: Executor) => lockSessions(tx, [program.sessions[0].id]);
const changeVenue = () =>
  updateWorkshop(server, { venueName: 'Pangyo Centre', notices: [{ key: 'map', title: 'Map' }] });
const callSessionOff = () => updateWorkshop(server, { sessions: [{ key: '2027-01-20', calledOff: true }] });
const deleteAccount = () => member.call(authApi.deleteAccount, { body: { password: member.password } });
const sendBooking = () => member.send(trainingApi.createBooking, { body: buildBookingBody(program) });

/** Keeps the transaction of `takeLock` open until all `actions` have started, in order, and wait for a lock. */
async function runBehindLock(
  takeLock: (tx: Executor) => Promise<unknown>,
  actions: (() => Promise<unknown>)[],
) {
  const results = [];
  await server.context.db.transaction(async (tx) => {
    await takeLock(tx);
    for (const action of actions) {
      results.push(action());
      await vi.waitUntil(
        async () => (await countLockWaiters(server.databaseName)) === results.length,
        WAIT_TIMEOUT_MS,
      );
    }
  });
  return Promise.all(results);
}

it.each([
  ['before', [changeVenue, deleteAccount]],
  ['after', [deleteAccount, changeVenue]],
])('completes an import that starts %s a booked member deletes their account', async (_order, actions) => {
  await bookSession(member, program);
  await runBehindLock(lockFirstSession, actions);
  expect(await getBookedCount(await createMember(server), program)).toBe(0);
});

it.each(['before', 'after'])(
  'completes an import that starts %s a decision on two sessions',
  async (order) => {
    const firstBooking = await bookSession(member, program);
    const secondBooking = await bookSession(await createMember(server), program, 1);
    const rejectBoth = () => decideBooking(server, `${firstBooking.id},${secondBooking.id}`, 'rejected');
    await runBehindLock(
      lockFirstSession,
      order === 'before' ? [changeVenue, rejectBoth] : [rejectBoth, changeVenue],
    );
    expect(await getBookedCount(member, program)).toBe(0);
  },
);

it('calls off a booking that commits while the import waits for its session', async () => {
  async function insertBooking(tx: Executor) {
    const values = { ...buildBookingBody(program), accountId: member.account.id, answers: [] };
    await tx.insert(bookings).values({ ...values, status: 'applied', createdAt: server.clock.now() });
    await takeSeats(tx, [values.sessionId]);
  }
  await runBehindLock(insertBooking, [callSessionOff]);
  expect(await server.context.db.select().from(bookings)).toMatchObject([{ status: 'cancelled' }]);
});

it('refuses a booking that waits while its session is called off', async () => {
  const markCalledOff = (tx: Executor) => tx.update(programSessions).set({ calledOff: true });
  const [response] = await runBehindLock(markCalledOff, [sendBooking]);
  expect(getOutcome(response)).toBe('409 session_called_off');
});

it('imports without waiting for a session that does not change', async () => {
  await server.context.db.transaction(async (tx) => {
    await lockFirstSession(tx);
    const output = await updateWorkshop(server, { sessions: [sessions[0], { ...sessions[1], capacity: 5 }] });
    expect(output).toContain('sessions: 0 added, 1 changed, 1 unchanged');
  });
});
