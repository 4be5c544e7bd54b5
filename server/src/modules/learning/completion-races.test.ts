import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  completeLessons,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { countLockWaiters } from '../../../test/postgres';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { assignees, courseCompletions, lessonProgress } from '../catalog/tables';
import { learningModule } from '.';
import { recordCourseStudy } from './course-study';
import { recordPendingCompletions } from './import-course-lessons';

const WAIT_TIMEOUT_MS = 15_000;

const server = setUpTestServer();
let staff: Awaited<ReturnType<typeof createStaff>>;
let ids: Record<string, string>;

const listCompletions = () => server.context.db.select().from(courseCompletions);
const listAssignees = () => server.context.db.select().from(assignees);
const buildAssignment = (values) => ({ assignments: [{ key: 'yearly', ...staff.reference, ...values }] });

/** Imports `content`, and runs `action` between the import's last completion check and its commit. */
function importWithConcurrentAction(content, action) {
  const spy = vi.spyOn(learningModule, 'afterImport').mockImplementation(async (run) => {
    await recordPendingCompletions(run);
    await action(run);
  });
  onTestFinished(() => spy.mockRestore());
  return importContent(server, content);
}

beforeEach(async () => {
  staff = await createStaff(server);
  ids = await importCatalog(server, {
    materials: [buildMaterial('A'), buildMaterial('B')],
    courses: [buildCourse('Course', ['A', 'B'])],
  });
});

describe('a lesson that is completed during an import', () => {
  const completeLesson = () => completeLessons(staff, [ids.A]);

  it('completes the course from which the import removes the other lesson', async () => {
    await importWithConcurrentAction({ courses: [buildCourse('Course', ['A'])] }, completeLesson);
    expect(await listCompletions()).toMatchObject([{ title: 'Course' }]);
  });

  it('finishes the assignment of it that the import adds', async () => {
    await importWithConcurrentAction(buildAssignment({ material: 'A' }), completeLesson);
    expect(await listAssignees()).toMatchObject([{ completedAt: server.clock.now() }]);
  });
});

it('finishes a new assignment by an exam that is passed during its import', async () => {
  const { exam: examId } = await importUnlockedExam(server, staff, buildExam(1));
  await importWithConcurrentAction(buildAssignment({ course: 'Basics' }), () =>
    completeExam(staff, examId, [0]),
  );
  expect(await listAssignees()).toMatchObject([{ completedAt: server.clock.now() }]);
});

it('completes a new course by a lesson whose transaction commits after the import', async () => {
  const now = server.clock.now();
  const values = { accountId: staff.account.id, materialId: ids.A, completedAt: now, updatedAt: now };

  const { pendingImport } = await server.context.db.transaction(async (tx) => {
    const [progress] = await tx.insert(lessonProgress).values(values).returning();
    await recordCourseStudy(tx, progress, null, now);
    const pendingImport = importContent(server, { courses: [buildCourse('New', ['A'])] });
    await vi.waitUntil(async () => (await countLockWaiters(server.databaseName)) === 1, WAIT_TIMEOUT_MS);
    return { pendingImport };
  });
  await pendingImport;

  expect(await listCompletions()).toMatchObject([{ title: 'New' }]);
});

it('prints the temporary passwords of a committed import whose repeated check fails', async () => {
  const newStaff = { ...staff.reference, staffId: 'new-hire', displayName: 'New Hire' };
  const stdout = await importWithConcurrentAction({ staff: [newStaff] }, (run) =>
    run.runAfterCommit(() => Promise.reject(new Error('Simulated failure'))),
  );
  expect(stdout).toContain('new-hire');
});
