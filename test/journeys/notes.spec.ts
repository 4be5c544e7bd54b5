import { authApi } from '@sonbit/contract/auth';
import { createMember } from '@sonbit/server/test/accounts';
import { createApiClient } from '@sonbit/server/test/api-client';
import { expect, test } from '../support/fixtures';
import { importBasicsCourse } from '../support/lessons';
import { listServerNoteTexts, saveServerNote, writeNote } from '../support/notes';

test('acceptance check 10: a note edited offline reaches the server on reconnect', async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await saveServerNote(member, { text: 'Original' });
  await app.open('/notes', member);
  await expect(app.getText('Original')).toBeVisible();

  await app.goOffline();
  await writeNote(app, 'Edit note', 'Edited offline');
  await expect(app.getButton('Edited offline Waiting to sync')).toBeVisible();
  await app.goOnline();

  await expect(app.getButton('Edited offline Today')).toBeVisible();
  expect(await listServerNoteTexts(member)).toEqual(['Edited offline']);
});

test('an offline edit survives a restart, a 401 and a new sign-in', async ({ app, server }) => {
  const member = await createMember(server);
  const body = { email: member.account.authSubject, password: member.password };
  const deviceCredentials = await server.anonymous.call(authApi.signInMember, { body });
  await saveServerNote(member, { text: 'Original' });
  await app.open('/notes', deviceCredentials);
  await expect(app.getText('Original')).toBeVisible();
  await app.goOffline();
  await writeNote(app, 'Edit note', 'Edited offline');

  await app.relaunch();
  await createApiClient(server.app, deviceCredentials.token).call(authApi.signOut);
  await app.goOnline();
  await app.signIn(member);

  await expect.poll(() => listServerNoteTexts(member)).toEqual(['Edited offline']);
});

test('an offline edit that loses to a later one can be kept as a new note', async ({ app, server }) => {
  const member = await createMember(server);
  const { id } = await saveServerNote(member, { text: 'Original' });
  await app.open('/notes', member);
  await expect(app.getText('Original')).toBeVisible();
  await app.goOffline();
  await writeNote(app, 'Edit note', 'Earlier edit');
  server.clock.advanceTime({ hours: 1 });
  await saveServerNote(member, { id, text: 'Later edit', updatedAt: server.clock.now().toISOString() });

  await app.goOnline();
  await expect(app.getText('A newer version replaced one of your note edits')).toBeVisible();
  await app.pressButton('View');
  await app.pressButton('Keep as a new note');

  await expect.poll(() => listServerNoteTexts(member)).toEqual(['Earlier edit', 'Later edit']);
});

test('a note deleted offline leaves the list at once and the server on reconnect', async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await saveServerNote(member, { text: 'Original' });
  await app.open('/notes', member);
  await app.pressButton('Edit note');
  await app.goOffline();

  await app.pressButton('Delete');
  await app.getByRole('dialog', 'Delete this note?').getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText(/^No notes yet/)).toBeVisible();
  await app.goOnline();

  await expect.poll(() => listServerNoteTexts(member)).toEqual([]);
});

test('a draft survives the app being killed', async ({ app, server }) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await app.pressButton('Add note');
  await app.fillFields({ Note: 'Unfinished thought' });
  await expect.poll(() => app.readStoredData()).toContain('Unfinished thought');

  await app.relaunch('/notes');
  await app.pressButton('Continue');
  await app.pressButton('Save');

  await expect(app.getButton('Unfinished thought Deck · card 1 Today')).toBeVisible();
});

test('a draft left on one card does not take over a note begun on another', async ({ app, server }) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await app.pressButton('Add note');
  await app.fillFields({ Note: 'Unfinished thought' });
  await expect.poll(() => app.readStoredData()).toContain('Unfinished thought');

  await app.relaunch(`/materials/${ids.Deck}?position=1`);
  await writeNote(app, 'Add note', 'Second card');
  await app.relaunch('/notes');

  await expect(app.getButton(/^Second card Deck · card 2/)).toBeVisible();
  await expect(app.getText('You have an unsaved note')).toBeVisible();
});

test('a note made in a viewer leads back to its card, from the viewer and from Notes', async ({
  app,
  server,
}) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await app.pressButton('Next card');
  await writeNote(app, 'Add note', 'Pinned note');

  await app.pressButton('Previous card');
  await app.pressButton('My notes here');
  await app.pressButton('card 2 Pinned note');
  await expect(app.getText('Deck card 2')).toBeVisible();

  await app.pressButton('Previous card');
  await app.pressButton('Back');
  await app.pressButton('Notes');
  await app.pressButton(/^Pinned note Deck · card 2/);
  await expect(app.getText('Deck card 2')).toBeVisible();
});
