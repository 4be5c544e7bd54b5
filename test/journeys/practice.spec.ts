import { reviewApi } from '@sonbit/contract/review';
import { createMember } from '@sonbit/server/test/accounts';
import { buildCourse, buildMaterial, buildPractice, importCatalog } from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';

test('a practice round updates its topics, fills review and gives Progress the weakest topic', async ({
  app,
  server,
}) => {
  const member = await createMember(server);
  await importCatalog(server, {
    materials: [buildMaterial('Intro')],
    courses: [buildCourse('Basics', ['Intro'], { practice: buildPractice(2, ['Skin', 'Nails']) })],
  });
  await app.open('/', member);
  await app.pressButton(/^Basics/);
  await app.pressButton(/^Practice/);
  await app.pressButton('Start 2 questions');

  await app.getByRole('radio', /Right option/).click();
  await app.pressButton('Next');
  await app.getByRole('radio', /Wrong option/).click();
  await app.pressButton('See the result');
  await app.pressButton('Add wrong answers to review');
  await expect(app.getButton('In your review')).toBeVisible();
  expect(await member.call(reviewApi.listDueItems)).toMatchObject({ items: [{ prompt: 'Practice 2?' }] });

  await app.pressButton('Close');
  await expect(app.getByRole('radio', /of 1 right/)).toHaveText(['Nails0 of 1 right', 'Skin1 of 1 right']);

  await app.relaunch('/progress');
  await app.pressButton(/^Weakest topic: Nails/);
  await expect(app.getByRole('radio', /^Nails/)).toBeChecked();
  await expect(app.getButton('Start 1 question')).toBeEnabled();
});
