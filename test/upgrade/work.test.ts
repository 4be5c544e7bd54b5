import { alertsApi } from '@sonbit/contract/alerts';
import { jobsApi } from '@sonbit/contract/jobs';
import { staffCardApi } from '@sonbit/contract/staff-card';
import { expect, test } from 'vitest';
import { runAdmin } from '../../server/test/admin';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { server, users } = setUpUpgradedServer();

async function listStaffAlerts(kind: string) {
  const { items } = await users.staff.call(alertsApi.listAlerts);
  return items.filter((alert) => alert.kind === kind);
}

test('a leave alert gains its dates', async () => {
  expect(await listStaffAlerts('leave_approved')).toMatchObject([
    { dates: { type: 'leave', start: '2027-04-05', end: '2027-04-10' } },
  ]);
});

test('the blank alert of a withdrawn record is deleted', async () => {
  expect(await listStaffAlerts('conduct_recorded')).toMatchObject([{ id: IDS.conductRecords.kept }]);
});

test('two cards with one staff number both open', async () => {
  const { staffNumber } = await users.staff.call(staffCardApi.getCard);

  expect(await users.colleague.call(staffCardApi.getCard)).toMatchObject({ staffNumber });
});

test('a rejected proof reads as unverified in a stored résumé', async () => {
  const { resume } = await users.member.call(jobsApi.getApplication, {
    params: { id: IDS.applications.viewed },
  });
  const { unverified, pending, verified, rejected } = IDS.qualifications;

  expect(Object.fromEntries(resume.qualifications.map(({ id, verifyStatus }) => [id, verifyStatus]))).toEqual(
    {
      [unverified]: 'unverified',
      [pending]: 'pending',
      [verified]: 'verified',
      [rejected]: 'unverified',
    },
  );
});

test('a qualification that was listed before the upgrade is decided by the same id', async () => {
  const result = await runAdmin(server, ['decide', 'qualification', IDS.qualifications.pending, 'verified']);

  expect(result).toMatchObject({ exitCode: 0 });
});
