import { readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const API_URL = 'https://api.example.com';
export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../mobile', import.meta.url));
export const EXPORT_DIRECTORY = join(MOBILE_DIRECTORY, '.expo/test-export');
/** Where `npm run build` writes the minified export. */
export const RELEASE_EXPORT_DIRECTORY = join(MOBILE_DIRECTORY, 'dist');

/** Exported file names hold a content hash, so a file is found by its extension. */
export function findExportedFile(
  subdirectory: string,
  extension: string,
  exportDirectory = EXPORT_DIRECTORY,
): string {
  const directory = join(exportDirectory, subdirectory);
  const [name, ...otherNames] = readdirSync(directory).filter((entry) => entry.endsWith(extension));
  if (!name || otherNames.length > 0)
    throw new Error(`Expected exactly one ${extension} file in ${directory}`);
  return join(directory, name);
}

/** A native build puts `public/` beside the WebView's page. `expo export` puts it one level up. */
export function copyPdfjsBesidePage(exportDirectory: string): Promise<void> {
  return cp(join(exportDirectory, 'pdfjs'), join(exportDirectory, 'www.bundle/pdfjs'), { recursive: true });
}

export function getWebViewUrl(exportDirectory: string): string {
  return pathToFileURL(findExportedFile('www.bundle', '.html', exportDirectory)).href;
}
