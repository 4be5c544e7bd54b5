import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { ImportSource } from './section';

// YAML files and spreadsheets are parsed in memory.
const MAX_MEGABYTES = 20;

/** A file that cannot be used at all. The message gives the cause, without the file name. */
export class InputFileError extends Error {}

export function createFileSource(path: string, location: string = path): ImportSource {
  return {
    directory: dirname(path),
    describeLocation: ([column]) =>
      column === undefined ? location : `${location}, column ${String(column)}`,
  };
}

/** Returns the absolute path of an existing, readable file. */
export function locateFile(directory: string, path: string): string {
  // A name typed in NFC also matches a file copied from macOS, whose name is NFD. Windows uses backslashes.
  const absolutePath = [path, path.normalize('NFC'), path.normalize('NFD')]
    .map((variant) => resolve(directory, variant.replaceAll('\\', '/')))
    .find(existsSync);
  if (!absolutePath || !statSync(absolutePath).isFile()) throw new InputFileError('File not found');
  try {
    accessSync(absolutePath, constants.R_OK);
  } catch (cause) {
    throw new InputFileError('No permission to read the file', { cause });
  }
  return absolutePath;
}

export function readInputBytes(path: string): Promise<Buffer> {
  if (statSync(path).size > MAX_MEGABYTES * 1024 ** 2)
    throw new InputFileError(`The file may be at most ${MAX_MEGABYTES} MB`);
  return readFile(path);
}

/** `formatNames` is what the error tells the user to save a file in another encoding as. */
export async function readInputText(path: string, formatNames: string): Promise<string> {
  const bytes = await readInputBytes(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r+\n|\r/g, '\n');
  } catch (cause) {
    throw new InputFileError(`The text is not UTF-8. Save the file as ${formatNames}`, { cause });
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
