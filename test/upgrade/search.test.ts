import { rename } from 'node:fs/promises';
import { searchApi } from '@sonbit/contract/lesson-search';
import { expect, onTestFinished, test } from 'vitest';
import { backfillPassages } from '../../server/src/modules/catalog/passage-backfill';
import { getMediaPath } from '../../server/src/modules/files/media-directory';
import { startServerProcess } from '../../server/test/server-process';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const BACKFILL_TIMEOUT_MS = 30_000;
const PAGE_RESULT = { type: 'document', id: IDS.materials.document, position: 2, excerpt: 'Test page 3' };
const CARD_RESULT = { cardId: IDS.cards.first, position: 0, excerpt: 'Card 1 · Use soap and water.' };

const { server, users } = setUpUpgradedServer();

async function listResults(q: string) {
  return (await users.member.call(searchApi.listResults, { query: { q } })).items;
}

test('a server that starts makes the stored PDFs searchable', async () => {
  const serverProcess = await startServerProcess(server.environment);
  onTestFinished(() => serverProcess.stop());

  await expect
    .poll(() => listResults('page 3'), { timeout: BACKFILL_TIMEOUT_MS })
    .toMatchObject([PAGE_RESULT]);
});

test('concurrent backfills index a card once', async () => {
  await Promise.all([backfillPassages(server.context), backfillPassages(server.context)]);

  expect(await listResults('soap')).toMatchObject([CARD_RESULT]);
});

test('a missing PDF stops no other lesson, and is indexed once restored', async () => {
  const path = getMediaPath(server.context.settings, IDS.files.document);
  await rename(path, `${path}.moved`);
  await expect(backfillPassages(server.context)).rejects.toThrow('1 of 6');
  expect(await listResults('soap')).toMatchObject([CARD_RESULT]);

  await rename(`${path}.moved`, path);
  await backfillPassages(server.context);

  expect(await listResults('page 3')).toMatchObject([PAGE_RESULT]);
});
