import { careerApi } from '@sonbit/contract/career';
import {
  type Certificate,
  certificatesApi,
  MAX_RESUME_CERTIFICATE_COUNT,
} from '@sonbit/contract/certificates';
import { jobsApi } from '@sonbit/contract/jobs';
import { type Booking, trainingApi } from '@sonbit/contract/training';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TestUser } from '../../../test/accounts';
import { runAdmin } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { buildJob, createApplicant, importJobs } from '../../../test/career';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  bookSession,
  buildSession,
  decideBooking,
  importWorkshop,
  updateWorkshop,
} from '../../../test/training';
import { issueCertificates } from './issue-certificates';

const DATE = '2027-01-10';

const server = setUpTestServer();
let member: TestUser;
let booking: Booking;
let certificate: Certificate;

const listCertificates = async () => (await member.call(certificatesApi.listCertificates)).items;
const listResumeCertificates = async () => (await member.call(careerApi.getResume)).certificates;
const reloadBooking = () => member.call(trainingApi.getBooking, { params: booking });
const setOnResume = (onResume) =>
  member.send(certificatesApi.updateCertificate, { params: certificate, body: { onResume } });

beforeEach(async () => {
  member = await createApplicant(server);
  booking = await bookSession(member, await importWorkshop(server, { sessions: [buildSession(DATE)] }));
  await decideBooking(server, booking.id, 'confirmed');
  server.clock.advanceTime({ days: 5 });
  await decideBooking(server, booking.id, 'attended');
  [certificate] = await listCertificates();
});

it('states the session’s date and length', () => {
  expect(certificate).toMatchObject({
    kind: 'session',
    holderName: member.account.displayName,
    title: 'Workshop',
    issuer: 'Sonbit',
    earnedAt: booking.session.start,
    issuedAt: server.clock.now().toISOString(),
    durationSec: 7 * 3600,
    score: null,
  });
});

it('states no length for a session that includes a night', async () => {
  const sessions = [buildSession(DATE), buildSession('2027-02-01', { end: '2027-02-02T17:00:00+09:00' })];
  const tourBooking = await bookSession(member, await importWorkshop(server, { sessions }), 1);
  await decideBooking(server, tourBooking.id, 'confirmed');
  server.clock.setTime('2027-02-03T00:00:00Z');
  await decideBooking(server, tourBooking.id, 'attended');
  expect(await listCertificates()).toMatchObject([{ durationSec: null }, { id: certificate.id }]);
});

it('is referred to by the booking', async () => {
  expect(await reloadBooking()).toMatchObject({ certificateId: certificate.id });
});

it('is unchanged by a new name, title or session time', async () => {
  await member.call(careerApi.updateProfile, { body: { displayName: 'Renamed Person' } });
  await updateWorkshop(server, {
    title: 'Renamed',
    sessions: [buildSession(DATE, { end: `${DATE}T11:00:00+09:00` })],
  });
  expect(await listCertificates()).toEqual([certificate]);
});

describe('taking back the attendance', () => {
  beforeEach(async () => {
    await setOnResume(true);
    await decideBooking(server, booking.id, 'confirmed');
  });

  it('withdraws the certificate', async () => {
    const response = await member.send(certificatesApi.getCertificate, { params: certificate });
    expect(getOutcome(response)).toBe('404 not_found');
    expect(await reloadBooking()).toMatchObject({ certificateId: null });
  });

  it('takes it off the résumé', async () => {
    expect(await listResumeCertificates()).toEqual([]);
  });

  it('never reissues its number', async () => {
    await decideBooking(server, booking.id, 'attended');
    const [reissuedCertificate] = await listCertificates();
    expect(reissuedCertificate.number).not.toBe(certificate.number);
  });
});

describe('the résumé', () => {
  it.each([
    [[], 0],
    [[true], 1],
    [[true, true], 1],
    [[true, false], 0],
  ])('after onResume is set to %j, has %i certificates', async (values, expectedCount) => {
    for (const onResume of values) await setOnResume(onResume);
    expect(await listResumeCertificates()).toHaveLength(expectedCount);
  });

  it('carries the certificate into the employer’s copy', async () => {
    const jobIds = await importJobs(server, [buildJob('Nurse')]);
    await setOnResume(true);
    const { id } = await member.call(jobsApi.createApplication, {
      body: { jobId: Object.values(jobIds)[0] },
    });
    await setOnResume(false);
    expect((await runAdmin(server, ['show', 'application', id])).stdout).toContain(certificate.number);
  });

  it('refuses a certificate past its limit', async () => {
    const now = server.clock.now();
    const row = {
      accountId: member.account.id,
      kind: 'course',
      holderName: 'Name',
      title: 'Title',
      earnedAt: now,
      onResume: true,
    };
    await issueCertificates(server.context.db, now, Array(MAX_RESUME_CERTIFICATE_COUNT).fill(row));
    expect(getOutcome(await setOnResume(true))).toBe('409 too_many_resume_certificates');
    expect(await listResumeCertificates()).toHaveLength(MAX_RESUME_CERTIFICATE_COUNT);
  });
});
