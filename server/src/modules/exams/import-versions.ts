import { isDeepStrictEqual } from 'node:util';
import { insertInBatches } from '../../database/batches';
import { equalsAny } from '../../database/queries';
import { updateInBatches } from '../../import/bulk-update';
import { groupBy } from '../../import/group-by';
import type { ImportRun } from '../../import/section';
import { selectActiveQuestions } from '../questions/import-questions';
import { hasSameWording } from '../questions/question-content';
import type { QuestionRow } from '../questions/tables';
import { getLatestKey } from './asked-questions';
import { exams, type QuestionVersionRow, questionVersions } from './tables';

interface VersionedQuestion extends QuestionRow {
  /** The stored versions that have the question's current wording. */
  versions: QuestionVersionRow[];
}

async function attachVersions(run: ImportRun, questions: QuestionRow[]): Promise<VersionedQuestion[]> {
  const questionIds = questions.map(({ id }) => id);
  const rows = await run.tx
    .select()
    .from(questionVersions)
    .where(equalsAny(questionVersions.questionId, questionIds));
  const rowsByQuestionId = groupBy(rows, ({ questionId }) => questionId);
  return questions.map((question) => ({
    ...question,
    versions: rowsByQuestionId.get(question.id)?.filter((row) => hasSameWording(row, question)) ?? [],
  }));
}

/** A corrected version accepts its earlier keys too, so new attempts never use it. */
function findCurrentVersion({ versions, answerIndexes }: VersionedQuestion): QuestionVersionRow | undefined {
  return versions.find(
    (version) =>
      version.correctedKeys.length === 0 && isDeepStrictEqual(version.answerIndexes, answerIndexes),
  );
}

/** Gives each question's key and explanation to its versions. Returns the ids of those whose key changed. */
async function correctVersions(run: ImportRun, questions: VersionedQuestion[]): Promise<number[]> {
  const updates: Pick<QuestionVersionRow, 'id' | 'explanation' | 'correctedKeys'>[] = [];
  const correctedVersions: QuestionVersionRow[] = [];
  for (const { versions, answerIndexes, explanation } of questions) {
    for (const version of versions) {
      const { id, correctedKeys } = version;
      if (!isDeepStrictEqual(getLatestKey(version), answerIndexes)) {
        updates.push({ id, explanation, correctedKeys: [...correctedKeys, answerIndexes] });
        correctedVersions.push(version);
      } else if (version.explanation !== explanation) {
        updates.push({ id, explanation, correctedKeys });
      }
    }
  }
  await updateInBatches(run.tx, questionVersions, updates);
  run.reportEffect(
    'answer keys corrected',
    new Set(correctedVersions.map(({ questionId }) => questionId)).size,
  );
  return correctedVersions.map(({ id }) => id);
}

/**
 * Call after importing the questions of `importedExams`. Stores a version of each question as it now stands,
 * and lists those versions in its exam. Returns the ids of the earlier versions whose key was corrected.
 */
export async function updateQuestionVersions(
  run: ImportRun,
  importedExams: { id: string; courseId: string }[],
): Promise<number[]> {
  const courseIds = importedExams.map(({ courseId }) => courseId);
  const activeQuestions = await selectActiveQuestions(run, 'exam', courseIds);
  const questions = await attachVersions(run, activeQuestions);
  const correctedVersionIds = await correctVersions(run, questions);

  const newVersions = questions
    .filter((question) => !findCurrentVersion(question))
    .map(({ id, text, options, imageFileId, answerIndexes, explanation }) => ({
      questionId: id,
      text,
      options,
      imageFileId,
      answerIndexes,
      explanation,
    }));
  await insertInBatches(run.tx, questionVersions, newVersions);

  const questionsByCourseId = groupBy(await attachVersions(run, activeQuestions), ({ courseId }) => courseId);
  const examUpdates = importedExams.map(({ id, courseId }) => ({
    id,
    questionVersionIds: (questionsByCourseId.get(courseId) ?? []).flatMap(
      (question) => findCurrentVersion(question)?.id ?? [],
    ),
  }));
  await updateInBatches(run.tx, exams, examUpdates);
  return correctedVersionIds;
}
