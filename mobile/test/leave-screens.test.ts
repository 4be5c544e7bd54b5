import { screen } from '@testing-library/react-native';
import { getDayName, launchForm, parseBody, pickDate, pressControl } from './forms';
import { ID, STAFF } from './launch-app';

const CALENDAR = {
  workWeek: ['mon', 'tue', 'wed', 'thu', 'fri'],
  holidays: [{ date: '2027-05-05', name: 'Children’s Day' }],
  loadedYears: [2027],
};

async function openLeaveForm({ rostered } = { rostered: false }) {
  const writes = await launchForm({
    account: STAFF,
    initialUrl: '/leave-requests/new',
    responses: { '/leave-calendar': { ...CALENDAR, rostered } },
  });
  jest.setSystemTime(new Date('2027-05-02T03:00:00Z'));
  return writes;
}

test('rostered staff send their usual week with the days that they toggled', async () => {
  const writes = await openLeaveForm({ rostered: true });
  await pickDate('Start', '2027-05-04');
  await pickDate('End', '2027-05-09');
  for (const date of ['2027-05-04', '2027-05-09']) await pressControl('checkbox', getDayName(date));
  await pressControl('button', 'Send request');

  expect(parseBody(writes[0]).workingDates).toEqual(['2027-05-06', '2027-05-07', '2027-05-09']);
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

test('Work shows pending and coming leave before cancelled requests', async () => {
  const items = [
    ['2999-09-02', 'cancelled'],
    ['2999-08-01', 'cancelled'],
    ['2999-07-01', 'approved'],
    ['2020-01-06', 'pending'],
  ].map(([date, status], index) => ({
    id: ID.slice(0, -1) + index,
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
    status,
    decisionReason: null,
    createdAt: STAFF.createdAt,
  }));
  await launchForm({
    account: STAFF,
    initialUrl: '/work',
    responses: { '/leave-requests': { items, nextCursor: null } },
  });

  const statuses = screen.getAllByText(/^(Pending|Approved|Cancelled)$/).map(({ props }) => props.children);
  expect(statuses).toEqual(['Pending', 'Approved']);
});
