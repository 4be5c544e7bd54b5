import { learningApi } from '@sonbit/contract/learning';
import { createMember, createStaff } from '@sonbit/server/test/accounts';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeLessons,
  importCatalog,
} from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';

const LESSONS = ['First', 'Second', 'Third'];
const materials = LESSONS.map((key) => buildMaterial(key));

test('acceptance check 3: finishing the last lesson shows 100% and enables the exam', async ({
  app,
  server,
}) => {
  const ids = await importCatalog(server, {
    materials,
    courses: [buildCourse('Basics', LESSONS, { exam: buildExam(1) })],
  });
  const member = await createMember(server);
  await completeLessons(member, [ids.First, ids.Second]);
  await app.open(`/courses/${ids.Basics}`, member);
  await expect(app.getText('66%')).toBeVisible();
  await expect(app.getButton('Take the exam')).toBeDisabled();

  await app.pressButton('Continue lesson 3');
  await app.pressButton('Next card');
  await app.pressButton('Next card');
  await app.pressButton('Back');

  await expect(app.getText('100%')).toBeVisible();
  await expect(app.getButton('Take the exam')).toBeEnabled();
});

test('the last lesson of a course offers an earlier lesson that is still unfinished', async ({
  app,
  server,
}) => {
  const ids = await importCatalog(server, { materials, courses: [buildCourse('Basics', LESSONS)] });
  const member = await createMember(server);
  await completeLessons(member, [ids.First]);

  await app.open(`/materials/${ids.Third}?position=2`, member);
  await app.pressButton(/^Second Up next/);

  await expect(app.getText('Second card 1')).toBeVisible();
});

test('a started lesson shows how much of it is left', async ({ app, server }) => {
  const ids = await importCatalog(server, { materials, courses: [buildCourse('Basics', LESSONS)] });
  await app.open(`/courses/${ids.Basics}`, await createMember(server));

  await app.pressButton('Start the course');
  await app.pressButton('Next card');
  await app.pressButton('Back');

  await expect(app.getButton(/^1\. First/)).toContainText('2 cards left');
});

test('a search in a scrolled list shows its first result', async ({ app, server }) => {
  await importCatalog(server, {
    materials: Array.from({ length: 25 }, (_, index) => buildMaterial(`Deck-${index}`)),
  });
  await app.open('/materials', await createMember(server));
  const firstRow = app.getText('Deck-0');
  await app.getText('Deck-8').evaluate((element) => element.scrollIntoView());
  await expect(firstRow).not.toBeInViewport();

  await app.getByRole('searchbox').fill('deck');

  await expect(firstRow).toBeInViewport();
});

test('staff see assignments first, by due date, with overdue ones marked', async ({ app, server }) => {
  const staff = await createStaff(server);
  await importCatalog(server, {
    materials,
    courses: ['Course-A', 'Course-B', 'Course-C'].map((key) => buildCourse(key, LESSONS)),
    assignments: [
      { ...staff.reference, key: 'upcoming', course: 'Course-B', dueDate: '2027-01-20' },
      { ...staff.reference, key: 'overdue', course: 'Course-C', dueDate: '2027-01-07' },
      { ...staff.reference, key: 'due-today', material: 'Third', dueDate: '2027-01-08' },
    ],
  });

  await app.open('/', staff);

  await expect(app.getButton(/^Course-/)).toHaveText([
    /Course-C.*Overdue · Jan 7/,
    /Course-B.*Due Jan 20/,
    /Course-A/,
  ]);
  await expect(app.getButton(/3 cards/).first()).toHaveText(/Third.*Due Jan 8/);
});

test('Continue offers the next lesson, and Up next stays in the course being taken', async ({
  app,
  server,
}) => {
  const ids = await importCatalog(server, {
    materials: [...materials, buildMaterial('Unrelated')],
    courses: [buildCourse('Newer', ['Second', 'Unrelated']), buildCourse('Basics', LESSONS)],
  });
  const member = await createMember(server);
  await completeLessons(member, [ids.First]);
  await app.open('/', member);

  await app.pressButton(/^Second Up next/);
  await app.pressButton('Next card');
  await app.pressButton('Next card');

  await expect(app.getButton(/^Third Up next/)).toBeVisible();
});

test('a renewed course starts afresh and is completed again', async ({ app, server }) => {
  const staff = await createStaff(server);
  const assignment = { organization: staff.organization.code, everyone: true, course: 'Basics' };
  const ids = await importCatalog(server, {
    materials,
    courses: [buildCourse('Basics', ['First'])],
    assignments: [{ ...assignment, key: 'first' }],
  });
  await completeLessons(staff, [ids.First]);
  server.clock.advanceTime({ days: 1 });
  await importCatalog(server, { assignments: [{ ...assignment, key: 'second', dueDate: '2027-03-31' }] });
  server.clock.advanceTime({ minutes: 1 });

  await app.open(`/courses/${ids.Basics}`, staff);
  await expect(app.getText('Due Mar 31')).toBeVisible();
  await expect(app.getText(/^Study counts from Jan 9/)).toBeVisible();
  await app.pressButton('Start the course');
  await app.pressButton('Next card');
  await app.pressButton('Next card');

  const getCourse = () => staff.call(learningApi.getCourse, { params: { id: ids.Basics } });
  await expect.poll(getCourse).toMatchObject({ assignment: { completedAt: expect.any(String) } });
  await app.relaunch('/progress');
  await expect(app.getButton(/^First Completed/)).toHaveCount(2);
});
