import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { type Note, notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import type { ApiClient } from '@sonbit/server/test/api-client';
import { TEST_START_TIME } from '@sonbit/server/test/test-clock';
import type { AppDriver } from './app-driver';

/** Writes a note through the API, as another device of the account would. */
export function saveServerNote(
  client: ApiClient,
  { id = randomUUID(), text, updatedAt = TEST_START_TIME }: Pick<Note, 'text'> & Partial<Note>,
): Promise<Note> {
  return client.call(notesApi.saveNote, { params: { id }, body: { text, updatedAt } });
}

export async function markNewNoteForReview(client: ApiClient, text: string): Promise<void> {
  const { id } = await saveServerNote(client, { text });
  await client.call(reviewApi.markForReview, { body: { sourceType: 'note', sourceId: id } });
}

export async function listServerNoteTexts(client: ApiClient): Promise<string[]> {
  const { items } = await client.call(notesApi.listNotes);
  return items.map(({ text }) => text).sort();
}

/** Opens the note editor with the button `buttonName`, and saves `text`. */
export async function writeNote(app: AppDriver, buttonName: string, text: string): Promise<void> {
  await app.pressButton(buttonName);
  await app.fillFields({ Note: text });
  await app.pressButton('Save');
  await expect(app.getField('Note')).toBeHidden();
}
