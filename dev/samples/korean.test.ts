import { alertsApi } from '@sonbit/contract/alerts';
import { authApi } from '@sonbit/contract/auth';
import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi, skillsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import { documentsApi } from '@sonbit/contract/documents';
import { jobsApi } from '@sonbit/contract/jobs';
import { learningApi } from '@sonbit/contract/learning';
import { leaveApi } from '@sonbit/contract/leave';
import { notesApi } from '@sonbit/contract/notes';
import { MAX_PAGE_SIZE } from '@sonbit/contract/pagination';
import { recordsApi } from '@sonbit/contract/records';
import { reviewApi } from '@sonbit/contract/review';
import { staffCardApi } from '@sonbit/contract/staff-card';
import { trainingApi } from '@sonbit/contract/training';
import { questions } from '@sonbit/server/modules/questions/tables';
import { createApiClient } from '@sonbit/server/test/api-client';
import { startTestServer, type TestServer } from '@sonbit/server/test/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getSampleLanguage } from '../scripts/sample-language';
import { loadSamples } from './load-samples';
import type { SampleLogin } from './logins';
import { createSampleSession } from './sample-context';

// A capitalized word. It matches no id, enum value, abbreviation ("SPF") or locale ("zh-Hans"), nor the app's name.
const ENGLISH_TEXT_PATTERN = /(?<!zh-)\b(?!Sonbit)[A-Z][a-z]+\b[^"]*/g;
// The app sends the account's locale, which selects the language of alerts and subtitles.
const HEADERS = { 'accept-language': 'ko' };

function findEnglishTexts(value: unknown): string[] {
  const json = JSON.stringify(value, (key, field) => (/url$|cursor$|^qr/i.test(key) ? undefined : field));
  return json.match(ENGLISH_TEXT_PATTERN) ?? [];
}

describe('Korean samples', () => {
  let server: TestServer;

  async function signIn(login: SampleLogin) {
    return createApiClient(server.app, (await createSampleSession(server.context, login)).token);
  }

  beforeAll(async () => {
    server = await startTestServer();
    await loadSamples(server.context, 'ko');
  }, 180_000);
  afterAll(() => server.stop());

  test.each(['member', 'staff'] as const)('the locale of %s is ko', async (login) => {
    const api = await signIn(login);
    expect(await api.call(authApi.getAccount)).toMatchObject({ locale: 'ko' });
  });

  const sharedEndpoints = [
    authApi.getAccount,
    alertsApi.listAlerts,
    learningApi.getHome,
    learningApi.listHistory,
    notesApi.listNotes,
    reviewApi.listItems,
  ];
  const memberEndpoints = [
    careerApi.getProfile,
    careerApi.getResume,
    workHistoryApi.listEntries,
    skillsApi.listEntries,
    qualificationsApi.listEntries,
  ];
  const staffEndpoints = [
    leaveApi.listRequests,
    documentsApi.listDocuments,
    staffCardApi.getCard,
    recordsApi.listConductRecords,
    recordsApi.listMissions,
    recordsApi.listFeedback,
    recordsApi.listReports,
  ];

  describe.each([
    ['member', memberEndpoints],
    ['staff', staffEndpoints],
  ] as const)('as %s', (login, endpoints) => {
    test.each([...sharedEndpoints, ...endpoints])('$path has no English text', async (endpoint) => {
      const api = await signIn(login);
      expect(findEnglishTexts(await api.call(endpoint, {}, HEADERS))).toEqual([]);
    });
  });

  test.each([
    { login: 'staff', list: learningApi.listCourses, detail: learningApi.getCourse },
    { login: 'staff', list: learningApi.listMaterials, detail: learningApi.getMaterial },
    { login: 'member', list: trainingApi.listPrograms, detail: trainingApi.getProgram },
    { login: 'member', list: trainingApi.listBookings, detail: trainingApi.getBooking },
    { login: 'member', list: jobsApi.listJobs, detail: jobsApi.getJob },
    { login: 'member', list: jobsApi.listApplications, detail: jobsApi.getApplication },
  ] as const)('no item of $list.path has English text', async ({ login, list, detail }) => {
    const api = await signIn(login);
    const { items } = await api.call(list, { query: { limit: MAX_PAGE_SIZE } });
    const details = await Promise.all(items.map(({ id }) => api.call(detail, { params: { id } })));
    expect(details).not.toHaveLength(0);
    expect(findEnglishTexts(details)).toEqual([]);
  });

  test('no exam or practice question has English text', async () => {
    expect(findEnglishTexts(await server.context.db.select().from(questions))).toEqual([]);
  });
});

describe('getSampleLanguage', () => {
  test.each([
    [undefined, 'ko-KR', 'ko'],
    [undefined, 'ja-JP', 'en'],
    ['ko', 'en-US', 'ko'],
    ['en', 'ko-KR', 'en'],
  ])('with SAMPLE_LANGUAGE=%s and system locale %s returns %s', (setting, systemLocale, expected) => {
    expect(getSampleLanguage({ SAMPLE_LANGUAGE: setting }, systemLocale)).toBe(expected);
  });

  test('rejects an unsupported SAMPLE_LANGUAGE', () => {
    expect(() => getSampleLanguage({ SAMPLE_LANGUAGE: 'ja' })).toThrow('must be "en" or "ko"');
  });
});
