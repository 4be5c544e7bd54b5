import { addDaysToDate, getServiceDate } from '@sonbit/contract/dates';
import { expect, it, onTestFinished } from 'vitest';
import { createMember } from '../../../test/accounts';
import { startServerProcess } from '../../../test/server-process';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { buildBookingBody, buildSession, getBookedCount, importWorkshop } from '../../../test/training';
import { bookings } from './tables';

const server = setUpTestServer();

async function startProcess() {
  const { url, stop } = await startServerProcess(server.environment);
  onTestFinished(() => stop());
  return url;
}

it('gives 20 seats to exactly 20 of 200 members who apply at once through two server processes', async () => {
  // The processes run on the system clock.
  server.clock.setTime(new Date());
  const sessionDate = addDaysToDate(getServiceDate(new Date()), 7);
  const program = await importWorkshop(server, { sessions: [buildSession(sessionDate, { capacity: 20 })] });
  const members = await Promise.all(Array.from({ length: 200 }, () => createMember(server)));
  const urls = await Promise.all([startProcess(), startProcess()]);

  const outcomes = await Promise.all(
    members.map(async ({ headers }, index) => {
      const response = await fetch(`${urls[index % 2]}/bookings`, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(buildBookingBody(program)),
      });
      const { status, code } = await response.json();
      return status ?? code;
    }),
  );

  expect(outcomes.sort()).toEqual([...Array(20).fill('applied'), ...Array(180).fill('session_full')]);
  expect(await server.context.db.$count(bookings)).toBe(20);
  expect(await getBookedCount(members[0], program)).toBe(20);
});
