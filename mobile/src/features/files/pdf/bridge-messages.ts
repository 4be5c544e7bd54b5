// The values that cross the bridge between the reader and its WebView.

/** `rendererFailed` is a fault of the WebView or of pdf.js, not of the document. */
export type PdfFailure = 'passwordProtected' | 'unreadable' | 'rendererFailed';

export interface PageChange {
  pageIndex: number;
  pageCount: number;
  /** False only if the reader scrolled to the page. */
  jumped: boolean;
}

export interface OutlineEntry {
  title: string;
  /** 0 at the top level. */
  depth: number;
  pageIndex: number;
}

/** A new `query` starts a search, and an empty one ends it. A new `sequence` selects the adjacent match. */
export interface FindRequest {
  query: string;
  sequence: number;
  isBackward: boolean;
}

export const NO_FIND_REQUEST: FindRequest = { query: '', sequence: 0, isBackward: false };

export interface FindResult {
  /** The one-based number of the selected match, or 0. */
  matchNumber: number;
  matchCount: number;
}
