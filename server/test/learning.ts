import { type Attempt, examsApi } from '@sonbit/contract/exams';
import { learningApi } from '@sonbit/contract/learning';
import type { Answer } from '@sonbit/contract/questions';
import { courses, materials } from '../src/modules/catalog/tables';
import { exams } from '../src/modules/exams/tables';
import { type ImportFiles, importContent } from './admin';
import type { ApiClient } from './api-client';
import type { TestServer } from './test-server';

const CATALOG_DEFAULTS = { audience: 'public', fieldTag: 'nursing' };

export function buildCards(
  deckKey: string,
  cardCount: number,
): { title: string; text: string; picture?: string }[] {
  return Array.from({ length: cardCount }, (_, index) => ({
    title: `${deckKey} card ${index + 1}`,
    text: `${deckKey} text ${index + 1}`,
  }));
}

/** An import row for a material whose key is also its title. */
export function buildMaterial(key: string, values: object = {}): object {
  return {
    ...CATALOG_DEFAULTS,
    key,
    title: key,
    ...('type' in values ? {} : { type: 'card', cards: buildCards(key, 3) }),
    ...values,
  };
}

/** An import row for a video. The import needs the file `video.mp4`. */
export function buildVideo(key: string, values: object = {}): object {
  return buildMaterial(key, { type: 'video', file: 'video.mp4', ...values });
}

/** Option 0 of every question is the correct one. */
export function buildExam(questionCount: number, values: object = {}): object {
  const questions = Array.from({ length: questionCount }, (_, index) => ({
    text: `Prompt ${index + 1}?`,
    options: ['Right option', 'Wrong option'],
    answerIndex: 0,
    explanation: `Explanation ${index + 1}.`,
  }));
  return { title: 'Test exam', passScore: 70, questions, ...values };
}

/** Practice questions that take `topics` in turn. Option 0 of each is the correct one. */
export function buildPractice(questionCount: number, topics: string[] = []): object[] {
  return Array.from({ length: questionCount }, (_, index) => ({
    text: `Practice ${index + 1}?`,
    options: ['Right option', 'Wrong option'],
    answerIndex: 0,
    explanation: `Reason ${index + 1}.`,
    topic: topics[index % topics.length],
  }));
}

export function buildCourse(key: string, lessons: string[], values: object = {}): object {
  return { ...CATALOG_DEFAULTS, key, title: key, lessons, ...values };
}

/** Imports `content`, and returns the id of each material and course by key, and of an exam as `exam`. */
export async function importCatalog(
  server: TestServer,
  content: object,
  files?: ImportFiles,
): Promise<Record<string, string>> {
  await importContent(server, content, files);
  const { db } = server.context;
  const examRows = (await db.select().from(exams)).map(({ id }) => ({ id, key: 'exam' }));
  const rows = [...(await db.select().from(materials)), ...(await db.select().from(courses)), ...examRows];
  return Object.fromEntries(rows.map(({ key, id }) => [key, id]));
}

export async function completeLessons(client: ApiClient, materialIds: string[]): Promise<void> {
  for (const id of materialIds)
    await client.call(learningApi.saveProgress, { params: { id }, body: { completed: true } });
}

/** Imports the course "Basics" with one lesson and `exam`, and completes the lesson for `client`. */
export async function importUnlockedExam(
  server: TestServer,
  client: ApiClient,
  exam: object,
): Promise<Record<string, string>> {
  const ids = await importCatalog(server, {
    materials: [buildMaterial('Intro')],
    courses: [buildCourse('Basics', ['Intro'], { exam })],
  });
  await completeLessons(client, [String(ids.Intro)]);
  return ids;
}

/** Starts an attempt, saves `answers` and submits it. */
export async function completeExam(client: ApiClient, examId: string, answers: Answer[]): Promise<Attempt> {
  const { id } = await client.call(examsApi.startAttempt, { params: { id: examId } });
  await client.call(examsApi.saveAnswers, { params: { id }, body: { answers } });
  return client.call(examsApi.submitAttempt, { params: { id } });
}
