import type { Account } from '@sonbit/contract/auth';
import type { LessonProgress, ProgressUpdate } from '@sonbit/contract/learning';
import { getPositionField, isCompletingPosition } from '@sonbit/contract/learning-rules';
import { min as getEarliestDate } from 'date-fns/min';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow } from '../../database/queries';
import { getReadableMaterial } from './access';
import { lessonProgress } from './tables';

/** Completion is never undone, and a late offline report does not replace a newer position. */
export async function saveLessonProgress(
  { db, clock }: AppContext,
  account: Account,
  materialId: string,
  update: ProgressUpdate,
): Promise<LessonProgress> {
  const material = await getReadableMaterial(db, account, materialId);
  const now = clock.now();
  const updatedAt = getEarliestDate([now, update.updatedAt ?? now]);
  const positionField = getPositionField(material.type);
  const reportedPosition = update[positionField];
  const position = reportedPosition === undefined ? undefined : Math.floor(reportedPosition);
  const isCompleted =
    update.completed || (position !== undefined && isCompletingPosition(material, position));

  const storedPosition = lessonProgress[positionField];
  const latestPosition = sql`case when excluded.updated_at >= ${lessonProgress.updatedAt}
    then ${position ?? storedPosition} else ${storedPosition} end`;
  const rows = await db
    .insert(lessonProgress)
    .values({
      accountId: account.id,
      materialId,
      [positionField]: position,
      completedAt: isCompleted ? updatedAt : null,
      updatedAt,
    })
    .onConflictDoUpdate({
      target: [lessonProgress.accountId, lessonProgress.materialId],
      set: {
        [positionField]: latestPosition,
        completedAt: sql`coalesce(${lessonProgress.completedAt}, excluded.completed_at)`,
        updatedAt: sql`greatest(${lessonProgress.updatedAt}, excluded.updated_at)`,
      },
    })
    .returning();
  const row = getOnlyRow(rows);
  return {
    completed: row.completedAt !== null,
    positionSec: row.positionSec,
    pageIndex: row.pageIndex,
    updatedAt: row.updatedAt.toISOString(),
  };
}
