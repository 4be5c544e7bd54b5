import { createMember, createStaff } from '@sonbit/server/test/accounts';
import { buildMaterial, importCatalog } from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';

const catalog = { materials: [buildMaterial('Deck')] };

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
