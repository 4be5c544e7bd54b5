import { MAX_QUESTIONS } from '@sonbit/contract/questions';
import { titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { isActiveChild } from '../../import/child-rows';
import { getItemRows, type ImportRun } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { type ImportedCourse, importQuestions } from '../questions/import-questions';
import { questionRowSchema } from '../questions/question-schema';
import { updateQuestionVersions } from './import-versions';
import { regradeAttempts } from './regrade';
import { exams } from './tables';

export const examRowSchema = z.strictObject({
  title: titleSchema,
  passScore: z.int().min(0).max(100),
  timeLimitMin: z.int().min(1).max(1440).nullish(),
  questionCount: z.int().min(1).max(MAX_QUESTIONS).nullish(),
  hideAnswersUntilPassed: z.boolean().optional(),
  questions: z
    .array(questionRowSchema)
    .min(1, { abort: true })
    .max(MAX_QUESTIONS)
    .refine((rows) => rows.some(isActiveChild), 'Every question is archived. Archive the exam instead')
    .optional(),
  archived: z.boolean().optional(),
});

/** Imports the `exam` field of courses. */
export async function importExams(
  run: ImportRun,
  importedCourses: ImportedCourse<{ exam?: z.infer<typeof examRowSchema> }>[],
): Promise<void> {
  const records = importedCourses.flatMap((course) => {
    if (!course.source.value.exam) return [];
    const { questions, questionCount: drawCount, ...fields } = course.source.value.exam;
    return [
      { source: course.source, values: { ...fields, drawCount, courseId: course.id }, course, questions },
    ];
  });
  const results = await upsertRecords(run, exams, { label: 'exams', keyColumns: ['courseId'], records });
  for (const { source, previous, questions, values } of results) {
    const bankSize = questions?.filter(isActiveChild).length ?? previous?.questionVersionIds.length;
    if (bankSize === undefined) run.reportError(source, ['exam', 'questions'], 'Required for a new exam');
    else if (values.drawCount && values.drawCount > bankSize)
      run.reportError(
        source,
        ['exam', 'questionCount'],
        `More than the number of questions, which is ${bankSize}`,
      );
  }

  const lists = results.flatMap(({ id: examId, course, source, questions }) =>
    questions ? [{ examId, course, rows: getItemRows(source, ['exam', 'questions'], questions) }] : [],
  );
  await importQuestions(run, 'exam', lists);
  const importedExams = lists.map(({ examId, course }) => ({ id: examId, courseId: course.id }));
  const correctedVersionIds = await updateQuestionVersions(run, importedExams);
  if (correctedVersionIds.length > 0) await regradeAttempts(run, correctedVersionIds);
}
