import type { ReportRow } from '@sonbit/contract/admin-reports';
import { idSchema } from '@sonbit/contract/common';
import { listChosenIndexes, OPTION_LETTERS } from '@sonbit/contract/questions';
import { and, eq, isNotNull, not, or } from 'drizzle-orm';
import * as z from 'zod';
import { PUBLIC_AUDIENCE } from '../../import/field-schemas';
import { groupBy } from '../../import/group-by';
import type { Actor } from '../../modules/auth/actor';
import { organizations } from '../../modules/auth/tables';
import { courses } from '../../modules/catalog/tables';
import { exams } from '../../modules/exams/tables';
import { type QuestionRow, questions } from '../../modules/questions/tables';
import { buildKeysetPage, defineKeyset, sortTextSchema } from './keyset';
import { type AnswerTally, buildAskedCondition, tallyAnswers } from './question-answers';
import type { ReportDefinition } from './report-definition';

type QuestionsRow = ReportRow<'questions'>;

interface ListedQuestion {
  question: QuestionRow;
  courseKey: string;
  /** Null for a public course. */
  organizationCode: string | null;
  hideAnswersUntilPassed: boolean | null;
}

const keyset = defineKeyset(
  [courses.key, sortTextSchema],
  [courses.id, idSchema],
  [questions.purpose, sortTextSchema],
  [questions.position, z.int32()],
  [questions.id, idSchema],
);

function toReportRow(
  actor: Actor,
  { question, courseKey, organizationCode, hideAnswersUntilPassed }: ListedQuestion,
  tallies: AnswerTally[],
): QuestionsRow {
  const countAnswers = (predicate: (tally: AnswerTally) => boolean): number =>
    tallies.filter(predicate).reduce((total, { answerCount }) => total + answerCount, 0);
  const askedCount = countAnswers(() => true);
  const correctCount = countAnswers(({ isCorrect }) => isCorrect);

  // A public exam also tests other organizations' staff, so its key stays with its publisher.
  const isKeyWithheld =
    actor.role === 'organization' && organizationCode === null && question.purpose === 'exam';
  // The option whose count equals `correctCount` is the key. Other exams show theirs to everyone who takes them.
  const areChoicesWithheld = isKeyWithheld && hideAnswersUntilPassed;
  return {
    course: courseKey,
    audience: organizationCode ?? PUBLIC_AUDIENCE,
    purpose: question.purpose,
    number: question.position + 1,
    topic: question.topic,
    text: question.text,
    answer: isKeyWithheld ? null : question.answerIndexes.map((index) => OPTION_LETTERS[index]).join(','),
    askedCount,
    correctCount,
    correctPercent: askedCount > 0 ? Math.round((100 * correctCount) / askedCount) : null,
    unansweredCount: countAnswers(({ answer }) => listChosenIndexes(answer).length === 0),
    options: question.options.map((text, index) => ({
      text,
      chosenCount: areChoicesWithheld
        ? null
        : countAnswers(({ answer }) => listChosenIndexes(answer).includes(index)),
    })),
  };
}

function formatOption({ text, chosenCount }: QuestionsRow['options'][number], index: number): string {
  const label = `${OPTION_LETTERS[index]}. ${text}`;
  return chosenCount === null ? label : `${label}: ${chosenCount}`;
}

export const questionsReport: ReportDefinition<QuestionsRow> = {
  filterNames: ['organization', 'group', 'course'],

  async listRows(context, { actor, orgId, accountCondition, courseCondition }, { cursor, limit }) {
    const isOwnOrAsked = or(isNotNull(courses.orgId), buildAskedCondition(context, accountCondition));
    const rows = await context.db
      .select({
        sortKey: keyset.sortKey,
        question: questions,
        courseKey: courses.key,
        organizationCode: organizations.code,
        hideAnswersUntilPassed: exams.hideAnswersUntilPassed,
      })
      .from(questions)
      .innerJoin(courses, eq(courses.id, questions.courseId))
      .leftJoin(organizations, eq(organizations.id, courses.orgId))
      .leftJoin(exams, eq(exams.courseId, courses.id))
      .where(
        and(
          not(questions.archived),
          courseCondition,
          orgId ? isOwnOrAsked : undefined,
          keyset.buildCondition(cursor),
        ),
      )
      .orderBy(...keyset.orderBy)
      .limit(limit + 1);
    const tallies = await tallyAnswers(context, {
      accountCondition,
      courseIds: [...new Set(rows.map(({ question }) => question.courseId))],
      questionIds: rows.map(({ question }) => question.id),
    });
    const talliesByQuestionId = groupBy(tallies, ({ questionId }) => questionId);
    return buildKeysetPage(rows, limit, (row) =>
      toReportRow(actor, row, talliesByQuestionId.get(row.question.id) ?? []),
    );
  },

  toCells: (row) => ({ ...row, options: row.options.map(formatOption).join('\n') }),
};
