import type { LessonProgress, MaterialSummary } from '@sonbit/contract/learning';
import { isCounted } from '@sonbit/contract/learning-rules';
import { and, eq } from 'drizzle-orm';
import { buildJsonObject, type JsonRow, selectValue, toScalar } from '../../database/subqueries';
import { keepJsonTimestamp } from '../../database/timestamps';
import { lessonProgress, materials } from '../catalog/tables';
import { ACCOUNT_ID } from './catalog-sql';
import { findAssignment, getLessonCountsFrom, type StudyPlan } from './study-plan';

const PROGRESS_FIELDS = {
  startedAt: keepJsonTimestamp(lessonProgress.startedAt),
  completedAt: keepJsonTimestamp(lessonProgress.completedAt),
  positionSec: lessonProgress.positionSec,
  pageIndex: lessonProgress.pageIndex,
  playedRanges: lessonProgress.playedRanges,
  updatedAt: lessonProgress.updatedAt,
};

const MATERIAL_FIELDS = {
  id: materials.id,
  orgId: materials.orgId,
  type: materials.type,
  title: materials.title,
  fieldTag: materials.fieldTag,
  requiresVerified: materials.requiresVerified,
  length: materials.length,
  progress: toScalar(
    selectValue(buildJsonObject(PROGRESS_FIELDS))
      .from(lessonProgress)
      .where(and(eq(lessonProgress.accountId, ACCOUNT_ID), eq(lessonProgress.materialId, materials.id))),
  ),
};
export type MaterialRow = JsonRow<typeof MATERIAL_FIELDS>;

export const MATERIAL_JSON = buildJsonObject(MATERIAL_FIELDS);

function toCountedProgress(row: MaterialRow['progress'], countsFrom: string | null): LessonProgress | null {
  if (!row) return null;
  const { startedAt, completedAt, positionSec, pageIndex, playedRanges, updatedAt } = row;
  const completed = isCounted(completedAt, countsFrom);
  const isOutdated = countsFrom !== null && !completed && !isCounted(startedAt, countsFrom);
  return isOutdated ? null : { completed, positionSec, pageIndex, playedRanges, updatedAt };
}

/** Shows the material as unfinished while any assignment asks for it again. */
export function toMaterialSummary(row: MaterialRow, plan: StudyPlan): MaterialSummary {
  const progress = toCountedProgress(row.progress, getLessonCountsFrom(plan, row.id));
  return { ...row, progress, assignment: findAssignment(plan, row.id) };
}

/** Shows the progress that counts in one course. Another course's renewal does not undo it. */
export function toLessonSummary(row: MaterialRow, plan: StudyPlan, courseId: string): MaterialSummary {
  const progress = toCountedProgress(row.progress, findAssignment(plan, courseId)?.countsFrom ?? null);
  return { ...row, progress, assignment: findAssignment(plan, row.id) };
}
