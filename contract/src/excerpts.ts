import { buildSearchText } from './search';
import { mergeRanges } from './video-rules';

const CONTEXT_LENGTH = 40;
const MAX_FRAGMENT_COUNT = 3;
const ELLIPSIS = '…';

/** The UTF-16 code units from `start` up to, but not including, `end`. */
interface TextRange {
  start: number;
  end: number;
}

/** Maps an offset in the search text of `text` back to `text`, by a binary search over its prefixes. */
function findSourceOffset(text: string, searchOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (buildSearchText(text.slice(0, middle)).length <= searchOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function toSourceRange(text: string, searchOffset: number, word: string): TextRange {
  const start = findSourceOffset(text, searchOffset);
  const match = text.slice(start, findSourceOffset(text, searchOffset + word.length)).trimEnd();
  return { start, end: start + match.length };
}

function listOccurrences(searchText: string, word: string): number[] {
  const offsets: number[] = [];
  let offset = searchText.indexOf(word);
  while (offset >= 0) {
    offsets.push(offset);
    offset = searchText.indexOf(word, offset + word.length);
  }
  return offsets;
}

/** Returns the sorted, disjoint ranges of `text` in which any of `words` occurs by the search rule. */
export function findMatchRanges(text: string, words: string[]): TextRange[] {
  const searchText = buildSearchText(text);
  return mergeRanges(
    words.flatMap((word) =>
      listOccurrences(searchText, word).map((offset) => toSourceRange(text, offset, word)),
    ),
  );
}

/** Returns `words` as one phrase if `searchText` has them side by side, or else the words, longest first. */
export function selectSearchTerms(searchText: string, words: string[]): string[] {
  if (searchText.includes(words.join(''))) return [words.join(' ')];
  return [...words].sort((a, b) => b.length - a.length);
}

/** Moves an offset inside a surrogate pair to the start of the pair. */
function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
}

/** Widens `match` by up to `CONTEXT_LENGTH` on each side, to a space where there is one. */
function addContext(text: string, match: TextRange): TextRange {
  const start = alignToCodePoint(text, Math.max(match.start - CONTEXT_LENGTH, 0));
  const end = alignToCodePoint(text, Math.min(match.end + CONTEXT_LENGTH, text.length));
  const firstSpace = text.indexOf(' ', start - 1);
  const lastSpace = text.lastIndexOf(' ', end);
  return {
    start: start > 0 && firstSpace >= 0 && firstSpace < match.start ? firstSpace + 1 : start,
    end: end < text.length && lastSpace >= match.end ? lastSpace : end,
  };
}

/** Returns the first occurrence of each of `words` with its context. `text` is that of a matching `Passage`. */
export function buildExcerpt(text: string, words: string[]): string {
  const searchText = buildSearchText(text);
  const ranges = selectSearchTerms(searchText, words)
    .map((term) => buildSearchText(term))
    .map((term) => addContext(text, toSourceRange(text, searchText.indexOf(term), term)));
  const fragments = mergeRanges(ranges).slice(0, MAX_FRAGMENT_COUNT);
  const prefix = fragments[0]?.start === 0 ? '' : ELLIPSIS;
  const suffix = fragments.at(-1)?.end === text.length ? '' : ELLIPSIS;
  return prefix + fragments.map(({ start, end }) => text.slice(start, end)).join(` ${ELLIPSIS} `) + suffix;
}
