import { MAX_QUESTIONS, OPTION_LETTERS } from '@sonbit/contract/exams';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { archiveUnlistedChildren, deriveKey } from '../../import/child-rows';
import { keySchema } from '../../import/references';
import { getNestedSource, type ImportRow, type ImportRun } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { examQuestions, exams } from './tables';

const questionRowSchema = z
  .strictObject({
    key: keySchema.optional(),
    text: createTextSchema({ min: 1, max: 2000 }),
    options: z
      .array(createTextSchema({ min: 1, max: 500 }))
      .min(2)
      .max(OPTION_LETTERS.length),
    answerIndex: z.int().min(0),
    explanation: createTextSchema({ max: 2000 }).optional(),
  })
  .refine(({ options, answerIndex }) => answerIndex < options.length, {
    path: ['answerIndex'],
    error: 'The answer is not one of the options',
  });

export const examRowSchema = z.strictObject({
  title: titleSchema,
  passScore: z.int().min(0).max(100),
  timeLimitMin: z.int().min(1).max(1440).nullish(),
  questions: z.array(questionRowSchema).min(1).max(MAX_QUESTIONS).optional(),
  archived: z.boolean().optional(),
});

/** Imports the `exam` field of courses. */
export async function importExams(
  run: ImportRun,
  rows: (ImportRow<z.infer<typeof examRowSchema>> & { courseId: string })[],
): Promise<void> {
  const examRecords = rows.map((row) => {
    const { questions, ...values } = row.value;
    return { source: row, values: { ...values, courseId: row.courseId }, questions };
  });
  const examResults = await upsertRecords(run, exams, {
    label: 'exams',
    keyColumns: ['courseId'],
    records: examRecords,
  });
  for (const { source, previous, questions } of examResults) {
    if (!previous && !questions) run.reportError(source, ['questions'], 'Required for a new exam');
  }

  const questionRecords = examResults.flatMap(({ id: examId, source, questions = [] }) =>
    questions.map((question, position) => ({
      source: getNestedSource(source, ['questions', position]),
      values: {
        ...question,
        key: question.key ?? deriveKey(question.text),
        examId,
        position,
        archived: false,
      },
    })),
  );
  const questionResults = await upsertRecords(run, examQuestions, {
    label: 'questions',
    keyColumns: ['examId', 'key'],
    records: questionRecords,
  });
  await archiveUnlistedChildren(run, {
    label: 'questions',
    table: examQuestions,
    parentColumn: examQuestions.examId,
    parentIds: examResults.filter(({ questions }) => questions).map(({ id }) => id),
    listedIds: questionResults.map(({ id }) => id),
  });
}
