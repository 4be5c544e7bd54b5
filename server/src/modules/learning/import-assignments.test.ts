import { alertsApi } from '@sonbit/contract/alerts';
import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { buildCourse, buildMaterial, completeLessons } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
beforeEach(() =>
  importContent(server, { materials: [buildMaterial('intro')], courses: [buildCourse('basics', ['intro'])] }),
);

const importAssignment = (staff, values = {}) =>
  importContent(server, { assignments: [{ key: 'first', ...staff.reference, course: 'basics', ...values }] });
const listAlerts = async (staff) => (await staff.call(alertsApi.listAlerts)).items;
const getCourse = async (staff) => (await staff.call(learningApi.listCourses)).items[0];

it('alerts the staff member with a link to the course', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff);
  const { id } = await getCourse(staff);
  expect(await listAlerts(staff)).toMatchObject([
    { kind: 'course_assigned', body: 'basics', targetRoute: `/courses/${id}` },
  ]);
});

it('does not alert again when nothing changes', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff);
  await importAssignment(staff);
  expect(await listAlerts(staff)).toHaveLength(1);
});

it('alerts when the due date changes', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff, { dueDate: '2027-02-01' });
  server.clock.advanceTime({ days: 1 });
  await importAssignment(staff, { dueDate: '2027-03-01' });
  expect((await listAlerts(staff))[0]).toMatchObject({
    kind: 'due_date_changed',
    dates: { date: '2027-03-01' },
  });
});

it('does not alert someone who has finished when the due date changes', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff, { dueDate: '2027-02-01' });
  await completeLessons(staff, (await getCourse(staff)).lessonIds);
  await importAssignment(staff, { dueDate: '2027-03-01' });
  expect(await listAlerts(staff)).toMatchObject([{ kind: 'course_assigned' }]);
});

it('gives a key other content while nobody has finished it', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff);
  await importAssignment(staff, { course: undefined, material: 'intro' });
  expect(await getCourse(staff)).toMatchObject({ assignment: null });
});

it('refuses other content for a key that someone has finished', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff);
  await completeLessons(staff, (await getCourse(staff)).lessonIds);
  await expect(importAssignment(staff, { course: undefined, material: 'intro' })).rejects.toThrow(
    'material: People have finished "first"',
  );
  expect(await getCourse(staff)).toMatchObject({ assignment: { completedAt: expect.any(String) } });
});

it('alerts a colleague to whom the key is reassigned', async () => {
  const staff = await createStaff(server);
  const colleague = await createStaff(server, { organization: staff.organization });
  await importAssignment(staff);
  await importAssignment(colleague);
  expect(await listAlerts(colleague)).toHaveLength(1);
});

it('does not alert for an assignment that is imported as archived', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff, { archived: true });
  expect(await listAlerts(staff)).toEqual([]);
});

it('alerts when an archived assignment becomes active', async () => {
  const staff = await createStaff(server);
  await importAssignment(staff, { archived: true });
  await importAssignment(staff, { archived: false });
  expect(await listAlerts(staff)).toHaveLength(1);
});

it.each([
  ['keeps an omitted due date', {}, { dueDate: '2027-02-01' }],
  ['removes a null due date', { dueDate: null }, { dueDate: null }],
  ['withdraws an archived assignment', { archived: true }, null],
])('%s', async (_, values, expected) => {
  const staff = await createStaff(server);
  await importAssignment(staff, { dueDate: '2027-02-01' });
  await importAssignment(staff, values);
  expect(await getCourse(staff)).toMatchObject({ assignment: expected });
});

it.each([
  ['both a course and a material', { material: 'intro' }, 'Give either course or material'],
  ['neither a course nor a material', { course: undefined }, 'Give either course or material'],
  ['a person and a group', { group: 'Ward' }, 'Give one of staffId, group and everyone: true'],
  [
    'a row for nobody',
    { staffId: undefined, everyone: false },
    'Give one of staffId, group and everyone: true',
  ],
  [
    'a countsFrom after the due date',
    { countsFrom: '2027-03-02', dueDate: '2027-03-01' },
    'Must not be after dueDate',
  ],
  ['unknown staff', { staffId: 'nobody' }, 'staffId: Unknown staff'],
])('refuses %s', async (_, values, expected) => {
  await expect(importAssignment(await createStaff(server), values)).rejects.toThrow(expected);
});

it('refuses another organization’s course', async () => {
  const { organization } = await createStaff(server);
  await importContent(server, {
    courses: [buildCourse('private', ['intro'], { audience: organization.code })],
  });
  await expect(importAssignment(await createStaff(server), { course: 'private' })).rejects.toThrow(
    'No course "private" is visible',
  );
});
