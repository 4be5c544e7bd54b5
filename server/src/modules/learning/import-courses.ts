import { isDeepStrictEqual } from 'node:util';
import { IMAGE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema } from '@sonbit/contract/text';
import * as z from 'zod';
import { updateStatistics } from '../../database/planner';
import { equalsAny } from '../../database/queries';
import { keySchema } from '../../import/field-schemas';
import { resolveAudiences } from '../../import/references';
import type { ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import {
  catalogRowSchema,
  createKeyResolver,
  requestCompletionCheck,
  reserveSortIndexes,
  toCatalogValues,
} from '../catalog/import-catalog';
import { courses, materials } from '../catalog/tables';
import { examRowSchema, importExams } from '../exams/import-exams';
import { filePathSchema, importOptionalFile } from '../files/import-file';
import { warnOfExamOverlap } from '../practice/exam-overlap';
import { importPractice, practiceListSchema } from '../practice/import-practice';
import { spreadsheetQuestionSchema } from '../questions/spreadsheet-question';
import { createLessonLookup, replaceLessons } from './import-course-lessons';

const MAX_LESSONS = 500;

const rowSchema = catalogRowSchema.extend({
  description: createTextSchema({ max: 2000 }).optional(),
  cover: filePathSchema.nullish(),
  lessons: z
    .array(keySchema)
    .min(1, 'A course needs at least one lesson')
    .max(MAX_LESSONS)
    .refine((keys) => new Set(keys).size === keys.length, 'A lesson is listed twice')
    .optional(),
  exam: examRowSchema.optional(),
  practice: practiceListSchema.optional(),
});

export const coursesSection: ImportSection<z.infer<typeof rowSchema>> = {
  name: 'courses',
  roles: ['organization', 'publisher'],
  rowSchema,
  spreadsheetFields: [
    { parentName: 'exam', name: 'questions', kind: 'bank', rowSchema: spreadsheetQuestionSchema },
    { name: 'practice', kind: 'bank', rowSchema: spreadsheetQuestionSchema },
  ],
  async importRows(run, rows) {
    const firstSortIndex = await reserveSortIndexes(run, courses, rows.length);
    const resolveMaterial = await createKeyResolver(
      run,
      materials,
      rows.flatMap((row) => row.value.lessons ?? []),
    );
    const getStoredLessonIds = await createLessonLookup(
      run,
      rows.map((row) => row.value.key),
    );
    const records = [];
    for (const [index, row] of (await resolveAudiences(run, rows)).entries()) {
      const { audience, description, cover, lessons } = row.value;
      const lessonIds = lessons?.flatMap((key, lessonIndex) => {
        const material = resolveMaterial(key, row.orgId);
        if (!material)
          run.reportMissingReference(
            row,
            ['lessons', lessonIndex],
            `No material "${key}" is visible to audience "${audience}"`,
            { sectionName: 'materials', name: key },
          );
        return material?.id ?? [];
      });
      const coverFileId = await importOptionalFile(run, {
        source: row,
        fieldPath: ['cover'],
        path: cover,
        allowedTypes: IMAGE_MIME_TYPES,
      });
      const hasNewLessons =
        lessonIds && !isDeepStrictEqual(lessonIds, getStoredLessonIds(row.value.key, row.orgId));
      records.push({
        source: row,
        values: {
          ...toCatalogValues(row.value, row.orgId),
          description,
          coverFileId,
          ...(hasNewLessons && { completionCheckPending: true }),
        },
        initialValues: { sortIndex: firstSortIndex + index },
        newLessonIds: hasNewLessons ? lessonIds : undefined,
      });
    }
    const results = await upsertRecords(run, courses, {
      label: 'courses',
      keyColumns: ['key', 'orgId'],
      records,
    });

    for (const { source, previous } of results) {
      if (!previous && !source.value.lessons)
        run.reportError(source, ['lessons'], 'Required for a new course');
    }
    await replaceLessons(
      run,
      results.flatMap(({ id, newLessonIds }) =>
        newLessonIds ? [{ courseId: id, lessonIds: newLessonIds }] : [],
      ),
    );
    // Restoring a course, or withdrawing its exam, can complete it.
    const affectedCourses = results.filter(
      ({ source, previous }) => previous?.archived || source.value.exam?.archived,
    );
    await requestCompletionCheck(
      run,
      equalsAny(
        courses.id,
        affectedCourses.map(({ id }) => id),
      ),
    );
    await updateStatistics(run.tx, courses, ['archived', 'orgId']);
    await importExams(run, results);
    await importPractice(run, results);
    await warnOfExamOverlap(run, results);
  },
};
