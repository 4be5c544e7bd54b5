import { authApi } from '@sonbit/contract/auth';
import { notesApi } from '@sonbit/contract/notes';
import { createMember, type TestUser } from '@sonbit/server/test/accounts';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';
import { pauseRequests } from '../support/network';
import { listServerNoteTexts, saveServerNote, writeNote } from '../support/notes';

const NO_NOTES = 'No notes yet — add one from any material';

async function signOut(app: AppDriver) {
  await app.pressButton('Back');
  await app.selectTab('Me');
  await app.pressButton('Sign out');
}

async function signInAndOpenNotes(app: AppDriver, user: TestUser) {
  await app.signIn(user);
  await app.pressButton('Notes');
}

/** Leaves the app offline in Notes, with one note queued. */
async function queueNoteOffline(app: AppDriver, user: TestUser) {
  await app.open('/notes', user);
  await expect(app.getText(NO_NOTES)).toBeVisible();
  await app.goOffline();
  await writeNote(app, 'New note', 'Unsent note');
}

test('after A signs out, the device holds nothing of A and B sees none of it offline', async ({
  app,
  page,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  const [memberA, memberB] = [await createMember(server), await createMember(server)];
  await app.open(`/materials/${ids.Handbook}`, memberA);
  await expect(app.getText('Test page 1')).toBeVisible();
  await writeNote(app, 'Add note', 'Private note');

  await signOut(app);
  // B's own Learn home would otherwise load the document again.
  await page.route(`**/api/materials/${ids.Handbook}?*`, (route) => route.abort());
  await signInAndOpenNotes(app, memberB);
  await expect(app.getText(NO_NOTES)).toBeVisible();
  await app.goOffline();
  await app.relaunch(`/materials/${ids.Handbook}`);

  await expect(app.getText('Not saved on this device')).toBeVisible();
  const storedData = await app.readStoredData();
  for (const value of [memberA.account.id, memberA.token, 'Private note'])
    expect(storedData).not.toContain(value);
});

for (const status of [200, 401]) {
  test(`a late ${status} for A changes nothing for B`, async ({ app, page, server }) => {
    const [memberA, memberB] = [await createMember(server), await createMember(server)];
    await saveServerNote(memberA, { text: 'Note of A' });
    const lateResponse = await (status === 200 ? memberA : server.anonymous).send(notesApi.listChanges);
    let isPausing = true;
    const { routes } = await pauseRequests(page, (path) => isPausing && path === '/notes/changes');
    await app.open('/notes', memberA);
    await expect.poll(() => routes).not.toHaveLength(0);
    await signOut(app);
    isPausing = false;
    await signInAndOpenNotes(app, memberB);

    await routes[0].fulfill({ status: lateResponse.statusCode, json: lateResponse.json() });
    await writeNote(app, 'New note', 'Note of B');

    await expect(app.getButton(/^Note of/)).toHaveAccessibleName('Note of B Today');
    expect(await app.readStoredData()).not.toContain('Note of A');
  });
}

test('a note left unsent by a 401 is neither shown to nor sent as the next account', async ({
  app,
  server,
}) => {
  const [memberA, memberB] = [await createMember(server), await createMember(server)];
  await queueNoteOffline(app, memberA);

  await memberA.call(authApi.signOut);
  await app.goOnline();
  await signInAndOpenNotes(app, memberB);

  await expect(app.getText(NO_NOTES)).toBeVisible();
  expect(await listServerNoteTexts(memberB)).toEqual([]);
});

test('sign-out sends unsent notes first', async ({ app, page, server }) => {
  const member = await createMember(server);
  await app.open('/notes');
  await app.signIn(member);
  await expect(app.getText(NO_NOTES)).toBeVisible();
  await page.route('**/api/notes/*', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), writeNote(app, 'New note', 'Unsent note')]);
  await page.unrouteAll();

  await signOut(app);

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await listServerNoteTexts(member)).toEqual(['Unsent note']);
});

test('sign-out asks before it discards a note that it cannot send', async ({ app, server }) => {
  await queueNoteOffline(app, await createMember(server));

  await signOut(app);
  await expect(
    app.getText('1 note is only on this device. Signing out discards it, with any unsent progress.'),
  ).toBeVisible();
  await app.pressButton('Stay signed in');
  expect(await app.readStoredData()).toContain('Unsent note');

  await app.pressButton('Sign out');
  await app.pressButton('Discard and sign out');
  await expect.poll(() => app.readStoredData()).not.toContain('Unsent note');
});

test('a sign-out that gets a 401 still discards the draft that the user gave up', async ({ app, server }) => {
  const member = await createMember(server);
  await app.open('/notes', member);
  await app.pressButton('New note');
  await app.fillFields({ Note: 'Private draft' });
  await expect.poll(() => app.readStoredData()).toContain('Private draft');
  await pauseRequests(app.page, (path) => path !== '/auth/logout');
  await app.relaunch('/me');
  await member.call(authApi.signOut);

  await app.pressButton('Sign out');
  await app.pressButton('Discard and sign out');

  await expect.poll(() => app.readStoredData()).not.toContain('Private draft');
  await expect(app.getText(/You were signed out/)).toBeHidden();
});
