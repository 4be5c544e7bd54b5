import { careerApi } from '@sonbit/contract/career';
import { workHistoryApi } from '@sonbit/contract/career-entries';
import { expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { createApplicant, POSITION_FIELDS } from '../../../test/career';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

it('is built from the current profile data before it is saved', async () => {
  const member = await createMember(server);
  await member.call(workHistoryApi.createEntry, { body: POSITION_FIELDS });
  expect(await member.call(careerApi.getResume)).toMatchObject({
    displayName: 'Test User',
    workHistory: [POSITION_FIELDS],
    savedAt: null,
  });
});

it('keeps the fields that PATCH omits', async () => {
  const member = await createApplicant(server);
  const resume = await member.call(careerApi.updateResume, { body: { prefRegion: 'busan' } });
  expect(resume).toMatchObject({ summary: 'Six years in dermatology', prefRegion: 'busan' });
});

it('clears the fields that PUT omits', async () => {
  const member = await createApplicant(server);
  const resume = await member.call(careerApi.replaceResume, { body: { prefRegion: 'busan' } });
  expect(resume).toMatchObject({ summary: '', prefRegion: 'busan' });
});

it('names the limit of a salary that would overflow its column', async () => {
  const member = await createMember(server);
  const response = await member.send(careerApi.replaceResume, { body: { prefMinSalaryKrw: 2 ** 31 } });
  expect(response.json().reason).toBe('Enter 2,000,000,000 or less');
});
