import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { transform } from 'esbuild';

// Packs pdf.js into one JSON module, because a DOM component can neither `import()` nor fetch local assets.

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const OUTPUT_FILE = new URL('../src/features/files/pdf/pdfjs.generated.json', import.meta.url);

function readText(path: string): Promise<string> {
  return readFile(join(PDFJS_DIRECTORY, path), 'utf8');
}

/** Converts to a classic script: a page with a file:// origin cannot start a module worker. */
async function packScript(path: string): Promise<string> {
  const { code } = await transform(await readText(path), {
    format: 'iife',
    minify: true,
    target: 'safari16.4',
    define: { 'import.meta.url': 'self.location.href' },
  });
  return code;
}

/** Returns base64 contents by file name. */
async function packDirectory(directory: string, namePattern: RegExp): Promise<Record<string, string>> {
  const names = (await readdir(join(PDFJS_DIRECTORY, directory))).filter((name) => namePattern.test(name));
  const entries = names.map(async (name) => [
    name,
    await readFile(join(PDFJS_DIRECTORY, directory, name), 'base64'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const stylesheet = (await readText('legacy/web/pdf_viewer.css')).replace(/url\("?images\/[^)]*\)/g, 'none');
const pack = {
  library: await packScript('legacy/build/pdf.mjs'),
  worker: await packScript('legacy/build/pdf.worker.mjs'),
  viewer: await packScript('legacy/web/pdf_viewer.mjs'),
  stylesheet: (await transform(stylesheet, { loader: 'css', minify: true })).code,
  assets: {
    ...(await packDirectory('cmaps', /\.bcmap$/)),
    ...(await packDirectory('wasm', /\.wasm$/)),
    // System fonts replace the other standard fonts.
    ...(await packDirectory('standard_fonts', /Symbol|Dingbats/)),
  },
};
const json = JSON.stringify(pack);
// An unchanged file is not rewritten, because another build may be reading it.
const isCurrent = existsSync(OUTPUT_FILE) && (await readFile(OUTPUT_FILE, 'utf8')) === json;
if (!isCurrent) await writeFile(OUTPUT_FILE, json);
