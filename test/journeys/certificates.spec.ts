import { createMember } from '@sonbit/server/test/accounts';
import { buildExam, importUnlockedExam } from '@sonbit/server/test/learning';
import { expect, test } from '../support/fixtures';

test('a pass leads to a certificate, which is shared and put on the résumé', async ({
  app,
  page,
  server,
}) => {
  const member = await createMember(server, { displayName: '김서연' });
  const ids = await importUnlockedExam(server, member, buildExam(1));
  await app.open(`/courses/${ids.Basics}/exam`, member);
  await app.pressButton('Start the exam');
  await app.getByRole('radio', /Right option/).click();
  await app.pressButton('Submit');

  await app.pressButton('View certificate');
  await app.pressButton('Share as PDF');
  await expect(page.frameLocator('#print-frame').locator('.name')).toHaveText('김서연');

  await app.getByRole('switch', /^Show on my résumé/).click();
  await app.waitForIdleNetwork();
  await app.relaunch('/resume');
  await expect(app.getText('Issued through Sonbit')).toBeVisible();
});
