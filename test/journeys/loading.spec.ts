import { createMember, createStaff } from '@sonbit/server/test/accounts';
import { buildMaterial, importCatalog } from '@sonbit/server/test/learning';
import { INACTIVE_TAB_SELECTOR } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';
import { pauseRequests } from '../support/network';

test.beforeEach(async ({ server }) => {
  await importBasicsCourse(server);
});

test('two round trips lead from Sign in to a filled Learn home', async ({ app, page, server }) => {
  await pauseRequests(page, (path) => path !== '/auth/member/login' && path !== '/learn');

  await app.open('/');
  await app.signIn(await createMember(server));

  await expect(app.getButton(/^Basics/)).toBeVisible();
  expect(app.apiRequests.filter((request) => /login$|learn$/.test(request))).toEqual([
    'POST /auth/member/login',
    'GET /learn',
  ]);
});

test('a relaunch shows Learn home before any response arrives', async ({ app, page, server }) => {
  await app.open('/', await createMember(server));
  await expect(app.getButton(/^Basics/)).toBeVisible();

  await pauseRequests(page);
  await app.relaunch();

  await expect(app.getButton(/^Basics/)).toBeVisible();
});

for (const [accountType, createUser, textsByTab] of [
  [
    'member',
    createMember,
    { Training: /^No training/, Career: 'No positions yet', Alerts: /^No alerts yet/ },
  ],
  ['staff', createStaff, { Work: 'No leave requests yet', Records: 'No praise or violations' }],
] as const) {
  test(`once home has settled, each ${accountType} tab opens before any response arrives`, async ({
    app,
    page,
    server,
  }) => {
    await app.open('/', await createUser(server));
    for (const text of Object.values(textsByTab)) await expect(page.getByText(text)).toBeAttached();
    await pauseRequests(page);

    for (const [tab, text] of Object.entries(textsByTab)) {
      await app.selectTab(tab);
      await expect(app.getText(text)).toBeVisible();
      await expect(app.getByRole('progressbar', 'Loading')).toHaveCount(0);
    }
  });
}

test('a preloaded tab is refreshed on its first visit', async ({ app, page, server }) => {
  await app.open('/me', await createMember(server));
  await expect(page.locator(INACTIVE_TAB_SELECTOR).getByText('Basics')).toBeAttached();
  await importCatalog(server, { materials: [buildMaterial('Added')] });

  await app.selectTab('Learn');

  await expect(app.getButton(/^Added/)).toBeVisible();
});

test('returning to a tab shows its content with no spinner, and refreshes it in the background', async ({
  app,
  page,
  server,
}) => {
  await app.open('/', await createMember(server));
  await expect(app.getButton(/^Basics/)).toBeVisible();
  await app.selectTab('Me');
  await importCatalog(server, { materials: [buildMaterial('Added')] });
  const requests = await pauseRequests(page);

  await app.selectTab('Learn');
  await expect(app.getButton(/^Basics/)).toBeVisible();
  await expect(app.getByRole('progressbar', 'Loading')).toHaveCount(0);

  requests.resume();
  await expect(app.getButton(/^Added/)).toBeVisible();
});

test('a request that times out says so, and Retry loads the screen', async ({ app, page, server }) => {
  const requests = await pauseRequests(page, (path) => path === '/learn');
  await app.open('/', await createMember(server));

  // The 15-second timeout is XMLHttpRequest's own, which a fake clock does not advance.
  await expect(app.getText('The server took too long to answer.')).toBeVisible({ timeout: 45_000 });
  requests.resume();
  await app.pressButton('Retry');

  await expect(app.getButton(/^Basics/)).toBeVisible();
});
