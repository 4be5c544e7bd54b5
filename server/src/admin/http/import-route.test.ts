import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { adminApi, IMPORT_LIMITS } from '@sonbit/contract/admin';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createAdministrator, createOrganization, createPublisher } from '../../../test/accounts';
import { buildImportForm, sendImport } from '../../../test/admin-api';
import { getOutcome } from '../../../test/api-client';
import { countMediaFiles, createImage, createPdf } from '../../../test/files';
import { buildMaterial } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { materials } from '../../modules/catalog/tables';

const server = setUpTestServer();
let operator: Awaited<ReturnType<typeof createAdministrator>>;

beforeEach(async () => {
  operator = await createAdministrator(server, await createOrganization(server, { code: 'clinic' }));
});

function buildContent(values = {}) {
  return { materials: [buildMaterial('lesson', { audience: 'clinic', ...values })] };
}

it('imports a deck whose pictures were sent without their directory, and keeps only the pictures', async () => {
  const response = await sendImport(operator, buildContent({ cards: 'decks/cards.csv' }), {
    'cards.csv': 'title,text,picture\nSoap,Wash.,사진/비누.png',
    ['비누.png'.normalize('NFD')]: await createImage(),
  });
  expect(response.json()).toMatchObject({ dryRun: false, counts: { materials: { added: 1 } } });
  expect(await countMediaFiles(server)).toBe(1);
});

it('writes nothing on a dry run', async () => {
  const response = await sendImport(operator, buildContent(), {}, { dryRun: true });
  expect(response.json()).toMatchObject({ dryRun: true, counts: { materials: { added: 1 } } });
  expect(await server.context.db.$count(materials)).toBe(0);
});

it('refuses a misspelled dryRun', async () => {
  expect(getOutcome(await sendImport(operator, buildContent(), {}, { dryrun: true }))).toBe(
    '400 invalid_request',
  );
});

it('does not read a file that is on the server but was not sent', async () => {
  const file = join(server.directory, 'guide.pdf');
  await writeFile(file, await createPdf());
  expect((await sendImport(operator, buildContent({ type: 'document', file }))).json()).toMatchObject({
    code: 'invalid_import',
    errors: [expect.stringContaining('File not found')],
  });
});

it.each([
  ['cards.csv', { cards: 'cards.csv' }],
  ['cards.xlsx', { cards: 'cards.xlsx' }],
  ['guide.pdf', { type: 'document', file: 'guide.pdf' }],
])('names an unusable %s without a server path, and removes it', async (name, values) => {
  const response = await sendImport(operator, buildContent(values), { [name]: 'title\n"unclosed' });
  expect(response.json().errors[0]).toContain(name);
  expect(response.body).not.toContain(server.directory);
  expect(await countMediaFiles(server)).toBe(0);
});

it('refuses an organization’s content from a publisher', async () => {
  expect((await sendImport(await createPublisher(server), buildContent())).json().errors).toEqual([
    expect.stringContaining('Unknown organization "clinic"'),
  ]);
});

it('answers 507 when MEDIA_DIR is not writable', async () => {
  await writeFile(server.context.settings.MEDIA_DIR, '');
  expect(getOutcome(await sendImport(operator, buildContent()))).toBe('507 storage_unavailable');
});

it('describes the form in the OpenAPI document', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(paths['/admin/imports'].post.requestBody.content['multipart/form-data'].schema).toMatchObject({
    required: ['import'],
    properties: { files: { type: 'array', items: { format: 'binary' } } },
  });
});

describe('a form', () => {
  it.each([
    ['no YAML file', (form) => form.delete('import'), '400 invalid_import_form'],
    [
      'two YAML files',
      (form) => form.append('import', new Blob([]), 'other.yaml'),
      '400 invalid_import_form',
    ],
    ['dryRun as a field', (form) => form.append('dryRun', 'true'), '400 invalid_import_form'],
    [
      'an unknown file field',
      (form) => form.append('file', new Blob([]), 'b.csv'),
      '400 invalid_import_form',
    ],
    ['a repeated name', (form) => form.append('files', new Blob([]), 'a.csv'), '400 duplicate_file_name'],
    ['an empty file input', (form) => form.append('files', new File([], '')), '200'],
  ])('with %s', async (_, changeForm, expectedOutcome) => {
    const body = buildImportForm(buildContent(), { 'a.csv': '' });
    changeForm(body);
    expect(getOutcome(await operator.send(adminApi.runImport, { body }))).toBe(expectedOutcome);
  });

  it('is required', async () => {
    expect(getOutcome(await operator.send(adminApi.runImport, { body: {} }))).toBe('400 invalid_import_form');
  });

  it('with too many files is refused, and leaves none behind', async () => {
    const entries = Array.from({ length: IMPORT_LIMITS.fileCount + 1 }, (_, index) => [`${index}.csv`, '']);
    const response = await sendImport(operator, buildContent(), Object.fromEntries(entries));
    expect([getOutcome(response), await countMediaFiles(server)]).toEqual(['413 import_too_large', 0]);
  });
});

describe('over a real connection', () => {
  let url: string;
  beforeAll(async () => {
    url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  });

  function startUpload(headers = {}) {
    const upload = request(`${url}/admin/imports`, {
      method: 'POST',
      headers: { ...operator.headers, 'content-type': 'multipart/form-data; boundary=part', ...headers },
    });
    // Destroying an unanswered request raises "socket hang up".
    upload.on('error', () => undefined);
    upload.write('--part\r\nContent-Disposition: form-data; name="import"; filename="a.yaml"\r\n\r\nstaff:');
    return upload;
  }

  it('refuses an oversized body before it arrives', async () => {
    const upload = startUpload({ 'content-length': IMPORT_LIMITS.megabytes * 1024 ** 2 + 1 });
    const { statusCode } = await new Promise((resolve) => upload.on('response', resolve));
    upload.destroy();
    expect(statusCode).toBe(413);
  });

  it('removes the files of an aborted upload', async () => {
    const upload = startUpload();
    await expect.poll(() => countMediaFiles(server), { timeout: 10_000 }).toBe(1);
    upload.destroy();
    await expect.poll(() => countMediaFiles(server), { timeout: 10_000 }).toBe(0);
  });
});
