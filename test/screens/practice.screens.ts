import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { createMember } from '@sonbit/server/test/accounts';
import { completeExam, completeLessons } from '@sonbit/server/test/learning';
import { buildAnswers, getCourseId } from '../../dev/samples/learning/catalog-lookup';
import type { ScreenContext, ScreenSpec } from './catalog';

const COURSE_KEY = 'skin-care-foundations';
const KOREAN_COURSE_KEY = 'skin-care-foundations-ko';

function buildPracticePath(courseKey: string, topic?: string): ScreenSpec['path'] {
  return async ({ server, translateSample }) => {
    const query = topic ? `?topic=${encodeURIComponent(translateSample(topic))}` : '';
    return `/courses/${await getCourseId(server.context, courseKey)}/practice${query}`;
  };
}

/** Uses a new member, because the answers of a sample login would show on other screens. */
async function openRound({ app, server }: ScreenContext, courseKey: string, query = ''): Promise<void> {
  const courseId = await getCourseId(server.context, courseKey);
  await app.open(`/courses/${courseId}/practice-round${query}`, await createMember(server));
}

export default [
  { name: 'practice', login: 'member', path: buildPracticePath(COURSE_KEY) },
  { name: 'practice-topic', login: 'member', path: buildPracticePath(COURSE_KEY, 'UV light') },
  { name: 'practice-empty', login: 'member', path: buildPracticePath('laser-safety'), repeatsLayout: true },
  {
    name: 'practice-answered',
    path: '/',
    async prepare(context) {
      await openRound(context, COURSE_KEY);
      await context.app.getByRole('radio', new RegExp(context.translateSample('Layer 2'))).click();
    },
  },
  {
    name: 'practice-choose-two',
    path: '/',
    async prepare(context) {
      const { app, t } = context;
      await openRound(context, KOREAN_COURSE_KEY, `?topic=${encodeURIComponent('화장품 성분')}`);
      await app.getByRole('radio').first().click();
      await app.pressButton(t('exams.nextQuestion'));
      await app.getByRole('checkbox').first().click();
    },
  },
  {
    name: 'practice-summary',
    path: '/',
    async prepare(context) {
      const { app, t } = context;
      await openRound(context, KOREAN_COURSE_KEY, '?limit=2');
      for (const buttonKey of ['exams.nextQuestion', 'practice.showResult']) {
        await app.getByRole('radio').first().click();
        await app.pressButton(t(buttonKey));
      }
    },
  },
  {
    name: 'exam-answers-hidden',
    path: '/',
    repeatsLayout: true,
    async prepare({ app, server }) {
      const member = await createMember(server);
      const params = { id: await getCourseId(server.context, KOREAN_COURSE_KEY) };
      const { lessonIds, examId } = await member.call(learningApi.getCourse, { params });
      await completeLessons(member, lessonIds);
      const { id, questions } = await member.call(examsApi.startAttempt, { params: { id: examId } });
      await completeExam(member, examId, await buildAnswers(server.context, questions, [0, 1, 2, 3]));
      await app.open(`/attempts/${id}`, member);
    },
  },
] satisfies ScreenSpec[];
