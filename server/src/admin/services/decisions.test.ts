import { qualificationsApi } from '@sonbit/contract/career-entries';
import { jobsApi } from '@sonbit/contract/jobs';
import { beforeEach, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { buildJob, createApplicant, importJobs, QUALIFICATION_FIELDS } from '../../../test/career';
import { createPdf, uploadFile } from '../../../test/files';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { bookSession, buildSession, importWorkshop, updateWorkshop } from '../../../test/training';
import { createStaffWithLeave, requestLeave } from '../../../test/work';
import { SYSTEM_ACTOR } from '../../modules/auth/actor';
import { programSessions } from '../../modules/training/tables';
import { DECISION_KINDS, decideRequests } from './decisions';

const server = setUpTestServer();
let program: Awaited<ReturnType<typeof importWorkshop>>;
let jobId: string;

beforeEach(async () => {
  program = await importWorkshop(server, {
    sessions: [buildSession('2027-02-13'), buildSession('2027-02-14')],
  });
  jobId = (await importJobs(server, [buildJob('Nurse')])).Nurse;
});

async function createBooking(sessionIndex = 0) {
  return bookSession(await createMember(server), program, sessionIndex);
}

async function createApplication() {
  return (await createApplicant(server)).call(jobsApi.createApplication, { body: { jobId } });
}

async function createLeaveRequest() {
  return requestLeave(await createStaffWithLeave(server), '2027-03-03');
}

async function createQualification() {
  const member = await createMember(server);
  const proofUrl = await uploadFile(member, await createPdf(), 'licence.pdf');
  return member.call(qualificationsApi.createEntry, { body: { ...QUALIFICATION_FIELDS, proofUrl } });
}

function decideAll(kindName, requests, status) {
  const kind = DECISION_KINDS.find(({ name }) => name === kindName);
  return decideRequests(server.context, SYSTEM_ACTOR, { kind, ids: requests.map(({ id }) => id), status });
}

async function listBookedCounts() {
  const sessions = await server.context.db.select().from(programSessions).orderBy(programSessions.startsAt);
  return sessions.map(({ booked }) => booked);
}

it.each([
  ['application', ['offered'], createApplication],
  ['booking', ['rejected', 'confirmed', 'attended', 'confirmed'], createBooking],
  ['leave', ['approved'], createLeaveRequest],
  ['qualification', ['verified'], createQualification],
])('decides three of kind %s with as many queries as one', async (kindName, statuses, createRequest) => {
  const oneRequest = [await createRequest()];
  const threeRequests = [await createRequest(), await createRequest(), await createRequest()];
  server.clock.setTime(program.sessions[0].start);

  for (const status of statuses) {
    expect(await countQueries(() => decideAll(kindName, threeRequests, status))).toBe(
      await countQueries(() => decideAll(kindName, oneRequest, status)),
    );
  }
});

it('frees one seat for each rejected booking, in its own session', async () => {
  await createBooking(0);
  await decideAll(
    'booking',
    [await createBooking(0), await createBooking(0), await createBooking(1)],
    'rejected',
  );

  expect(await listBookedCounts()).toEqual([1, 0]);
});

it('confirms no rejected booking if there are fewer free seats than bookings', async () => {
  const bookings = [await createBooking(0), await createBooking(0), await createBooking(1)];
  await decideAll('booking', bookings, 'rejected');
  await updateWorkshop(server, { sessions: [{ key: '2027-02-13', capacity: 1 }] });

  await expect(decideAll('booking', bookings, 'confirmed')).rejects.toMatchObject({ code: 'session_full' });
  expect(await listBookedCounts()).toEqual([0, 0]);
});
