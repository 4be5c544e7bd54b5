import { type Booking, type Program, trainingApi } from '@sonbit/contract/training';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../src/database/queries';
import { programs } from '../src/modules/training/tables';
import { createMember } from './accounts';
import { type ImportFiles, importContent, requireSuccess, runAdmin } from './admin';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

/** An import row for a session from 10:00 to 17:00 in Seoul, whose key is its date. */
export function buildSession(date: string, values: object = {}): object {
  return {
    key: date,
    start: `${date}T10:00:00+09:00`,
    end: `${date}T17:00:00+09:00`,
    capacity: 20,
    ...values,
  };
}

/** An import row for a program whose key is also its title. */
export function buildProgram(key: string, values: object = {}): object {
  return {
    key,
    kind: 'program',
    title: key,
    fieldTag: 'nursing',
    conditions: 'Licensed nurses',
    costKrw: 180_000,
    venueName: 'Gangnam Training Hall',
    lat: 37.498,
    lng: 127.028,
    sessions: [buildSession('2027-02-13')],
    ...values,
  };
}

/** Imports the program "Workshop", and returns it as a member without a booking sees it. */
export async function importWorkshop(
  server: TestServer,
  values: object = {},
  files?: ImportFiles,
): Promise<Program> {
  await importContent(server, { programs: [buildProgram('Workshop', values)] }, files);
  const { id } = getOnlyRow(
    await server.context.db.select().from(programs).where(eq(programs.key, 'Workshop')),
  );
  return (await createMember(server)).call(trainingApi.getProgram, { params: { id } });
}

/** Imports only the key of "Workshop" and `values`. */
export function updateWorkshop(server: TestServer, values: object, files?: ImportFiles): Promise<string> {
  return importContent(server, { programs: [{ key: 'Workshop', ...values }] }, files);
}

export function buildBookingBody(
  program: Program,
  sessionIndex = 0,
): { programId: string; sessionId: string } {
  return { programId: program.id, sessionId: String(program.sessions[sessionIndex]?.id) };
}

export function bookSession(client: ApiClient, program: Program, sessionIndex = 0): Promise<Booking> {
  return client.call(trainingApi.createBooking, { body: buildBookingBody(program, sessionIndex) });
}

/** Returns the number of seats taken in the program's first session. */
export async function getBookedCount(client: ApiClient, { id }: Program): Promise<number | undefined> {
  return (await client.call(trainingApi.getProgram, { params: { id } })).sessions[0]?.booked;
}

/** Runs `admin decide booking`, and throws if it fails. */
export async function decideBooking(server: TestServer, bookingId: string, ...args: string[]): Promise<void> {
  requireSuccess(await runAdmin(server, ['decide', 'booking', bookingId, ...args]));
}
