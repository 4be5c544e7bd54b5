import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { createMember, createStaff, type TestUser } from '@sonbit/server/test/accounts';
import { importContent } from '@sonbit/server/test/admin';
import { completeLessons } from '@sonbit/server/test/learning';
import {
  buildAnswers,
  getCourseId,
  getExamId,
  getMaterialId,
  resolveAnchor,
} from '../../dev/samples/learning/catalog-lookup';
import type { ScreenContext, ScreenSpec } from './catalog';

const EXAM_COURSE_KEY = 'infection-control';

function buildCoursePath(courseKey: string, suffix = ''): ScreenSpec['path'] {
  return async ({ server }) => `/courses/${await getCourseId(server.context, courseKey)}${suffix}`;
}

function buildMaterialPath(materialKey: string, query = ''): ScreenSpec['path'] {
  return async ({ server }) => `/materials/${await getMaterialId(server.context, materialKey)}${query}`;
}

function buildResultPath({ passed }: { passed: boolean }): ScreenSpec['path'] {
  return async ({ api }) => {
    const { items } = await api.call(learningApi.listHistory);
    return `/attempts/${items.find((entry) => entry.passed === passed)?.id}`;
  };
}

/** Uses a new member, because an attempt of a sample login would show on other screens. */
async function startAttempt({
  server,
}: ScreenContext): Promise<{ member: TestUser; attemptId: string; examId: string }> {
  const member = await createMember(server);
  const courseId = await getCourseId(server.context, EXAM_COURSE_KEY);
  const examId = await getExamId(server.context, EXAM_COURSE_KEY);
  const { lessonIds } = await member.call(learningApi.getCourse, { params: { id: courseId } });
  await completeLessons(member, lessonIds);
  const attempt = await member.call(examsApi.startAttempt, { params: { id: examId } });
  return { member, attemptId: attempt.id, examId };
}

async function answerFourthQuestion(context: ScreenContext): Promise<void> {
  const { app, t } = context;
  const { member, attemptId } = await startAttempt(context);
  await member.call(examsApi.saveAnswers, {
    params: { id: attemptId },
    body: { answers: [2, 3, 0, ...Array(7).fill(null)] },
  });
  await app.open(`/attempts/${attemptId}`, member);
  await app.getByRole('radio', new RegExp(context.translateSample('Wash with soap and water'))).click();
  await app.getText(t('exams.answerSaved')).waitFor();
}

async function openQuestionOverview(context: ScreenContext): Promise<void> {
  await answerFourthQuestion(context);
  await context.app.pressButton(context.t('exams.allQuestions'));
}

/** Runs in the page. */
function hasVideoResumed(): boolean {
  const video = document.querySelector('video');
  return (
    video !== null && video.currentTime > 0 && !video.seeking && video.readyState === video.HAVE_ENOUGH_DATA
  );
}

async function openRenewedCourse({ app, server }: ScreenContext): Promise<void> {
  const staff = await createStaff(server);
  const assignment = {
    key: 'renewal',
    course: EXAM_COURSE_KEY,
    countsFrom: '2027-01-01',
    dueDate: '2027-03-31',
  };
  await importContent(server, { assignments: [{ ...assignment, ...staff.reference }] });
  await app.open(`/courses/${await getCourseId(server.context, EXAM_COURSE_KEY)}`, staff);
}

export default [
  { name: 'learn-home', login: 'member', path: '/learn' },
  { name: 'learn-home-new-member', repeatsLayout: true, login: 'newMember', path: '/learn' },
  { name: 'learn-home-staff', login: 'staff', path: '/learn' },
  {
    name: 'learn-home-offline',
    repeatsLayout: true,
    login: 'staffWithoutLeave',
    path: '/learn',
    async prepare({ app, translateSample }) {
      await app.getButton(new RegExp(`^${translateSample('Infection control')}`)).waitFor();
      await app.goOffline();
    },
  },
  { name: 'learn-course-renewed', path: '/', prepare: openRenewedCourse, repeatsLayout: true },
  { name: 'learn-courses', login: 'member', path: '/courses' },
  {
    name: 'learn-courses-failed',
    login: 'member',
    path: '/courses',
    blockedRequests: '**/api/courses*',
    prepare: ({ app, t }) => app.getButton(t('common.retry')).waitFor(),
  },
  { name: 'learn-materials', login: 'staff', path: '/materials' },
  { name: 'learn-course', login: 'member', path: buildCoursePath('infection-control') },
  {
    name: 'learn-course-complete',
    repeatsLayout: true,
    login: 'member',
    path: buildCoursePath('salon-hygiene'),
  },
  { name: 'learn-course-locked-lesson', login: 'newMember', path: buildCoursePath('laser-safety') },
  {
    name: 'learn-material-locked',
    repeatsLayout: true,
    login: 'newMember',
    path: buildMaterialPath('treatment-room-checklist'),
  },
  {
    name: 'learn-cards',
    login: 'member',
    path: buildMaterialPath('skin-anatomy', '?position=1'),
    prepare: ({ app, translateSample }) =>
      app.getByRole('img', translateSample('Three layers, three jobs')).waitFor(),
  },
  {
    name: 'learn-cards-last',
    login: 'member',
    path: buildMaterialPath('patient-identification', '?position=5'),
    prepare: ({ app }) => app.getButton(/^환자 개인정보 지키기/).waitFor(),
  },
  {
    name: 'learn-document',
    login: 'staff',
    path: buildMaterialPath('cleaning-instruments', '?position=1'),
    prepare: ({ app, translateSample }) =>
      app.getText(new RegExp(translateSample('From used to sterile'))).waitFor(),
  },
  {
    name: 'learn-document-offline',
    repeatsLayout: true,
    login: 'member',
    path: buildMaterialPath('patient-privacy'),
    async prepare({ app }) {
      await app.getText(/민감정보입니다/).waitFor();
      await app.goOffline();
    },
  },
  {
    name: 'learn-video',
    login: 'member',
    path: buildMaterialPath('laser-safety-basics'),
    prepare: ({ app }) => app.page.waitForFunction(hasVideoResumed),
  },
  {
    name: 'learn-video-offline',
    login: 'member',
    path: async ({ server }) => `/materials/${await getMaterialId(server.context, 'laser-safety-basics')}`,
    // A buffered video would keep playing offline.
    blockedRequests: '**/api/files/**',
    async prepare({ app, t }) {
      await app.getButton(t('common.retry')).waitFor();
      await app.goOffline();
      await app.getText(t('files.videoOffline')).waitFor();
    },
  },
  {
    name: 'learn-progress',
    login: 'member',
    path: '/progress',
    prepare: ({ app }) => app.getByRole('img', /\d/).waitFor(),
  },
  { name: 'learn-progress-empty', repeatsLayout: true, login: 'newMember', path: '/progress' },
  { name: 'learn-history', login: 'member', path: '/history' },
  { name: 'exam-start', login: 'member', path: buildCoursePath('skin-care-foundations', '/exam') },
  { name: 'exam-question', path: '/', prepare: answerFourthQuestion },
  { name: 'exam-overview', path: '/', prepare: openQuestionOverview },
  {
    name: 'exam-unanswered-confirmation',
    repeatsLayout: true,
    path: '/',
    async prepare(context) {
      await openQuestionOverview(context);
      await context.app.pressButton(context.t('exams.submit'));
    },
  },
  { name: 'exam-passed', login: 'member', path: buildResultPath({ passed: true }) },
  { name: 'exam-not-passed', repeatsLayout: true, login: 'member', path: buildResultPath({ passed: false }) },
  { name: 'notes-list', login: 'member', path: '/notes' },
  { name: 'notes-empty', login: 'newMember', path: '/notes' },
  {
    name: 'notes-edit',
    login: 'member',
    path: '/notes',
    prepare: ({ app, t }) => app.getButton(t('notes.edit')).first().click(),
  },
  {
    name: 'notes-offline',
    login: 'member',
    path: '/notes',
    async prepare({ app, t, translateSample }) {
      await app.getButton(t('notes.edit')).first().click();
      await app.goOffline();
      await app.fillFields({
        [t('notes.text')]: translateSample('Eyewear must match the wavelength and the optical density.'),
      });
      await app.pressButton(t('common.save'));
      await app.getText(t('notes.waitingToSync')).waitFor();
    },
  },
  { name: 'review-queue', login: 'member', path: '/review' },
  {
    name: 'review-question',
    path: '/',
    async prepare(context) {
      const { app, server, t } = context;
      const { member, attemptId } = await startAttempt(context);
      const params = { id: attemptId };
      const { questions } = await member.call(examsApi.getAttempt, { params });
      await member.call(examsApi.saveAnswers, {
        params,
        body: { answers: await buildAnswers(server.context, questions, [5]) },
      });
      await member.call(examsApi.submitAttempt, { params });
      await member.call(reviewApi.addWrongAnswers, { params });
      await app.open('/review', member);
      await app.pressButton(t('review.showAnswer'));
    },
  },
  {
    name: 'review-card',
    path: '/',
    async prepare({ app, server, t }) {
      const member = await createMember(server);
      const { cardId } = await resolveAnchor(server.context, { materialKey: 'hand-hygiene', position: 1 });
      await member.call(reviewApi.markForReview, { body: { sourceType: 'card', sourceId: String(cardId) } });
      await app.open('/review', member);
      await app.pressButton(t('review.showAnswer'));
    },
  },
  { name: 'review-empty', repeatsLayout: true, login: 'newMember', path: '/review' },
] satisfies ScreenSpec[];
