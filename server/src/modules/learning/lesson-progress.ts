import type { Account } from '@sonbit/contract/auth';
import type { ProgressUpdate, StoredProgress } from '@sonbit/contract/learning';
import { isCompletingPosition } from '@sonbit/contract/learning-rules';
import { clampRanges, isVideoCompleted } from '@sonbit/contract/video-rules';
import { min as getEarliestDate } from 'date-fns/min';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { lockKey } from '../../database/queries';
import { getReadableMaterial } from '../catalog/access';
import { lessonProgress, type materials } from '../catalog/tables';

type ProgressRow = typeof lessonProgress.$inferSelect;

const INITIAL_PROGRESS = { completedAt: null, positionSec: 0, pageIndex: 0, playedRanges: [] };

/** Completion is never undone, and a late offline report does not replace a newer position. */
function applyUpdate(
  material: typeof materials.$inferSelect,
  stored: ProgressRow,
  update: ProgressUpdate,
  reportedAt: Date,
): ProgressRow {
  const reportedRanges = material.type === 'video' ? (update.playedRanges ?? []) : [];
  const playedRanges = clampRanges([...stored.playedRanges, ...reportedRanges], material.length);
  const isPagedToEnd =
    update.pageIndex !== undefined && !update.jumped && isCompletingPosition(material, update.pageIndex);
  const isPlayed = reportedRanges.length > 0 && isVideoCompleted(playedRanges, material.length);
  const isCompleting = update.completed || isPagedToEnd || isPlayed;
  const position = reportedAt >= stored.updatedAt && {
    positionSec: Math.floor(update.positionSec ?? stored.positionSec),
    pageIndex: update.pageIndex ?? stored.pageIndex,
    updatedAt: reportedAt,
  };
  return {
    ...stored,
    ...position,
    playedRanges,
    completedAt: stored.completedAt ?? (isCompleting ? reportedAt : null),
  };
}

export async function saveLessonProgress(
  { db, clock }: AppContext,
  account: Account,
  materialId: string,
  update: ProgressUpdate,
): Promise<StoredProgress> {
  const material = await getReadableMaterial(db, account, materialId);
  const now = clock.now();
  const reportedAt = getEarliestDate([now, update.updatedAt ?? now]);

  const row = await db.transaction(async (tx) => {
    // Two devices can report at once, and the first report has no row to lock.
    await lockKey(tx, `lesson-progress/${account.id}`);
    const [storedRow] = await tx
      .select()
      .from(lessonProgress)
      .where(and(eq(lessonProgress.accountId, account.id), eq(lessonProgress.materialId, materialId)));
    const initialRow = { ...INITIAL_PROGRESS, accountId: account.id, materialId, updatedAt: reportedAt };
    const newRow = applyUpdate(material, storedRow ?? initialRow, update, reportedAt);
    await tx
      .insert(lessonProgress)
      .values(newRow)
      .onConflictDoUpdate({ target: [lessonProgress.accountId, lessonProgress.materialId], set: newRow });
    return newRow;
  });
  return { ...row, completed: row.completedAt !== null, updatedAt: row.updatedAt.toISOString() };
}
