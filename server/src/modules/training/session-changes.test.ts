import { alertsApi } from '@sonbit/contract/alerts';
import { type Booking, type Program, trainingApi } from '@sonbit/contract/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { tryImport } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  bookSession,
  buildBookingBody,
  buildSession,
  decideBooking,
  importWorkshop,
  updateWorkshop,
} from '../../../test/training';
import { programSessions } from './tables';

const server = setUpTestServer();
const SESSION_KEY = '2027-01-20';
const CALL_OFF = { sessions: [{ key: SESSION_KEY, calledOff: true }] };
const MOVE = { sessions: [buildSession('2027-01-18', { key: SESSION_KEY })] };
const ORIGINAL_VENUE = { venueName: 'Gangnam Hall', venueAddress: '1 Gangnam-ro' };
const NEW_VENUE = { venueName: 'Pangyo Centre', venueAddress: '8 Pangyo-ro' };
let member: TestUser;
let program: Program;
let booking: Booking;

beforeEach(async () => {
  program = await importWorkshop(server, {
    ...ORIGINAL_VENUE,
    sessions: [buildSession(SESSION_KEY), buildSession('2027-01-27')],
  });
  member = await createMember(server);
  booking = await bookSession(member, program);
});

function reloadBooking(params = booking) {
  return member.call(trainingApi.getBooking, { params });
}

async function listAlerts() {
  return (await member.call(alertsApi.listAlerts)).items;
}

function tryUpdate(values: object, options?: string[]) {
  return tryImport(server, { programs: [{ key: 'Workshop', ...values }] }, {}, options);
}

describe('calling a session off', () => {
  it('cancels its bookings', async () => {
    await updateWorkshop(server, CALL_OFF);
    expect(await reloadBooking()).toMatchObject({ status: 'cancelled', calledOff: true });
  });

  it('releases its seats', async () => {
    await updateWorkshop(server, CALL_OFF);
    expect(await server.context.db.select().from(programSessions)).toMatchObject([
      { booked: 0 },
      { booked: 0 },
    ]);
  });

  it('leaves a booking that the member had cancelled', async () => {
    await member.call(trainingApi.cancelBooking, { params: booking });
    await updateWorkshop(server, CALL_OFF);
    expect((await reloadBooking()).calledOff).toBe(false);
    expect(await listAlerts()).toEqual([]);
  });

  it.each([
    [[], ['Refunds']],
    [['confirmed'], ['Refunds', 'Door code']],
  ])('after the decisions %j keeps the notices %j', async (statuses, expectedTitles) => {
    await updateWorkshop(server, { notices: [{ key: 'door', title: 'Door code', confirmedOnly: true }] });
    for (const status of statuses) await decideBooking(server, booking.id, status);
    await updateWorkshop(server, { ...CALL_OFF, notices: [{ key: 'refunds', title: 'Refunds' }] });
    expect((await reloadBooking()).notices.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('still alerts its members of a later notice', async () => {
    await updateWorkshop(server, CALL_OFF);
    await updateWorkshop(server, { notices: [{ key: 'refunds', title: 'Refunds' }] });
    expect(await listAlerts()).toContainEqual(expect.objectContaining({ body: 'Refunds · Workshop' }));
  });

  it('takes it off the program', async () => {
    await updateWorkshop(server, CALL_OFF);
    const expectedSessions = [{ id: program.sessions[1].id }];
    expect((await member.call(trainingApi.getProgram, { params: program })).sessions).toMatchObject(
      expectedSessions,
    );
    expect((await member.call(trainingApi.listPrograms)).items[0].sessions).toMatchObject(expectedSessions);
  });

  it('refuses a new application', async () => {
    await updateWorkshop(server, CALL_OFF);
    const response = await member.send(trainingApi.createBooking, { body: buildBookingBody(program) });
    expect(getOutcome(response)).toBe('409 session_called_off');
  });

  it('refuses to confirm a rejected booking', async () => {
    await decideBooking(server, booking.id, 'rejected');
    await updateWorkshop(server, CALL_OFF);
    await expect(decideBooking(server, booking.id, 'confirmed')).rejects.toThrow('called off');
  });

  it('cannot be undone', async () => {
    await updateWorkshop(server, CALL_OFF);
    const { stderr } = await tryUpdate({ sessions: [{ key: SESSION_KEY, calledOff: false }] });
    expect(stderr).toContain('cannot be undone');
  });
});

describe('moving a session', () => {
  it('keeps the old time on the booking', async () => {
    await updateWorkshop(server, MOVE);
    expect(await reloadBooking()).toMatchObject({
      session: { start: '2027-01-18T01:00:00.000Z' },
      previousTime: booking.session,
      previousVenue: null,
    });
  });

  it('shows no old time to a member who books afterwards', async () => {
    await updateWorkshop(server, MOVE);
    expect((await bookSession(await createMember(server), program)).previousTime).toBeNull();
  });

  it('tells nobody when both times are past', async () => {
    server.clock.setTime('2027-01-21T00:00:00Z');
    await updateWorkshop(server, MOVE);
    expect(await listAlerts()).toEqual([]);
  });
});

describe('changing the venue', () => {
  it('keeps the old venue on the booking', async () => {
    await updateWorkshop(server, NEW_VENUE);
    expect(await reloadBooking()).toMatchObject({ program: NEW_VENUE, previousVenue: ORIGINAL_VENUE });
  });

  it('of one session leaves the other sessions', async () => {
    const otherBooking = await bookSession(member, program, 1);
    await updateWorkshop(server, { sessions: [{ key: SESSION_KEY, ...NEW_VENUE }] });
    expect((await reloadBooking()).program).toMatchObject(NEW_VENUE);
    expect(await reloadBooking(otherBooking)).toMatchObject({ program: ORIGINAL_VENUE, previousVenue: null });
  });

  it('of the program leaves a session that has its own', async () => {
    await updateWorkshop(server, { ...NEW_VENUE, sessions: [{ key: SESSION_KEY, ...ORIGINAL_VENUE }] });
    expect((await reloadBooking()).program).toMatchObject(ORIGINAL_VENUE);
    expect(await listAlerts()).toEqual([]);
  });

  it('by name alone drops the program’s address', async () => {
    await updateWorkshop(server, { sessions: [{ key: SESSION_KEY, venueName: 'Pangyo Centre' }] });
    expect((await reloadBooking()).program.venueAddress).toBe('');
  });

  it('twice leaves a past booking at its original venue', async () => {
    server.clock.setTime(booking.session.end);
    await updateWorkshop(server, NEW_VENUE);
    await updateWorkshop(server, { venueName: 'Busan Plaza' });
    expect(await reloadBooking()).toMatchObject({ program: ORIGINAL_VENUE, previousVenue: null });
  });
});

describe('a rejected booking', () => {
  beforeEach(async () => {
    await decideBooking(server, booking.id, 'rejected');
  });

  it('gets no alert for a change to its session', async () => {
    await updateWorkshop(server, { ...MOVE, ...NEW_VENUE });
    expect(await listAlerts()).toMatchObject([{ title: 'Booking not accepted' }]);
  });

  it('shows the time and venue that changed before it was confirmed', async () => {
    await updateWorkshop(server, { ...MOVE, ...NEW_VENUE });
    await decideBooking(server, booking.id, 'confirmed');
    expect(await reloadBooking()).toMatchObject({
      program: NEW_VENUE,
      previousTime: booking.session,
      previousVenue: ORIGINAL_VENUE,
    });
  });

  it('keeps its venue when it is confirmed after the session', async () => {
    server.clock.setTime(booking.session.end);
    await updateWorkshop(server, NEW_VENUE);
    await decideBooking(server, booking.id, 'confirmed');
    expect((await reloadBooking()).program).toMatchObject(ORIGINAL_VENUE);
  });
});

describe('alerts', () => {
  it.each([
    ['Session called off', CALL_OFF],
    ['Session time changed', MOVE],
    ['Venue changed', NEW_VENUE],
    ['Session time and venue changed', { ...MOVE, ...NEW_VENUE, notices: [{ key: 'why', title: 'Why' }] }],
  ])('say "%s" once, however often the file is imported', async (expectedTitle, change) => {
    await updateWorkshop(server, change);
    await updateWorkshop(server, change);
    const { session } = await reloadBooking();
    expect(await listAlerts()).toMatchObject([
      { title: expectedTitle, dates: session, targetRoute: `/bookings/${booking.id}` },
    ]);
  });

  it('are counted by person in a dry run, and not sent', async () => {
    await bookSession(member, program, 1);
    await bookSession(await createMember(server), program);
    expect((await tryUpdate(NEW_VENUE, ['--dry-run'])).stdout).toContain('people who would be told: 2');
    expect(await listAlerts()).toEqual([]);
  });
});

it.each([
  ['program', { archived: true }],
  ['session', { sessions: [{ key: SESSION_KEY, archived: true }] }],
])('archiving a %s says how many bookings stand, and names calledOff', async (_subject, change) => {
  expect((await tryUpdate(change)).stderr).toMatch(/1 booking stands.*calledOff/);
  expect((await reloadBooking()).status).toBe('applied');
});
