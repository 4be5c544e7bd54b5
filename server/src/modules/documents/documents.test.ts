import { randomUUID } from 'node:crypto';
import { documentsApi, MAX_DOCUMENT_COUNT } from '@sonbit/contract/documents';
import { expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { countMediaFiles, createPdfOfSize, getDownloadStatus, sendUpload } from '../../../test/files';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { uploadDocument } from '../../../test/work';
import { staffDocuments } from './tables';

const server = setUpTestServer();

async function buildBodyWithUpload(staff) {
  const upload = await sendUpload(staff, createPdfOfSize(2048));
  return { id: randomUUID(), title: 'Contract', fileUrl: upload.json().url };
}

it('lists a document with the type and size of its file', async () => {
  const staff = await createStaff(server);
  const body = await buildBodyWithUpload(staff);
  await staff.call(documentsApi.createDocument, { body });
  expect((await staff.call(documentsApi.listDocuments)).items).toMatchObject([
    { ...body, mime: 'application/pdf', sizeBytes: 2048, uploadedAt: server.clock.now().toISOString() },
  ]);
});

it('returns the first document when a create is retried', async () => {
  const staff = await createStaff(server);
  const body = await buildBodyWithUpload(staff);
  const document = await staff.call(documentsApi.createDocument, { body });
  expect(await staff.call(documentsApi.createDocument, { body })).toEqual(document);
});

it('pages from the newest document to the oldest', async () => {
  const staff = await createStaff(server);
  await uploadDocument(staff, 'Older');
  server.clock.advanceTime({ minutes: 1 });
  await uploadDocument(staff, 'Newer');
  const firstPage = await staff.call(documentsApi.listDocuments, { query: { limit: 1 } });
  const secondPage = await staff.call(documentsApi.listDocuments, {
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual(['Newer', 'Older']);
});

it('removes the bytes with the document', async () => {
  const staff = await createStaff(server);
  const { id, fileUrl } = await uploadDocument(staff);
  await staff.call(documentsApi.deleteDocument, { params: { id } });
  expect([await countMediaFiles(server), await getDownloadStatus(server, staff, fileUrl)]).toEqual([0, 404]);
});

it('refuses another account’s upload', async () => {
  const body = await buildBodyWithUpload(await createStaff(server));
  const otherStaff = await createStaff(server);
  expect((await otherStaff.send(documentsApi.createDocument, { body })).json().code).toBe('upload_not_found');
});

it('does not delete a colleague’s document', async () => {
  const staff = await createStaff(server);
  const colleague = await createStaff(server, { organization: staff.organization });
  const { id } = await uploadDocument(staff);
  expect(getOutcome(await colleague.send(documentsApi.deleteDocument, { params: { id } }))).toBe(
    '404 not_found',
  );
});

it('refuses a document past the limit, and names the limit', async () => {
  const staff = await createStaff(server);
  const { accountId, file } = await uploadDocument(staff);
  const row = { accountId, title: 'Copy', fileId: file.id, uploadedAt: server.clock.now() };
  await server.context.db.insert(staffDocuments).values(Array(MAX_DOCUMENT_COUNT - 1).fill(row));
  await expect(uploadDocument(staff)).rejects.toThrow('at most 500 documents');
});
