import { createStaff } from '@sonbit/server/test/accounts';
import { countMediaFiles, createPdf } from '@sonbit/server/test/files';
import { uploadDocument } from '@sonbit/server/test/work';
import { expect, test } from '../support/fixtures';

async function choosePdf(app) {
  await app.pressButton('Choose a file');
  await app.pickFile('Choose from files', {
    name: 'Contract.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(2),
  });
}

test('an uploaded document is listed under its file name and opens in the viewer', async ({
  app,
  server,
}) => {
  await app.open('/work', await createStaff(server));
  await app.pressButton('Upload');
  await choosePdf(app);
  await expect(app.getField('Title')).toHaveValue('Contract');
  await app.pressButton('Upload');
  await expect(app.getText('Document uploaded')).toBeVisible();
  await app.pressButton(/^Contract PDF/);

  await expect(app.getButton('Page 1 of 2')).toBeVisible();
});

test('a picked PDF shows a preview before it is sent', async ({ app, server }) => {
  await app.open('/documents/new', await createStaff(server));
  await choosePdf(app);

  await expect(app.getByRole('img', 'Contract.pdf').locator('canvas')).toBeVisible();
  expect(app.apiRequests).not.toContain('POST /uploads');
});

test('deleting a document asks first, then removes its file', async ({ app, server }) => {
  const staff = await createStaff(server);
  await uploadDocument(staff, 'Old contract');
  await app.open('/work', staff);
  await app.pressButton('Manage documents');
  await app.pressButton('Delete Old contract');
  await app.pressButton('Delete');

  await expect(app.getByRole('heading', 'No documents yet')).toBeVisible();
  expect(await countMediaFiles(server)).toBe(0);
});
