import { readFile } from 'node:fs/promises';
import { alertsApi } from '@sonbit/contract/alerts';
import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi } from '@sonbit/contract/career-entries';
import { jobsApi } from '@sonbit/contract/jobs';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { buildJob, importJobs, QUALIFICATION_FIELDS } from '../../../test/career';
import { countMediaFiles, createPdf, uploadFile } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
const proofBytes = await createPdf();

async function createPendingQualification() {
  const member = await createMember(server);
  const proofUrl = await uploadFile(member, proofBytes, 'licence.pdf');
  const qualification = await member.call(qualificationsApi.createEntry, {
    body: { ...QUALIFICATION_FIELDS, proofUrl },
  });
  const params = { id: qualification.id };
  return {
    member,
    qualification,
    params,
    updateFields: (body) => member.call(qualificationsApi.updateEntry, { params, body }),
    runDecision: (...args) => runAdmin(server, ['decide', 'qualification', qualification.id, ...args]),
  };
}

describe('verification status', () => {
  it('is unverified without a proof, whatever the body claims', async () => {
    const member = await createMember(server);
    const response = await member.send(qualificationsApi.createEntry, {
      body: { ...QUALIFICATION_FIELDS, verifyStatus: 'verified' },
    });
    expect(response.json()).toMatchObject({ verifyStatus: 'unverified', proofUrl: null });
  });

  it('is pending with a proof', async () => {
    const { qualification } = await createPendingQualification();
    expect(qualification).toMatchObject({ verifyStatus: 'pending', proof: { name: 'licence.pdf' } });
  });

  it.each(['verified', 'rejected'])('returns from %s to pending after an edit', async (status) => {
    const { runDecision, updateFields } = await createPendingQualification();
    await runDecision(status, '--reason', 'Checked');
    expect(await updateFields({ name: 'Midwife licence' })).toMatchObject({
      verifyStatus: 'pending',
      decisionReason: null,
    });
  });

  it('stays verified when the same values are saved again', async () => {
    const { qualification, runDecision, updateFields } = await createPendingQualification();
    await runDecision('verified');
    const { verifyStatus } = await updateFields({
      ...QUALIFICATION_FIELDS,
      proofUrl: qualification.proofUrl,
    });
    expect(verifyStatus).toBe('verified');
  });

  it('is unverified after the proof is removed', async () => {
    const { runDecision, updateFields } = await createPendingQualification();
    await runDecision('verified');
    expect(await updateFields({ proofUrl: null })).toMatchObject({ verifyStatus: 'unverified', proof: null });
  });
});

describe('proof files', () => {
  it('deletes the bytes of a replaced proof', async () => {
    const { member, updateFields } = await createPendingQualification();
    await updateFields({ proofUrl: await uploadFile(member, proofBytes) });
    expect(await countMediaFiles(server)).toBe(1);
  });

  it('deletes the bytes with the qualification', async () => {
    const { member, params } = await createPendingQualification();
    await member.call(qualificationsApi.deleteEntry, { params });
    expect(await countMediaFiles(server)).toBe(0);
  });

  it('rejects another member’s upload and keeps the current proof', async () => {
    const { member, params, qualification } = await createPendingQualification();
    const proofUrl = await uploadFile(await createMember(server), proofBytes);
    const response = await member.send(qualificationsApi.updateEntry, { params, body: { proofUrl } });
    expect(getOutcome(response)).toBe('400 upload_not_found');
    expect(await member.call(qualificationsApi.getEntry, { params })).toEqual(qualification);
  });
});

describe('administration', () => {
  it('lists only pending qualifications', async () => {
    const { member, qualification } = await createPendingQualification();
    await member.call(qualificationsApi.createEntry, { body: QUALIFICATION_FIELDS });
    const { stdout } = await runAdmin(server, ['list', 'qualification', '--json']);
    expect(JSON.parse(stdout)).toMatchObject([{ id: qualification.id }]);
  });

  it('shows the path of the proof on the server', async () => {
    const { qualification } = await createPendingQualification();
    const { stdout } = await runAdmin(server, ['show', 'qualification', qualification.id, '--json']);
    expect(await readFile(JSON.parse(stdout).proof.path)).toEqual(proofBytes);
  });

  it('shows the reason of a rejection to the member', async () => {
    const { member, params, runDecision } = await createPendingQualification();
    await runDecision('rejected', '--reason', 'The number is unreadable');
    expect(await member.call(qualificationsApi.getEntry, { params })).toMatchObject({
      verifyStatus: 'rejected',
      decisionReason: 'The number is unreadable',
    });
  });

  it('alerts the member once when a decision is repeated', async () => {
    const { member, qualification, runDecision } = await createPendingQualification();
    await Promise.all([runDecision('verified'), runDecision('verified')]);
    expect((await member.call(alertsApi.listAlerts)).items).toMatchObject([
      { title: 'Qualification verified', targetRoute: `/qualifications/${qualification.id}` },
    ]);
  });

  it('cannot verify a qualification that has no proof', async () => {
    const member = await createMember(server);
    const { id } = await member.call(qualificationsApi.createEntry, { body: QUALIFICATION_FIELDS });
    expect(await runAdmin(server, ['decide', 'qualification', id, 'verified'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('The status cannot change from unverified to verified'),
    });
  });
});

describe('a version that changed after it was listed', () => {
  const refusal = { exitCode: 1, stderr: expect.stringContaining('changed or deleted this qualification') };

  it('cannot be verified', async () => {
    const { runDecision, updateFields } = await createPendingQualification();
    await updateFields({ name: 'Medical doctor licence' });
    expect(await runDecision('verified')).toMatchObject(refusal);
  });

  it('cannot be verified after it is deleted and created again with its id', async () => {
    const { member, params, runDecision } = await createPendingQualification();
    await member.call(qualificationsApi.deleteEntry, { params });
    const proofUrl = await uploadFile(member, proofBytes);
    await member.call(qualificationsApi.createEntry, {
      body: { ...QUALIFICATION_FIELDS, ...params, proofUrl },
    });
    expect(await runDecision('verified')).toMatchObject(refusal);
  });

  it('is listed under a new id, which verifies it', async () => {
    const { member, params, updateFields } = await createPendingQualification();
    await updateFields({ name: 'Midwife licence' });
    const [{ id }] = JSON.parse((await runAdmin(server, ['list', 'qualification', '--json'])).stdout);
    await runAdmin(server, ['decide', 'qualification', id, 'verified']);
    expect(await member.call(qualificationsApi.getEntry, { params })).toMatchObject({
      verifyStatus: 'verified',
    });
  });
});

describe('a rejected proof', () => {
  const expected = { qualifications: [{ verifyStatus: 'unverified' }] };

  async function createRejectedMember() {
    const { member, runDecision } = await createPendingQualification();
    await runDecision('rejected', '--reason', 'Blurred');
    return member;
  }

  it('reads as unverified on the shared profile', async () => {
    const member = await createRejectedMember();
    const params = { accountId: member.account.id };
    expect(await member.call(careerApi.getSharedProfile, { params })).toMatchObject(expected);
  });

  it('reads as unverified in the employer’s copy of the résumé', async () => {
    const member = await createRejectedMember();
    await member.call(careerApi.updateResume, { body: { summary: 'Six years in dermatology' } });
    const { Nurse: jobId } = await importJobs(server, [buildJob('Nurse')]);
    expect((await member.call(jobsApi.createApplication, { body: { jobId } })).resume).toMatchObject(
      expected,
    );
  });
});
