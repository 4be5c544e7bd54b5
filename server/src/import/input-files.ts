import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { type FileSource, InputFileError } from './file-source';
import type { ImportSource } from './section';

// YAML files and spreadsheets are parsed in memory.
const MAX_MEGABYTES = 20;

/** Returns the source of the values at `location`, which is a file, a line or a spreadsheet row. */
export function createImportSource(files: FileSource, location: string): ImportSource {
  return {
    files,
    describeLocation: ([column]) =>
      column === undefined ? location : `${location}, column ${String(column)}`,
  };
}

export function readInputBytes(path: string): Promise<Buffer> {
  if (statSync(path).size > MAX_MEGABYTES * 1024 ** 2)
    throw new InputFileError(`The file may be at most ${MAX_MEGABYTES} MB`);
  return readFile(path);
}

/** `formatNames` is what the error tells the user to save a file in another encoding as. */
export async function readInputText(path: string, formatNames: string, encoding = 'UTF-8'): Promise<string> {
  const bytes = await readInputBytes(path);
  try {
    // Node 20's own decoder misreads CP949, even with `fatal`.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).replace(/\r\r?\n|\r/g, '\n');
  } catch (cause) {
    throw new InputFileError(`The text is not ${encoding}. Save the file as ${formatNames}`, { cause });
  }
}

/** Reports an `InputFileError` that `read` throws, and then returns `undefined`. */
export async function catchFileError<Result>(
  read: () => Promise<Result>,
  reportError: (message: string) => void,
): Promise<Result | undefined> {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof InputFileError)) throw error;
    reportError(error.message);
    return undefined;
  }
}
