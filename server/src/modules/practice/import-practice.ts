import { MAX_QUESTIONS } from '@sonbit/contract/questions';
import * as z from 'zod';
import { insertInBatches } from '../../database/batches';
import { updateStatistics } from '../../database/planner';
import { equalsAny } from '../../database/queries';
import { groupBy } from '../../import/group-by';
import { getItemRows, type ImportRun } from '../../import/section';
import { type ImportedCourse, importQuestions, selectActiveQuestions } from '../questions/import-questions';
import { questionRowSchema } from '../questions/question-schema';
import { type QuestionRow, questions } from '../questions/tables';
import { regradePracticeAnswers } from './regrade';
import { practiceTopics } from './tables';

const MAX_TOPICS = 200;

/** Null or an empty list withdraws every question. */
export const practiceListSchema = z.array(questionRowSchema).max(MAX_QUESTIONS).nullable();

type PracticeCourse = ImportedCourse<{ practice?: z.infer<typeof practiceListSchema> }>;

async function replaceTopics(
  run: ImportRun,
  courses: PracticeCourse[],
  activeQuestions: QuestionRow[],
): Promise<void> {
  const questionsByCourseId = groupBy(activeQuestions, ({ courseId }) => courseId);
  const topics = courses.flatMap(({ id: courseId, source }) => {
    const questionsByTopic = groupBy(questionsByCourseId.get(courseId) ?? [], ({ topic }) => topic ?? '');
    if (questionsByTopic.size > MAX_TOPICS)
      run.reportError(
        source,
        ['practice'],
        `Use at most ${MAX_TOPICS} topics. Found ${questionsByTopic.size}`,
      );
    return [...questionsByTopic].map(([name, { length }], position) => ({
      courseId,
      position,
      name: name || null,
      questionCount: length,
    }));
  });
  const courseIds = courses.map(({ id }) => id);
  await run.tx.delete(practiceTopics).where(equalsAny(practiceTopics.courseId, courseIds));
  await insertInBatches(run.tx, practiceTopics, topics);
}

/** Imports the `practice` field of courses. */
export async function importPractice(run: ImportRun, importedCourses: PracticeCourse[]): Promise<void> {
  const courses = importedCourses.filter(({ source }) => source.value.practice !== undefined);
  if (courses.length === 0) return;
  const courseIds = courses.map(({ id }) => id);
  const lists = courses.map((course) => ({
    course,
    rows: getItemRows(course.source, ['practice'], course.source.value.practice ?? []),
  }));

  const previousQuestions = await selectActiveQuestions(run, 'practice', courseIds);
  await importQuestions(run, 'practice', lists);
  const activeQuestions = await selectActiveQuestions(run, 'practice', courseIds);

  await replaceTopics(run, courses, activeQuestions);
  await regradePracticeAnswers(run, previousQuestions, activeQuestions);
  await updateStatistics(run.tx, questions, ['courseId', 'purpose', 'topic', 'archived']);
}
