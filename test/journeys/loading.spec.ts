import { createMember } from '@sonbit/server/test/accounts';
import { buildMaterial, importCatalog } from '@sonbit/server/test/learning';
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
