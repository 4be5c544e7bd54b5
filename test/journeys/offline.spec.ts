import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { lessonProgress } from '@sonbit/server/modules/catalog/tables';
import { createMember } from '@sonbit/server/test/accounts';
import { createImage, createPdf, createPdfOfSize } from '@sonbit/server/test/files';
import { buildCourse, buildExam, buildMaterial, importCatalog } from '@sonbit/server/test/learning';
import type { TestServer } from '@sonbit/server/test/test-server';
import type { AppDriver } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import { getServerProgress, importBasicsCourse } from '../support/lessons';
import { markNewNoteForReview } from '../support/notes';

/** Opens "Basics" from Learn home, and waits until its card lesson is stored. */
async function openCourse(app: AppDriver, server: TestServer) {
  const ids = await importBasicsCourse(server);
  const member = await createMember(server);
  await app.open('/', member);
  await app.pressButton(/^Basics/);
  await expect.poll(() => app.readStoredData()).toContain('Deck text 3');
  return { ids, member };
}

async function finishFirstLesson(app: AppDriver) {
  await app.pressButton('Start the course');
  await app.pressButton('Next card');
  await app.pressButton('Next card');
  await app.pressButton('Back');
}

test('a relaunch offline shows which lessons are saved, and opens them', async ({ app, server }) => {
  await openCourse(app, server);
  await app.pressButton(/^2\. Handbook/);
  await expect(app.getText('Test page 1')).toBeVisible();

  await app.goOffline();
  await app.relaunch();
  await app.pressButton(/^Basics.*Saved offline/);

  await expect(app.getButton(/^3\. Clip/)).toContainText('Needs a connection');
  await app.pressButton(/^1\. Deck.*Saved offline/);
  await expect(app.getText('Deck text 1')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^2\. Handbook.*Saved offline/);
  await expect(app.getText('Test page 1')).toBeVisible();
});

test('a lesson and its minutes read offline count on reconnect, after a kill too', async ({
  app,
  page,
  server,
}) => {
  await page.clock.install();
  const { ids, member } = await openCourse(app, server);
  await app.goOffline();
  await app.pressButton('Start the course');
  await app.pressButton('Next card');
  await page.clock.fastForward('05:00');
  await app.pressButton('Next card');
  await expect(app.getText('Lesson complete')).toBeVisible();

  await app.relaunch();
  await app.goOnline();

  await expect
    .poll(() => getServerProgress(member, ids.Deck))
    .toMatchObject({ completed: true, pageIndex: 2 });
  await expect
    .poll(async () => (await member.call(learningApi.getHome)).summary.minutesThisWeek)
    .toBeGreaterThanOrEqual(5);
});

test('a picture that fails to download does not keep a later lesson from being saved', async ({
  app,
  page,
  server,
}) => {
  const cards = [{ title: 'Layers', text: 'Three layers', picture: 'layers.png' }];
  const materials = [buildMaterial('First', { cards }), buildMaterial('Second')];
  const courses = [buildCourse('Basics', ['First', 'Second'])];
  const ids = await importCatalog(server, { materials, courses }, { 'layers.png': await createImage() });
  await page.route('**/api/files/**', (route) => route.abort());

  await app.open(`/courses/${ids.Basics}`, await createMember(server));

  await expect.poll(() => app.readStoredData()).toContain('Second text 3');
});

test('Learn home follows what is read offline', async ({ app, server }) => {
  await openCourse(app, server);
  await app.goOffline();
  await app.pressButton('Start the course');
  await app.pressButton('Next card');
  await expect(app.getText('Deck card 2')).toBeVisible();

  await app.relaunch();
  await app.pressButton(/^Deck Cards · 2 \/ 3/);
  await app.pressButton('Next card');
  await app.pressButton('Back');

  await expect(app.getButton(/^Basics/)).toContainText('33%');
  await expect(app.getButton(/^Deck/)).toHaveAccessibleName(/Completed$/);
});

test('a lesson finished offline still counts after the session has expired', async ({ app, server }) => {
  const { member } = await openCourse(app, server);
  await app.goOffline();
  await finishFirstLesson(app);
  await expect(app.getText('33%')).toBeVisible();

  server.clock.advanceTime({ days: 31 });
  await app.goOnline();
  await app.signIn(member);

  await expect(app.getText('33%')).toBeVisible();
  await expect
    .poll(() => server.context.db.select().from(lessonProgress))
    .toMatchObject([{ completedAt: expect.any(Date) }]);
});

test('signing out asks before it discards a lesson finished offline', async ({ app, server }) => {
  await openCourse(app, server);
  await app.goOffline();
  await finishFirstLesson(app);
  await expect(app.getText('33%')).toBeVisible();

  await app.relaunch('/me');
  await app.pressButton('Sign out');

  await expect(app.getText(/^What you last studied or read is recorded only on this device/)).toBeVisible();
});

test('a course finished offline agrees with Learn home that its exam is ready', async ({ app, server }) => {
  await importCatalog(server, {
    materials: [buildMaterial('Deck')],
    courses: [buildCourse('Basics', ['Deck'], { exam: buildExam(1) })],
  });
  await app.open('/', await createMember(server));
  await app.pressButton(/^Basics/);
  await expect.poll(() => app.readStoredData()).toContain('Deck text 3');
  await app.goOffline();

  await finishFirstLesson(app);

  await expect(app.getButton('Take the exam')).toBeEnabled();
  await app.pressButton('Back');
  await expect(app.getButton(/^Basics/)).toContainText('Exam ready');
});

test('the next lesson is loaded while the one before it is read', async ({ app, server }) => {
  const { ids, member } = await openCourse(app, server);
  const { body } = await member.call(learningApi.getMaterial, { params: { id: ids.Handbook } });
  await app.pressButton('Start the course');
  await expect.poll(() => app.apiRequests).toContain(`GET /files/${body.file.id}`);
  await app.pressButton('Next card');
  await app.pressButton('Next card');
  await app.goOffline();

  await app.pressButton(/^Handbook Up next/);

  await expect(app.getText('Test page 1')).toBeVisible();
});

test('Learn home caches a listed document of up to 1 MB, and no larger one', async ({ app, server }) => {
  const materials = ['Large', 'Small'].map((key) =>
    buildMaterial(key, { type: 'document', file: `${key}.pdf` }),
  );
  await importCatalog(
    server,
    { materials },
    { 'Large.pdf': createPdfOfSize(1024 ** 2 + 1), 'Small.pdf': await createPdf() },
  );
  const member = await createMember(server);
  await app.open('/', member);
  await expect.poll(() => app.readStoredData()).toContain(`${app.baseUrl}/${member.account.id}/`);

  await app.goOffline();

  await expect(app.getButton(/^Large/)).toContainText('Needs a connection');
  await app.pressButton(/^Small.*Saved offline/);
  await expect(app.getText('Test page 1')).toBeVisible();
});

test('search works offline on the materials that the device knows', async ({ app, server }) => {
  await importBasicsCourse(server);
  await app.open('/', await createMember(server));
  await expect(app.getButton(/^Basics/)).toBeVisible();
  await app.goOffline();

  await app.pressButton('Search');
  await app.getByRole('searchbox').fill('CLI');

  await expect(app.getButton(/Needs a connection/)).toHaveText([/^Clip/]);
  await expect(app.getText(/Only the titles, cards, subtitles and notes on this device/)).toBeVisible();
});

test('a material opened from a link is listed offline', async ({ app, server }) => {
  const ids = await importBasicsCourse(server);
  await app.open(`/materials/${ids.Deck}`, await createMember(server));
  await expect.poll(() => app.readStoredData()).toContain('Deck text 3');
  await app.goOffline();

  await app.relaunch('/materials');

  await expect(app.getButton(/^Deck.*Saved offline/)).toBeVisible();
});

test('due cards are readable offline before Review was ever opened, and graded on reconnect', async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await markNewNoteForReview(member, 'Marked note');
  await app.open('/', member);
  await expect.poll(() => app.readStoredData()).toContain('intervalDays');
  await app.goOffline();

  await app.relaunch('/review');
  await expect(app.getText('Marked note')).toBeVisible();
  await expect(app.getButton('Got it')).toBeHidden();
  await app.goOnline();
  await app.pressButton('Got it');

  await expect.poll(() => member.call(reviewApi.getSchedule)).toMatchObject({ dueCount: 0 });
});
