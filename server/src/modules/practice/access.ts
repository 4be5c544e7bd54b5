import { canUseFeature } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { commonErrors } from '../../http/common-errors';
import { isVisibleTo } from '../catalog/access';
import { HAS_LESSONS } from '../catalog/course-progress';
import { courses } from '../catalog/tables';
import { isActiveQuestion } from '../questions/question-content';
import { questions } from '../questions/tables';

/** A course whose lessons are all archived is hidden like an archived course. */
export function isCourseVisibleTo(account: Account): SQL {
  return sql`(${isVisibleTo(courses, account)} and ${HAS_LESSONS})`;
}

export async function assertCourseVisible(db: Executor, account: Account, courseId: string): Promise<void> {
  const courseCount = await db.$count(courses, and(eq(courses.id, courseId), isCourseVisibleTo(account)));
  if (courseCount === 0) throw commonErrors.create('not_found');
}

/** A condition on `questions`: an active practice question of a course that `account` can see. */
export function isOpenForPractice(account: Account): SQL | undefined {
  return and(
    isActiveQuestion('practice'),
    sql`exists (select from ${courses} where ${courses.id} = ${questions.courseId} and ${isCourseVisibleTo(account)})`,
  );
}

export async function canReadPracticePicture(
  { db }: AppContext,
  account: Account,
  fileId: string,
): Promise<boolean> {
  if (!canUseFeature(account, 'learning')) return false;
  return (await db.$count(questions, and(eq(questions.imageFileId, fileId), isOpenForPractice(account)))) > 0;
}
