'use dom';

import type { DOMProps } from 'expo/dom';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { SeekRequest } from '../seek-request';
import { createPdfController, type PdfController } from './pdf-controller';
import { decodeBase64, loadPdfDocument, PDF_STYLESHEET } from './pdfjs-runtime';

// The bridge copies each message as a string, so a whole PDF in one message could exhaust memory.
const CHUNK_BYTES = 768 * 1024;

export type PdfFailure = 'passwordProtected' | 'unreadable';

/** Function props cross the WebView bridge, so they are asynchronous and take only JSON values. */
interface PdfDocumentProps {
  dom?: DOMProps;
  /** URI-encoded, because react-native-webview pastes the initial props into a template literal unescaped. */
  encodedLabel: string;
  backgroundColor: string;
  sizeBytes: number;
  zoom: number;
  seekRequest: SeekRequest;
  readBase64(offset: number, length: number): Promise<string>;
  onPageChange(pageIndex: number, pageCount: number): Promise<void>;
  onZoomChange(zoom: number): Promise<void>;
  onFailure(failure: PdfFailure): Promise<void>;
}

async function readBytes({ sizeBytes, readBase64 }: PdfDocumentProps): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    bytes.set(decodeBase64(await readBase64(offset, Math.min(CHUNK_BYTES, sizeBytes - offset))), offset);
  }
  return bytes;
}

export default function PdfDocument(props: PdfDocumentProps): ReactNode {
  const { encodedLabel, backgroundColor, zoom, seekRequest } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [controller, setController] = useState<PdfController>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function openDocument(container: HTMLDivElement): Promise<void> {
      const pdfDocument = await loadPdfDocument(readBytes(getProps()));
      if (signal.aborted) return pdfDocument.destroy();
      signal.addEventListener('abort', () => pdfDocument.destroy());
      setController(
        await createPdfController({
          container,
          pdfDocument,
          signal,
          initialPageIndex: getProps().seekRequest.position,
          onPageChange: (pageIndex, pageCount) => getProps().onPageChange(pageIndex, pageCount),
          onZoomChange: (nextZoom) => getProps().onZoomChange(nextZoom),
        }),
      );
    }

    function reportFailure({ name }: Error): void {
      if (!signal.aborted)
        void getProps().onFailure(name === 'PasswordException' ? 'passwordProtected' : 'unreadable');
    }

    if (containerRef.current) openDocument(containerRef.current).catch(reportFailure);
    return () => abortController.abort();
  }, []);
  useEffect(() => controller?.setZoom(zoom), [controller, zoom]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: the bridge recreates seekRequest, so only its sequence marks a new one
  useEffect(() => controller?.showPage(seekRequest.position), [controller, seekRequest.sequence]);

  return (
    <>
      <style>{PDF_STYLESHEET}</style>
      <div
        ref={containerRef}
        role="document"
        aria-label={decodeURIComponent(encodedLabel)}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll the pages
        tabIndex={0}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'auto',
          touchAction: 'pan-x pan-y',
          backgroundColor,
        }}
      >
        <div className="pdfViewer" />
      </div>
    </>
  );
}
