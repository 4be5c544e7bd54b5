import type { Account } from '@sonbit/contract/auth';
import { addDaysToDate, type IsoDate } from '@sonbit/contract/dates';
import type { StudyReport } from '@sonbit/contract/learning';
import { secondsInDay } from 'date-fns/constants';
import { and, eq, type SQL, sql, sum } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, lockKey } from '../../database/queries';
import { selectValue, toScalar } from '../../database/subqueries';
import { isInAudience } from '../catalog/access';
import { type CatalogTable, courses, materials, studySessions } from '../catalog/tables';
import { addLateStudyTime } from '../exams/course-certificates';
import { learningErrors } from './errors';

/** Null for content that the account cannot have studied. Its time still counts, for no content. */
function selectContentId(table: CatalogTable, account: Account, id: string | undefined): SQL | undefined {
  if (!id) return undefined;
  return toScalar(
    selectValue(table.id)
      .from(table)
      .where(and(eq(table.id, id), isInAudience(table, account))),
  );
}

export async function recordStudyTime(
  { db, clock }: AppContext,
  account: Account,
  report: StudyReport,
  today: IsoDate,
): Promise<void> {
  const { id, date = today, minutes = 0, seconds = minutes * 60 } = report;
  // One day of tolerance covers a report that was recorded in another time zone.
  if (date > addDaysToDate(today, 1)) throw learningErrors.create('future_study_date');

  await db.transaction(async (tx) => {
    await lockKey(tx, `study-time/${account.id}`);
    const storedRows = await tx
      .insert(studySessions)
      .values({
        accountId: account.id,
        id,
        date,
        seconds,
        materialId: selectContentId(materials, account, report.materialId),
        courseId: selectContentId(courses, account, report.courseId),
        reportedAt: clock.now(),
      })
      .onConflictDoUpdate({
        target: [studySessions.accountId, studySessions.id],
        set: { seconds: sql`greatest(${studySessions.seconds}, excluded.seconds)` },
      })
      .returning({ date: studySessions.date });
    const totals = await tx
      .select({ seconds: sum(studySessions.seconds).mapWith(Number) })
      .from(studySessions)
      .where(
        and(eq(studySessions.accountId, account.id), eq(studySessions.date, getOnlyRow(storedRows).date)),
      );
    if (getOnlyRow(totals).seconds > secondsInDay) throw learningErrors.create('daily_study_limit');
    await addLateStudyTime(tx, account.id, clock.now());
  });
}
