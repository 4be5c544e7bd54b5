import { expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { buildJob, importJobs } from '../../../test/career';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { jobs } from './tables';

const server = setUpTestServer();
const selectJobs = () => server.context.db.select().from(jobs);

function importOwnedJob() {
  const email = 'publisher@example.com';
  return importContent(server, {
    operators: [{ email, displayName: 'Publisher' }],
    jobs: [buildJob('Nurse', { owner: { email }, salaryKrw: 40_000_000 })],
  });
}

it('changes nothing on a second run', async () => {
  await importOwnedJob();
  const firstRows = await selectJobs();
  await importOwnedJob();
  expect(await selectJobs()).toEqual(firstRows);
});

it('keeps the optional fields that a later import omits', async () => {
  await importOwnedJob();
  await importJobs(server, [buildJob('Nurse')]);
  expect(await selectJobs()).toMatchObject([{ ownerId: expect.any(String), salaryKrw: 40_000_000 }]);
});

it('clears the optional fields that a later import sets to null', async () => {
  await importOwnedJob();
  await importJobs(server, [buildJob('Nurse', { owner: null, salaryKrw: null })]);
  expect(await selectJobs()).toMatchObject([{ ownerId: null, salaryKrw: null }]);
});

it('rejects an owner who is not an operator', async () => {
  const staff = await createStaff(server);
  const { stderr } = await tryImport(server, { jobs: [buildJob('Nurse', { owner: staff.reference })] });
  expect(stderr).toContain(`Unknown operator "${staff.account.authSubject}"`);
});

it('accepts the public audience', async () => {
  await importJobs(server, [buildJob('Nurse', { audience: 'public' })]);
  expect(await selectJobs()).toHaveLength(1);
});

it('rejects an organization as the audience', async () => {
  const { stderr } = await tryImport(server, { jobs: [buildJob('Nurse', { audience: 'clinic' })] });
  expect(stderr).toContain('audience: Found "clinic", expected one of: public');
});
