import { authApi } from '@sonbit/contract/auth';
import { createMember } from '@sonbit/server/test/accounts';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';
import { saveServerNote } from '../support/notes';

test('the language chosen in Me survives a relaunch and is saved to the account', async ({ app, server }) => {
  const member = await createMember(server);
  await app.open('/me', member);

  await app.pressButton(/^Language/);
  await app.getByRole('radio', '한국어').click();
  await expect.poll(() => member.call(authApi.getAccount)).toMatchObject({ locale: 'ko' });
  await app.relaunch('/me');

  await expect(app.getButton('로그아웃')).toBeVisible();
});

test('the chosen appearance overrides the system one and survives a relaunch', async ({
  app,
  page,
  server,
}) => {
  await app.open('/me', await createMember(server));

  await app.pressButton(/^Appearance/);
  await app.getByRole('radio', 'Dark').click();
  await app.relaunch('/me');

  await expect(app.getButton('Appearance Dark')).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(10, 24, 44)');
});

test('clearing offline data removes lessons and files, and keeps notes readable offline', async ({
  app,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  const member = await createMember(server);
  await saveServerNote(member, { text: 'Synced note' });
  await app.open(`/materials/${ids.Handbook}`, member);
  await expect(app.getText('Test page 1')).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Me');
  await app.waitForIdleNetwork();
  await app.goOffline();

  await app.pressButton(/^Offline data [1-9]/);
  await app.pressButton('Clear recently opened');
  await app.pressButton('Clear');
  await expect(app.getText('0 KB')).toBeVisible();

  await app.relaunch(`/materials/${ids.Handbook}`);
  await expect(app.getText('Not saved on this device')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Notes');
  await expect(app.getText('Synced note')).toBeVisible();
});
