import type { HistoryEntry } from '@sonbit/contract/learning';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { earlierLessonCompletions, lessonProgress, materials } from '../catalog/tables';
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
      archived: sql<boolean>`false`,
    })
    .from(examAttempts)
    .where(
      and(
        eq(examAttempts.accountId, accountId),
        buildGradedCondition(clock.now()),
        buildCursorCondition(cursor, { columns: [gradedAt, examAttempts.id], direction: 'desc' }),
      ),
    );

  const selectCompletedLessons = (table: typeof lessonProgress | typeof earlierLessonCompletions) =>
    db
      .select({
        id: materials.id,
        type: materials.type,
        title: materials.title,
        occurredAt: sql<Date>`${table.completedAt}`,
        score: sql<null>`null::int`,
        passed: sql<null>`null::boolean`,
        archived: materials.archived,
      })
      .from(table)
      .innerJoin(materials, eq(materials.id, table.materialId))
      .where(
        and(
          eq(table.accountId, accountId),
          isNotNull(table.completedAt),
          buildCursorCondition(cursor, { columns: [table.completedAt, table.materialId], direction: 'desc' }),
        ),
      )
      .orderBy(desc(table.completedAt), desc(table.materialId))
      .limit(limit + 1);

  const rows = await gradedAttempts
    .unionAll(selectCompletedLessons(lessonProgress))
    .unionAll(selectCompletedLessons(earlierLessonCompletions))
    .orderBy(sql`occurred_at desc, id desc`)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: (row) => [row.occurredAt, row.id],
    toItem: (row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }),
  });
}
