import type { Account } from '@sonbit/contract/auth';
import type { IsoDate } from '@sonbit/contract/dates';
import type { LearnHome } from '@sonbit/contract/learning';
import { toStudyMinutes } from '@sonbit/contract/learning-rules';
import { and, between, count, desc, eq, isNull, sql, sum } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { defineBatchedLoad } from '../../database/batched-lookup';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject, selectValue, toAggregate, toJsonArray } from '../../database/subqueries';
import { HAS_LESSONS } from '../catalog/course-progress';
import { courses, materials, studySessions } from '../catalog/tables';
import { closeExpiredAttempts } from '../exams/attempt-reads';
import { buildGradedCondition } from '../exams/attempt-status';
import { examAttempts } from '../exams/tables';
import { isDueFor } from '../review/conditions';
import { reviewItems } from '../review/tables';
import { buildCatalogOrder, selectCatalogRange } from './catalog-order';
import {
  ACCOUNT_ID,
  getViewerValues,
  NOW,
  TODAY,
  VIEWER_INDEX,
  VIEWERS,
  type Viewer,
  WEEK_START,
} from './catalog-sql';
import { buildContinueList, CONTINUE_FIELDS } from './continue-list';
import { COURSE_JSON, toCourseSummary } from './course-summary';
import { MATERIAL_JSON, toMaterialSummary } from './material-summary';
import { STUDY_PLAN_FIELDS, studyPlan } from './study-plan';
import { PASSED_EXAM_COUNT } from './study-progress';

// Small enough that the batches of a busy process run on several connections.
const MAX_BATCH_SIZE = 8;

const COURSE_RANGE = selectCatalogRange(courses, {
  pinnedIds: STUDY_PLAN_FIELDS.pinnedCourseIds,
  limit: sql`3`,
  filter: HAS_LESSONS,
});
const MATERIAL_RANGE = selectCatalogRange(materials, {
  pinnedIds: STUDY_PLAN_FIELDS.pinnedMaterialIds,
  limit: sql`5`,
});

const TOTALS_JSON = buildJsonObject({
  reviewDueCount: toAggregate(selectValue(count()).from(reviewItems).where(isDueFor(ACCOUNT_ID, TODAY))),
  secondsThisWeek: toAggregate(
    selectValue(sql`coalesce(${sum(studySessions.seconds)}, 0)`.mapWith(Number))
      .from(studySessions)
      .where(
        and(
          eq(studySessions.accountId, ACCOUNT_ID),
          between(studySessions.date, WEEK_START, sql`${WEEK_START} + 6`),
        ),
      ),
  ),
  examsPassed: PASSED_EXAM_COUNT,
});

const ATTEMPT_JSON = buildJsonObject({
  id: examAttempts.id,
  courseId: examAttempts.courseId,
  title: examAttempts.title,
  deadline: examAttempts.deadline,
  isExpired: buildGradedCondition(NOW).mapWith(Boolean),
});

const getHomeQuery = definePreparedQuery((db) =>
  db
    .select({
      viewerIndex: VIEWER_INDEX.mapWith(Number),
      plan: buildJsonObject({ assignments: STUDY_PLAN_FIELDS.assignments }),
      totals: TOTALS_JSON,
      continueRows: CONTINUE_FIELDS,
      unsubmittedAttempts: toJsonArray(
        selectValue(ATTEMPT_JSON)
          .from(examAttempts)
          .where(and(eq(examAttempts.accountId, ACCOUNT_ID), isNull(examAttempts.submittedAt)))
          .orderBy(desc(examAttempts.startedAt)),
      ),
      courseRows: toJsonArray(
        selectValue(COURSE_JSON).from(COURSE_RANGE).orderBy(buildCatalogOrder(courses)),
      ),
      materialRows: toJsonArray(
        selectValue(MATERIAL_JSON).from(MATERIAL_RANGE).orderBy(buildCatalogOrder(materials)),
      ),
    })
    .from(VIEWERS)
    .crossJoinLateral(studyPlan)
    .prepare('learn_home'),
);

// Batched, because Learn home misses its throughput target if PostgreSQL starts this large plan for each request.
const loadHomeRow = defineBatchedLoad(async (db, viewers: readonly Viewer[]) => {
  const rows = await getHomeQuery(db).execute(getViewerValues(...viewers));
  return rows.sort((a, b) => a.viewerIndex - b.viewerIndex);
}, MAX_BATCH_SIZE);

export async function getLearnHome(
  context: AppContext,
  account: Account,
  today: IsoDate,
): Promise<LearnHome> {
  const { db, clock } = context;
  const now = clock.now();
  const viewer = { account, now, today };

  let home = await loadHomeRow(db, viewer);
  // An attempt that ended at its deadline can have completed its course.
  if (home.unsubmittedAttempts.some(({ isExpired }) => isExpired)) {
    await closeExpiredAttempts(db, [account.id], now);
    home = await loadHomeRow(db, viewer);
  }
  const { plan, totals, continueRows, unsubmittedAttempts, courseRows, materialRows } = home;
  const { reviewDueCount, secondsThisWeek, examsPassed } = totals;
  return {
    summary: { reviewDueCount, examsPassed, minutesThisWeek: toStudyMinutes(secondsThisWeek) },
    openAttempts: unsubmittedAttempts,
    continue: buildContinueList(continueRows, plan),
    courses: courseRows.map((row) => toCourseSummary(row, plan, context)),
    materials: materialRows.map((row) => toMaterialSummary(row, plan)),
  };
}
