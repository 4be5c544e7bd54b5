// The entry module of a worker process. Loading pdf.js replaces JSON and array functions with slow polyfills.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  getDocument,
  type PDFDocumentProxy,
  type PDFPageProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { serveTasks } from '../../import/worker-process';

const UNREADABLE_PDF_ERRORS = ['PasswordException', 'InvalidPDFException', 'UnknownErrorException'];
const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
// The reader's Find also joins a word that is hyphenated across two lines.
const LINE_END_HYPHEN = /(?<=\p{Ll})-\n(?=\p{Ll})/gu;
// A glyph without a Unicode mapping can yield NUL or a lone surrogate, which PostgreSQL refuses.
const UNSTORABLE_CHARACTER = /[\p{Cc}\p{Cs}]/gu;

function ignoreUnreadablePdf(error: Error): null {
  if (UNREADABLE_PDF_ERRORS.includes(error.name)) return null;
  throw error;
}

/** Loads only the byte ranges that `read` needs. Returns null for an encrypted or damaged PDF. */
function readPdf<Result>(
  path: string,
  read: (pdfDocument: PDFDocumentProxy) => Result | Promise<Result>,
): Promise<Result | null> {
  const loadingTask = getDocument({
    url: pathToFileURL(path),
    // Text in a standard CJK font cannot be decoded without the character maps.
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    disableAutoFetch: true,
    disableStream: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  return loadingTask.promise
    .then(read)
    .catch(ignoreUnreadablePdf)
    .finally(() => loadingTask.destroy());
}

async function readPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  page.cleanup();
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  return text.replace(LINE_END_HYPHEN, '').replace(UNSTORABLE_CHARACTER, ' ');
}

async function readPageTexts(pdfDocument: PDFDocumentProxy): Promise<string[]> {
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
    const text = await pdfDocument.getPage(pageNumber).then(readPageText).catch(ignoreUnreadablePdf);
    pageTexts.push(text ?? '');
  }
  return pageTexts;
}

const tasks = {
  countPages: (path: string) => readPdf(path, ({ numPages }) => numPages),
  extractPageTexts: (path: string) => readPdf(path, readPageTexts),
};
export type PdfTasks = typeof tasks;

serveTasks(tasks);
