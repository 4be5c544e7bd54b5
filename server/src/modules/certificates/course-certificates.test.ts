import { certificatesApi } from '@sonbit/contract/certificates';
import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  completeLessons,
  importCatalog,
} from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let staff: Awaited<ReturnType<typeof createStaff>>;
let ids: Record<string, string>;

const listCertificates = async () => (await staff.call(certificatesApi.listCertificates)).items;
const getCourse = (key) => staff.call(learningApi.getCourse, { params: { id: ids[key] } });
const reportStudyTime = (body) => staff.call(learningApi.reportStudyTime, { body });

async function finishCourse() {
  await completeLessons(staff, [ids.A]);
  return completeExam(staff, ids.exam, [0, 0, 0, 1]);
}

function assignCourse(key) {
  server.clock.advanceTime({ days: 1 });
  return importContent(server, { assignments: [{ key, ...staff.reference, course: 'Hygiene' }] });
}

beforeEach(async () => {
  staff = await createStaff(server, { displayName: '김서연' });
  const audience = staff.organization.code;
  ids = await importCatalog(server, {
    materials: [buildMaterial('A'), buildMaterial('B')],
    courses: [
      buildCourse('Hygiene', ['A'], { audience, exam: buildExam(4, { timeLimitMin: 10 }) }),
      buildCourse('Reading', ['B']),
    ],
  });
});

it('states the holder, title, issuer, date, score and number', async () => {
  await finishCourse();
  expect(await listCertificates()).toMatchObject([
    {
      kind: 'course',
      holderName: '김서연',
      title: 'Hygiene',
      issuer: 'Test Clinic',
      earnedAt: server.clock.now().toISOString(),
      score: 75,
      number: expect.stringMatching(/^[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}$/),
    },
  ]);
});

it('is referred to by the passed attempt and the course', async () => {
  const attempt = await finishCourse();
  const [{ id }] = await listCertificates();
  expect([attempt, await getCourse('Hygiene')]).toMatchObject([{ certificateId: id }, { certificateId: id }]);
});

it('is not issued for a failed exam', async () => {
  await completeLessons(staff, [ids.A]);
  await completeExam(staff, ids.exam, [1, 1, 1, 1]);
  expect(await listCertificates()).toEqual([]);
});

it('is issued by Sonbit, without a score, for a public course without an exam', async () => {
  await completeLessons(staff, [ids.B]);
  expect(await listCertificates()).toMatchObject([{ title: 'Reading', issuer: 'Sonbit', score: null }]);
});

it('is issued for a passing attempt that was abandoned', async () => {
  await completeLessons(staff, [ids.A]);
  const attempt = await staff.call(examsApi.startAttempt, { params: { id: ids.exam } });
  await staff.call(examsApi.saveAnswers, { params: attempt, body: { answers: [0, 0, 0, 0] } });
  server.clock.advanceTime({ days: 1 });
  expect(await listCertificates()).toMatchObject([{ earnedAt: attempt.deadline }]);
});

it('is issued once when the last lesson is completed concurrently', async () => {
  await Promise.all([1, 2, 3].map(() => completeLessons(staff, [ids.B])));
  expect(await listCertificates()).toHaveLength(1);
});

it('is unchanged by a retake', async () => {
  await finishCourse();
  const expected = await listCertificates();
  await completeExam(staff, ids.exam, [0, 0, 0, 0]);
  expect(await listCertificates()).toEqual(expected);
});

it('is unchanged by an import that renames its holder, issuer and course, and archives the course', async () => {
  await finishCourse();
  const expected = await listCertificates();
  const { code } = staff.organization;
  await importContent(server, {
    organizations: [{ code, name: 'Renamed Clinic' }],
    staff: [{ ...staff.reference, displayName: 'Renamed Person' }],
    courses: [buildCourse('Hygiene', ['A', 'B'], { audience: code, title: 'Renamed', archived: true })],
  });
  expect(await listCertificates()).toEqual(expected);
});

describe('time studied', () => {
  it('sums the course’s lessons and exam, and no other study', async () => {
    await reportStudyTime({ seconds: 600, materialId: ids.A });
    await reportStudyTime({ seconds: 60, courseId: ids.Hygiene });
    await reportStudyTime({ seconds: 5, materialId: ids.B });
    await reportStudyTime({ seconds: 1 });
    await finishCourse();
    expect(await listCertificates()).toMatchObject([{ durationSec: 660 }]);
  });

  it.each([
    [1, 90],
    [3, 60],
  ])('after a report that arrives %i minutes late, is %i seconds', async (minutes, durationSec) => {
    await reportStudyTime({ seconds: 60, materialId: ids.A });
    await finishCourse();
    server.clock.advanceTime({ minutes });
    await reportStudyTime({ seconds: 30, materialId: ids.A });
    expect(await listCertificates()).toMatchObject([{ durationSec }]);
  });
});

describe('after a renewal', () => {
  let firstAttempt: Attempt;

  beforeEach(async () => {
    await assignCourse('2027');
    await reportStudyTime({ seconds: 600, materialId: ids.A });
    firstAttempt = await finishCourse();
    await assignCourse('2028');
  });

  it('the unfinished course refers to no certificate', async () => {
    expect(await getCourse('Hygiene')).toMatchObject({ certificateId: null });
  });

  it('finishing again adds a certificate with its own study time', async () => {
    await reportStudyTime({ seconds: 19, materialId: ids.A });
    const secondAttempt = await finishCourse();
    expect(await listCertificates()).toMatchObject([
      { id: secondAttempt.certificateId, durationSec: 19 },
      { id: firstAttempt.certificateId, durationSec: 600 },
    ]);
  });

  it('the earlier attempt still refers to the earlier certificate', async () => {
    await finishCourse();
    expect(await staff.call(examsApi.getAttempt, { params: firstAttempt })).toEqual(firstAttempt);
  });
});
