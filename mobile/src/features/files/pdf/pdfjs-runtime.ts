import type * as PdfLibrary from 'pdfjs-dist';
import type * as PdfViewerLibrary from 'pdfjs-dist/web/pdf_viewer.mjs';
import pack from './pdfjs.generated.json';

// This module runs inside the WebView.

declare global {
  var pdfjsLib: typeof PdfLibrary;
  var pdfjsViewer: typeof PdfViewerLibrary;
}

export const PDF_STYLESHEET = pack.stylesheet;

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

function readAsset(name: string): Uint8Array {
  const base64 = (pack.assets as Record<string, string>)[name];
  if (!base64) throw new Error(`pdf.js asset "${name}" is not packed`);
  return decodeBase64(base64);
}

class PackedCMapFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: boolean }> {
    return { cMapData: readAsset(`${name}.bcmap`), isCompressed: true };
  }
}

class PackedFileFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readAsset(filename);
  }
}

function createScriptUrl(source: string): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

function runScript(source: string): Promise<unknown> {
  return new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: createScriptUrl(source), onload, onerror }),
    );
  });
}

async function startRuntime(): Promise<PdfLibrary.PDFWorker> {
  const port = new Worker(createScriptUrl(pack.worker));
  await runScript(pack.library);
  await runScript(pack.viewer);
  return pdfjsLib.PDFWorker.create({ port });
}

let runtime: Promise<PdfLibrary.PDFWorker> | undefined;

/** Loads pdf.js while `bytes` are still arriving. No request leaves the page. */
export async function loadPdfDocument(bytes: Promise<Uint8Array>): Promise<PdfLibrary.PDFDocumentProxy> {
  runtime ??= startRuntime();
  const [worker, data] = await Promise.all([runtime, bytes]);
  return pdfjsLib.getDocument({
    data,
    worker,
    isEvalSupported: false,
    useWorkerFetch: false,
    CMapReaderFactory: PackedCMapFactory,
    StandardFontDataFactory: PackedFileFactory,
    WasmFactory: PackedFileFactory,
  }).promise;
}
