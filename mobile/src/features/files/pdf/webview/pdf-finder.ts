import type { PDFFindController, PDFLinkService } from 'pdfjs-dist/web/pdf_viewer.mjs';
import type { FindRequest, FindResult } from '../bridge-messages';
import { findMatches } from './find-matches';

interface Finder {
  findController: PDFFindController;
  findText(request: FindRequest): void;
}

interface FindEvent {
  state?: number;
  matchesCount: { current: number; total: number };
}

type MatchLocation = Parameters<PDFFindController['scrollMatchIntoView']>[0];

function scrollToMiddle(container: HTMLElement, element: HTMLElement): void {
  const offset = element.getBoundingClientRect().top - container.getBoundingClientRect().top;
  container.scrollTop += offset - container.clientHeight / 2;
}

/** pdf.js extracts the text and highlights the matches. Only the matching and the scroll position are replaced. */
export function createFinder(
  container: HTMLElement,
  linkService: PDFLinkService,
  onResult: (result: FindResult) => void,
): Finder {
  const { eventBus } = linkService;
  let activeQuery = '';

  class FindController extends pdfjsViewer.PDFFindController {
    override match(query: string, pageContent: string): ReturnType<typeof findMatches> {
      return findMatches(query, pageContent);
    }

    /** pdf.js puts a match at the top, where one on a page's last line would make the next page the current one. */
    override scrollMatchIntoView(location: MatchLocation): void {
      const { scrollTop } = container;
      super.scrollMatchIntoView(location);
      if (container.scrollTop !== scrollTop) scrollToMiddle(container, location.element);
    }
  }

  function reportResult({ state, matchesCount: { current, total } }: FindEvent): void {
    // Until the first match has been selected, the count is 0 without being final.
    const hasResult =
      total > 0 ? state !== pdfjsViewer.FindState.PENDING : state === pdfjsViewer.FindState.NOT_FOUND;
    if (hasResult && activeQuery !== '') onResult({ matchNumber: current, matchCount: total });
  }
  eventBus.on('updatefindcontrolstate', reportResult);
  eventBus.on('updatefindmatchescount', reportResult);

  return {
    findController: new FindController({ eventBus, linkService }),
    findText({ query, isBackward }) {
      const type = query === activeQuery ? 'again' : '';
      activeQuery = query;
      if (query === '') eventBus.dispatch('findbarclose', {});
      else eventBus.dispatch('find', { type, query, highlightAll: true, findPrevious: isBackward });
    },
  };
}
