import { randomUUID } from 'node:crypto';
import { authApi } from '@sonbit/contract/auth';
import { type Program, trainingApi } from '@sonbit/contract/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { countQueries } from '../../../test/query-count';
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

const server = setUpTestServer();
const singleSeatSession = buildSession('2027-01-20', { capacity: 1 });
let member: TestUser;
let program: Program;

beforeEach(async () => {
  member = await createMember(server);
  program = await importWorkshop(server, { sessions: [singleSeatSession] });
});

function sendBooking(values = {}) {
  return member.send(trainingApi.createBooking, { body: { ...buildBookingBody(program), ...values } });
}

describe('applying', () => {
  it('creates an applied booking that takes a seat', async () => {
    const response = await sendBooking();
    expect([response.statusCode, response.json().status]).toEqual([201, 'applied']);
    expect(await getBookedCount(member, program)).toBe(1);
  });

  it('refuses a full session and stores no booking', async () => {
    await bookSession(await createMember(server), program);
    expect((await sendBooking()).json()).toEqual({ code: 'session_full', reason: 'Session full' });
    expect((await member.call(trainingApi.listBookings)).items).toEqual([]);
  });

  it('reports a duplicate as a duplicate even when the session is full', async () => {
    await sendBooking();
    expect(getOutcome(await sendBooking())).toBe('409 duplicate_booking');
  });

  it('accepts one of several concurrent bookings by the same member', async () => {
    await updateWorkshop(server, { sessions: [{ ...singleSeatSession, capacity: 5 }] });
    const responses = await Promise.all([sendBooking(), sendBooking(), sendBooking()]);
    expect(responses.map(getOutcome).sort()).toEqual([
      '201',
      '409 duplicate_booking',
      '409 duplicate_booking',
    ]);
  });

  it('returns the first booking for a repeated id', async () => {
    const id = randomUUID();
    const responses = await Promise.all([sendBooking({ id }), sendBooking({ id })]);
    expect(responses.map((response) => response.json().id)).toEqual([id, id]);
  });

  it('refuses a session that has started', async () => {
    server.clock.setTime(program.sessions[0].start);
    expect(getOutcome(await sendBooking())).toBe('409 session_started');
  });

  it('refuses a session under another program id', async () => {
    expect(getOutcome(await sendBooking({ programId: randomUUID() }))).toBe('404 not_found');
  });

  it.each([
    ['program', { archived: true }],
    ['session', { sessions: [{ ...singleSeatSession, archived: true }] }],
  ])('refuses an archived %s', async (_subject, change) => {
    await updateWorkshop(server, change);
    expect(getOutcome(await sendBooking())).toBe('409 session_closed');
  });

  it('is possible again after cancelling', async () => {
    await member.call(trainingApi.cancelBooking, { params: await bookSession(member, program) });
    expect(getOutcome(await sendBooking())).toBe('201');
  });

  it('is refused after a rejection for that session', async () => {
    await decideBooking(server, (await bookSession(member, program)).id, 'rejected');
    expect(getOutcome(await sendBooking())).toBe('409 booking_rejected');
  });
});

describe('answers', () => {
  let licenseId: string;
  let lunchId: string;

  beforeEach(async () => {
    const questions = [
      { key: 'license', text: 'License number', required: true },
      { text: 'Lunch', options: ['Rice', 'Noodles'] },
    ];
    program = await importWorkshop(server, { sessions: [singleSeatSession], questions });
    [licenseId, lunchId] = program.questions.map(({ id }) => id);
  });

  it('keep the question text that the member saw', async () => {
    const booking = (await sendBooking({ answers: { [licenseId]: ' 123 ', [lunchId]: 'Rice' } })).json();
    await updateWorkshop(server, { questions: [{ key: 'license', text: 'Reworded' }] });
    expect((await member.call(trainingApi.getBooking, { params: booking })).answers).toEqual([
      { questionId: licenseId, question: 'License number', answer: '123' },
      { questionId: lunchId, question: 'Lunch', answer: 'Rice' },
    ]);
  });

  it.each([
    ['an omitted optional answer', '123', undefined, '201'],
    ['an omitted required answer', undefined, 'Rice', '400 invalid_answer'],
    ['a blank required answer', '  ', 'Rice', '400 invalid_answer'],
    ['a choice that is not an option', '123', 'Bread', '400 invalid_answer'],
    ['1,001 characters', 'a'.repeat(1001), 'Rice', '400 invalid_request'],
    ['a NUL character', 'a\0', 'Rice', '400 invalid_request'],
  ])('are validated: %s', async (_description, license, lunch, expectedOutcome) => {
    expect(getOutcome(await sendBooking({ answers: { [licenseId]: license, [lunchId]: lunch } }))).toBe(
      expectedOutcome,
    );
  });

  it('are refused for an unknown question', async () => {
    const answers = { [licenseId]: '123', [randomUUID()]: 'Yes' };
    expect(getOutcome(await sendBooking({ answers }))).toBe('400 unknown_question');
  });
});

describe('cancelling', () => {
  it('twice frees one seat', async () => {
    await updateWorkshop(server, { sessions: [{ ...singleSeatSession, capacity: 5 }] });
    await bookSession(await createMember(server), program);
    const params = await bookSession(member, program);
    const results = await Promise.all([1, 2].map(() => member.call(trainingApi.cancelBooking, { params })));
    expect(results.map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
    expect(await getBookedCount(member, program)).toBe(1);
  });

  it.each([
    [['confirmed'], '200'],
    [['rejected'], '409 booking_not_cancellable'],
  ])('after the decisions %j gives %s', async (statuses, expectedOutcome) => {
    const params = await bookSession(member, program);
    for (const status of statuses) await decideBooking(server, params.id, status);
    expect(getOutcome(await member.send(trainingApi.cancelBooking, { params }))).toBe(expectedOutcome);
  });

  it('is refused once the session has started', async () => {
    const params = await bookSession(member, program);
    server.clock.setTime(params.session.start);
    expect(getOutcome(await member.send(trainingApi.cancelBooking, { params }))).toBe(
      '409 booking_not_cancellable',
    );
  });
});

it.each([trainingApi.getBooking, trainingApi.cancelBooking])(
  '$method $path hides another account’s booking',
  async (endpoint) => {
    const params = await bookSession(await createMember(server), program);
    expect(getOutcome(await member.send(endpoint, { params }))).toBe('404 not_found');
  },
);

it('names the booking that replaces a cancelled one', async () => {
  const cancelled = await member.call(trainingApi.cancelBooking, {
    params: await bookSession(member, program),
  });
  const replacement = await bookSession(member, program);
  expect(cancelled.replacementId).toBeNull();
  expect((await member.call(trainingApi.getBooking, { params: cancelled })).replacementId).toBe(
    replacement.id,
  );
});

it('frees the seats of a deleted account', async () => {
  await member.call(trainingApi.cancelBooking, { params: await bookSession(member, program) });
  await bookSession(member, program);
  await member.call(authApi.deleteAccount, { body: { password: member.password } });
  expect(await getBookedCount(await createMember(server), program)).toBe(0);
});

describe('listing', () => {
  beforeEach(async () => {
    const sessions = ['2027-01-09', '2027-01-15', '2027-01-20', '2027-01-25'].map((date) =>
      buildSession(date),
    );
    program = await importWorkshop(server, { sessions });
    for (const sessionIndex of [3, 0, 2]) await bookSession(member, program, sessionIndex);
    await member.call(trainingApi.cancelBooking, { params: await bookSession(member, program, 1) });
    await bookSession(await createMember(server), program, 1);
    server.clock.setTime('2027-01-10T00:00:00Z');
  });

  async function listSessionDates(query = {}) {
    const { items } = await member.call(trainingApi.listBookings, { query });
    return items.map(({ session }) => session.start.slice(5, 10));
  }

  it.each([
    ['upcoming', ['01-20', '01-25']],
    ['past', ['01-15', '01-09']],
    [undefined, ['01-25', '01-20', '01-15', '01-09']],
  ])('selects and orders the period %s', async (period, expectedDates) => {
    expect(await listSessionDates({ period })).toEqual(expectedDates);
  });

  it.each([
    ['upcoming', '01-25'],
    ['past', '01-09'],
  ] as const)('continues %s bookings from a cursor', async (period, expectedDate) => {
    const { nextCursor } = await member.call(trainingApi.listBookings, { query: { period, limit: 1 } });
    expect(await listSessionDates({ period, cursor: nextCursor })).toEqual([expectedDate]);
  });

  it('sends as many queries for four bookings as for one', async () => {
    // The first request after the clock moves also renews the sign-in.
    await listSessionDates();
    expect(await countQueries(listSessionDates)).toBe(
      await countQueries(() => listSessionDates({ limit: 1 })),
    );
  });

  it('gives the next session in which the member holds a seat', async () => {
    expect((await member.call(trainingApi.getOverview)).nextSessionStart).toBe('2027-01-20T01:00:00.000Z');
  });
});
