import { randomUUID } from 'node:crypto';
import { certificatesApi } from '@sonbit/contract/certificates';
import { countDaysBetween } from '@sonbit/contract/dates';
import { examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { type ReviewMark, reviewApi } from '@sonbit/contract/review';
import type { ApiClient } from '@sonbit/server/test/api-client';
import { completeLessons } from '@sonbit/server/test/learning';
import type { SampleContext } from '../sample-context';
import { buildAnswers, getExamId, getMaterialId, resolveAnchor } from './catalog-lookup';
import type { StudyHistory } from './histories';

const MINUTES_PER_LESSON = 24;

/** Adds an item to review on `day`, and grades it "Got it" on each due date before day -1. */
async function replayReviewItem(
  samples: SampleContext,
  api: ApiClient,
  day: number,
  mark: ReviewMark,
): Promise<void> {
  const today = samples.getDate(0);
  samples.setDay(day, '22:00');
  let item = await api.call(reviewApi.markForReview, { body: mark });
  while (item.dueDate < samples.getDate(-1)) {
    samples.setDay(countDaysBetween(today, item.dueDate), '22:00');
    item = await api.call(reviewApi.gradeItem, { params: { id: item.id }, body: { result: 'got-it' } });
  }
}

/** Raises each week's total, which already holds its lessons, to `weeklyMinutes`. */
async function replayStudyTime(
  samples: SampleContext,
  { login, weeklyMinutes }: StudyHistory,
): Promise<void> {
  samples.setDay(0);
  const api = await samples.signIn(login);
  const { weeks } = await api.call(learningApi.getStudyProgress);
  for (const [weeksAgo, totalMinutes] of weeklyMinutes.toReversed().entries()) {
    const minutes = totalMinutes - (weeks.at(-1 - weeksAgo)?.minutes ?? 0);
    if (minutes > 0)
      await api.call(learningApi.reportStudyTime, {
        body: { date: samples.getDate(-7 * weeksAgo), minutes },
      });
  }
}

async function replayLessons(
  samples: SampleContext,
  { login, completedLessons, startedLessons }: StudyHistory,
): Promise<void> {
  for (const { day, materialKey } of completedLessons) {
    samples.setDay(day, '08:10');
    const api = await samples.signIn(login);
    const materialId = await getMaterialId(samples.appContext, materialKey);
    await api.call(learningApi.reportStudyTime, { body: { materialId, minutes: MINUTES_PER_LESSON } });
    await completeLessons(api, [materialId]);
  }
  for (const { day, materialKey, position } of startedLessons) {
    samples.setDay(day, '08:30');
    const api = await samples.signIn(login);
    const params = { id: await getMaterialId(samples.appContext, materialKey) };
    const { type } = await api.call(learningApi.getMaterial, { params });
    const body =
      type === 'video'
        ? { positionSec: position, playedRanges: [{ start: 0, end: position }] }
        : { pageIndex: position };
    await api.call(learningApi.saveProgress, { params, body });
  }
}

async function replayAttempts(samples: SampleContext, { login, attempts }: StudyHistory): Promise<void> {
  for (const { day, courseKey, wrongQuestionIndexes } of attempts) {
    samples.setDay(day, '21:00');
    const api = await samples.signIn(login);
    const examId = await getExamId(samples.appContext, courseKey);
    const { id, questions } = await api.call(examsApi.startAttempt, { params: { id: examId } });
    samples.setDay(day, '21:08');
    const answers = await buildAnswers(samples.appContext, questions, wrongQuestionIndexes);
    await api.call(examsApi.saveAnswers, { params: { id }, body: { answers } });
    await api.call(examsApi.submitAttempt, { params: { id } });
    for (const question of questions.filter((_, index) => wrongQuestionIndexes.includes(index))) {
      await replayReviewItem(samples, api, day, { sourceType: 'question', sourceId: question.id });
    }
  }
}

async function addResumeCertificates(
  samples: SampleContext,
  { login, resumeCertificateCount = 0 }: StudyHistory,
): Promise<void> {
  const api = await samples.signIn(login);
  const { items } = await api.call(certificatesApi.listCertificates);
  for (const { id } of items.slice(0, resumeCertificateCount))
    await api.call(certificatesApi.updateCertificate, { params: { id }, body: { onResume: true } });
}

async function replayNotes(samples: SampleContext, { login, notes }: StudyHistory): Promise<void> {
  for (const { day, text, answer, anchor, isMarkedForReview } of notes) {
    samples.setDay(day, '08:20');
    const api = await samples.signIn(login);
    const anchorFields = anchor && (await resolveAnchor(samples.appContext, anchor));
    const { id } = await api.call(notesApi.saveNote, {
      params: { id: randomUUID() },
      body: {
        text: samples.translate(text),
        answer: answer && samples.translate(answer),
        updatedAt: samples.appContext.clock.now().toISOString(),
        ...anchorFields,
      },
    });
    if (isMarkedForReview) await replayReviewItem(samples, api, day, { sourceType: 'note', sourceId: id });
  }
}

async function replayReviewMarks(
  samples: SampleContext,
  { login, reviewMarks }: StudyHistory,
): Promise<void> {
  for (const { day, ...anchor } of reviewMarks) {
    samples.setDay(day, '08:20');
    const api = await samples.signIn(login);
    const { materialId, cardId, position } = await resolveAnchor(samples.appContext, anchor);
    await replayReviewItem(samples, api, day, {
      sourceType: 'card',
      sourceId: cardId ?? materialId,
      position,
    });
  }
}

/** Sends a history through the API, with the sample clock set to the day of each event. */
export async function replayHistory(samples: SampleContext, history: StudyHistory): Promise<void> {
  await replayLessons(samples, history);
  await replayStudyTime(samples, history);
  await replayAttempts(samples, history);
  await addResumeCertificates(samples, history);
  await replayNotes(samples, history);
  await replayReviewMarks(samples, history);
}
