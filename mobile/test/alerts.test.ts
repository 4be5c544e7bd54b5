import type { Alert } from '@sonbit/contract/alerts';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { nativeDevice } from '@/native/device';
import { launchForm, pressControl } from './forms';
import { flushUpdates, ID, MEMBER, STAFF } from './launch-app';
import type { NativeRequest } from './network';

const ALERT: Alert = {
  id: ID,
  accountId: ID,
  category: 'learning',
  kind: 'course_assigned',
  title: 'New course assigned',
  body: 'Subject',
  dates: null,
  targetRoute: '/progress',
  read: false,
  createdAt: STAFF.createdAt,
};

// The released app has no push channel.
const pushChannel = {
  register: async () => undefined,
  unregister: async () => undefined,
  onReceive: jest.fn(() => jest.fn()),
};
nativeDevice.pushChannel = pushChannel;

beforeEach(() => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: true, canAskAgain: true });
});

async function pushAlert(alert: Alert) {
  const [handleAlert] = pushChannel.onReceive.mock.lastCall;
  act(() => handleAlert(alert));
  await flushUpdates();
}

describe('with no push, the badge', () => {
  beforeEach(async () => {
    const responses = { '/alerts/unread-count': { unreadCount: 1 } };
    await launchForm({ account: STAFF, initialUrl: '/learn', responses });
    expect(screen.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
    responses['/alerts/unread-count'] = { unreadCount: 2 };
  });

  test('refreshes on a change of tab', async () => {
    await pressControl('tab', 'Me');

    expect(screen.getByRole('tab', { name: 'Alerts, 2 unread' })).toBeOnTheScreen();
  });

  test('refreshes in the foreground', async () => {
    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Alerts, 2 unread' })).toBeOnTheScreen();
  });
});

test('a work notification shows no detail', async () => {
  await launchForm({ account: STAFF });

  await pushAlert({ ...ALERT, category: 'work', kind: 'conduct_recorded', title: 'New record' });

  expect(jest.mocked(scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ content: { title: 'Sonbit', body: 'You have a new work alert' } }],
  ]);
});

test('a muted category shows no notification, and the inbox keeps its alert', async () => {
  const responses = { '/alerts': { items: [], nextCursor: null } };
  await launchForm({ account: MEMBER, initialUrl: '/me', responses });
  await pressControl('switch', 'Learning');
  await pressControl('tab', 'Alerts');
  expect(screen.getByText(/^No alerts yet/)).toBeOnTheScreen();

  responses['/alerts'] = { items: [ALERT], nextCursor: null };
  await pushAlert(ALERT);

  expect(screen.getByText(ALERT.title)).toBeOnTheScreen();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a leave alert shows its dates in the format of the language', async () => {
  const dates = { type: 'leave', start: '2027-02-03', end: '2027-02-04' };
  const items = [{ ...ALERT, category: 'work', kind: 'leave_approved', title: 'Leave approved', dates }];
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00+09:00') });

  await launchForm({
    account: STAFF,
    initialUrl: '/alerts',
    responses: { '/alerts': { items, nextCursor: null } },
  });

  expect(screen.getByText(/^Your Feb 3 – Feb 4 request/)).toBeOnTheScreen();
});

describe('the review reminders', () => {
  const replaceReminders = jest.spyOn(nativeDevice.notifications, 'replaceReminders');
  const countReminders = () => replaceReminders.mock.lastCall[0].length;
  let writes: NativeRequest[];

  beforeEach(async () => {
    const responses = { '/review-items/schedule': { dueCount: 1, upcoming: [] } };
    writes = await launchForm({ account: MEMBER, initialUrl: '/me', responses });
    // The schedule is requested only after the permission has been read.
    await flushUpdates();
    expect(countReminders()).toBeGreaterThan(0);
  });

  test('are cancelled only while Learning is muted', async () => {
    await pressControl('switch', 'Learning');
    expect(countReminders()).toBe(0);

    await pressControl('switch', 'Learning');
    expect(countReminders()).toBeGreaterThan(0);
  });

  test('are cancelled on sign-out', async () => {
    await pressControl('button', 'Sign out');
    writes[0].respond(204, '');
    await flushUpdates();

    expect(countReminders()).toBe(0);
  });
});
