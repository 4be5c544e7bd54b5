import type { PDFDocumentProxy } from 'pdfjs-dist';
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { FIXED_COLORS } from '@/theme/palettes';
import type { SeekRequest } from '../../seek-request';
import type { FindRequest } from '../bridge-messages';
import { createPdfController, type PdfController, type PdfListeners } from './pdf-controller';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  touchAction: 'pan-x pan-y',
};

// Multiplying keeps the glyphs under an opaque highlight black. A comment's text is not scaled with its page.
const STYLE_OVERRIDES = `
  .pdfViewer .textLayer:has(.highlight) { mix-blend-mode: multiply; }
  .pdfViewer .textLayer .highlight {
    --highlight-bg-color: ${FIXED_COLORS.brandAccent};
    --highlight-selected-bg-color: ${FIXED_COLORS.selectedMatch};
  }
  .pdfViewer .annotationLayer .popupAnnotation { left: 5% !important; }
  .pdfViewer .annotationLayer .popup { --total-scale-factor: 1.6; color: ${FIXED_COLORS.print}; }`;

export interface PageScrollerProps extends PdfListeners {
  backgroundColor: string;
  zoom: number;
  seekRequest: SeekRequest;
  /** Its `query` is URI-encoded, like `encodedLabel`. */
  encodedFindRequest: FindRequest;
}

export function PageScroller(
  props: PageScrollerProps & { pdfDocument: PDFDocumentProxy; label: string },
): ReactNode {
  const { pdfDocument, label, backgroundColor, zoom, seekRequest } = props;
  const { query, sequence, isBackward } = props.encodedFindRequest;
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<PdfController>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const controller = createPdfController(containerRef.current, pdfDocument, () => getProps());
    controllerRef.current = controller;
    return controller.dispose;
  }, [pdfDocument]);
  useEffect(() => controllerRef.current?.setZoom(zoom), [zoom]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: the bridge recreates seekRequest, so only its sequence marks a new one
  useEffect(() => controllerRef.current?.showPage(seekRequest.position), [seekRequest.sequence]);
  useEffect(
    () => controllerRef.current?.findText({ query: decodeURIComponent(query), sequence, isBackward }),
    [query, sequence, isBackward],
  );

  return (
    <>
      <style>{STYLE_OVERRIDES}</style>
      <div
        ref={containerRef}
        role="document"
        aria-label={label}
        // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll the pages
        tabIndex={0}
        style={{ ...CONTAINER_STYLE, backgroundColor }}
      >
        <div className="pdfViewer" />
      </div>
    </>
  );
}
