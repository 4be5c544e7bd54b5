import { type Alert, alertsApi } from '@sonbit/contract/alerts';
import { createAlerts, type NewAlert } from '@sonbit/server/modules/alerts/alerts';
import { createMember, createStaff, type TestUser } from '@sonbit/server/test/accounts';
import type { TestServer } from '@sonbit/server/test/test-server';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { pauseRequests } from '../support/network';
import { markNewNoteForReview } from '../support/notes';

async function createAlert(server: TestServer, user: TestUser, kind: NewAlert['kind']) {
  const alert = { accountId: user.account.id, kind, body: 'Subject', targetRoute: '/progress' };
  await createAlerts(server.context.db, server.clock.now(), [alert]);
  return (await user.call(alertsApi.listAlerts)).items[0];
}

/** Keeps the preview's polling channel from delivering an alert before the test does. */
function pausePolling(app: AppDriver) {
  return pauseRequests(app.page, (path) => path === '/alerts');
}

function pushAlert(app: AppDriver, alert: Alert) {
  return app.page.evaluate(`sonbitPreview.injectAlert(${JSON.stringify(alert)})`);
}

async function openWithNotifications(app: AppDriver, user: TestUser) {
  await app.open('/me', user);
  await app.pressButton('Turn on');
  await app.pressButton('Continue');
  await expect(app.page.getByText('Notifications are off on this device')).toBeHidden();
}

function getFirstReminder(app: AppDriver) {
  return app.page.evaluate('sonbitPreview.getScheduledReminders()[0]');
}

test('a pushed alert shows a notification, whose tap opens the target and marks it read', async ({
  app,
  page,
  server,
}) => {
  const staff = await createStaff(server);
  await pausePolling(app);
  await openWithNotifications(app, staff);

  await pushAlert(app, await createAlert(server, staff, 'course_assigned'));
  await page.getByTestId('system-notification').filter({ hasText: 'New course assigned Subject' }).click();

  await expect(app.getByRole('heading', 'Progress')).toBeVisible();
  await expect.poll(() => staff.call(alertsApi.getUnreadCount)).toEqual({ unreadCount: 0 });
});

test('the review reminder moves to the next day with items due', async ({ app, server }) => {
  const member = await createMember(server);
  await markNewNoteForReview(member, 'Marked note');
  await openWithNotifications(app, member);
  await expect
    .poll(() => getFirstReminder(app))
    .toMatchObject({
      body: '1 item is due today',
      date: new Date('2027-01-08T19:00:00+09:00'),
      target: { targetRoute: '/review' },
    });

  await app.selectTab('Learn');
  await app.pressButton(/To review/);
  await app.pressButton('Got it');

  await expect
    .poll(() => getFirstReminder(app))
    .toMatchObject({ date: new Date('2027-01-10T19:00:00+09:00') });
});

test('an alert opened offline is read at once, and on the server after reconnecting', async ({
  app,
  page,
  server,
}) => {
  const staff = await createStaff(server);
  await createAlert(server, staff, 'course_assigned');
  await app.open('/alerts', staff);
  await expect(app.getButton(/New course assigned/)).toBeVisible();
  const alertsTab = page.getByRole('tab', { name: 'Alerts' });
  await expect(alertsTab).toHaveAccessibleName('Alerts, 1 unread');
  await app.goOffline();

  await app.pressButton(/New course assigned/);
  await app.pressButton('Back');

  await expect(alertsTab).toHaveAccessibleName('Alerts');
  await app.goOnline();
  await expect.poll(() => staff.call(alertsApi.getUnreadCount)).toMatchObject({ unreadCount: 0 });
});
