import { addDaysToDate } from '@sonbit/contract/dates';
import { jobsApi } from '@sonbit/contract/jobs';
import { learningApi } from '@sonbit/contract/learning';
import { buildSearchText, matchesSearch, splitSearchWords } from '@sonbit/contract/search';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/accounts';
import { importContent } from '../../test/admin';
import { buildJob } from '../../test/career';
import { buildMaterial } from '../../test/learning';
import { listAllPages } from '../../test/pages';
import { countRowsRead } from '../../test/rows-read';
import { setUpTestServer } from '../../test/set-up-test-server';

const SEED = 20_270_108;
// Includes a full-width letter, a surrogate pair, and the special characters of LIKE and of array literals.
const CHARACTERS = [...'aBＣ균菌𠮷%_\\",{'];

const server = setUpTestServer();

function generateTexts(count, { minLength, maxLength }) {
  const text = fc.string({ unit: fc.constantFrom(...CHARACTERS), minLength, maxLength });
  return [...new Set(fc.sample(text, { seed: SEED, numRuns: count, unbiased: true }))];
}

function buildJobRow(title, index) {
  return buildJob(title, { employerName: '-', closesOn: addDaysToDate('2026-12-29', index % 20) });
}

function buildMaterialRow(title) {
  return buildMaterial(title, { cards: [{ title: 'Card', text: 'Text' }] });
}

describe.each([
  ['jobs', jobsApi.listJobs, buildJobRow],
  ['materials', learningApi.listMaterials, buildMaterialRow],
])('a search of %s', (tableName, endpoint, buildRow) => {
  it('lists the same rows as the search rule applied to the whole list', async () => {
    const titles = generateTexts(700, { minLength: 3, maxLength: 6 });
    await importContent(server, { [tableName]: titles.map(buildRow) });
    const member = await createMember(server);
    const listTitles = async (query) =>
      (await listAllPages(member, endpoint, { query })).map(({ title }) => title);
    const orderedTitles = await listTitles({ limit: 100 });
    expect(orderedTitles).toHaveLength(titles.length);

    for (const q of [...CHARACTERS, ...generateTexts(30, { minLength: 2, maxLength: 3 })]) {
      const expectedTitles = orderedTitles.filter((title) =>
        matchesSearch(buildSearchText(title), splitSearchWords(q)),
      );
      expect(await listTitles({ q }), `q=${q}`).toEqual(expectedTitles);
    }
  });

  it.each([
    ['환자 안전', '환자 확인과 안전'],
    ['손위생', '손 위생 기본'],
    ['masks gloves', 'Gloves and masks'],
  ])('finds %j in %j', async (q, title) => {
    await importContent(server, { [tableName]: [title, '환자 gloves'].map(buildRow) });
    const member = await createMember(server);

    const items = await listAllPages(member, endpoint, { query: { q } });

    expect(items).toMatchObject([{ title }]);
  });

  it('reads less than half of 2,500 rows for a common, a rare, an absent or an empty term', async () => {
    const titles = Array.from({ length: 2500 }, (_, index) => `Item ${index}`);
    await importContent(server, { [tableName]: titles.map(buildRow) });
    const member = await createMember(server);

    for (const q of ['item', '2499', '균', '']) {
      const rowCount = await countRowsRead(server, tableName, () => member.call(endpoint, { query: { q } }));
      expect(rowCount, `q=${q}`).toBeLessThan(titles.length / 2);
    }
  });
});
