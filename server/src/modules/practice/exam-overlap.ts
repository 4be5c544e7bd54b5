import type { ImportRun } from '../../import/section';
import { type ImportedCourse, selectActiveQuestions } from '../questions/import-questions';
import type { QuestionRow } from '../questions/tables';

function serializeQuestion({ courseId, text, imageFileId, options }: QuestionRow): string {
  return JSON.stringify([courseId, text, imageFileId, options.toSorted()]);
}

/**
 * Call after importing both lists. A practice question with the text, picture and options of an exam
 * question reveals that question's key.
 */
export async function warnOfExamOverlap(
  run: ImportRun,
  importedCourses: ImportedCourse<{ exam?: unknown; practice?: unknown }>[],
): Promise<void> {
  const courses = importedCourses.filter(({ source }) => source.value.exam || source.value.practice);
  if (courses.length === 0) return;
  const courseIds = courses.map(({ id }) => id);
  const examQuestions = await selectActiveQuestions(run, 'exam', courseIds);
  const practiceQuestions = await selectActiveQuestions(run, 'practice', courseIds);
  const serializedExamQuestions = new Set(examQuestions.map(serializeQuestion));
  const repeatedQuestions = practiceQuestions.filter((question) =>
    serializedExamQuestions.has(serializeQuestion(question)),
  );
  for (const { id, source } of courses) {
    const question = repeatedQuestions.find(({ courseId }) => courseId === id);
    if (question)
      run.reportWarning(
        source,
        [source.value.practice ? 'practice' : 'exam'],
        `Practice shows the answer to the exam question "${question.text}"`,
      );
  }
}
