import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { trainingApi } from '@sonbit/contract/training';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import devices from '../upgrade/fixture/devices.json' with { type: 'json' };
import { IDS, upgradeFromRelease } from '../upgrade/released-data';

const QUEUE_KEY = /\/(state|unsent)\/(answers|progress|study-time|notice-read|note)\//;

/** Starts the app on the storage that version 1.0.0 left. */
async function openUpdatedApp(app: AppDriver, path: string, storage: object, token: string) {
  const entries = Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]);
  await app.page.goto(`${app.baseUrl}/metadata.json`);
  await app.page.evaluate((values) => void Object.assign(localStorage, values), {
    ...Object.fromEntries(entries),
    'secret/token': token,
  });
  await app.page.goto(app.baseUrl + path);
}

test('the five queues of version 1.0.0 reach the upgraded server', async ({ app, server }) => {
  const { member } = await upgradeFromRelease(server);

  await openUpdatedApp(app, '/me', devices.member.storage, member.token);
  await expect.poll(() => app.readStoredData()).not.toMatch(QUEUE_KEY);

  const attempt = await member.call(examsApi.getAttempt, { params: { id: IDS.attempts.open } });
  const lesson = await member.call(learningApi.getMaterial, { params: { id: IDS.materials.document } });
  const { weeks } = await member.call(learningApi.getStudyProgress);
  const { notices } = await member.call(trainingApi.getBooking, { params: { id: IDS.bookings.confirmed } });
  const noteTexts = (await member.call(notesApi.listNotes)).items.map(({ text }) => text);
  expect(attempt.answers).toEqual([0, 0, -1]);
  expect(lesson.progress?.completed).toBe(true);
  expect(weeks.at(-1)?.minutes).toBe(12);
  expect(notices.find(({ id }) => id === IDS.notices.unread)?.read).toBe(true);
  expect(noteTexts).toEqual(expect.arrayContaining(['Edited offline', 'Written offline']));
  expect(noteTexts).not.toContain('Deleted offline');
});

test('a note conflict of version 1.0.0 is offered', async ({ app, server }) => {
  const { member } = await upgradeFromRelease(server);
  await openUpdatedApp(app, '/notes', devices.member.storage, member.token);

  await app.pressButton('View');

  await expect(app.getText('Superseded offline edit')).toBeVisible();
});

test('the draft of an edit from version 1.0.0 opens with its note', async ({ app, server }) => {
  const { member } = await upgradeFromRelease(server);
  await openUpdatedApp(app, '/notes', devices.member.storage, member.token);

  const noteCard = app.getButton(/Watch this part again/).locator('..');
  await noteCard.getByRole('button', { name: 'Edit note' }).click();

  await expect(app.getField('Note')).toHaveValue('Draft of an edit');
});

test('the draft of a new note from version 1.0.0 opens on its card', async ({ app, server }) => {
  const { member } = await upgradeFromRelease(server);
  await openUpdatedApp(app, `/materials/${IDS.materials.cards}`, devices.member.storage, member.token);

  await app.pressButton('Add note');

  await expect(app.getField('Note')).toHaveValue('Draft of a new note');
});

test('the ID card of version 1.0.0 shows on a connection with no server', async ({ app, page }) => {
  await page.route('**/api/**', (route) => route.abort());

  await openUpdatedApp(app, '/staff-card', devices.staff.storage, 'stored-token');

  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getText('Sample Nurse')).toBeVisible();
});
