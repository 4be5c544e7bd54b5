import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { and, eq } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { importChildLists } from '../../import/child-rows';
import type { ImportRow, ImportRun } from '../../import/section';
import { createKeyResolver } from '../catalog/import-catalog';
import { materials } from '../catalog/tables';
import { importOptionalFile } from '../files/import-file';
import { isActiveQuestion } from './question-content';
import type { ImportedQuestion } from './question-schema';
import { type QuestionRow, questions } from './tables';

type QuestionPurpose = QuestionRow['purpose'];
type ScopedQuestion = ImportedQuestion & { orgId: string | null };

const SUMMARY_LABELS: Record<QuestionPurpose, string> = { exam: 'questions', practice: 'practice questions' };

/** A course that the import has stored, with the fields of its row that another module imports. */
export interface ImportedCourse<Fields> {
  id: string;
  source: ImportRow<Fields> & { orgId: string | null };
}

interface QuestionList {
  course: ImportedCourse<unknown>;
  rows: ImportRow<ImportedQuestion>[];
}

/** Returns the exam or practice questions of `courseIds` in list order. */
export function selectActiveQuestions(
  run: ImportRun,
  purpose: QuestionPurpose,
  courseIds: string[],
): Promise<QuestionRow[]> {
  return run.tx
    .select()
    .from(questions)
    .where(and(equalsAny(questions.courseId, courseIds), isActiveQuestion(purpose)))
    .orderBy(questions.position);
}

/** Replaces the exam or the practice questions of each list's course. */
export async function importQuestions(
  run: ImportRun,
  purpose: QuestionPurpose,
  lists: QuestionList[],
): Promise<void> {
  const lessonKeys = lists.flatMap(({ rows }) => rows.flatMap(({ value }) => value.lesson ?? []));
  const resolveMaterial = await createKeyResolver(run, materials, [...new Set(lessonKeys)]);

  function resolveLessonId(source: ImportRow<ScopedQuestion>): string | null | undefined {
    const { lesson, orgId } = source.value;
    if (lesson === null || lesson === undefined) return lesson;
    const material = resolveMaterial(lesson, orgId);
    if (!material)
      run.reportMissingReference(source, ['lesson'], `No material "${lesson}" is visible to this course`, {
        sectionName: 'materials',
        name: lesson,
      });
    return material?.id;
  }

  await importChildLists(run, questions, {
    label: SUMMARY_LABELS[purpose],
    parentColumnName: 'courseId',
    scope: eq(questions.purpose, purpose),
    lists: lists.map(({ course, rows }) => ({
      parentId: course.id,
      rows: rows.map((row) => ({ ...row, value: { ...row.value, orgId: course.source.orgId } })),
    })),
    getVariant: ({ options }) => JSON.stringify(options.toSorted()),
    async toValues(source) {
      const { text, options, answerIndexes, explanation, topic, picture } = source.value;
      const imageFileId = await importOptionalFile(run, {
        source,
        fieldPath: ['picture'],
        path: picture,
        allowedTypes: IMAGE_MIME_TYPES,
      });
      const lessonId = resolveLessonId(source);
      return { purpose, text, options, answerIndexes, explanation, topic, imageFileId, lessonId };
    },
  });
}
