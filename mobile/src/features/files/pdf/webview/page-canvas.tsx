import type { PDFDocumentProxy } from 'pdfjs-dist';
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfFailure } from '../bridge-messages';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};
const CANVAS_LONG_SIDE_PX = 1200;

export interface PagePreviewProps {
  pageIndex: number;
  onPageRender(pageIndex: number): void;
}

interface PageCanvasProps extends PagePreviewProps {
  pdfDocument: PDFDocumentProxy;
  label: string;
  onFailure(failure: PdfFailure): void;
}

/** Draws one page once, scaled to fit. */
export function PageCanvas({
  pdfDocument,
  label,
  pageIndex,
  onPageRender,
  onFailure,
}: PageCanvasProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  const drawPage = useEffectEvent(async (canvas: HTMLCanvasElement) => {
    try {
      const page = await pdfDocument.getPage(Math.min(pageIndex + 1, pdfDocument.numPages));
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: CANVAS_LONG_SIDE_PX / Math.max(width, height) });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      // A canvas that was replaced can finish after the one that replaced it.
      if (canvas.isConnected) onPageRender(pageIndex);
    } catch {
      onFailure('unreadable');
    }
  });
  useEffect(() => {
    if (canvasRef.current) void drawPage(canvasRef.current);
  }, []);

  return (
    <div role="img" aria-label={label}>
      <canvas ref={canvasRef} style={CANVAS_STYLE} />
    </div>
  );
}
