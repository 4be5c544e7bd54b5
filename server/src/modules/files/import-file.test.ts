import { mkdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tryImport } from '../../../test/admin';
import { countMediaFiles, createImage, createPdf, readTestVideo } from '../../../test/files';
import { buildMaterial } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { materials } from '../catalog/tables';
import { files } from './tables';

const server = setUpTestServer();

const DOCUMENT = { type: 'document', file: 'guide.pdf' };
const VIDEO = { type: 'video', file: 'clip.mp4' };

const importMaterial = (values, importFiles = {}, options = []) =>
  tryImport(server, { materials: [buildMaterial('lesson', values)] }, importFiles, options);
const selectRows = (table) => server.context.db.select().from(table);

it('stores a file once when it is imported twice', async () => {
  await importMaterial(DOCUMENT, { 'guide.pdf': await createPdf() });
  expect((await importMaterial(DOCUMENT)).stdout).toBe('materials: 0 added, 0 changed, 1 unchanged\n');
  expect(await countMediaFiles(server)).toBe(1);
});

it('stores a file again when its bytes are missing from MEDIA_DIR', async () => {
  await importMaterial(DOCUMENT, { 'guide.pdf': await createPdf() });
  await rm(server.context.settings.MEDIA_DIR, { recursive: true });
  expect((await importMaterial(DOCUMENT)).stdout).toBe('materials: 0 added, 1 changed, 0 unchanged\n');
  expect(await countMediaFiles(server)).toBe(1);
});

it('replaces a file whose bytes changed under the same name', async () => {
  await importMaterial(DOCUMENT, { 'guide.pdf': await createPdf(1) });
  await importMaterial(DOCUMENT, { 'guide.pdf': await createPdf(3) });
  expect(await selectRows(materials)).toMatchObject([{ length: 3 }]);
});

it('finds a file whose name is decomposed on disk', async () => {
  await importMaterial(
    { ...DOCUMENT, file: '지침.pdf' },
    { ['지침.pdf'.normalize('NFD')]: await createPdf() },
  );
  expect(await selectRows(files)).toMatchObject([{ name: '지침.pdf' }]);
});

it('finds a file by a Windows path', async () => {
  await mkdir(join(server.directory, 'guides'));
  await importMaterial({ ...DOCUMENT, file: 'guides\\guide.pdf' }, { 'guides/guide.pdf': await createPdf() });
  expect(await selectRows(files)).toMatchObject([{ name: 'guide.pdf' }]);
});

it('warns about a password-protected PDF', async () => {
  expect(
    await importMaterial(DOCUMENT, { 'guide.pdf': await createPdf(1, { password: 'secret' }) }),
  ).toMatchObject({
    exitCode: 0,
    stderr: expect.stringContaining('guide.pdf: The PDF has a password or is damaged'),
  });
});

it('reads the format from the bytes', async () => {
  const { stderr } = await importMaterial(DOCUMENT, { 'guide.pdf': await createImage() });
  expect(stderr).toContain('materials[0].file: guide.pdf: The format must be PDF');
});

it('reports a damaged picture at its field', async () => {
  const cards = [{ title: 'Steps', text: 'Wash.', picture: 'steps.png' }];
  const { stderr } = await importMaterial({ cards }, { 'steps.png': (await createImage()).subarray(0, 70) });
  expect(stderr).toContain('materials[0].cards[0].picture: steps.png: ');
});

it('accepts an H.264 video', async () => {
  await importMaterial(VIDEO, { 'clip.mp4': await readTestVideo() });
  expect(await selectRows(files)).toMatchObject([{ mime: 'video/mp4' }]);
});

it('refuses a video whose track is declared as H.265', async () => {
  const video = await readTestVideo();
  video.write('hvc1', video.indexOf('avc1', video.indexOf('stsd')));
  expect((await importMaterial(VIDEO, { 'clip.mp4': video })).stderr).toContain(
    'clip.mp4: The video is H.265',
  );
});

it('refuses a video that was cut off before its index', async () => {
  const video = (await readTestVideo()).subarray(0, 60);
  expect((await importMaterial(VIDEO, { 'clip.mp4': video })).stderr).toMatch(
    /clip.mp4: The video is (damaged|empty)/,
  );
});

it.each([
  ['PDF', 50, DOCUMENT, createPdf],
  ['MP4', 1024, VIDEO, readTestVideo],
])('refuses a %s file over %i MB', async (format, megabytes, values, createBytes) => {
  const path = join(server.directory, values.file);
  await writeFile(path, await createBytes());
  await truncate(path, megabytes * 1024 ** 2 + 1);
  expect((await importMaterial(values)).stderr).toContain(`${format} files may be at most ${megabytes} MB`);
});

it('leaves no media after a dry run', async () => {
  const { exitCode } = await importMaterial(DOCUMENT, { 'guide.pdf': await createPdf() }, ['--dry-run']);
  expect([exitCode, await countMediaFiles(server)]).toEqual([0, 0]);
});

it('leaves no media after an error', async () => {
  const { exitCode } = await importMaterial(
    { ...VIDEO, subtitles: { en: 'missing.vtt' } },
    { 'clip.mp4': await readTestVideo() },
  );
  expect([exitCode, await countMediaFiles(server)]).toEqual([1, 0]);
});
