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
