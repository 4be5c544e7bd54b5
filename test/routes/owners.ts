import { randomUUID } from 'node:crypto';
import {
  createAdministrator,
  createMember,
  createPublisher,
  createStaff,
} from '@sonbit/server/test/accounts';
import { runAdmin } from '@sonbit/server/test/admin';
import { createImage, createPdf, readTestVideo, sendUpload } from '@sonbit/server/test/files';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  buildPractice,
  buildVideo,
  completeLessons,
  importCatalog,
} from '@sonbit/server/test/learning';
import { startTestServer } from '@sonbit/server/test/test-server';
import { buildProgram, buildSession } from '@sonbit/server/test/training';
import { afterAll, beforeAll } from 'vitest';

/** Every text that only an owner may read is this one, so that a leak is found by searching a response. */
export const PRIVATE_TEXT = 'owner-only';

const DATE = '2027-02-01';

/** Turns `"METHOD /path"` into what the test API client takes. */
export function toEndpoint(route) {
  const [method, path] = route.split(' ');
  return { method, path };
}

function buildContent({ reference }) {
  const record = { ...reference, key: 'record' };
  const privateItem = { audience: reference.organization, title: PRIVATE_TEXT };
  const job = { title: 'Job', employerName: 'Clinic', region: 'seoul', employment: 'full', closesOn: DATE };
  return {
    staff: [{ ...reference, displayName: PRIVATE_TEXT, role: PRIVATE_TEXT, staffNumber: '1' }],
    materials: [
      buildMaterial('publicMaterial'),
      buildMaterial('privateMaterial', privateItem),
      buildVideo('privateVideo', { ...privateItem, subtitles: { en: 'video.vtt' } }),
    ],
    courses: [
      buildCourse('publicCourse', ['publicMaterial'], { exam: buildExam(2), practice: buildPractice(2) }),
      buildCourse('courseWithoutExam', ['publicMaterial']),
      buildCourse('privateCourse', ['privateMaterial'], { ...privateItem, exam: buildExam(2) }),
    ],
    assignments: [{ ...record, course: 'privateCourse' }],
    programs: [
      buildProgram('program', {
        sessions: ['first', 'second'].map((key) => buildSession(DATE, { key, capacity: 500 })),
        notices: [{ key: 'notice', title: 'Notice', attachments: ['file.pdf'] }],
      }),
    ],
    jobs: ['first', 'second'].map((key) => ({ key, ...job })),
    leaveBalances: [{ ...reference, year: 2027, grantedDays: 15 }],
    conductRecords: [{ ...record, kind: 'praise', note: PRIVATE_TEXT, date: DATE }],
    missions: [{ ...record, title: PRIVATE_TEXT, due: DATE }],
    feedback: [{ ...record, rating: 5, comment: PRIVATE_TEXT, date: DATE }],
    reports: [{ ...record, title: PRIVATE_TEXT, file: 'file.pdf' }],
  };
}

function createCaller(user) {
  return (route, body) => user.call(toEndpoint(route), { body });
}

async function uploadImage(user) {
  return (await sendUpload(user, await createImage(), `${PRIVATE_TEXT}.png`)).json();
}

async function createMemberRows(server, member, catalogIds) {
  const call = createCaller(member);
  await completeLessons(member, [catalogIds.publicMaterial]);
  await call(`POST /exams/${(await call(`GET /courses/${catalogIds.publicCourse}`)).examId}/attempts`);
  await call('POST /study-sessions', { seconds: 60 });
  const [practiceQuestion] = (await call(`GET /courses/${catalogIds.publicCourse}/practice/questions`)).items;
  await call('POST /practice-answers', { questionId: practiceQuestion.id, answer: 1 });
  await call('PATCH /profile', { headline: PRIVATE_TEXT, photoUrl: (await uploadImage(member)).url });
  await call('PUT /resume', { summary: PRIVATE_TEXT });
  const note = await call(`PUT /notes/${randomUUID()}`, {
    text: PRIVATE_TEXT,
    updatedAt: server.clock.now(),
  });
  const proof = await uploadImage(member);
  const [program] = (await call('GET /programs')).items;
  const jobs = (await call('GET /jobs')).items;
  const booking = await call('POST /bookings', { programId: program.id, sessionId: program.sessions[0].id });
  await runAdmin(server, ['decide', 'booking', booking.id, 'confirmed']);
  return {
    note,
    proof,
    practiceQuestion,
    program,
    booking,
    certificate: (await call('GET /certificates')).items[0],
    openJob: jobs[1],
    notice: booking.notices[0],
    alert: (await call('GET /alerts')).items[0],
    upload: await uploadImage(member),
    reviewItem: await call('POST /review-items', { sourceType: 'card', sourceId: catalogIds.publicMaterial }),
    position: await call('POST /work-history', {
      employer: PRIVATE_TEXT,
      role: 'Nurse',
      startDate: '2020-01-01',
    }),
    skill: await call('POST /skills', { name: PRIVATE_TEXT }),
    qualification: await call('POST /qualifications', {
      name: PRIVATE_TEXT,
      issuer: 'Board',
      issuedOn: '2020-01-01',
      proofUrl: proof.url,
    }),
    application: await call('POST /applications', { jobId: jobs[0].id }),
  };
}

async function createStaffRows(staff, catalogIds) {
  const call = createCaller(staff);
  await completeLessons(staff, [catalogIds.privateMaterial]);
  const course = await call(`GET /courses/${catalogIds.privateCourse}`);
  return {
    course,
    material: course.lessons[0],
    subtitleTrack: (await call(`GET /materials/${catalogIds.privateVideo}`)).body.subtitles[0],
    exam: course.exam,
    attempt: await call(`POST /exams/${course.examId}/attempts`),
    leaveRequest: await call('POST /leave-requests', {
      type: 'annual',
      start: DATE,
      end: DATE,
      reason: PRIVATE_TEXT,
    }),
    document: await call('POST /documents', { title: PRIVATE_TEXT, fileUrl: (await uploadImage(staff)).url }),
    staffUpload: await uploadImage(staff),
    mission: (await call('GET /missions')).items[0],
  };
}

/** Creates a member and a staff account that between them own one row of every kind, and their administrators. */
export async function createOwners(server) {
  const member = await createMember(server, { displayName: PRIVATE_TEXT });
  const staff = await createStaff(server);
  const catalogIds = await importCatalog(server, buildContent(staff), {
    'file.pdf': await createPdf(),
    'video.mp4': await readTestVideo(),
    'video.vtt': `WEBVTT\n\n00:01.000 --> 00:02.000\n${PRIVATE_TEXT}`,
  });
  const administrators = {
    organization: await createAdministrator(server, staff.organization),
    publisher: await createPublisher(server),
  };
  const rows = {
    memberAccount: member.account,
    staffReference: staff.reference,
    ...(await createMemberRows(server, member, catalogIds)),
    ...(await createStaffRows(staff, catalogIds)),
    verificationRequest: (await createCaller(administrators.publisher)('GET /admin/requests/qualification'))
      .items[0],
  };
  return { member, staff, administrators, rows };
}

/** Gives a test file one server and one pair of owners, which all its tests share. */
export function setUpOwners() {
  const server = {};
  const owners = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
    Object.assign(owners, await createOwners(server));
  });
  afterAll(() => server.stop());
  return { server, owners };
}
