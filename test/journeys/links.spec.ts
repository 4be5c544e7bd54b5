import { authApi } from '@sonbit/contract/auth';
import { examsApi } from '@sonbit/contract/exams';
import { createMember, createStaff } from '@sonbit/server/test/accounts';
import { buildExam, buildMaterial, importCatalog, importUnlockedExam } from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';

const catalog = { materials: [buildMaterial('Deck')] };

test('a link opens its screen on a cold start, and Back leads to Learn home', async ({ app, server }) => {
  const ids = await importCatalog(server, catalog);

  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await expect(app.getText('Deck card 1')).toBeVisible();
  await app.pressButton('Back');

  await expect(app.getText('To review')).toBeVisible();
});

test('a link keeps its parameters through the first-launch disclaimer and a sign-in', async ({
  app,
  page,
  server,
}) => {
  const ids = await importCatalog(server, catalog);

  await page.goto(`${app.baseUrl}/materials/${ids.Deck}?position=1`);
  await app.pressButton('I understand');
  await app.signIn(await createMember(server));

  await expect(app.getText('Deck card 2')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('To review')).toBeVisible();
});

test('a link waits for the required password change', async ({ app, server }) => {
  const ids = await importCatalog(server, catalog);
  const staff = await createStaff(server, { mustChangePassword: true });

  await app.open(`/materials/${ids.Deck}`);
  await app.signIn(staff);
  await app.fillFields({ 'Temporary password': staff.password, 'New password': 'quiet harbor lantern' });
  await app.pressButton('Change password');

  await expect(app.getText('Deck card 1')).toBeVisible();
});

test('a link to the attempt of another account shows none of it', async ({ app, server }) => {
  const owner = await createMember(server);
  const ids = await importUnlockedExam(server, owner, buildExam(1));
  const attempt = await owner.call(examsApi.startAttempt, { params: { id: ids.exam } });

  await app.open(`/attempts/${attempt.id}`);
  await app.signIn(await createMember(server));

  await expect(app.getText('This page was not found')).toBeVisible();
  await app.pressButton('Go to home');
  await expect(app.getText('To review')).toBeVisible();
});

test('signing in after a 401 returns to the screen that was open', async ({ app, server }) => {
  const member = await createMember(server);
  await app.open('/change-password', member);
  await app.fillFields({ 'Current password': 'unsaved input' });

  await app.waitForIdleNetwork();
  await member.call(authApi.signOut);
  await app.returnToForeground();
  await expect(app.getText('You were signed out. Sign in again to continue.')).toBeVisible();
  await app.signIn(member);

  await expect(app.getField('Current password')).toBeEmpty();
});
