import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { createApiClient } from '@sonbit/server/test/api-client';
import { startTestServer, type TestServer } from '@sonbit/server/test/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSampleAccounts } from '../accounts/create-accounts';
import type { SampleLogin } from '../logins';
import { createSampleSession, runWithSampleContext } from '../sample-context';
import loadLearningSamples from './load';

describe.each([
  ['the first minute of a week and a year', '2029-01-01T00:00+09:00'],
  ['the last minute of a week', '2028-03-05T23:59+09:00'],
])('learning samples loaded in %s', (_, loadedAt) => {
  let server: TestServer;

  async function signIn(login: SampleLogin) {
    return createApiClient(server.app, (await createSampleSession(server.context, login)).token);
  }

  beforeAll(async () => {
    server = await startTestServer();
    server.clock.setTime(loadedAt);
    await runWithSampleContext(server.context, async (samples) => {
      await createSampleAccounts(samples);
      await loadLearningSamples(samples);
    });
  });
  afterAll(() => server.stop());

  test('the member has eight weeks of progress', async () => {
    const member = await signIn('member');
    const { weeks, ...totals } = await member.call(learningApi.getStudyProgress);
    expect(weeks.map(({ minutes }) => minutes)).toEqual([45, 80, 62, 110, 0, 95, 128, 142]);
    expect(totals).toEqual({ coursesCompleted: 3, examsPassed: 2 });
  });

  test('the member has fourteen review items due, of every source type and five intervals', async () => {
    const member = await signIn('member');
    const { items } = await member.call(reviewApi.listDueItems);
    expect(items).toHaveLength(14);
    expect(new Set(items.map(({ sourceType }) => sourceType))).toEqual(new Set(['card', 'note', 'question']));
    expect(new Set(items.map(({ intervalDays }) => intervalDays))).toEqual(new Set([1, 2, 4, 8, 16]));
  });

  test('the new member has no history', async () => {
    const newMember = await signIn('newMember');
    expect(await newMember.call(learningApi.getHome)).toMatchObject({
      summary: { reviewDueCount: 0, minutesThisWeek: 0, examsPassed: 0 },
      continue: [],
    });
  });
});
