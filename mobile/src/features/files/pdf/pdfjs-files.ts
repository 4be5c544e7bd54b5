/** The files that `scripts/pack-pdfjs.mts` writes to `public/pdfjs/`. */
export const PDFJS_FILE_NAMES = [
  'library.js',
  'worker.js',
  'legacy-library.js',
  'legacy-worker.js',
  'viewer.js',
  'viewer.css',
  'cmaps.json',
  'decoders.json',
  'fonts.json',
] as const;
export type PdfjsFileName = (typeof PDFJS_FILE_NAMES)[number];
