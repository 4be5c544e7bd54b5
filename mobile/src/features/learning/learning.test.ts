import * as Notifications from 'expo-notifications';
import { screen } from 'expo-router/testing-library';
import { flushUpdates, ID, launchApp, MEMBER, STAFF } from '../../../test/launch-app';

const HOME = {
  summary: { reviewDueCount: 0, minutesThisWeek: 0, examsPassed: 0 },
  openAttempts: [],
  continue: [],
  courses: [],
  materials: [],
};
const ASSIGNED_ITEM = {
  id: ID,
  orgId: null,
  fieldTag: 'nursing',
  assignment: { dueDate: '2099-03-02', countsFrom: null, completedAt: null },
};
const COURSE = {
  ...ASSIGNED_ITEM,
  title: 'Privacy',
  coverUrl: null,
  lessonIds: [ID],
  completedLessonIds: [ID],
  completedLessonCount: 1,
  completionPercent: 100,
  examId: ID,
  examPassed: false,
};
const MATERIAL = {
  ...ASSIGNED_ITEM,
  title: 'Gloves',
  type: 'card',
  requiresVerified: false,
  length: 3,
  progress: null,
};

const buildPage = (items) => ({ items, nextCursor: null });

describe('assignment reminders', () => {
  async function listReminders({ courses = [], materials = [], mutedCategories = [] }) {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true, canAskAgain: true });
    let reminders = [];
    jest.mocked(Notifications.cancelAllScheduledNotificationsAsync).mockImplementation(async () => {
      reminders = [];
    });
    jest.mocked(Notifications.scheduleNotificationAsync).mockImplementation(async ({ content, trigger }) => {
      reminders.push({ ...content, date: trigger.date });
    });
    await launchApp({
      account: { ...STAFF, mutedCategories },
      responses: { '/learn': HOME, '/courses': buildPage(courses), '/materials': buildPage(materials) },
    });
    // The app reads the permission, then loads the lists, then schedules.
    for (let step = 0; step < 3; step++) await flushUpdates();
    return reminders;
  }

  test('come three days before the due date and on the day', async () => {
    const target = { body: 'Privacy', data: { targetRoute: `/courses/${ID}` } };
    expect(await listReminders({ courses: [COURSE] })).toEqual([
      { ...target, title: 'Assignment due in 3 days', date: new Date(2099, 1, 27, 9) },
      { ...target, title: 'Assignment due today', date: new Date(2099, 2, 2, 9) },
    ]);
  });

  test('cover an assigned material', async () => {
    expect(await listReminders({ materials: [MATERIAL] })).toMatchObject([
      { body: 'Gloves' },
      { body: 'Gloves' },
    ]);
  });

  test('omit a finished course', async () => {
    expect(await listReminders({ courses: [{ ...COURSE, examPassed: true }] })).toEqual([]);
  });

  test('follow the learning toggle', async () => {
    expect(await listReminders({ courses: [COURSE], mutedCategories: ['learning'] })).toEqual([]);
  });
});

test('an exam opened on another device shows on Learn home until its deadline', async () => {
  jest.useFakeTimers();
  const deadline = new Date(Date.now() + 600_000);
  const openAttempts = [{ id: ID, courseId: ID, title: 'Privacy', deadline: deadline.toISOString() }];
  await launchApp({ account: MEMBER, responses: { '/learn': { ...HOME, openAttempts } } });
  await flushUpdates();
  expect(screen.getByText('Unfinished exam: Privacy')).toBeOnTheScreen();

  jest.setSystemTime(deadline);
  await flushUpdates();

  expect(screen.queryByText('Unfinished exam: Privacy')).toBeNull();
});

test('a history row of an archived lesson says so, and does not open', async () => {
  const entry = {
    id: ID,
    type: 'card',
    title: 'Gloves',
    occurredAt: '2027-01-05T00:00:00Z',
    score: null,
    passed: null,
  };
  await launchApp({
    account: MEMBER,
    initialUrl: '/history',
    responses: { '/progress/history': buildPage([{ ...entry, archived: true }]) },
  });
  await flushUpdates();

  expect(screen.getByText(/No longer available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Gloves/ })).toBeNull();
});
