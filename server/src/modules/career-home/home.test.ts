import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import { careerHomeApi } from '@sonbit/contract/career-home';
import { jobsApi } from '@sonbit/contract/jobs';
import { expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import {
  buildJob,
  createApplicant,
  importJobs,
  POSITION_FIELDS,
  QUALIFICATION_FIELDS,
} from '../../../test/career';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

it('counts the member’s entries and applications, and the open jobs', async () => {
  const member = await createApplicant(server);
  const jobIds = await importJobs(server, [
    buildJob('Open'),
    buildJob('Closed', { closesOn: '2027-01-07' }),
    buildJob('Archived', { archived: true }),
  ]);
  await member.call(workHistoryApi.createEntry, { body: POSITION_FIELDS });
  await member.call(qualificationsApi.createEntry, { body: QUALIFICATION_FIELDS });
  await member.call(jobsApi.createApplication, { body: { jobId: jobIds.Open } });
  expect(await member.call(careerHomeApi.getHome)).toMatchObject({
    positionCount: 1,
    skillCount: 0,
    qualificationCounts: { unverified: 1 },
    applicationCount: 1,
    openJobCount: 1,
  });
});

it.each([{ archived: true }, { closesOn: '2027-01-07' }])(
  'stops counting a job as open when a later import sets %j',
  async (changes) => {
    const member = await createApplicant(server);
    await importJobs(server, [buildJob('Changed'), buildJob('Unchanged')]);
    await importJobs(server, [buildJob('Changed', changes)]);
    expect(await member.call(careerHomeApi.getHome)).toMatchObject({ openJobCount: 1 });
  },
);

it.each([
  ['2027-01-10T23:59:59+09:00', 1],
  ['2027-01-11T00:00:00+09:00', 0],
])('for a job that closes on January 10, at %s counts %i as open', async (time, openJobCount) => {
  const member = await createApplicant(server);
  await importJobs(server, [buildJob('Nurse', { closesOn: '2027-01-10' })]);
  server.clock.setTime(time);
  expect(await member.call(careerHomeApi.getHome)).toMatchObject({ openJobCount });
});

it('has no preferred conditions before the résumé is saved', async () => {
  const member = await createMember(server);
  expect(await member.call(careerHomeApi.getHome)).toMatchObject({ preferredConditions: null });
});

it('suggests open jobs that match every preferred condition and have no application', async () => {
  const member = await createApplicant(server);
  await member.call(careerApi.updateResume, {
    body: { prefRegion: 'seoul', prefEmployment: 'full', prefMinSalaryKrw: 40_000_000, prefShift: 'day' },
  });
  const jobIds = await importJobs(server, [
    buildJob('Exact', { salaryKrw: 40_000_000, shift: 'day', closesOn: '2027-01-08' }),
    buildJob('Negotiable'),
    buildJob('Applied'),
    buildJob('Closed', { closesOn: '2027-01-07' }),
    buildJob('Other region', { region: 'busan' }),
    buildJob('Part-time', { employment: 'part' }),
    buildJob('Low salary', { salaryKrw: 39_999_999 }),
    buildJob('Night', { shift: 'night' }),
  ]);
  await member.call(jobsApi.createApplication, { body: { jobId: jobIds.Applied } });
  const { matchingJobs } = await member.call(careerHomeApi.getHome);
  expect(matchingJobs.map(({ title }) => title)).toEqual(['Exact', 'Negotiable']);
});
