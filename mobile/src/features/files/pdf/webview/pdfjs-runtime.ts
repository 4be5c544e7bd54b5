import type * as PdfLibrary from 'pdfjs-dist';
import type * as PdfViewerLibrary from 'pdfjs-dist/web/pdf_viewer.mjs';
import type { PdfjsFileName } from '../pdfjs-files';

declare global {
  var pdfjsLib: typeof PdfLibrary;
  var pdfjsViewer: typeof PdfViewerLibrary;
}

// The newest feature that pdf.js needs. The legacy build's polyfills take longer to load than pdf.js itself.
const BUILD_PREFIX = 'getOrInsertComputed' in Map.prototype ? '' : 'legacy-';

export interface RuntimeOptions {
  /** See `Device.pdfjsUrls`. */
  pdfjsUrls?: Record<string, string>;
  /** Whether a font that the document names without embedding it may be one of the system's. */
  usesSystemFonts: boolean;
}

function getFileUrl(name: PdfjsFileName, { pdfjsUrls }: RuntimeOptions): string {
  return pdfjsUrls?.[name] ?? `${process.env.EXPO_BASE_URL || '/'}pdfjs/${name}`;
}

/** Uses XMLHttpRequest, because `fetch` refuses the file:// URLs of a release build. */
function readFile(url: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Reading ${url} failed`));
    request.send();
  });
}

function appendToHead(element: HTMLElement): Promise<unknown> {
  return new Promise((resolve, reject) => {
    element.onload = resolve;
    element.onerror = () => reject(new Error(`Loading ${element.outerHTML} failed`));
    document.head.append(element);
  });
}

let libraryLoad: Promise<unknown> | undefined;

function loadLibrary(options: RuntimeOptions): Promise<unknown> {
  // `async: false` loads the scripts in parallel and runs them in order.
  const createScript = (name: PdfjsFileName): HTMLElement =>
    Object.assign(document.createElement('script'), { src: getFileUrl(name, options), async: false });
  const createStylesheet = (name: PdfjsFileName): HTMLElement =>
    Object.assign(document.createElement('link'), { rel: 'stylesheet', href: getFileUrl(name, options) });
  libraryLoad ??= Promise.all(
    [
      createScript(`${BUILD_PREFIX}library.js`),
      createScript('viewer.js'),
      createStylesheet('viewer.css'),
    ].map(appendToHead),
  ).catch((error: unknown) => {
    libraryLoad = undefined;
    throw error;
  });
  return libraryLoad;
}

/**
 * `signal` terminates the worker, which leaves its pending requests unsettled. Destroying the document would
 * reject them, and pdf.js's viewer logs each such rejection as an error.
 */
async function startWorker(options: RuntimeOptions, signal: AbortSignal): Promise<Worker> {
  const source = await readFile(getFileUrl(`${BUILD_PREFIX}worker.js`, options));
  signal.throwIfAborted();
  // A page with a file:// origin can start a worker only from a blob.
  const url = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  const worker = new Worker(url);
  signal.addEventListener('abort', () => {
    worker.terminate();
    URL.revokeObjectURL(url);
  });
  return worker;
}

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Returns a reader of the entries of a JSON pack, which is loaded on the first read. */
function createPackReader(url: string): (entryName: string) => Promise<Uint8Array> {
  let entries: Promise<Record<string, string>> | undefined;
  return async (entryName) => {
    entries ??= readFile(url).then(async (blob) => JSON.parse(await blob.text()));
    const base64 = (await entries)[entryName];
    if (!base64) throw new Error(`${url} has no entry "${entryName}"`);
    return decodeBase64(base64);
  };
}

function createCMapFactory(packUrl: string): object {
  const readEntry = createPackReader(packUrl);
  return class {
    async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
      return { cMapData: await readEntry(`${name}.bcmap`), isCompressed: true };
    }
  };
}

function createFileFactory(packUrl: string): object {
  const readEntry = createPackReader(packUrl);
  return class {
    fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return readEntry(filename);
    }
  };
}

/** Loads pdf.js. Its worker, and so any document that it opens, is usable until `signal` aborts. */
export async function startRuntime(
  options: RuntimeOptions,
  signal: AbortSignal,
): Promise<PdfLibrary.PDFWorker> {
  // The worker starts first, so that it compiles on its own thread while the library runs on this one.
  const port = await startWorker(options, signal);
  await loadLibrary(options);
  return pdfjsLib.PDFWorker.create({ port });
}

export function loadPdfDocument(
  data: Uint8Array,
  worker: PdfLibrary.PDFWorker,
  options: RuntimeOptions,
): Promise<PdfLibrary.PDFDocumentProxy> {
  return pdfjsLib.getDocument({
    data,
    worker,
    // Without this, the viewer loads every page as soon as it has drawn the first.
    disableAutoFetch: true,
    isEvalSupported: false,
    useSystemFonts: options.usesSystemFonts,
    useWorkerFetch: false,
    CMapReaderFactory: createCMapFactory(getFileUrl('cmaps.json', options)),
    StandardFontDataFactory: createFileFactory(getFileUrl('fonts.json', options)),
    WasmFactory: createFileFactory(getFileUrl('decoders.json', options)),
  }).promise;
}
