/** A run of text with one style. */
export interface Span {
  text: string;
  isBold?: boolean;
  href?: string;
}

type SpanStyle = Omit<Span, 'text'>;

// Exactly two asterisks on each side, and no space just inside them.
const BOLD = /(?<!\*)\*\*(?![\s*])((?:(?!\*\*).)+)(?<!\s)\*\*(?!\*)/;
// A leading "!" would make it an image, which is not supported.
const LABELED_LINK = /(?<!!)\[([^[\]]+)\]\(((?:https:\/\/|mailto:|tel:)(?:[^\s()]|\([^\s()]*\))+)\)/;
// Only ASCII, because a Korean or Japanese particle follows an address without a space.
const BARE_LINK = /(?<!\]\()(https:\/\/[\w\-.~:/?#@!$&+,;=%]*[\w/=-])/;
const MARKUP_SOURCE = [BOLD, LABELED_LINK, BARE_LINK].map(({ source }) => source).join('|');

const DIGIT = /[0-9０-９]/;
const OPERAND_END = /[A-Za-z0-9０-９)]/;
const OPERAND_START = /[A-Za-z0-9０-９(+−-]/;
const SEPARATOR = /[,.;:/)，、。）]/;

/** Whether the asterisks around `content` are signs, given the characters `before` and `after` them. */
function areAsterisksSigns(before: string, content: string, after: string): boolean {
  const first = content.charAt(0);
  const isAttached = before.trim() !== '';
  const isOperator = OPERAND_END.test(before) && OPERAND_START.test(first); // 2**3 + x**n
  const areExponents = isAttached && DIGIT.test(first) && DIGIT.test(after); // 키**2, 반지름**2
  const isSuffix = isAttached && SEPARATOR.test(first); // 0.01**, 0.05**
  const joinsDigits = DIGIT.test(content.slice(-1)) && DIGIT.test(after); // **5**2
  return isOperator || areExponents || isSuffix || joinsDigits;
}

/** Splits one line into its plain, bold and linked runs. */
export function parseSpans(line: string, style: SpanStyle = {}): Span[] {
  const markup = new RegExp(MARKUP_SOURCE, 'g');
  const spans: Span[] = [];
  let plainStart = 0;

  for (let match = markup.exec(line); match; match = markup.exec(line)) {
    const [source, boldText, label, href] = match;
    if (
      boldText &&
      areAsterisksSigns(line.charAt(match.index - 1), boldText, line.charAt(markup.lastIndex))
    ) {
      // The second pair of asterisks may still open bold text.
      markup.lastIndex = match.index + '**'.length;
      continue;
    }
    spans.push({ ...style, text: line.slice(plainStart, match.index) });
    if (boldText) spans.push(...parseSpans(boldText, { ...style, isBold: true }));
    else if (label) spans.push(...parseSpans(label, { ...style, href }));
    else spans.push({ href: source, ...style, text: source });
    plainStart = markup.lastIndex;
  }
  spans.push({ ...style, text: line.slice(plainStart) });
  return spans.filter(({ text }) => text !== '');
}
