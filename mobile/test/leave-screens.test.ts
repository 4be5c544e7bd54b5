import { randomUUID } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { getDayName, launchForm, parseBody, pickDate, pressControl } from './forms';
import { flushUpdates, ID, launchApp, STAFF } from './launch-app';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const CALENDAR = {
  workWeek: ['mon', 'tue', 'wed', 'thu', 'fri'],
  holidays: [{ date: '2027-05-05', name: 'Children’s Day' }],
  loadedYears: [2027],
};

function buildRequest(date: string, values = {}) {
  return {
    id: randomUUID(),
    accountId: ID,
    type: 'annual',
    start: date,
    end: date,
    halfDay: false,
    halfDayPart: null,
    workingDates: null,
    days: 1,
    daysByYear: {},
    reason: '',
    status: 'pending',
    decisionReason: null,
    createdAt: STAFF.createdAt,
    ...values,
  };
}

function openLeaveForm({ rostered } = { rostered: false }) {
  return launchForm({
    account: STAFF,
    initialUrl: '/leave-requests/new',
    responses: { '/leave-calendar': { ...CALENDAR, rostered } },
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-05-02T03:00:00Z') });
});

afterEach(() => act(() => onlineManager.setOnline(true)));

test('shows the count and the skipped days before sending', async () => {
  await openLeaveForm();
  await pickDate('Start', '2027-05-04');
  await pickDate('End', '2027-05-10');

  expect(screen.getByLabelText('Working days: 4')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Not counted: May 5 \(Children’s Day\), May 8 – .*9 \(day off\)$/),
  ).toBeOnTheScreen();
});

test('rostered staff send their usual week with the days that they toggled', async () => {
  const writes = await openLeaveForm({ rostered: true });
  await pickDate('Start', '2027-05-04');
  await pickDate('End', '2027-05-09');
  for (const date of ['2027-05-04', '2027-05-09']) await pressControl('checkbox', getDayName(date));
  await pressControl('button', 'Send request');

  expect(parseBody(writes[0]).workingDates).toEqual(['2027-05-06', '2027-05-07', '2027-05-09']);
});

test('rostered staff request sick leave on a Sunday', async () => {
  const writes = await openLeaveForm({ rostered: true });
  await pressControl('radio', 'Sick');
  await pickDate('Start', '2027-05-09');
  await pressControl('checkbox', getDayName('2027-05-09'));
  await pressControl('button', 'Send request');

  expect(parseBody(writes[0])).toMatchObject({ type: 'sick', workingDates: ['2027-05-09'] });
});

test('other staff send no workingDates', async () => {
  const writes = await openLeaveForm();
  await pickDate('Start', '2027-05-04');
  await pressControl('button', 'Send request');

  expect(parseBody(writes[0])).not.toHaveProperty('workingDates');
});

test('a half day sends its part', async () => {
  const writes = await openLeaveForm();
  await pickDate('Start', '2027-05-04');
  await pressControl('switch', /^Half day/);
  await pressControl('radio', 'Afternoon');
  await pressControl('button', 'Send request');

  expect(parseBody(writes[0])).toMatchObject({ halfDay: true, halfDayPart: 'afternoon' });
});

test('turning Half day on moves End to Start', async () => {
  await openLeaveForm();
  await pickDate('Start', '2027-05-04');
  await pickDate('End', '2027-05-06');
  await pressControl('switch', /^Half day/);

  expect(screen.getByLabelText('End: Tue, May 4')).toBeOnTheScreen();
});

test('turning Half day off again sends no part', async () => {
  const writes = await openLeaveForm();
  await pickDate('Start', '2027-05-04');
  await pressControl('switch', /^Half day/);
  await pressControl('switch', /^Half day/);
  await pressControl('button', 'Send request');

  expect(parseBody(writes[0])).not.toHaveProperty('halfDayPart');
});

test('an End that was never picked follows an earlier Start', async () => {
  await openLeaveForm();
  await pickDate('Start', '2027-05-20');
  await pickDate('Start', '2027-05-04');

  expect(screen.getByLabelText('End: Tue, May 4')).toBeOnTheScreen();
});

test('a picked End stays when Start moves earlier', async () => {
  await openLeaveForm();
  await pickDate('End', '2027-05-20');
  await pickDate('Start', '2027-05-04');

  expect(screen.getByLabelText('End: Thu, May 20')).toBeOnTheScreen();
});

test('the calendar marks holidays and days off', async () => {
  await openLeaveForm();
  await pressControl('button', /^Start: /);

  expect(screen.getByHintText('Children’s Day')).toHaveTextContent('5');
  expect(screen.getAllByHintText('Day off')).toHaveLength(10);
});

test('Reason takes several lines', async () => {
  await openLeaveForm();

  expect(screen.getByLabelText('Reason')).toHaveProp('multiline', true);
});

test('a refusal clears when the dates change, and the corrected request is sent', async () => {
  const writes = await openLeaveForm();
  await pickDate('Start', '2027-05-09');
  await pressControl('button', 'Send request');
  act(() => writes[0].respond(422, { code: 'no_working_day', reason: 'No working day' }));
  await flushUpdates();
  const refusal = screen.getByText('No working day');

  await pickDate('Start', '2027-05-10');
  expect(refusal).not.toBeOnTheScreen();
  await pressControl('button', 'Send request');

  expect(parseBody(writes[1])).toMatchObject({ start: '2027-05-10', end: '2027-05-10' });
});

test('says that an edit made after a lost response was not applied', async () => {
  const writes = await openLeaveForm();
  await pickDate('Start', '2027-05-03');
  await pressControl('button', 'Send request');
  const { id } = parseBody(writes[0]);
  act(() => writes[0].fail({ isTimeout: false }));
  await flushUpdates();

  await pickDate('End', '2027-05-04');
  await pressControl('button', 'Send request');
  act(() => writes[1].respond(201, buildRequest('2027-05-03', { id })));
  await flushUpdates();

  expect(parseBody(writes[1])).toMatchObject({ id, end: '2027-05-04' });
  expect(screen.getByText(/^Your request had already arrived/)).toBeOnTheScreen();
});

test('blocks a request while offline', async () => {
  const writes = await openLeaveForm();
  await pickDate('Start', '2027-05-04');
  act(() => onlineManager.setOnline(false));
  await pressControl('button', 'Send request');

  expect(screen.getByText("You're offline. Connect and try again.")).toBeOnTheScreen();
  expect(writes).toEqual([]);
});

test('Work shows pending and coming leave before cancelled requests', async () => {
  const items = [
    ['2999-09-02', 'cancelled'],
    ['2999-08-01', 'cancelled'],
    ['2999-07-01', 'approved'],
    ['2020-01-06', 'pending'],
  ].map(([date, status]) => buildRequest(date, { status }));
  await launchForm({
    account: STAFF,
    initialUrl: '/work',
    responses: { '/leave-requests': { items, nextCursor: null } },
  });

  const statuses = screen.getAllByText(/^(Pending|Approved|Cancelled)$/).map(({ props }) => props.children);
  expect(statuses).toEqual(['Pending', 'Approved']);
});

test('the history shows each year’s own balance and requests', async () => {
  const balances = [
    { accountId: ID, year: 2027, grantedDays: 15, usedDays: 0, pendingDays: 0, remainingDays: 15 },
    { accountId: ID, year: 2026, grantedDays: 11, usedDays: 0, pendingDays: 1, remainingDays: 10 },
  ];
  await launchApp({
    account: STAFF,
    initialUrl: '/leave-requests',
    responses: { '/leave-balances': { items: balances, nextCursor: null } },
    handleRequest({ url, respond }) {
      const { pathname, searchParams } = new URL(url);
      if (pathname !== '/leave-requests') return;
      const items = searchParams.get('year') === '2026' ? [buildRequest('2026-11-02')] : [];
      respond(200, { items, nextCursor: null });
    },
  });
  await flushUpdates();
  expect(screen.getByText('No leave requests in 2027')).toBeOnTheScreen();

  await pressControl('button', 'Previous year');

  expect(screen.getByLabelText('Days left: 10')).toBeOnTheScreen();
  expect(screen.getByText('Nov 2, 2026')).toBeOnTheScreen();
});
