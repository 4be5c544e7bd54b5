import { careerApi } from '@sonbit/contract/career';
import { qualificationsApi } from '@sonbit/contract/career-entries';
import { createMember } from '@sonbit/server/test/accounts';
import { QUALIFICATION_FIELDS } from '@sonbit/server/test/career';
import {
  countMediaFiles,
  createImage,
  createPdf,
  createPdfOfSize,
  sendUpload,
  uploadFile,
} from '@sonbit/server/test/files';
import { createSidewaysPhoto, createUncompressedPng, readImageMetadata } from '@sonbit/server/test/photos';
import { INACTIVE_TAB_SELECTOR } from '../support/app-driver';
import { expect, test } from '../support/fixtures';

const SIZE_MESSAGE = 'A file may be at most 10 MB';
const EDITED_NAME = 'Midwife licence';
const pdfFile = { name: 'licence.pdf', mimeType: 'application/pdf', buffer: await createPdf() };

/** Opens a saved qualification and edits its name. */
async function openQualificationForm(app, server) {
  const member = await createMember(server);
  const { id } = await member.call(qualificationsApi.createEntry, { body: QUALIFICATION_FIELDS });
  await app.open(`/qualifications/${id}`, member);
  await app.fillFields({ Qualification: EDITED_NAME });
  return { member, params: { id } };
}

async function pickProof(app, file, source = 'Choose from files') {
  await app.pressButton('Choose a file');
  await app.pickFile(source, file);
}

async function saveWithProof(app, file, source?) {
  await pickProof(app, file, source);
  await app.getButton('Remove file').waitFor();
  await app.pressButton('Save');
}

test('acceptance check 11: a 12 MB PDF as a qualification proof is rejected with the size limit', async ({
  app,
  server,
}) => {
  const { member } = await openQualificationForm(app, server);
  const buffer = createPdfOfSize(12 * 1024 ** 2);

  await test.step('the app rejects it without sending it', async () => {
    await pickProof(app, { ...pdfFile, buffer });
    await expect(app.getText(SIZE_MESSAGE)).toBeVisible();
    await expect(app.getField('Qualification')).toHaveValue(EDITED_NAME);
    expect(app.apiRequests).not.toContain('POST /uploads');
  });

  await test.step('the server rejects the same file by itself', async () => {
    const response = await sendUpload(member, buffer, pdfFile.name);
    expect([response.statusCode, response.json().reason]).toEqual([413, SIZE_MESSAGE]);
    expect(await countMediaFiles(server)).toBe(0);
  });
});

test('a saved PDF proof opens in the viewer', async ({ app, server }) => {
  await openQualificationForm(app, server);
  await saveWithProof(app, pdfFile);
  await app.pressButton(/^Midwife licence.*Pending/);
  await app.pressButton(/^licence PDF/);
  await expect(app.getButton('Page 1 of 1')).toBeVisible();
});

test('a sideways photo with GPS tags is stored upright, within 1600 px and without them', async ({
  app,
  server,
}) => {
  const { member, params } = await openQualificationForm(app, server);
  const buffer = await createSidewaysPhoto({ width: 2400, height: 1200 });

  await saveWithProof(app, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer }, 'Take a photo');

  await expect(app.getText('Pending')).toBeVisible();
  const { proofUrl } = await member.call(qualificationsApi.getEntry, { params });
  const { rawPayload } = await server.app.inject({ url: proofUrl, headers: member.headers });
  expect(await readImageMetadata(rawPayload)).toEqual({ width: 800, height: 1600, hasExif: false });
});

test('a photo over 10 MB is accepted, because it is resized before sending', async ({ app, server }) => {
  await openQualificationForm(app, server);
  const buffer = await createUncompressedPng({ width: 2400, height: 1800 });
  expect(buffer.length).toBeGreaterThan(10 * 1024 ** 2);
  await saveWithProof(app, { name: 'scan.png', mimeType: 'image/png', buffer }, 'Choose from photos');
  await expect(app.getText('Pending')).toBeVisible();
});

test('a profile photo shows in Me', async ({ app, page, server }) => {
  await app.open('/profile', await createMember(server));
  await app.pressButton('Add a photo');
  await app.pickFile('Choose from photos', {
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await createImage(),
  });
  await app.getButton('Remove photo').waitFor();
  await app.pressButton('Save');
  await app.selectTab('Me');
  await page.reload();
  await expect(page.locator(`img:not(${INACTIVE_TAB_SELECTOR} *)`)).toHaveJSProperty('naturalWidth', 40);
});

test('removing the profile photo deletes its file', async ({ app, server }) => {
  const member = await createMember(server);
  await member.call(careerApi.updateProfile, {
    body: { photoUrl: await uploadFile(member, await createImage()) },
  });
  await app.open('/profile', member);
  await app.pressButton('Remove photo');
  await app.pressButton('Save');
  await expect.poll(() => countMediaFiles(server)).toBe(0);
});
