import type { Account } from '@sonbit/contract/auth';
import { findWeakestTopic, type PracticeTopic, type WeakestTopic } from '@sonbit/contract/practice';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { courses } from '../catalog/tables';
import { questions } from '../questions/tables';
import { assertCourseVisible, isCourseVisibleTo } from './access';
import { isLatestAnswerOf } from './answers';
import { practiceAnswers, practiceTopics } from './tables';

/** Counts the account's latest answers by topic, in the courses that match `courseCondition`. */
function countAnswersByTopic(db: Executor, accountId: string, courseCondition: SQL): Promise<WeakestTopic[]> {
  return db
    .select({
      course: { id: courses.id, title: courses.title },
      name: questions.topic,
      correctCount: sql`count(*) filter (where ${practiceAnswers.correct})`.mapWith(Number),
      wrongCount: sql`count(*) filter (where not ${practiceAnswers.correct})`.mapWith(Number),
    })
    .from(practiceAnswers)
    .innerJoin(questions, eq(questions.id, practiceAnswers.questionId))
    .innerJoin(courses, eq(courses.id, questions.courseId))
    .where(and(isLatestAnswerOf(accountId), not(questions.archived), courseCondition))
    .groupBy(courses.id, questions.topic)
    .orderBy(courses.sortIndex, questions.topic);
}

/** Topics come in the order of their first questions. A course without practice has none. */
export async function listTopics(db: Executor, account: Account, courseId: string): Promise<PracticeTopic[]> {
  await assertCourseVisible(db, account, courseId);
  const [topics, answerCounts] = await Promise.all([
    db
      .select()
      .from(practiceTopics)
      .where(eq(practiceTopics.courseId, courseId))
      .orderBy(practiceTopics.position),
    countAnswersByTopic(db, account.id, eq(courses.id, courseId)),
  ]);
  const countsByName = new Map(answerCounts.map((counts) => [counts.name, counts]));
  return topics.map(({ name, questionCount }) => {
    const { correctCount = 0, wrongCount = 0 } = countsByName.get(name) ?? {};
    return { name, questionCount, correctCount, wrongCount };
  });
}

export async function getWeakestTopic(db: Executor, account: Account): Promise<WeakestTopic | null> {
  return findWeakestTopic(await countAnswersByTopic(db, account.id, isCourseVisibleTo(account))) ?? null;
}
