import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { transform } from 'esbuild';
import { parse } from 'postcss';
import type { PdfjsFileName } from '../src/features/files/pdf/pdfjs-files';

// Writes pdf.js into `public/` of the Expo project in the working directory. A phone build copies that directory
// into the app beside the WebView's page, which then loads only the files that a document needs.

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const OUTPUT_DIRECTORY = 'public/pdfjs';
const READER_SELECTOR =
  /^:root$|^\[data-main-rotation="\d+"\]$|pdfViewer|textLayer|annotationLayer|hidden(Canvas|Copy)Element/;
const EDITOR_SELECTOR = /Editor|editToolbar/;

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

/** Returns a JSON object of base64 contents by file name. */
async function packDirectory(directory: string, namePattern: RegExp): Promise<string> {
  const names = (await readdir(join(PDFJS_DIRECTORY, directory))).filter((name) => namePattern.test(name));
  const entries = names.map(async (name) => [
    name,
    await readFile(join(PDFJS_DIRECTORY, directory, name), 'base64'),
  ]);
  return JSON.stringify(Object.fromEntries(await Promise.all(entries)));
}

/** Keeps the rules for reading. Most of the stylesheet is for pdf.js's editors and dialogs. */
async function packStylesheet(path: string): Promise<string> {
  const root = parse((await readText(path)).replace(/url\("?images\/[^)]*\)/g, 'none'));
  root.walkRules((rule) => {
    if (!READER_SELECTOR.test(rule.selector) || EDITOR_SELECTOR.test(rule.selector)) rule.remove();
  });
  return (await transform(root.toString(), { loader: 'css', minify: true })).code;
}

const contentsByName: Record<PdfjsFileName, string> = {
  'library.js': await packScript('build/pdf.mjs'),
  'worker.js': await packScript('build/pdf.worker.mjs'),
  'legacy-library.js': await packScript('legacy/build/pdf.mjs'),
  'legacy-worker.js': await packScript('legacy/build/pdf.worker.mjs'),
  // The legacy viewer would repeat the legacy library's polyfills. It otherwise differs only in automatic links and
  // the default text matcher, and the reader uses neither.
  'viewer.js': await packScript('web/pdf_viewer.mjs'),
  'viewer.css': await packStylesheet('legacy/web/pdf_viewer.css'),
  'cmaps.json': await packDirectory('cmaps', /\.bcmap$/),
  'decoders.json': await packDirectory('wasm', /^(jbig2|openjpeg)\.wasm$/),
  'fonts.json': await packDirectory('standard_fonts', /\.(pfb|ttf)$/),
};
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, contents] of Object.entries(contentsByName))
  await writeFile(join(OUTPUT_DIRECTORY, name), contents);
