import { pathToFileURL } from 'node:url';

const UNREADABLE_PDF_ERRORS = ['PasswordException', 'InvalidPDFException', 'UnknownErrorException'];

const { parse, stringify } = JSON;
const { push } = Array.prototype;

/** Loading pdf.js replaces these for the whole process, with polyfills that are many times slower. */
function restoreBuiltIns(): void {
  Object.assign(JSON, { parse, stringify });
  Object.assign(Array.prototype, { push });
}

/** Reads only the byte ranges that hold the page tree. Returns null for an encrypted or damaged PDF. */
export async function countPdfPages(path: string): Promise<number | null> {
  // Loaded on demand: only the import needs it, and it is large.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    url: pathToFileURL(path),
    disableAutoFetch: true,
    disableStream: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return (await loadingTask.promise).numPages;
  } catch (error) {
    if (UNREADABLE_PDF_ERRORS.includes((error as Error).name)) return null;
    throw error;
  } finally {
    restoreBuiltIns();
    await loadingTask.destroy();
  }
}
