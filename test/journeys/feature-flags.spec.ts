import { FEATURE_FLAGS } from '@sonbit/contract/access';
import { createOrganization, createStaff } from '@sonbit/server/test/accounts';
import { setFeatureFlags } from '@sonbit/server/test/work';
import { expect, test } from '../support/fixtures';

/** For each flag: its screen, and the tab and control that lead to it. */
const FEATURES = {
  learning: { path: '/learn', tab: 'Work', entry: ['tab', 'Learn'] },
  leave: { path: '/leave-requests/new', tab: 'Work', entry: ['heading', 'Leave'] },
  documents: { path: '/documents', tab: 'Work', entry: ['heading', 'My documents'] },
  idCard: { path: '/staff-card', tab: 'Work', entry: ['button', /Show my staff ID card/] },
  records: { path: '/records', tab: 'Records', entry: ['radio', 'Praise/Violations'] },
  missions: { path: '/records?segment=missions', tab: 'Records', entry: ['radio', 'Missions'] },
  feedback: { path: '/records?segment=feedback', tab: 'Records', entry: ['radio', 'Customer feedback'] },
  reports: { path: '/records?segment=reports', tab: 'Records', entry: ['radio', 'Reports'] },
};

test('acceptance check 1: with leave off, the Work tab shows no leave section', async ({ app, server }) => {
  const staff = await createStaff(server);
  await setFeatureFlags(server, staff, { leave: false });
  await app.open('/');
  await app.signIn(staff);
  await app.selectTab('Work');

  await expect(app.getText('No documents yet')).toBeVisible();
  await expect(app.getText(/leave|New request/i)).toHaveCount(0);
  expect(app.apiRequests.filter((request) => request.includes('/leave'))).toEqual([]);
});

test('with every flag off, only Alerts and Me remain', async ({ app, server }) => {
  const organization = await createOrganization(server, { featureFlags: {} });
  await app.open('/', await createStaff(server, { organization }));
  await expect(app.getByRole('tab')).toHaveText(['Alerts', 'Me']);
});

test('each flag hides its own feature and no other', async ({ app, server }) => {
  const staff = await createStaff(server);
  await app.open('/work', staff);

  for (const disabledFlag of FEATURE_FLAGS) {
    await setFeatureFlags(server, staff, { ...staff.account.featureFlags, [disabledFlag]: false });
    await app.returnToForeground();
    for (const [flag, { tab, entry }] of Object.entries(FEATURES)) {
      await app.selectTab(tab);
      await expect(app.getByRole('heading', tab)).toBeVisible();
      await expect(app.getByRole(...entry), `${flag} with ${disabledFlag} off`).toBeVisible({
        visible: flag !== disabledFlag,
      });
    }
  }
});

// Records falls back to another of its segments.
for (const flag of ['learning', 'leave', 'documents', 'idCard']) {
  test(`turning ${flag} off while its screen is open says that it is not available`, async ({
    app,
    server,
  }) => {
    const staff = await createStaff(server);
    await Promise.all([app.page.waitForResponse('**/api/me'), app.open(FEATURES[flag].path, staff)]);
    await expect(app.getByRole('heading').first()).toBeVisible();
    await expect(app.getText('Not available for your account')).toBeHidden();
    await setFeatureFlags(server, staff, { [flag]: false });
    await app.returnToForeground();

    await expect(app.getText('Not available for your account').first()).toBeVisible();
  });
}
