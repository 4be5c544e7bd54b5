import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { importContent, tryImport } from '../../../test/admin';
import { buildMaterial } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { alerts } from '../alerts/tables';
import { accounts } from '../auth/tables';
import { assignees } from '../catalog/tables';

const server = setUpTestServer();

const buildStaff = (staffId, values = {}) => ({
  organization: 'clinic',
  staffId,
  displayName: staffId,
  ...values,
});
const buildContent = (values) => ({
  assignments: [{ key: 'yearly', organization: 'clinic', material: 'intro', ...values }],
});
const assign = (values) => importContent(server, buildContent(values));
const importStaff = (staffId, values) => importContent(server, { staff: [buildStaff(staffId, values)] });

async function listStaffIds(table = assignees) {
  const rows = await server.context.db
    .select({ staffId: accounts.staffId })
    .from(table)
    .innerJoin(accounts, eq(accounts.id, table.accountId));
  return rows.map(({ staffId }) => staffId).sort();
}

beforeEach(() =>
  importContent(server, {
    organizations: ['clinic', 'salon'].map((code) => ({ code, name: code })),
    staff: [
      buildStaff('nurse', { group: 'Ward' }),
      buildStaff('clerk', { group: '원무과' }),
      buildStaff('stylist', { organization: 'salon', group: 'Ward' }),
    ],
    materials: [buildMaterial('intro')],
  }),
);

it('assigns to everyone in the organization, and alerts each', async () => {
  await assign({ everyone: true });
  expect(await listStaffIds()).toEqual(['clerk', 'nurse']);
  expect(await listStaffIds(alerts)).toEqual(['clerk', 'nurse']);
});

it('assigns to a group, whatever its letter case', async () => {
  await assign({ group: 'ward' });
  expect(await listStaffIds()).toEqual(['nurse']);
});

it('does not assign to someone who has left', async () => {
  await importStaff('clerk', { archived: true });
  await assign({ everyone: true });
  expect(await listStaffIds()).toEqual(['nurse']);
});

it('keeps the assignment of someone who leaves later', async () => {
  await assign({ everyone: true });
  await importStaff('clerk', { archived: true });
  expect(await listStaffIds()).toEqual(['clerk', 'nurse']);
});

it('assigns to and alerts someone hired on the due date', async () => {
  await assign({ group: 'Ward', dueDate: '2027-01-08' });
  await importStaff('hire', { group: 'Ward' });
  expect(await listStaffIds()).toEqual(['hire', 'nurse']);
  expect(await listStaffIds(alerts)).toEqual(['hire', 'nurse']);
});

it('does not assign to someone hired after the due date, even when the row is imported again', async () => {
  await assign({ group: 'Ward', dueDate: '2027-01-07' });
  await importStaff('hire', { group: 'Ward' });
  await assign({ group: 'Ward', dueDate: '2027-01-07' });
  expect(await listStaffIds()).toEqual(['nurse']);
});

it('follows people into and out of the group', async () => {
  await assign({ group: 'Ward' });
  await importContent(server, {
    staff: [buildStaff('nurse', { group: null }), buildStaff('clerk', { group: 'Ward' })],
  });
  expect(await listStaffIds()).toEqual(['clerk']);
});

it('keeps the finished assignment of someone who changes groups', async () => {
  await assign({ group: 'Ward' });
  await server.context.db.update(assignees).set({ completedAt: server.clock.now() });
  await importStaff('nurse', { group: '원무과' });
  expect(await listStaffIds()).toEqual(['nurse']);
});

it('warns of a group that nobody is in', async () => {
  expect((await tryImport(server, buildContent({ group: 'Wrad' }))).stderr).toContain(
    'Nobody is in the group "Wrad" yet',
  );
});
