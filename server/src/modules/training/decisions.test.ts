import { alertsApi } from '@sonbit/contract/alerts';
import { type Booking, type Program, trainingApi } from '@sonbit/contract/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  bookSession,
  buildBookingBody,
  decideBooking,
  getBookedCount,
  importWorkshop,
  updateWorkshop,
} from '../../../test/training';

const server = setUpTestServer();
let member: TestUser;
let program: Program;
let booking: Booking;

beforeEach(async () => {
  member = await createMember(server);
  program = await importWorkshop(server, { questions: [{ text: 'License number' }] });
  const answers = { [program.questions[0].id]: '123' };
  booking = await member.call(trainingApi.createBooking, { body: { ...buildBookingBody(program), answers } });
});

async function listPending() {
  return JSON.parse((await runAdmin(server, ['list', 'booking', '--json'])).stdout);
}

function reloadBooking() {
  return member.call(trainingApi.getBooking, { params: booking });
}

/** A request halfway keeps the member signed in. */
async function startSession() {
  server.clock.advanceTime({ days: 20 });
  await reloadBooking();
  server.clock.setTime(booking.session.start);
}

it('lists an applied booking with its session in Seoul time', async () => {
  expect(await listPending()).toMatchObject([
    { id: booking.id, program: 'Workshop', session: '2027-02-13 10:00 KST', email: member.account.email },
  ]);
});

it.each([
  ['2027-02-13T09:59:00+09:00', 0],
  ['2027-02-13T10:00:00+09:00', 1],
  ['2027-03-15T17:00:00+09:00', 0],
])('at %s lists %i confirmed bookings for attendance', async (time, expectedCount) => {
  await decideBooking(server, booking.id, 'confirmed');
  server.clock.setTime(time);
  expect(await listPending()).toHaveLength(expectedCount);
});

it('shows the conditions and the answers', async () => {
  const { stdout } = await runAdmin(server, ['show', 'booking', booking.id, '--json']);
  expect(JSON.parse(stdout)).toMatchObject({
    conditions: 'Licensed nurses',
    answers: [{ question: 'License number', answer: '123' }],
  });
});

it('alerts the member with the session’s time and a link to the booking', async () => {
  await decideBooking(server, booking.id, 'confirmed');
  expect((await member.call(alertsApi.listAlerts)).items).toMatchObject([
    {
      title: 'Booking confirmed',
      body: 'Workshop',
      dates: { type: 'session', ...booking.session },
      targetRoute: `/bookings/${booking.id}`,
    },
  ]);
});

it('gives the member the reason for a rejection', async () => {
  await decideBooking(server, booking.id, 'rejected', '--reason', 'Nurses only');
  expect(await reloadBooking()).toMatchObject({ status: 'rejected', decisionReason: 'Nurses only' });
});

it.each([
  [['confirmed'], 1],
  [['confirmed', 'attended'], 1],
  [['rejected'], 0],
  [['confirmed', 'rejected'], 0],
  [['rejected', 'confirmed'], 1],
  [['confirmed', 'attended', 'confirmed'], 1],
])('after %j, %i seats are taken', async (statuses, expectedCount) => {
  await startSession();
  for (const status of statuses) await decideBooking(server, booking.id, status);
  expect(await getBookedCount(member, program)).toBe(expectedCount);
});

it.each([
  [[], 'attended'],
  [['confirmed'], 'confirmed'],
  [['confirmed', 'attended'], 'rejected'],
])('after %j, refuses %s and sends no alert', async (earlierStatuses, status) => {
  await startSession();
  for (const earlierStatus of earlierStatuses) await decideBooking(server, booking.id, earlierStatus);
  await expect(decideBooking(server, booking.id, status)).rejects.toThrow('cannot change from');
  expect((await member.call(alertsApi.listAlerts)).items).toHaveLength(earlierStatuses.length);
});

it('refuses attendance before the session starts', async () => {
  await decideBooking(server, booking.id, 'confirmed');
  await expect(decideBooking(server, booking.id, 'attended')).rejects.toThrow('before the session starts');
});

it('tells the member when attendance is taken back', async () => {
  await startSession();
  for (const status of ['confirmed', 'attended']) await decideBooking(server, booking.id, status);
  server.clock.advanceTime({ hours: 1 });
  await decideBooking(server, booking.id, 'confirmed');
  expect((await member.call(alertsApi.listAlerts)).items[0].title).toBe('Attendance record removed');
});

it('refuses to confirm a rejected booking when no seat is free', async () => {
  await decideBooking(server, booking.id, 'rejected');
  await updateWorkshop(server, { sessions: [{ key: '2027-02-13', capacity: 1 }] });
  await bookSession(await createMember(server), program);
  await expect(decideBooking(server, booking.id, 'confirmed')).rejects.toThrow('Session full');
  expect((await reloadBooking()).status).toBe('rejected');
});

it('leaves a booking cancelled after a late confirmation', async () => {
  await member.call(trainingApi.cancelBooking, { params: booking });
  await expect(decideBooking(server, booking.id, 'confirmed')).rejects.toThrow('from cancelled to confirmed');
  expect((await reloadBooking()).status).toBe('cancelled');
});

it('frees one seat when a rejection races a cancellation', async () => {
  const [decision, cancellation] = await Promise.all([
    runAdmin(server, ['decide', 'booking', booking.id, 'rejected']),
    member.send(trainingApi.cancelBooking, { params: booking }),
  ]);
  expect([decision.exitCode, cancellation.statusCode]).toBeOneOf([
    [0, 409],
    [1, 200],
  ]);
  expect(await getBookedCount(member, program)).toBe(0);
});

describe('list --program', () => {
  const listRoster = (...args: string[]) => runAdmin(server, ['list', 'booking', '--program', ...args]);

  it('includes bookings of every status', async () => {
    await decideBooking(server, booking.id, 'confirmed');
    await decideBooking(server, (await bookSession(await createMember(server), program)).id, 'rejected');
    const rows = JSON.parse((await listRoster('Workshop', '--json')).stdout);
    expect(rows.map(({ status }) => status).sort()).toEqual(['confirmed', 'rejected']);
  });

  it('gives the session, the answers and the unread notices', async () => {
    await updateWorkshop(server, { notices: [{ key: 'room', title: 'New room' }] });
    expect(JSON.parse((await listRoster('Workshop', '--json')).stdout)).toMatchObject([
      {
        session: '2027-02-13 10:00 KST',
        answers: [{ answer: '123' }],
        unreadNoticeCount: 1,
        calledOff: false,
      },
    ]);
  });

  it('prints the answers in its table', async () => {
    expect((await listRoster('Workshop')).stdout).toContain('License number: 123');
  });

  it('refuses an unknown key', async () => {
    expect((await listRoster('Seminar')).stderr).toContain('Unknown program "Seminar"');
  });

  it('refuses a kind that has no programs', async () => {
    const { stderr } = await runAdmin(server, ['list', 'leave', '--program', 'Workshop']);
    expect(stderr).toContain('cannot be filtered by program');
  });
});
