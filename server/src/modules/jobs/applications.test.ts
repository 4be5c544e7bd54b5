import { randomUUID } from 'node:crypto';
import { alertsApi } from '@sonbit/contract/alerts';
import { careerApi } from '@sonbit/contract/career';
import { jobsApi } from '@sonbit/contract/jobs';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { buildJob, createApplicant, importJobs } from '../../../test/career';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

async function setUpJob(overrides = {}) {
  const { Nurse: jobId } = await importJobs(server, [buildJob('Nurse', overrides)]);
  const member = await createApplicant(server);
  const sendApplication = async (id) =>
    getOutcome(await member.send(jobsApi.createApplication, { body: { id, jobId } }));
  return { member, jobId, sendApplication };
}

async function setUpApplication() {
  const { member, jobId, sendApplication } = await setUpJob();
  const { id } = await member.call(jobsApi.createApplication, { body: { jobId } });
  return {
    id,
    member,
    sendApplication,
    getApplication: () => member.call(jobsApi.getApplication, { params: { id } }),
    sendWithdrawal: async () =>
      getOutcome(await member.send(jobsApi.withdrawApplication, { params: { id } })),
    runDecision: (...args) => runAdmin(server, ['decide', 'application', id, ...args]),
  };
}

describe('applying', () => {
  it('makes one application from twenty sent at once', async () => {
    const { member, sendApplication } = await setUpJob();
    const outcomes = await Promise.all(Array.from({ length: 20 }, () => sendApplication(randomUUID())));
    expect(outcomes.sort()).toEqual(['201', ...Array(19).fill('409 already_applied')]);
    expect((await member.call(jobsApi.listApplications)).items).toHaveLength(1);
  });

  it('answers a retry with the first application', async () => {
    const { id, member, sendApplication } = await setUpApplication();
    expect(await sendApplication(id)).toBe('201');
    expect((await member.call(jobsApi.listApplications)).items).toMatchObject([{ id }]);
  });

  it('requires a saved résumé', async () => {
    const { jobId } = await setUpJob();
    const member = await createMember(server);
    expect(getOutcome(await member.send(jobsApi.createApplication, { body: { jobId } }))).toBe(
      '409 resume_required',
    );
  });

  it.each([
    ['2027-01-10T23:59:59+09:00', '201'],
    ['2027-01-11T00:00:00+09:00', '409 job_closed'],
  ])('for a job that closes on January 10, at %s gives %s', async (time, expectedOutcome) => {
    const { sendApplication } = await setUpJob({ closesOn: '2027-01-10' });
    server.clock.setTime(time);
    expect(await sendApplication()).toBe(expectedOutcome);
  });

  it('keeps the résumé as it was', async () => {
    const { member, getApplication } = await setUpApplication();
    const sentResume = await member.call(careerApi.getResume);
    await member.call(careerApi.updateResume, { body: { summary: 'Rewritten' } });
    await member.call(careerApi.updateProfile, { body: { displayName: 'Renamed' } });
    expect((await getApplication()).resume).toEqual(sentResume);
  });

  it('pages applications, newest first', async () => {
    const jobIds = await importJobs(server, [buildJob('First'), buildJob('Second')]);
    const member = await createApplicant(server);
    await member.call(jobsApi.createApplication, { body: { jobId: jobIds.First } });
    server.clock.advanceTime({ minutes: 1 });
    await member.call(jobsApi.createApplication, { body: { jobId: jobIds.Second } });
    const firstPage = await member.call(jobsApi.listApplications, { query: { limit: 1 } });
    const lastPage = await member.call(jobsApi.listApplications, { query: { cursor: firstPage.nextCursor } });
    expect([...firstPage.items, ...lastPage.items].map(({ job }) => job.title)).toEqual(['Second', 'First']);
  });

  it.each(['getApplication', 'withdrawApplication'])('answers 404 to %s by another member', async (name) => {
    const { id } = await setUpApplication();
    const otherMember = await createMember(server);
    expect(getOutcome(await otherMember.send(jobsApi[name], { params: { id } }))).toBe('404 not_found');
  });

  it('does not mark the job for another member', async () => {
    await setUpApplication();
    const otherMember = await createMember(server);
    expect((await otherMember.call(jobsApi.listJobs)).items).toMatchObject([{ application: null }]);
  });
});

describe('withdrawing', () => {
  it.each([
    ['viewed', '200'],
    ['interview', '409 not_withdrawable'],
    ['offered', '409 not_withdrawable'],
    ['declined', '409 not_withdrawable'],
  ])('at status %s gives %s', async (status, expectedOutcome) => {
    const { runDecision, sendWithdrawal } = await setUpApplication();
    await runDecision(status);
    expect(await sendWithdrawal()).toBe(expectedOutcome);
  });

  it('succeeds when it is retried', async () => {
    const { sendWithdrawal } = await setUpApplication();
    expect([await sendWithdrawal(), await sendWithdrawal()]).toEqual(['200', '200']);
  });

  it('does not allow a second application', async () => {
    const { sendApplication, sendWithdrawal } = await setUpApplication();
    await sendWithdrawal();
    expect(await sendApplication()).toBe('409 already_applied');
  });

  it('is not undone by a late decision', async () => {
    const { getApplication, runDecision, sendWithdrawal } = await setUpApplication();
    await sendWithdrawal();
    await runDecision('offered');
    expect((await getApplication()).status).toBe('withdrawn');
  });

  it('never succeeds together with a concurrent offer', async () => {
    const { runDecision, sendWithdrawal } = await setUpApplication();
    const [{ exitCode }, outcome] = await Promise.all([runDecision('offered'), sendWithdrawal()]);
    expect([exitCode === 0, outcome === '200'].sort()).toEqual([false, true]);
  });
});

describe('administration', () => {
  it('lists an application until its final decision', async () => {
    const { id, runDecision } = await setUpApplication();
    const listPending = async () =>
      JSON.parse((await runAdmin(server, ['list', 'application', '--json'])).stdout);
    await runDecision('interview');
    expect(await listPending()).toMatchObject([{ id, job: 'Nurse', status: 'interview' }]);
    await runDecision('offered');
    expect(await listPending()).toEqual([]);
  });

  it('shows the résumé copy', async () => {
    const { id } = await setUpApplication();
    const { stdout } = await runAdmin(server, ['show', 'application', id]);
    expect(stdout).toContain('summary: Six years in dermatology');
  });

  it('shows the reason of a decision to the member', async () => {
    const { getApplication, runDecision } = await setUpApplication();
    await runDecision('interview', '--reason', 'Monday at 10:00');
    expect(await getApplication()).toMatchObject({ status: 'interview', decisionReason: 'Monday at 10:00' });
  });

  it('alerts the member once when a decision is repeated', async () => {
    const { id, member, runDecision } = await setUpApplication();
    await Promise.all([runDecision('viewed'), runDecision('viewed')]);
    expect((await member.call(alertsApi.listAlerts)).items).toMatchObject([
      { category: 'application', body: 'Nurse · Maru Clinic', targetRoute: `/applications/${id}` },
    ]);
  });

  it('rejects a move backwards', async () => {
    const { runDecision } = await setUpApplication();
    await runDecision('interview');
    expect(await runDecision('viewed')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('The status cannot change from interview to viewed'),
    });
  });
});
