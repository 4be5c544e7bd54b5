import { readdirSync, readFileSync } from 'node:fs';
import { extname } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { tryImport } from '../../test/admin';
import { createImage, createPdf, readTestVideo } from '../../test/files';
import { findCodeBlocks } from '../../test/markdown';
import { setUpTestServer } from '../../test/set-up-test-server';

const server = setUpTestServer();

const DOCS_DIRECTORY = new URL('../../../docs/', import.meta.url);
const MEDIA_FACTORIES = {
  '.pdf': createPdf,
  '.mp4': readTestVideo,
  '.vtt': () => 'WEBVTT\n\n00:01.000 --> 00:02.000\nWash',
  '.srt': () => '1\n00:00:01,000 --> 00:00:02,000\nWash',
  '.png': createImage,
  '.jpg': createImage,
};

function findFileNames(texts, extensions) {
  const names = new Set(texts.join('\n').match(/[\p{L}\d_-]+\.\w+/gu));
  return [...names].filter((name) => extensions.includes(extname(name)));
}

/** The Nth CSV block of a page is the content of the Nth spreadsheet that its examples name. */
async function createNamedFiles({ examples, csvBlocks }) {
  const files = {};
  for (const name of findFileNames([...examples, ...csvBlocks], Object.keys(MEDIA_FACTORIES))) {
    files[name] = await MEDIA_FACTORIES[extname(name)]();
  }
  for (const [index, name] of findFileNames(examples, ['.csv', '.xlsx']).entries()) {
    const csv = csvBlocks[index];
    files[name] = extname(name) === '.csv' ? csv : await writeExcelFile(Papa.parse(csv).data).toBuffer();
  }
  return files;
}

const pages = readdirSync(DOCS_DIRECTORY, { recursive: true })
  .filter((path) => extname(path) === '.md')
  .map((path) => {
    const markdown = readFileSync(new URL(path, DOCS_DIRECTORY), 'utf8');
    return { path, examples: findCodeBlocks(markdown, 'yaml'), csvBlocks: findCodeBlocks(markdown, 'csv') };
  })
  .filter(({ examples }) => examples.length > 0);

describe.each(pages)('$path', (page) => {
  it('has examples that import in order, with no warning', async () => {
    const files = await createNamedFiles(page);
    for (const example of page.examples) {
      expect(await tryImport(server, example, files)).toMatchObject({ exitCode: 0, stderr: '' });
    }
  });

  it('has examples that change nothing on a second run', async () => {
    const files = await createNamedFiles(page);
    for (const example of page.examples) {
      await tryImport(server, example, files);
      expect((await tryImport(server, example)).stdout).toMatch(
        /^(.+: 0 added, 0 changed, \d+ unchanged\n)+$/,
      );
    }
  });
});
