import { fieldTagSchema } from '@sonbit/contract/common';
import { buildSearchText } from '@sonbit/contract/search';
import { titleSchema } from '@sonbit/contract/text';
import { inArray, min, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { equalsAny, getOnlyRow } from '../../database/queries';
import { selectValue } from '../../database/subqueries';
import { audienceSchema, keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
import { type CatalogTable, courseLessons, courses } from './tables';

/** The fields that materials and courses share. */
export const catalogRowSchema = z.strictObject({
  key: keySchema,
  audience: audienceSchema,
  title: titleSchema,
  fieldTag: fieldTagSchema,
  archived: z.boolean().optional(),
});
type CatalogRow = z.infer<typeof catalogRowSchema>;

export function toCatalogValues(
  { key, title, fieldTag, archived }: CatalogRow,
  orgId: string | null,
): Omit<CatalogRow, 'audience'> & { orgId: string | null; searchText: string } {
  return { orgId, key, title, fieldTag, archived, searchText: buildSearchText(title) };
}

/** Returns the first of `rowCount` consecutive sort indexes that precede every stored row. */
export async function reserveSortIndexes(
  run: ImportRun,
  table: CatalogTable,
  rowCount: number,
): Promise<number> {
  const { lowestIndex } = getOnlyRow(await run.tx.select({ lowestIndex: min(table.sortIndex) }).from(table));
  return (lowestIndex ?? 0) - rowCount;
}

type KeyResolver = (key: string, orgId: string | null) => { id: string; title: string } | undefined;

/** The resolver finds the organization's own row for a key, or else the public one, never another organization's. */
export async function createKeyResolver(
  run: ImportRun,
  table: CatalogTable,
  keys: string[],
): Promise<KeyResolver> {
  const rows = await run.tx
    .select({ id: table.id, key: table.key, orgId: table.orgId, title: table.title })
    .from(table)
    .where(equalsAny(table.key, keys));
  const rowsByScopedKey = new Map(rows.map((row) => [`${row.orgId}/${row.key}`, row]));
  return (key, orgId) => rowsByScopedKey.get(`${orgId}/${key}`) ?? rowsByScopedKey.get(`${null}/${key}`);
}

/** Has the end of the import record who has completed the courses that satisfy `condition`. */
export async function requestCompletionCheck(run: ImportRun, condition: SQL): Promise<void> {
  await run.tx.update(courses).set({ completionCheckPending: true }).where(condition);
}

/** Archiving a lesson can complete its courses for people who have done the other lessons. */
export function checkCoursesOfArchivedLessons(run: ImportRun, materialIds: string[]): Promise<void> {
  const courseIds = selectValue(courseLessons.courseId)
    .from(courseLessons)
    .where(equalsAny(courseLessons.materialId, materialIds));
  return requestCompletionCheck(run, inArray(courses.id, courseIds));
}
