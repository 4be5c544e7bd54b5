import type { PDFViewer } from 'pdfjs-dist/web/pdf_viewer.mjs';
import { clampZoom, MIN_ZOOM, toggleZoom } from '@/lib/zoom';

// Pages are scaled with CSS during a gesture, and redrawn once it pauses.
const REDRAW_DELAY_MS = 300;
const DOUBLE_TAP = { maxIntervalMs: 350, maxDistancePx: 32 };

interface ZoomController {
  setZoom(zoom: number): void;
  /** Makes the container's current width the zoom of 1. */
  fitToWidth(): void;
}

/** `dblclick` is not sent reliably for touches. A touch that scrolls ends in `pointercancel`, so it is no tap. */
function listenForDoubleTap(
  element: HTMLElement,
  signal: AbortSignal,
  onDoubleTap: (event: PointerEvent) => void,
): void {
  let previousTap: PointerEvent | undefined;
  function handlePointerUp(tap: PointerEvent): void {
    const isDoubleTap =
      previousTap !== undefined &&
      tap.isPrimary &&
      tap.timeStamp - previousTap.timeStamp < DOUBLE_TAP.maxIntervalMs &&
      Math.hypot(tap.clientX - previousTap.clientX, tap.clientY - previousTap.clientY) <
        DOUBLE_TAP.maxDistancePx;
    previousTap = tap.isPrimary && !isDoubleTap ? tap : undefined;
    if (isDoubleTap) onDoubleTap(tap);
  }
  element.addEventListener('pointerup', handlePointerUp, { signal });
}

/** Zooms `viewer` on a pinch or a double tap, and calls `onZoomChange` when the gesture ends. */
export function createZoomController(
  viewer: PDFViewer,
  signal: AbortSignal,
  onZoomChange: (zoom: number) => void,
): ZoomController {
  const { container } = viewer;
  let zoom = MIN_ZOOM;
  let fitWidthScale = 1;
  let fittedWidth = 0;

  /** `origin` is the point that stays in place. */
  function setZoom(nextZoom: number, origin = [container.clientWidth / 2, container.clientHeight / 2]): void {
    if (clampZoom(nextZoom) === zoom) return;
    zoom = clampZoom(nextZoom);
    const scaleFactor = (fitWidthScale * zoom) / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
    // `updateScale` rounds the scale, which could leave the page a few pixels too wide.
    if (zoom === MIN_ZOOM) viewer.currentScale = fitWidthScale;
  }

  function fitToWidth(): void {
    if (container.clientWidth === fittedWidth) return;
    fittedWidth = container.clientWidth;
    const pageNumber = viewer.currentPageNumber;
    viewer.currentScaleValue = 'page-width';
    fitWidthScale = viewer.currentScale;
    viewer.currentScale = fitWidthScale * zoom;
    // pdf.js keeps the top edge in place, which can be the end of the previous page.
    if (viewer.currentPageNumber !== pageNumber) viewer.currentPageNumber = pageNumber;
  }

  listenForDoubleTap(container, signal, ({ clientX, clientY }) => {
    const { left, top } = container.getBoundingClientRect();
    getSelection()?.removeAllRanges();
    setZoom(toggleZoom(zoom), [clientX - left, clientY - top]);
    onZoomChange(zoom);
  });
  const touchOptions = {
    container,
    signal,
    onPinching: (origin: number[], previousDistance: number, distance: number) =>
      setZoom((zoom * distance) / previousDistance, origin),
    onPinchEnd: () => onZoomChange(zoom),
  };
  // The published types declare every callback of TouchManager as null.
  new pdfjsLib.TouchManager(touchOptions as never);

  return { setZoom, fitToWidth };
}
