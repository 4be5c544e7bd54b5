import { titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { getItemRows, type ImportRow, type ImportRun } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { importQuestions, questionListSchema } from './import-questions';
import { exams } from './tables';

export const examRowSchema = z.strictObject({
  title: titleSchema,
  passScore: z.int().min(0).max(100),
  timeLimitMin: z.int().min(1).max(1440).nullish(),
  questions: questionListSchema.optional(),
  archived: z.boolean().optional(),
});

interface ImportedCourse {
  id: string;
  source: ImportRow<{ exam?: z.infer<typeof examRowSchema> }>;
}

/** Imports the `exam` field of courses. */
export async function importExams(run: ImportRun, importedCourses: ImportedCourse[]): Promise<void> {
  const records = importedCourses.flatMap(({ id: courseId, source }) => {
    if (!source.value.exam) return [];
    const { questions, ...values } = source.value.exam;
    return [{ source, values: { ...values, courseId }, questions }];
  });
  const results = await upsertRecords(run, exams, { label: 'exams', keyColumns: ['courseId'], records });
  for (const { source, previous, questions } of results) {
    if (!previous && !questions) run.reportError(source, ['exam', 'questions'], 'Required for a new exam');
  }

  const questionLists = results.flatMap(({ id, source, questions }) =>
    questions ? [{ parentId: id, rows: getItemRows(source, ['exam', 'questions'], questions) }] : [],
  );
  await importQuestions(run, questionLists);
}
