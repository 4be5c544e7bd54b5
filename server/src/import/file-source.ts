import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

/** A file that cannot be used at all. The message gives the cause, without the file name. */
export class InputFileError extends Error {}

export interface InputFile {
  /** What messages call the file. It ends with the file's own name. */
  name: string;
  /** The absolute path of its bytes. */
  path: string;
  /** Set for a file from someone with a shell on the server, which is parsed without time or memory limits. */
  isTrusted?: boolean;
  /** Resolves the paths that this file names. */
  files: FileSource;
}

/** The files that an import may read. It reaches no file in any other way. */
export interface FileSource {
  /** Throws an `InputFileError` unless `reference` names a readable file. */
  locateFile(reference: string): InputFile;
}

/** Any file that the process can read, relative to `directory`. Only for an actor with a shell on the server. */
export function createDiskFileSource(directory: string): FileSource {
  return {
    locateFile(reference) {
      // A name typed in NFC also matches a file copied from macOS, whose name is NFD. Windows uses backslashes.
      const path = [reference, reference.normalize('NFC'), reference.normalize('NFD')]
        .map((variant) => resolve(directory, variant.replaceAll('\\', '/')))
        .find(existsSync);
      if (!path || !statSync(path).isFile()) throw new InputFileError('File not found');
      try {
        accessSync(path, constants.R_OK);
      } catch (cause) {
        throw new InputFileError('No permission to read the file', { cause });
      }
      return { name: path, path, isTrusted: true, files: createDiskFileSource(dirname(path)) };
    },
  };
}
