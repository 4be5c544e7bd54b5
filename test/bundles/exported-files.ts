import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const API_URL = 'https://api.example.com';
export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));
export const EXPORT_DIRECTORY = join(MOBILE_DIRECTORY, '.expo/test-export');

/** Exported file names hold a content hash, so a file is found by its extension. */
export function findExportedFile(subdirectory: string, extension: string): string {
  const directory = join(EXPORT_DIRECTORY, subdirectory);
  const [name, ...otherNames] = readdirSync(directory).filter((entry) => entry.endsWith(extension));
  if (!name || otherNames.length > 0)
    throw new Error(`Expected exactly one ${extension} file in ${directory}`);
  return join(directory, name);
}
