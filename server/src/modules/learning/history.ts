import type { HistoryEntry } from '@sonbit/contract/learning';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { lessonProgress, materials } from '../catalog/tables';
import { buildGradedCondition } from '../exams/attempt-status';
import { examAttempts } from '../exams/tables';

export async function listHistory(
  { db, clock }: AppContext,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<HistoryEntry>> {
  const gradedAt = sql`coalesce(${examAttempts.submittedAt}, ${examAttempts.deadline})`.mapWith(
    examAttempts.startedAt,
  );
  const gradedAttempts = db
    .select({
      id: examAttempts.id,
      type: sql<HistoryEntry['type']>`'exam'`,
      title: examAttempts.title,
      occurredAt: gradedAt.as('occurred_at'),
      score: sql<number | null>`${examAttempts.score}`,
      passed: sql<boolean | null>`${examAttempts.passed}`,
    })
    .from(examAttempts)
    .where(
      and(
        eq(examAttempts.accountId, accountId),
        buildGradedCondition(clock.now()),
        buildCursorCondition(cursor, { columns: [gradedAt, examAttempts.id], direction: 'desc' }),
      ),
    );

  const { completedAt, materialId } = lessonProgress;
  const completedMaterials = db
    .select({
      id: materials.id,
      type: materials.type,
      title: materials.title,
      occurredAt: sql<Date>`${completedAt}`,
      score: sql<null>`null::int`,
      passed: sql<null>`null::boolean`,
    })
    .from(lessonProgress)
    .innerJoin(materials, eq(materials.id, materialId))
    .where(
      and(
        eq(lessonProgress.accountId, accountId),
        isNotNull(completedAt),
        buildCursorCondition(cursor, { columns: [completedAt, materialId], direction: 'desc' }),
      ),
    )
    .orderBy(desc(completedAt), desc(materialId))
    .limit(limit + 1);

  const rows = await gradedAttempts
    .unionAll(completedMaterials)
    .orderBy(sql`occurred_at desc, id desc`)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.occurredAt, row.id],
    toItem: (row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }),
  });
}
