import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { expect, it, onTestFinished } from 'vitest';
import { createPdf } from '../../../test/files';
import { countPdfPages } from './pdf-pages';

// The polyfills patch this realm's `toString`, so that they pass for native code.
const isNative = runInNewContext('(fn) => Function.prototype.toString.call(fn).includes("[native code]")');

it('leaves the native JSON and array functions in place', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'sonbit-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'handout.pdf');
  await writeFile(path, await createPdf());

  await countPdfPages(path);

  expect([JSON.parse, JSON.stringify, Array.prototype.push].map(isNative)).toEqual([true, true, true]);
});
