import { adminApi } from '@sonbit/contract/admin';
import { recordsApi } from '@sonbit/contract/records';
import { trainingApi } from '@sonbit/contract/training';
import { describe, expect, it } from 'vitest';
import { createAdministrator, createMember, createPublisher, createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { listReportRows } from '../../../test/admin-api';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';
import { bookSession, buildBookingBody, decideBooking, importWorkshop } from '../../../test/training';
import { createStaffWithLeave, importRecords, requestLeave } from '../../../test/work';

const server = setUpTestServer();

async function approveOneOfTwoLeaveRequests() {
  const staff = await createStaffWithLeave(server);
  const operator = await createAdministrator(server, staff.organization);
  const { id } = await requestLeave(staff, '2027-03-03');
  await requestLeave(staff, '2027-03-04', { halfDay: true, halfDayPart: 'morning' });
  await operator.call(adminApi.decideRequests, {
    params: { kind: 'leave' },
    body: { ids: [id], status: 'approved' },
  });
  return { staff, operator, id };
}

it('lists leave of every status', async () => {
  const { operator, id } = await approveOneOfTwoLeaveRequests();
  expect(await listReportRows(operator, 'leave', { limit: 1 })).toMatchObject([
    { id, start: '2027-03-03', days: 1, status: 'approved', requestedAt: TEST_START_TIME },
    { start: '2027-03-04', days: 0.5, halfDayPart: 'morning', status: 'pending' },
  ]);
});

it('lists open and finished missions, but not withdrawn ones', async () => {
  const staff = await createStaff(server);
  await importRecords(server, staff, 'missions', [
    { due: '2027-01-04' },
    { due: '2027-01-05' },
    { archived: true },
  ]);
  const [mission] = (await staff.call({ method: 'GET', path: '/missions' })).items;
  await staff.call(recordsApi.markMissionDone, { params: mission });
  const operator = await createAdministrator(server, staff.organization);
  expect(await listReportRows(operator, 'missions', { limit: 1 })).toMatchObject([
    { mission: 'row-0', status: 'done', overdue: false },
    { mission: 'row-1', status: 'open', overdue: true },
  ]);
});

it('lists a program’s roster with answers and attendance', async () => {
  const program = await importWorkshop(server, { questions: [{ text: 'Glove size', options: ['S', 'M'] }] });
  const member = await createMember(server);
  const { id } = await member.call(trainingApi.createBooking, {
    body: { ...buildBookingBody(program), answers: { [program.questions[0].id]: 'M' } },
  });
  server.clock.advanceTime({ minutes: 1 });
  await bookSession(await createMember(server), program);
  await decideBooking(server, id, 'confirmed');
  server.clock.setTime('2027-02-14T00:00:00Z');
  await decideBooking(server, id, 'attended');
  expect(
    await listReportRows(await createPublisher(server), 'bookings', { program: 'Workshop', limit: 1 }),
  ).toMatchObject([
    {
      email: member.account.email,
      attended: true,
      answers: [{ question: 'Glove size', answer: 'M' }],
      certificateNumber: expect.any(String),
    },
    { status: 'applied', attended: false, certificateNumber: null },
  ]);
});

describe('the audit report', () => {
  it('says who decided what, and when', async () => {
    const { staff, operator, id } = await approveOneOfTwoLeaveRequests();
    const rows = await listReportRows(operator, 'audit');
    expect(rows.filter(({ action }) => action === 'decide')).toEqual([
      {
        createdAt: TEST_START_TIME,
        actor: operator.account.authSubject,
        action: 'decide',
        organization: staff.organization.code,
        account: staff.account.authSubject,
        details: { kind: 'leave', id, previousStatus: 'pending', status: 'approved' },
      },
    ]);
  });

  it('shows an organization only its own part of an import with the command', async () => {
    const { organization } = await createStaff(server);
    const operator = await createAdministrator(server, organization);
    await importContent(server, {
      organizations: [{ code: 'other', name: 'Other clinic' }],
      staff: [{ organization: organization.code, staffId: 'new-nurse', displayName: 'Nurse' }],
    });
    expect(await listReportRows(operator, 'audit')).toEqual([
      {
        createdAt: TEST_START_TIME,
        actor: 'command line',
        action: 'import',
        organization: organization.code,
        account: null,
        details: { sections: ['staff'] },
      },
    ]);
  });

  it('shows a publisher neither staff nor the command’s imports', async () => {
    await approveOneOfTwoLeaveRequests();
    const { id } = await bookSession(await createMember(server), await importWorkshop(server));
    for (const status of ['confirmed', 'rejected']) await decideBooking(server, id, status);
    expect(await listReportRows(await createPublisher(server), 'audit', { limit: 1 })).toMatchObject([
      { details: { id } },
      { details: { id } },
    ]);
  });
});
