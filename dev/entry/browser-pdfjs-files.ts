import { PDFJS_FILE_NAMES } from '@/features/files/pdf/pdfjs-files';

export const browserPdfjsUrls: Record<string, string> = {};

/** A phone holds pdf.js's files in the app. A browser must copy them to memory before it goes offline. */
export async function preloadPdfjsFiles(): Promise<void> {
  await Promise.all(
    PDFJS_FILE_NAMES.map(async (name) => {
      browserPdfjsUrls[name] ??= URL.createObjectURL(await (await fetch(`/pdfjs/${name}`)).blob());
    }),
  );
}
