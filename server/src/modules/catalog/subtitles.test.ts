import { learningApi } from '@sonbit/contract/learning';
import { videoApi } from '@sonbit/contract/video';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { tryImport } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { readTestVideo, TEST_VIDEO_DURATION_SEC } from '../../../test/files';
import { buildVideo, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let member: TestUser;
let id: string;

const createSrt = (text) => `\uFEFF1\r\n00:00:01,000 --> 00:00:02,500\r\n${text}\r\n`;
const importVideo = (values, files = {}) =>
  tryImport(server, { materials: [buildVideo('clip', values)] }, files);
const getBody = async () => (await member.call(learningApi.getMaterial, { params: { id } })).body;
const getTrack = async (language) => (await getBody()).subtitles.find((track) => track.language === language);
const getCues = async (track) =>
  (await member.call(videoApi.getSubtitles, { params: { id: track.id } })).cues;

beforeEach(async () => {
  member = await createMember(server);
  const materials = [buildVideo('clip', { subtitles: { ko: 'ko.srt', en: 'en.vtt' } })];
  const files = {
    'video.mp4': await readTestVideo(),
    'ko.srt': createSrt('손 씻기'),
    'en.vtt': 'WEBVTT\n\n00:01.000 --> 00:02.500\nWash',
  };
  id = (await importCatalog(server, { materials }, files)).clip;
});

it('serves the cues of a file with a byte order mark and CRLF line ends', async () => {
  expect(await getCues(await getTrack('ko'))).toEqual([{ startMs: 1000, endMs: 2500, text: '손 씻기' }]);
});

it('hides the cues of another organization’s video', async () => {
  const staff = await createStaff(server);
  const materials = [buildVideo('own', { audience: staff.organization.code, subtitles: { en: 'en.vtt' } })];
  const { own } = await importCatalog(server, { materials });
  const [track] = (await staff.call(learningApi.getMaterial, { params: { id: own } })).body.subtitles;
  expect(getOutcome(await member.send(videoApi.getSubtitles, { params: { id: track.id } }))).toBe(
    '404 not_found',
  );
});

it('refuses the cues of a locked video', async () => {
  const params = { id: (await getTrack('en')).id };
  await importVideo({ requiresVerified: true });
  const unverifiedMember = await createMember(server, { verified: false });
  expect(getOutcome(await unverifiedMember.send(videoApi.getSubtitles, { params }))).toBe(
    '403 verification_required',
  );
});

it.each([
  ['an unknown language', { fr: 'en.vtt' }, {}, '"fr"'],
  ['a missing file', { ja: 'ja.vtt' }, {}, 'subtitles.ja: ja.vtt: File not found'],
  ['UTF-16', { ko: 'ko.srt' }, { 'ko.srt': Buffer.from(createSrt('손'), 'utf16le') }, 'not UTF-8'],
])('reports %s', async (_, subtitles, files, expected) => {
  expect(await importVideo({ subtitles }, files)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expected),
  });
});

describe('a later import', () => {
  it('keeps the id of an unchanged track', async () => {
    const track = await getTrack('ko');
    await importVideo({ subtitles: { ko: 'ko.srt' } });
    expect(await getTrack('ko')).toEqual(track);
  });

  it('gives changed cues a new id', async () => {
    const previousTrack = await getTrack('ko');
    await importVideo({ subtitles: { ko: 'ko.srt' } }, { 'ko.srt': createSrt('손 말리기') });
    const track = await getTrack('ko');
    expect(track.id).not.toBe(previousTrack.id);
    expect(await getCues(track)).toMatchObject([{ text: '손 말리기' }]);
  });

  it.each([
    [undefined, ['en', 'ko']],
    [{ ko: null }, ['en']],
    [null, []],
  ])('with subtitles %j leaves the languages %j', async (subtitles, expected) => {
    await importVideo({ subtitles });
    expect((await getBody()).subtitles.map(({ language }) => language)).toEqual(expected);
  });
});

describe('the duration', () => {
  it('is read from the file', async () => {
    expect(await getBody()).toMatchObject({ durationSec: TEST_VIDEO_DURATION_SEC });
  });

  it('overrides a different durationSec, with a warning', async () => {
    const { stderr } = await importVideo({ durationSec: 60 });
    expect(stderr).toContain('durationSec: Ignored, because the video lasts 200 seconds');
    expect(await getBody()).toMatchObject({ durationSec: TEST_VIDEO_DURATION_SEC });
  });
});
