import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs';
import { FIXED_COLORS } from '@/theme/palettes';
import type { FindRequest, FindResult, OutlineEntry, PageChange } from '../bridge-messages';
import { createFinder } from './pdf-finder';
import { readOutline } from './pdf-outline';
import { createZoomController } from './zoom-controller';

const COMMENT_ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20"><path d="M2 2h16v12H9l-4 4v-4H2z" fill="${FIXED_COLORS.brandAccent}" stroke="${FIXED_COLORS.print}" stroke-linejoin="round"/></svg>`;
// pdf.js appends an icon's file name to this path, where it becomes an ignored fragment.
const COMMENT_ICON_PATH = `data:image/svg+xml,${encodeURIComponent(COMMENT_ICON)}#`;

// Without an `l10n`, the viewer parses all of its messages before the first page. It calls only these methods.
const DEFERRED_L10N = { pause: (): void => undefined, resume: (): void => undefined } as PDFViewer['l10n'];

export interface PdfListeners {
  onPageChange(change: PageChange): void;
  onZoomChange(zoom: number): void;
  onOutlineLoad(outline: OutlineEntry[]): void;
  onFindResult(result: FindResult): void;
}

export interface PdfController {
  showPage(pageIndex: number): void;
  setZoom(zoom: number): void;
  findText(request: FindRequest): void;
  dispose(): void;
}

/** Shows a document in pdf.js's viewer, which draws only nearby pages and adds a selectable text layer. */
export function createPdfController(
  container: HTMLDivElement,
  pdfDocument: PDFDocumentProxy,
  getListeners: () => PdfListeners,
): PdfController {
  const abortController = new AbortController();
  const { signal } = abortController;
  const pageCount = pdfDocument.numPages;
  const eventBus = new pdfjsViewer.EventBus();
  const linkService = new pdfjsViewer.PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  // An external link would navigate the WebView away from the viewer.
  linkService.externalLinkEnabled = false;
  const finder = createFinder(container, linkService, (result) => getListeners().onFindResult(result));
  const viewerOptions = {
    container,
    eventBus,
    linkService,
    findController: finder.findController,
    l10n: DEFERRED_L10N,
    removePageBorders: true,
    enableAutoLinking: false,
    imageResourcesPath: COMMENT_ICON_PATH,
    annotationMode: pdfjsLib.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjsLib.AnnotationEditorType.DISABLE,
    abortSignal: signal,
  };
  const viewer = new pdfjsViewer.PDFViewer(viewerOptions);
  const zoomController = createZoomController(viewer, signal, (zoom) => getListeners().onZoomChange(zoom));
  let isHandlingScroll = false;
  let reportedPageIndex = -1;
  // Cached, because reading it while a page is being drawn forces a layout.
  let containerHeight = 0;

  function reportPage(): void {
    const pageIndex = viewer.currentPageNumber - 1;
    if (pageIndex === reportedPageIndex) return;
    reportedPageIndex = pageIndex;
    getListeners().onPageChange({ pageIndex, pageCount, jumped: !isHandlingScroll });
  }

  /** A jump sets the current page before it scrolls, so a page that changes here was scrolled to. */
  function handleScroll(): void {
    isHandlingScroll = true;
    viewer.update();
    isHandlingScroll = false;
  }

  /** Lets the last page scroll to the top. Otherwise the short pages at the end could never be the current one. */
  function padLastPage(): void {
    const paddingBottom = containerHeight - viewer.getPageView(pageCount - 1).height;
    (viewer.viewer as HTMLElement).style.paddingBottom = `${Math.max(paddingBottom, 0)}px`;
  }

  function fitToContainer(): void {
    if (container.clientWidth === 0) return;
    containerHeight = container.clientHeight;
    zoomController.fitToWidth();
    padLastPage();
  }

  /** Loads what the first page does not need, once that page and its text are on screen. */
  async function handleFirstPageDrawn(): Promise<void> {
    await new Promise(requestAnimationFrame);
    // A document with a damaged outline is still readable.
    getListeners().onOutlineLoad(await readOutline(pdfDocument).catch(() => []));
    await new pdfjsViewer.GenericL10n(undefined).translate(container);
  }

  const resizeObserver = new ResizeObserver(fitToContainer);
  const pagesReady = new Promise((resolve) => eventBus.on('pagesinit', resolve));
  function runWhenReady(action: () => void): void {
    void pagesReady.then(() => {
      if (!signal.aborted) action();
    });
  }

  runWhenReady(() => {
    fitToContainer();
    resizeObserver.observe(container, { box: 'border-box' });
    container.addEventListener('scroll', handleScroll, { signal });
    eventBus.on('pagechanging', reportPage);
    eventBus.on('scalechanging', padLastPage);
    // A page has the size of the first one until it has been loaded.
    eventBus.on('pagerender', padLastPage);
  });
  eventBus.on('textlayerrendered', handleFirstPageDrawn, { once: true });
  linkService.setViewer(viewer);
  linkService.setDocument(pdfDocument);
  viewer.setDocument(pdfDocument);

  return {
    showPage: (pageIndex) =>
      runWhenReady(() => {
        viewer.currentPageNumber = Math.min(pageIndex + 1, pageCount);
        reportPage();
      }),
    setZoom: (zoom) => runWhenReady(() => zoomController.setZoom(zoom)),
    findText: (request) => runWhenReady(() => finder.findText(request)),
    dispose() {
      abortController.abort();
      resizeObserver.disconnect();
      // Null cancels rendering and removes the viewer's listeners. The published type omits it.
      viewer.setDocument(null as never);
    },
  };
}
