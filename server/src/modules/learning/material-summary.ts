import type { LessonProgress, MaterialSummary } from '@sonbit/contract/learning';
import { isCounted } from '@sonbit/contract/learning-rules';
import { and, eq } from 'drizzle-orm';
import { buildJsonObject, type JsonRow, selectValue, toScalar } from '../../database/subqueries';
import { keepJsonTimestamp } from '../../database/timestamps';
import { lessonProgress, materials } from '../catalog/tables';
import { ACCOUNT_ID } from './catalog-sql';
import { type AssignedStudy, findAssignment, getLessonCountsFrom } from './study-plan';

const PROGRESS_JSON = buildJsonObject({
  startedAt: keepJsonTimestamp(lessonProgress.startedAt),
  completedAt: keepJsonTimestamp(lessonProgress.completedAt),
  positionSec: lessonProgress.positionSec,
  pageIndex: lessonProgress.pageIndex,
  playedRanges: lessonProgress.playedRanges,
  updatedAt: lessonProgress.updatedAt,
});

const MATERIAL_FIELDS = {
  id: materials.id,
  orgId: materials.orgId,
  type: materials.type,
  title: materials.title,
  fieldTag: materials.fieldTag,
  requiresVerified: materials.requiresVerified,
  length: materials.length,
  progress: toScalar(
    selectValue(PROGRESS_JSON)
      .from(lessonProgress)
      .where(and(eq(lessonProgress.accountId, ACCOUNT_ID), eq(lessonProgress.materialId, materials.id))),
  ),
};
export type MaterialRow = JsonRow<typeof MATERIAL_FIELDS>;

export const MATERIAL_JSON = buildJsonObject(MATERIAL_FIELDS);
/** For a query that has already joined the account's `lessonProgress`. */
export const STARTED_MATERIAL_JSON = buildJsonObject({ ...MATERIAL_FIELDS, progress: PROGRESS_JSON });

function toCountedProgress(row: MaterialRow['progress'], countsFrom: string | null): LessonProgress | null {
  if (!row) return null;
  const { startedAt, completedAt, positionSec, pageIndex, playedRanges, updatedAt } = row;
  const completed = isCounted(completedAt, countsFrom);
  const isOutdated = countsFrom !== null && !completed && !isCounted(startedAt, countsFrom);
  return isOutdated ? null : { completed, positionSec, pageIndex, playedRanges, updatedAt };
}

function buildSummary(row: MaterialRow, plan: AssignedStudy, countsFrom: string | null): MaterialSummary {
  // Listed, because Node 20 is slow to spread an object and then add a property.
  const { id, orgId, type, title, fieldTag, requiresVerified, length } = row;
  const progress = toCountedProgress(row.progress, countsFrom);
  return {
    id,
    orgId,
    type,
    title,
    fieldTag,
    requiresVerified,
    length,
    progress,
    assignment: findAssignment(plan, id),
  };
}

/** Shows the material as unfinished while any assignment asks for it again. */
export function toMaterialSummary(row: MaterialRow, plan: AssignedStudy): MaterialSummary {
  return buildSummary(row, plan, getLessonCountsFrom(plan, row.id));
}

/** Shows the progress that counts in one course. Another course's renewal does not undo it. */
export function toLessonSummary(row: MaterialRow, plan: AssignedStudy, courseId: string): MaterialSummary {
  return buildSummary(row, plan, findAssignment(plan, courseId)?.countsFrom ?? null);
}
