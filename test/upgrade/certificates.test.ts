import { certificatesApi } from '@sonbit/contract/certificates';
import { examsApi } from '@sonbit/contract/exams';
import { jobsApi } from '@sonbit/contract/jobs';
import { trainingApi } from '@sonbit/contract/training';
import { expect, test } from 'vitest';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { users } = setUpUpgradedServer();

const getCertificate = (id) => users.member.call(certificatesApi.getCertificate, { params: { id } });

test('a passed course has a certificate without a study time, which was not recorded by course', async () => {
  const attempt = await users.member.call(examsApi.getAttempt, { params: { id: IDS.attempts.passed } });

  expect(await getCertificate(attempt.certificateId)).toMatchObject({
    holderName: users.member.account.displayName,
    title: 'Hand hygiene',
    issuer: 'Sonbit',
    earnedAt: attempt.submittedAt,
    score: attempt.score,
    durationSec: null,
  });
});

test('an attended booking has a certificate', async () => {
  const booking = await users.member.call(trainingApi.getBooking, { params: { id: IDS.bookings.attended } });

  expect(await getCertificate(booking.certificateId)).toMatchObject({
    title: booking.program.title,
    earnedAt: booking.session.start,
    durationSec: 7 * 3600,
  });
});

test('nothing else has a certificate, and each has a well-formed number', async () => {
  const number = expect.stringMatching(/^[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}$/);

  expect((await users.member.call(certificatesApi.listCertificates)).items).toMatchObject([
    { number },
    { number },
  ]);
});

test('the résumé of an application lists no certificates', async () => {
  const { resume } = await users.member.call(jobsApi.getApplication, {
    params: { id: IDS.applications.viewed },
  });

  expect(resume.certificates).toEqual([]);
});
