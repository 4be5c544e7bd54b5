import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { expect, test } from 'vitest';
import { listDueItems, markSource } from '../../server/test/review';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { users } = setUpUpgradedServer();

test('review items read as they did', async () => {
  const { card, page, moment, note, question } = IDS.reviewItems;

  const items = await listDueItems(users.member);

  expect(Object.fromEntries(items.map((item) => [item.id, item]))).toMatchObject({
    [card]: { details: expect.any(String), material: { title: '손 위생 기본', position: 1 } },
    [page]: { material: { type: 'document', position: 1 } },
    [moment]: { prompt: 'Putting on gloves', material: { position: 100 } },
    [note]: { prompt: '환자 확인과 안전', answer: null, intervalDays: 1, dueDate: '2027-01-08' },
    [question]: { prompt: 'Prompt 3?', answer: 'Right option', details: 'Explanation 3.' },
  });
});

test('marking a source again makes no second item', async () => {
  for (const { id, sourceType, sourceId, material } of await listDueItems(users.member)) {
    const position = material?.position;
    expect(await markSource(users.member, sourceType, sourceId, { position })).toMatchObject({ id });
  }
});

test('stored notes and titles are found without their spaces', async () => {
  const notes = await users.member.call(notesApi.listNotes, { query: { q: '환자확인' } });
  const materials = await users.member.call(learningApi.listMaterials, { query: { q: '손위생' } });

  expect(notes.items).toMatchObject([{ text: '환자 확인과 안전' }]);
  expect(materials.items).toMatchObject([{ title: '손 위생 기본' }]);
});
