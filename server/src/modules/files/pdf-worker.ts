// The entry module of a worker process. Loading pdf.js replaces JSON and array functions with slow polyfills.
import { pathToFileURL } from 'node:url';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { serveTasks } from '../../import/worker-process';

const UNREADABLE_PDF_ERRORS = ['PasswordException', 'InvalidPDFException', 'UnknownErrorException'];

/** Reads only the byte ranges that hold the page tree. */
async function countPages(path: string): Promise<number | null> {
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
    await loadingTask.destroy();
  }
}

const tasks = { countPages };
export type PdfTasks = typeof tasks;

serveTasks(tasks);
