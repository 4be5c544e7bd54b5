import { careerApi } from '@sonbit/contract/career';
import { jobs } from '../src/modules/jobs/tables';
import { createMember, type TestUser } from './accounts';
import { importContent } from './admin';
import type { TestServer } from './test-server';

export const POSITION_FIELDS = { employer: 'Hanbit Clinic', role: 'Nurse', startDate: '2021-03-02' };
export const QUALIFICATION_FIELDS = {
  name: 'Nurse licence',
  issuer: 'Health Ministry',
  issuedOn: '2020-02-28',
};

/** An import row for a job that is open at `TEST_START_TIME`. Its key is its title. */
export function buildJob(title: string, overrides: object = {}): object {
  return {
    key: title,
    title,
    employerName: 'Maru Clinic',
    region: 'seoul',
    employment: 'full',
    closesOn: '2027-02-28',
    ...overrides,
  };
}

/** Returns the id of every stored job by its key. */
export async function importJobs(server: TestServer, rows: object[]): Promise<Record<string, string>> {
  await importContent(server, { jobs: rows });
  const storedRows = await server.context.db.select({ key: jobs.key, id: jobs.id }).from(jobs);
  return Object.fromEntries(storedRows.map(({ key, id }) => [key, id]));
}

/** A member with a saved résumé. */
export async function createApplicant(server: TestServer): Promise<TestUser> {
  const member = await createMember(server);
  await member.call(careerApi.replaceResume, { body: { summary: 'Six years in dermatology' } });
  return member;
}
