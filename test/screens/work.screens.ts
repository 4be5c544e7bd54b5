import { type LeaveStatus, leaveApi } from '@sonbit/contract/leave';
import { RECORD_SEGMENTS } from '@sonbit/contract/records';
import { createStaff } from '@sonbit/server/test/accounts';
import { importContent } from '@sonbit/server/test/admin';
import { createStaffWithLeave } from '@sonbit/server/test/work';
import type { ScreenContext, ScreenSpec } from './catalog';

async function getRequestPath({ api }: ScreenContext, status: LeaveStatus): Promise<string> {
  const { items } = await api.call(leaveApi.listRequests);
  return `/leave-requests/${items.find((request) => request.status === status)?.id}`;
}

function openDateField({ app, t }: ScreenContext, field: 'start' | 'end'): Promise<void> {
  return app.pressButton(new RegExp(`^${t(`leave.form.${field}`)}: `));
}

function pressDay({ app }: ScreenContext, dayOfMonth: number): Promise<void> {
  return app.getByRole('dialog').getByText(String(dayOfMonth), { exact: true }).click();
}

export default [
  { name: 'work', login: 'staff', path: '/work' },
  { name: 'work-without-leave', repeatsLayout: true, login: 'staffWithoutLeave', path: '/work' },
  {
    name: 'work-empty',
    path: '/',
    async prepare({ app, server, t }) {
      await app.open('/work', await createStaff(server));
      await app.getText(t('leave.empty')).waitFor();
    },
  },
  {
    name: 'work-leave-form',
    repeatsLayout: true,
    login: 'staff',
    path: '/leave-requests/new',
    prepare: ({ app }) => app.getByRole('switch').click(),
  },
  {
    name: 'work-leave-calendar',
    login: 'staff',
    path: '/leave-requests/new',
    async prepare(context) {
      await openDateField(context, 'start');
      await pressDay(context, 13);
      await openDateField(context, 'end');
    },
  },
  {
    name: 'work-leave-rostered',
    login: 'rosteredStaff',
    path: '/leave-requests/new',
    async prepare(context) {
      await openDateField(context, 'start');
      await context.app.pressButton(context.t('common.calendar.nextMonth'));
      await pressDay(context, 8);
      await openDateField(context, 'end');
      await pressDay(context, 14);
    },
  },
  {
    name: 'work-leave-refused',
    path: '/',
    async prepare(context) {
      const { app, server, t } = context;
      await app.open('/leave-requests/new', await createStaffWithLeave(server, { 2027: 2 }));
      await openDateField(context, 'start');
      await app.pressButton(t('common.calendar.nextMonth'));
      await pressDay(context, 5);
      await openDateField(context, 'end');
      await pressDay(context, 15);
      await app.pressButton(t('leave.form.submit'));
      await app.getByRole('alert').waitFor();
    },
  },
  {
    name: 'work-leave-history',
    login: 'staff',
    path: '/leave-requests',
    prepare: ({ app, t }) => app.pressButton(t('common.calendar.previousYear')),
  },
  { name: 'work-leave-pending', login: 'staff', path: (context) => getRequestPath(context, 'pending') },
  {
    name: 'work-leave-rejected',
    repeatsLayout: true,
    login: 'staff',
    path: (context) => getRequestPath(context, 'rejected'),
  },
  {
    name: 'work-leave-cancel',
    repeatsLayout: true,
    login: 'staff',
    path: (context) => getRequestPath(context, 'pending'),
    prepare: ({ app, t }) => app.pressButton(t('leave.cancel.action')),
  },
  { name: 'work-documents', login: 'staff', path: '/documents' },
  {
    name: 'work-document-form',
    login: 'staff',
    path: '/documents/new',
    prepare: ({ app, t }) => app.pressButton(t('documents.upload')),
  },
  {
    name: 'work-document-delete',
    repeatsLayout: true,
    login: 'staff',
    path: '/documents',
    prepare: ({ app, t, translateSample }) =>
      app.pressButton(t('documents.delete.action').replace('{{title}}', translateSample('Nursing licence'))),
  },
  {
    name: 'work-staff-card',
    login: 'staff',
    path: '/staff-card',
    prepare: ({ app, t }) => app.getByRole('img', t('staffCard.qrCode')).locator('svg').waitFor(),
  },
  {
    name: 'work-staff-card-expired',
    path: '/',
    async prepare({ app, server, t }) {
      const staff = await createStaff(server);
      const card = {
        displayName: 'Test Nurse',
        role: 'Nurse',
        staffNumber: '0007',
        validUntil: '2026-12-31',
      };
      await importContent(server, { staff: [{ ...staff.reference, ...card }] });
      await app.open('/staff-card', staff);
      await app.getText(t('staffCard.expired')).waitFor();
    },
  },
  ...RECORD_SEGMENTS.map(
    (segment): ScreenSpec => ({
      name: `records-${segment}`,
      login: 'staff',
      path: `/records?segment=${segment}`,
    }),
  ),
  {
    name: 'records-mark-done',
    repeatsLayout: true,
    login: 'staff',
    path: '/records?segment=missions',
    prepare: ({ app, t }) => app.getButton(t('records.missions.markDone')).first().click(),
  },
  {
    name: 'records-empty',
    repeatsLayout: true,
    login: 'staffWithoutLeave',
    path: '/records?segment=feedback',
  },
] satisfies ScreenSpec[];
