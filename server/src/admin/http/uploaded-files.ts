import { posix } from 'node:path';
import { type FileSource, type InputFile, InputFileError } from '../../import/file-source';

/** Where the bytes of each uploaded file are, by its normalized name. */
export type UploadedFiles = Map<string, string>;

/** Windows sends backslashes, and macOS sends Korean names in NFD. */
export function normalizeUploadName(name: string): string {
  return posix.normalize(name.normalize('NFC').replaceAll('\\', '/'));
}

/** Clients send `img/a.png` as `a.png` unless told otherwise, and a browser adds the picked directory's name. */
function differOnlyInLeadingDirectories(left: string, right: string): boolean {
  return left.endsWith(`/${right}`) || right.endsWith(`/${left}`);
}

function findStoredPath(uploadedFiles: UploadedFiles, name: string): string {
  const exactPath = uploadedFiles.get(name);
  if (exactPath) return exactPath;
  const [match, otherMatch] = [...uploadedFiles].filter(([uploadName]) =>
    differOnlyInLeadingDirectories(uploadName, name),
  );
  if (!match) throw new InputFileError('File not found. Send it in the field "files"');
  if (otherMatch) throw new InputFileError('Several files match. Send each with its path as its file name');
  const [, storedPath] = match;
  return storedPath;
}

/** Resolves references among `uploadedFiles` only. A name is never used as a path on the server. */
export function createUploadedFileSource(uploadedFiles: UploadedFiles): FileSource {
  const namesByStoredPath = new Map<string, string>();

  function locateFile(name: string): InputFile {
    const path = findStoredPath(uploadedFiles, name);
    // Otherwise one `a.png` would silently stand for both `front/a.png` and `back/a.png`.
    const earlierName = namesByStoredPath.get(path) ?? name;
    if (earlierName !== name)
      throw new InputFileError(
        `The same uploaded file matches ${earlierName}. Send each with its path as its file name`,
      );
    namesByStoredPath.set(path, name);
    return { name, path, files: createSource(posix.dirname(name)) };
  }

  function createSource(directory: string): FileSource {
    return { locateFile: (reference) => locateFile(posix.join(directory, normalizeUploadName(reference))) };
  }

  return createSource('');
}
