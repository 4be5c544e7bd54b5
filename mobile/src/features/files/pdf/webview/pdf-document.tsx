'use dom';

import type { DOMProps } from 'expo/dom';
import type { PDFDocumentProxy, PDFWorker } from 'pdfjs-dist';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { PdfFailure } from '../bridge-messages';
import { PageCanvas, type PagePreviewProps } from './page-canvas';
import { PageScroller, type PageScrollerProps } from './page-scroller';
import { decodeBase64, loadPdfDocument, type RuntimeOptions, startRuntime } from './pdfjs-runtime';

// The modules of this directory run inside the WebView.

// The bridge copies each message as a string, so a whole PDF in one message could exhaust memory.
const CHUNK_BYTES = 768 * 1024;

const FAILURES_BY_ERROR_NAME: Record<string, PdfFailure> = {
  PasswordException: 'passwordProtected',
  InvalidPDFException: 'unreadable',
  UnknownErrorException: 'unreadable',
};

/** A `preview` is one page that does not scroll. */
export type PdfModeProps =
  ({ mode: 'reader' } & PageScrollerProps) | ({ mode: 'preview' } & PagePreviewProps);

/** Function props cross the WebView bridge, so they are asynchronous and take only JSON values. */
interface PdfSourceProps extends RuntimeOptions {
  dom?: DOMProps;
  /** URI-encoded, because react-native-webview pastes the initial props into a template literal unescaped. */
  encodedLabel: string;
  /** Null while the file downloads, which the WebView and pdf.js use to start. */
  sizeBytes: number | null;
  readBase64(offset: number, length: number): Promise<string>;
  onFailure(failure: PdfFailure): void;
}

async function readBytes(sizeBytes: number, readBase64: PdfSourceProps['readBase64']): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    bytes.set(decodeBase64(await readBase64(offset, Math.min(CHUNK_BYTES, sizeBytes - offset))), offset);
  }
  return bytes;
}

export default function PdfDocument(props: PdfSourceProps & PdfModeProps): ReactNode {
  const [workerPromise, setWorkerPromise] = useState<Promise<PDFWorker>>();
  const [pdfDocument, setPdfDocument] = useState<PDFDocumentProxy>();

  const loadRuntime = useEffectEvent((signal: AbortSignal) => {
    const promise = startRuntime(props, signal);
    setWorkerPromise(promise);
    promise.catch(() => {
      if (!signal.aborted) props.onFailure('rendererFailed');
    });
  });
  useEffect(() => {
    const abortController = new AbortController();
    loadRuntime(abortController.signal);
    return () => abortController.abort();
  }, []);

  const openDocument = useEffectEvent(async (pendingWorker: Promise<PDFWorker>, sizeBytes: number) => {
    try {
      // The bytes cross the bridge while pdf.js loads.
      const [bytes, worker] = await Promise.all([readBytes(sizeBytes, props.readBase64), pendingWorker]);
      const loadedDocument = await loadPdfDocument(bytes, worker, props);
      // Rejects if the page tree is damaged.
      await loadedDocument.getPage(1);
      setPdfDocument(loadedDocument);
    } catch (error) {
      props.onFailure(FAILURES_BY_ERROR_NAME[(error as Error).name] ?? 'rendererFailed');
    }
  });
  useEffect(() => {
    if (workerPromise && props.sizeBytes !== null) void openDocument(workerPromise, props.sizeBytes);
  }, [workerPromise, props.sizeBytes]);

  if (!pdfDocument) return null;
  const label = decodeURIComponent(props.encodedLabel);
  return props.mode === 'reader' ? (
    <PageScroller {...props} pdfDocument={pdfDocument} label={label} />
  ) : (
    <PageCanvas key={props.pageIndex} {...props} pdfDocument={pdfDocument} label={label} />
  );
}
