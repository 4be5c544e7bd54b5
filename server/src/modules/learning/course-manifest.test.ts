import { courseDownloadApi } from '@sonbit/contract/course-download';
import { beforeEach, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createImage, createPdf, readTestVideo } from '../../../test/files';
import { buildCourse, buildMaterial, buildVideo, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
const buildSubtitles = (text: string) => `WEBVTT\n\n00:00.000 --> 00:02.000\n${text}\n`;
const files = {
  'skin.png': await createImage(),
  'handbook.pdf': await createPdf(),
  'video.mp4': await readTestVideo(),
  'video.vtt': buildSubtitles('Hello'),
};
const revisedHandbook = await createPdf(2);
const card = { key: 'dermis', title: 'Dermis', text: '진피', picture: 'skin.png' };
const deck = buildMaterial('Deck', { cards: [card], requiresVerified: true });
const handbook = buildMaterial('Handbook', { type: 'document', file: 'handbook.pdf' });
const clip = buildVideo('Clip', { subtitles: { en: 'video.vtt' } });
const course = buildCourse('Basics', ['Deck', 'Handbook', 'Clip']);
let member: TestUser;
let ids: Record<string, string>;

beforeEach(async () => {
  ids = await importCatalog(server, { materials: [clip, handbook, deck], courses: [course] }, files);
  member = await createMember(server);
});

async function listLessons(user = member) {
  return (await user.call(courseDownloadApi.getManifest, { params: { id: ids.Basics } })).lessons;
}

it('lists each lesson’s files and text size, in course order', async () => {
  expect(await listLessons()).toMatchObject([
    { id: ids.Deck, textBytes: Buffer.byteLength('Dermis진피'), files: [{ name: 'skin.png' }] },
    { id: ids.Handbook, textBytes: 0, files: [{ sizeBytes: files['handbook.pdf'].length }] },
    { id: ids.Clip, textBytes: 'Hello'.length, files: [{ sizeBytes: files['video.mp4'].length }] },
  ]);
});

it.each([
  ['a card', 'Deck', { ...deck, cards: [{ ...card, text: 'Below the epidermis' }] }, {}],
  ['a file', 'Handbook', handbook, { 'handbook.pdf': revisedHandbook }],
  ['subtitles', 'Clip', clip, { 'video.vtt': buildSubtitles('Welcome') }],
])('after a change to %s, gives only %s a new version', async (_subject, key, material, changedFiles) => {
  const previousVersions = (await listLessons()).map(({ version }) => version);
  await importCatalog(server, { materials: [material] }, changedFiles);
  const changedLessons = (await listLessons()).filter(({ version }) => !previousVersions.includes(version));
  expect(changedLessons).toMatchObject([{ id: ids[key] }]);
});

it('omits a locked lesson', async () => {
  const unverifiedMember = await createMember(server, { verified: false });
  expect(await listLessons(unverifiedMember)).toMatchObject([{ id: ids.Handbook }, { id: ids.Clip }]);
});

it('omits an archived lesson', async () => {
  await importCatalog(server, { materials: [{ ...handbook, archived: true }] });
  expect(await listLessons()).toMatchObject([{ id: ids.Deck }, { id: ids.Clip }]);
});

it('refuses an archived course', async () => {
  await importCatalog(server, { courses: [{ ...course, archived: true }] });
  expect(getOutcome(await member.send(courseDownloadApi.getManifest, { params: { id: ids.Basics } }))).toBe(
    '404 not_found',
  );
});
