import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { OutlineEntry } from '../bridge-messages';

type OutlineNode = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

/** Returns `undefined` for a web link, or a destination whose page has been removed. */
async function findPageIndex(
  pdfDocument: PDFDocumentProxy,
  { dest }: OutlineNode,
): Promise<number | undefined> {
  const destination = typeof dest === 'string' ? await pdfDocument.getDestination(dest) : dest;
  const page = destination?.[0];
  return typeof page === 'number' ? page : pdfDocument.getPageIndex(page).catch(() => undefined);
}

async function flattenNodes(
  pdfDocument: PDFDocumentProxy,
  nodes: OutlineNode[],
  depth: number,
): Promise<OutlineEntry[]> {
  const entryLists = nodes.map(async (node) => {
    const children = await flattenNodes(pdfDocument, node.items, depth + 1);
    // A heading with no page of its own leads to its first child.
    const pageIndex = (await findPageIndex(pdfDocument, node)) ?? children[0]?.pageIndex;
    return pageIndex === undefined ? [] : [{ title: node.title.trim(), depth, pageIndex }, ...children];
  });
  return (await Promise.all(entryLists)).flat();
}

/** Returns the document's bookmarks in reading order. */
export async function readOutline(pdfDocument: PDFDocumentProxy): Promise<OutlineEntry[]> {
  return flattenNodes(pdfDocument, (await pdfDocument.getOutline()) ?? [], 0);
}
