import type { Account } from '@sonbit/contract/auth';
import type { ProgressUpdate, StoredProgress } from '@sonbit/contract/learning';
import { getPositionField, isCompletingPosition } from '@sonbit/contract/learning-rules';
import { min as getEarliestDate } from 'date-fns/min';
import { type Column, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow } from '../../database/queries';
import { getReadableMaterial } from '../catalog/access';
import { lessonProgress } from '../catalog/tables';

function selectLatestValue(column: Column, reportedValue: number | undefined): SQL {
  return sql`case when excluded.updated_at >= ${lessonProgress.updatedAt}
    then ${reportedValue ?? column} else ${column} end`;
}

/** Completion is never undone, and a late offline report does not replace a newer position. */
export async function saveLessonProgress(
  { db, clock }: AppContext,
  account: Account,
  materialId: string,
  update: ProgressUpdate,
): Promise<StoredProgress> {
  const material = await getReadableMaterial(db, account, materialId);
  const now = clock.now();
  const updatedAt = getEarliestDate([now, update.updatedAt ?? now]);
  const positions = {
    positionSec: update.positionSec === undefined ? undefined : Math.floor(update.positionSec),
    pageIndex: update.pageIndex,
  };
  const position = positions[getPositionField(material.type)];
  const isCompleted =
    update.completed || (position !== undefined && isCompletingPosition(material, position));

  const rows = await db
    .insert(lessonProgress)
    .values({
      accountId: account.id,
      materialId,
      ...positions,
      completedAt: isCompleted ? updatedAt : null,
      updatedAt,
    })
    .onConflictDoUpdate({
      target: [lessonProgress.accountId, lessonProgress.materialId],
      set: {
        positionSec: selectLatestValue(lessonProgress.positionSec, positions.positionSec),
        pageIndex: selectLatestValue(lessonProgress.pageIndex, positions.pageIndex),
        completedAt: sql`coalesce(${lessonProgress.completedAt}, excluded.completed_at)`,
        updatedAt: sql`greatest(${lessonProgress.updatedAt}, excluded.updated_at)`,
      },
    })
    .returning();
  const row = getOnlyRow(rows);
  return { ...row, completed: row.completedAt !== null, updatedAt: row.updatedAt.toISOString() };
}
