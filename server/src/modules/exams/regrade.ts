import { and, arrayOverlaps, eq, inArray } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import { updateInBatches } from '../../import/bulk-update';
import type { ImportRun } from '../../import/section';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { questions } from '../questions/tables';
import { gradeAttempt, selectVersions } from './asked-questions';
import { getGradedAt } from './attempt-status';
import { recordCourseCompletions } from './course-completions';
import { type AttemptRow, examAttempts, exams, questionVersions } from './tables';

/** Locks the attempts that asked any of `versionIds`, and returns them oldest first. */
async function lockAttempts({ tx }: ImportRun, versionIds: number[]): Promise<AttemptRow[]> {
  const courseIds = tx
    .select({ courseId: questions.courseId })
    .from(questionVersions)
    .innerJoin(questions, eq(questions.id, questionVersions.questionId))
    .where(equalsAny(questionVersions.id, versionIds));
  // This lock conflicts with a new attempt's foreign key check, so none can start until the import commits.
  const lockedExams = await tx
    .select({ id: exams.id })
    .from(exams)
    .where(inArray(exams.courseId, courseIds))
    .for('update');
  const examIds = lockedExams.map(({ id }) => id);
  return tx
    .select()
    .from(examAttempts)
    .where(
      and(
        equalsAny(examAttempts.examId, examIds),
        arrayOverlaps(examAttempts.questionVersionIds, versionIds),
      ),
    )
    .orderBy(examAttempts.startedAt)
    .for('no key update');
}

/** One alert per account and exam, which opens the last of `gradedAttempts`. */
function buildAlerts(gradedAttempts: AttemptRow[]): NewAlert[] {
  const lastAttempts = new Map(
    gradedAttempts.map((attempt) => [`${attempt.accountId}/${attempt.examId}`, attempt]),
  );
  return [...lastAttempts.values()].map(({ id, accountId, title }) => ({
    accountId,
    kind: 'exam_corrected',
    body: title,
    targetRoute: `/attempts/${id}`,
  }));
}

/** Regrades the graded and open attempts that asked any of `correctedVersionIds`. */
export async function regradeAttempts(run: ImportRun, correctedVersionIds: number[]): Promise<void> {
  const attempts = await lockAttempts(run, correctedVersionIds);
  const askedVersionIds = new Set(attempts.flatMap(({ questionVersionIds }) => questionVersionIds));
  const versions = await selectVersions(run.tx, [...askedVersionIds]);
  const raisedAttempts = attempts
    .map((attempt) => ({ attempt, grade: gradeAttempt(attempt, versions) }))
    .filter(({ attempt, grade }) => grade.score > attempt.score);
  await updateInBatches(
    run.tx,
    examAttempts,
    raisedAttempts.map(({ attempt, grade }) => ({ id: attempt.id, ...grade })),
  );

  const isGraded = (attempt: AttemptRow): boolean => getGradedAt(attempt, run.now) !== null;
  const newPasses = raisedAttempts.filter(
    ({ attempt, grade }) => isGraded(attempt) && grade.passed && !attempt.passed,
  );
  const completionScope = {
    accountIds: newPasses.map(({ attempt }) => attempt.accountId),
    courseIds: newPasses.map(({ attempt }) => attempt.courseId),
  };
  await recordCourseCompletions(run.tx, completionScope, run.now);
  const alerts = buildAlerts(attempts.filter(isGraded));
  await createAlerts(run.tx, run.now, alerts);

  run.reportEffect('attempts regraded', attempts.length);
  run.reportEffect('scores raised', raisedAttempts.length);
  run.reportEffect('attempts now passed', newPasses.length);
  run.reportEffect('people told of a corrected answer', alerts.length);
}
