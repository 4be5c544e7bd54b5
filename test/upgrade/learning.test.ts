import { learningApi } from '@sonbit/contract/learning';
import { expect, test } from 'vitest';
import { courseCompletions } from '../../server/src/modules/catalog/tables';
import { importContent } from '../../server/test/admin';
import { buildCourse } from '../../server/test/learning';
import { IDS } from './released-data';
import { setUpUpgradedServer } from './set-up-upgraded-server';

const { server, users } = setUpUpgradedServer();
const { materials, courses } = IDS;

const getCourse = (user, id) => user.call(learningApi.getCourse, { params: { id } });

test('a course keeps its lessons in order, without the archived ones', async () => {
  expect((await getCourse(users.member, courses.partial)).lessonIds).toEqual([
    materials.video,
    materials.cards,
    materials.document,
  ]);
  expect((await getCourse(users.member, courses.finished)).lessonIds).toEqual([materials.cards]);
});

test('each passed course has one completion, dated at the pass', async () => {
  const { items } = await users.member.call(learningApi.listHistory);
  const pass = items.find(({ id }) => id === IDS.attempts.passed);

  const completions = await server.context.db.select().from(courseCompletions);

  expect(completions.filter(({ accountId }) => accountId === users.member.account.id)).toMatchObject([
    {
      courseId: courses.finished,
      title: 'Hand hygiene',
      completedAt: new Date(pass.occurredAt),
      score: pass.score,
    },
  ]);
});

test('"Courses completed" does not fall when a completed course is archived', async () => {
  await importContent(server, { courses: [buildCourse('finished', undefined, { archived: true })] });

  expect(await users.member.call(learningApi.getStudyProgress)).toMatchObject({ coursesCompleted: 1 });
});

test('a part-finished course comes first on Learn home', async () => {
  expect((await users.member.call(learningApi.getHome)).courses[0].id).toBe(courses.partial);
});

test('assignments keep their due dates, and the passed one is finished', async () => {
  const { items } = await users.staff.call(learningApi.listCourses);

  expect(items.map(({ assignment }) => assignment)).toEqual([
    { dueDate: '2027-02-28', countsFrom: null, completedAt: null },
    { dueDate: '2027-01-31', countsFrom: null, completedAt: expect.any(String) },
    null,
  ]);
});

test('an assignment that was finished before the upgrade can be renewed', async () => {
  const assignment = { key: 'next-year', organization: 'hanbit', staffId: 'n-017', course: 'finished' };

  await importContent(server, { assignments: [assignment] });

  expect(await getCourse(users.staff, courses.finished)).toMatchObject({
    completionPercent: 0,
    examPassed: false,
  });
});
