import type { PDFDocumentProxy } from 'pdfjs-dist';
import { clampZoom, MIN_ZOOM } from '@/lib/zoom';

// This module runs inside the WebView.

// Pages are scaled with CSS during a pinch, and redrawn once it pauses.
const PINCH_REDRAW_DELAY_MS = 300;
const SCROLL_END_TOLERANCE_PX = 12;

export interface PdfController {
  showPage(pageIndex: number): void;
  setZoom(zoom: number): void;
}

interface PdfControllerOptions {
  container: HTMLDivElement;
  pdfDocument: PDFDocumentProxy;
  initialPageIndex: number;
  signal: AbortSignal;
  onPageChange(pageIndex: number, pageCount: number): void;
  onZoomChange(zoom: number): void;
}

/** Shows a document in pdf.js's viewer, which draws only nearby pages and adds a selectable text layer. */
export async function createPdfController({
  container,
  pdfDocument,
  initialPageIndex,
  signal,
  onPageChange,
  onZoomChange,
}: PdfControllerOptions): Promise<PdfController> {
  const eventBus = new pdfjsViewer.EventBus();
  const linkService = new pdfjsViewer.PDFLinkService({ eventBus });
  // An external link would navigate the WebView away from the viewer.
  linkService.externalLinkEnabled = false;
  const viewerOptions = {
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    annotationMode: pdfjsLib.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjsLib.AnnotationEditorType.DISABLE,
    abortSignal: signal,
  };
  const viewer = new pdfjsViewer.PDFViewer(viewerOptions);
  const pageCount = pdfDocument.numPages;
  let zoom = MIN_ZOOM;
  let fitWidthScale = 1;
  let fittedWidth = 0;
  let reportedPageIndex = -1;

  function applyZoom(nextZoom: number, options?: { origin: number[]; drawingDelay: number }): void {
    if (clampZoom(nextZoom) === zoom) return;
    zoom = clampZoom(nextZoom);
    if (zoom === MIN_ZOOM) viewer.currentScaleValue = 'page-width';
    else viewer.updateScale({ ...options, scaleFactor: (fitWidthScale * zoom) / viewer.currentScale });
  }

  function fitToWidth(): void {
    if (container.clientWidth === 0 || container.clientWidth === fittedWidth) return;
    fittedWidth = container.clientWidth;
    viewer.currentScaleValue = 'page-width';
    fitWidthScale = viewer.currentScale;
    if (zoom !== MIN_ZOOM) viewer.currentScale = fitWidthScale * zoom;
  }

  function showPage(pageIndex: number): void {
    viewer.currentPageNumber = Math.min(pageIndex + 1, pageCount);
  }

  function reportPage(): void {
    if (container.clientHeight === 0) return;
    // A short last page never becomes the most visible one, so the end of the scroll range counts as it.
    const isAtEnd =
      container.scrollTop + container.clientHeight >= container.scrollHeight - SCROLL_END_TOLERANCE_PX;
    const pageIndex = isAtEnd ? pageCount - 1 : viewer.currentPageNumber - 1;
    if (pageIndex !== reportedPageIndex) onPageChange(pageIndex, pageCount);
    reportedPageIndex = pageIndex;
  }

  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);
  // `pagesPromise` is raced only for its rejection, when the first page cannot be read.
  await Promise.race([new Promise((resolve) => eventBus.on('pagesinit', resolve)), viewer.pagesPromise]);
  fitToWidth();
  showPage(initialPageIndex);
  eventBus.on('updateviewarea', reportPage);
  viewer.update();

  const resizeObserver = new ResizeObserver(fitToWidth);
  resizeObserver.observe(container, { box: 'border-box' });
  signal.addEventListener('abort', () => resizeObserver.disconnect());
  const touchOptions = {
    container,
    signal,
    onPinching: (origin: number[], previousDistance: number, distance: number) =>
      applyZoom((zoom * distance) / previousDistance, { origin, drawingDelay: PINCH_REDRAW_DELAY_MS }),
    onPinchEnd: () => onZoomChange(zoom),
  };
  // The published types declare every callback of TouchManager as null.
  new pdfjsLib.TouchManager(touchOptions as never);

  return { showPage, setZoom: (nextZoom) => applyZoom(nextZoom) };
}
