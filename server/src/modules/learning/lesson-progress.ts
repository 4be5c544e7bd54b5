import type { Account } from '@sonbit/contract/auth';
import type { ProgressUpdate, StoredProgress } from '@sonbit/contract/learning';
import { isCompletingPosition, isCounted } from '@sonbit/contract/learning-rules';
import { clampRanges, isVideoCompleted } from '@sonbit/contract/video-rules';
import { min as getEarliestDate } from 'date-fns/min';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { lockKey } from '../../database/queries';
import { getReadableMaterial } from '../catalog/access';
import { earlierLessonCompletions, lessonProgress, type materials } from '../catalog/tables';
import { getLessonContext, recordCourseStudy } from './course-study';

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
    startedAt: stored.startedAt && getEarliestDate([stored.startedAt, reportedAt]),
    completedAt: stored.completedAt ?? (isCompleting ? reportedAt : null),
  };
}

/** Like `applyUpdate`, for a lesson that an assignment asks for again. Study before `countsFrom` is set aside. */
function applyRenewedUpdate(
  material: typeof materials.$inferSelect,
  stored: ProgressRow,
  update: ProgressUpdate,
  reportedAt: Date,
  countsFrom: string,
): ProgressRow {
  const hasRestarted = isCounted(stored.startedAt, countsFrom);
  if (!isCounted(reportedAt, countsFrom))
    return hasRestarted ? stored : applyUpdate(material, stored, update, reportedAt);

  const counted = hasRestarted
    ? { ...stored, completedAt: null }
    : { ...stored, ...INITIAL_PROGRESS, startedAt: reportedAt };
  const updated = applyUpdate(material, counted, update, reportedAt);
  return { ...updated, completedAt: updated.completedAt ?? stored.completedAt };
}

export async function saveLessonProgress(
  context: AppContext,
  account: Account,
  materialId: string,
  update: ProgressUpdate,
): Promise<StoredProgress> {
  const { db, clock } = context;
  const material = await getReadableMaterial(db, account, materialId);
  const lessonContext = await getLessonContext(context, account, materialId, update.courseId);
  const { currentCourseId, isCourseInProgress, countsFrom } = lessonContext;
  const now = clock.now();
  const reportedAt = getEarliestDate([now, update.updatedAt ?? now]);
  const key = { accountId: account.id, materialId };

  const row = await db.transaction(async (tx) => {
    // Two devices can report at once, and the first report has no row to lock.
    await lockKey(tx, `lesson-progress/${account.id}`);
    const [storedRow] = await tx
      .select()
      .from(lessonProgress)
      .where(and(eq(lessonProgress.accountId, account.id), eq(lessonProgress.materialId, materialId)));
    const stored = storedRow ?? { ...INITIAL_PROGRESS, ...key, startedAt: reportedAt, updatedAt: reportedAt };
    const newRow =
      countsFrom && !isCounted(stored.completedAt, countsFrom)
        ? applyRenewedUpdate(material, stored, update, reportedAt, countsFrom)
        : applyUpdate(material, stored, update, reportedAt);
    await tx
      .insert(lessonProgress)
      .values(newRow)
      .onConflictDoUpdate({ target: [lessonProgress.accountId, lessonProgress.materialId], set: newRow });
    if (stored.completedAt && newRow.completedAt !== stored.completedAt)
      await tx.insert(earlierLessonCompletions).values({ ...key, completedAt: stored.completedAt });
    // Reading a completed lesson again starts no course.
    if (!isCounted(stored.completedAt, countsFrom) || isCourseInProgress)
      await recordCourseStudy(tx, newRow, currentCourseId, now);
    return newRow;
  });
  return {
    ...row,
    completed: isCounted(row.completedAt, countsFrom),
    updatedAt: row.updatedAt.toISOString(),
  };
}
