import { addDaysToDate } from '@sonbit/contract/dates';
import { jobsApi } from '@sonbit/contract/jobs';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { buildJob, createApplicant, importJobs } from '../../../test/career';
import { listAllPages } from '../../../test/pages';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { insertInBatches } from '../../database/batches';
import { buildJobSearchText } from './search';
import { jobs } from './tables';

const server = setUpTestServer();

async function listAllTitles(query = {}) {
  const items = await listAllPages(await createMember(server), jobsApi.listJobs, { query });
  return items.map(({ title }) => title);
}

describe('job list', () => {
  it.each([1, 2, 3, 30])('puts open jobs before closed ones, at %i a page', async (limit) => {
    const dates = ['2027-01-08', '2027-03-01', '2027-01-07', '2026-12-01'];
    await importJobs(
      server,
      dates.map((closesOn) => buildJob(closesOn, { closesOn })),
    );
    expect(await listAllTitles({ limit })).toEqual(dates);
  });

  it('lists no job twice when midnight passes between pages', async () => {
    const dates = ['2027-01-08', '2027-03-01', '2027-01-07'];
    await importJobs(
      server,
      dates.map((closesOn) => buildJob(closesOn, { closesOn })),
    );
    const member = await createMember(server);
    const { nextCursor } = await member.call(jobsApi.listJobs, { query: { limit: 1 } });
    server.clock.advanceTime({ days: 1 });
    expect(await listAllTitles({ cursor: nextCursor })).toEqual(dates.slice(1));
  });

  it.each([
    [{ region: 'busan' }, ['Negotiable']],
    [{ employment: 'part' }, ['Day']],
    [{ minSalaryKrw: 50_000_000 }, ['Negotiable', 'Night']],
    [{ shift: 'day' }, ['Day', 'Negotiable']],
    [{ region: 'seoul', minSalaryKrw: 50_000_000 }, ['Night']],
  ])('filters by %o', async (query, expectedTitles) => {
    await importJobs(server, [
      buildJob('Day', { employment: 'part', shift: 'day', salaryKrw: 20_000_000 }),
      buildJob('Night', { shift: 'night', salaryKrw: 50_000_000 }),
      buildJob('Negotiable', { region: 'busan' }),
    ]);
    expect((await listAllTitles(query)).sort()).toEqual(expectedTitles);
  });

  it.each([
    [{ cursor: 'not-a-cursor' }, '400 invalid_cursor'],
    [{ minSalaryKrw: 2 ** 31 }, '400 invalid_request'],
    [{ q: 'a\0b' }, '400 invalid_request'],
  ])('rejects %j', async (query, expectedOutcome) => {
    const member = await createMember(server);
    expect(getOutcome(await member.send(jobsApi.listJobs, { query }))).toBe(expectedOutcome);
  });
});

describe('job search', () => {
  it.each([
    ['one Hangul syllable', '간', ['레이저실 간호사']],
    ['decomposed Hangul', '간호사'.normalize('NFD'), ['레이저실 간호사']],
    ['a compound typed without its space', '피부관리사', ['피부 관리사']],
    ['words from the employer and the title', '한빛 간호', ['레이저실 간호사']],
    ['full-width upper-case letters', 'ＮＡＩＬ', ['Nail artist, 100% day shift']],
    ['a literal percent sign', '%', ['Nail artist, 100% day shift']],
    ['a literal underscore', '_', []],
  ])('matches %s', async (_description, q, expectedTitles) => {
    await importJobs(server, [
      buildJob('레이저실 간호사', { employerName: '한빛의원' }),
      buildJob('피부 관리사', { employerName: '한빛의원' }),
      buildJob('Nail artist, 100% day shift'),
    ]);
    expect(await listAllTitles({ q })).toEqual(expectedTitles);
  });

  it('matches a character that normalizes to a space and an accent', async () => {
    await importJobs(server, [buildJob('Women´s clinic')]);
    expect(await listAllTitles({ q: 'Women´s' })).toEqual(['Women´s clinic']);
  });

  it.each([{ region: 'busan' }, { employment: 'part' }])('combines with the filter %j', async (filter) => {
    await importJobs(server, [
      buildJob('Head nurse', filter),
      buildJob('Stylist', filter),
      buildJob('Nurse'),
    ]);
    expect(await listAllTitles({ q: 'nurse', ...filter })).toEqual(['Head nurse']);
  });

  it('returns each Korean match exactly once among 10,000 jobs', async () => {
    const roles = [
      '간호사',
      '간호조무사',
      '치과위생사',
      '피부 관리사',
      '헤어 디자이너',
      '상담 실장',
      '네일 아티스트',
    ];
    const employers = ['한빛의원', '마루치과', '온유스튜디오', '다온병원', '새봄살롱'];
    const rows = Array.from({ length: 10_000 }, (_, index) =>
      buildJob(`${roles[index % roles.length]} ${index}`, {
        employerName: employers[index % employers.length],
        closesOn: addDaysToDate('2026-12-20', index % 61),
      }),
    );
    await insertInBatches(
      server.context.db,
      jobs,
      rows.map((row) => ({ ...row, searchText: buildJobSearchText(row) })),
    );
    const expectedTitles = rows
      .filter(({ title, employerName }) => title.startsWith('간호') && employerName === '한빛의원')
      .map(({ title }) => title);

    const titles = await listAllTitles({ q: '한빛 간호', limit: 100 });

    expect(titles).toHaveLength(572);
    expect(titles.sort()).toEqual(expectedTitles.sort());
  });
});

describe('an archived job', () => {
  async function archiveAfterApplication() {
    const { Nurse: jobId } = await importJobs(server, [buildJob('Nurse')]);
    const applicant = await createApplicant(server);
    await applicant.call(jobsApi.createApplication, { body: { jobId } });
    await importJobs(server, [buildJob('Nurse', { archived: true })]);
    return { applicant, jobId };
  }

  it('leaves the list', async () => {
    await archiveAfterApplication();
    expect(await listAllTitles()).toEqual([]);
  });

  it('stays readable for its applicant', async () => {
    const { applicant, jobId } = await archiveAfterApplication();
    expect(await applicant.call(jobsApi.getJob, { params: { id: jobId } })).toMatchObject({
      archived: true,
      application: { status: 'submitted' },
    });
  });

  it('takes no new application', async () => {
    const { jobId } = await archiveAfterApplication();
    const member = await createApplicant(server);
    expect(getOutcome(await member.send(jobsApi.createApplication, { body: { jobId } }))).toBe(
      '404 not_found',
    );
  });
});
