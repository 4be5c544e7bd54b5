import { type DefaultTreeAdapterTypes, parseFragment } from 'parse5';

type HtmlNode = DefaultTreeAdapterTypes.ChildNode;
type HtmlElement = DefaultTreeAdapterTypes.Element;

// Control characters mark block edges and bold runs until the whole text is known. Text nodes never keep them.
const BLOCK_EDGE = '\v';
const BOLD_EDGE = '\f';

const BLOCK_TAGS = [
  'div',
  'p',
  'ul',
  'ol',
  'tr',
  'hr',
  'pre',
  'blockquote',
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
];
const BASELINE_CHARACTERS = '0123456789+-−';
const SCRIPTS = {
  sup: { characters: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', prefix: '^' },
  sub: { characters: '₀₁₂₃₄₅₆₇₈₉₊₋₋', prefix: '_' },
};

interface Conversion {
  /** False for a title, and inside bold text, which cannot nest. */
  allowsMarkup: boolean;
  imagePaths: string[];
}

function getAttribute({ attrs }: HtmlElement, name: string): string {
  return attrs.find((attribute) => attribute.name === name)?.value ?? '';
}

/** Dropping the tag would turn 10<sup>3</sup> into 103. */
function formatScript(text: string, { characters, prefix }: (typeof SCRIPTS)['sup']): string {
  const converted = Array.from(text, (character) => characters[BASELINE_CHARACTERS.indexOf(character)]);
  return converted.includes(undefined) ? `${prefix}(${text})` : converted.join('');
}

function getListMarker(item: HtmlElement): string {
  if (item.parentNode?.nodeName !== 'ol') return '-';
  return `${item.parentNode.childNodes.filter(({ nodeName }) => nodeName === 'li').indexOf(item) + 1}.`;
}

function convertElement(element: HtmlElement, conversion: Conversion): string {
  const { tagName } = element;
  const isBold = conversion.allowsMarkup && ['b', 'strong'].includes(tagName);
  const text = convertNodes(element.childNodes, isBold ? { ...conversion, allowsMarkup: false } : conversion);
  // Bold text cannot span lines, or start or end with a space.
  if (isBold) return text.replace(/\S(?:[^\n\v]*\S)?/g, `${BOLD_EDGE}$&${BOLD_EDGE}`);
  switch (tagName) {
    case 'br':
      return '\n';
    case 'sup':
    case 'sub':
      return formatScript(text, SCRIPTS[tagName]);
    case 'li':
      return `${BLOCK_EDGE}${getListMarker(element)} ${text}${BLOCK_EDGE}`;
    case 'td':
    case 'th':
      return `${text} `;
    case 'a': {
      const href = getAttribute(element, 'href');
      return conversion.allowsMarkup && href.startsWith('https://') ? `[${text}](${href})` : text;
    }
    case 'img':
      conversion.imagePaths.push(getAttribute(element, 'src'));
      return '';
    case 'script':
    case 'style':
      return '';
    default:
      return BLOCK_TAGS.includes(tagName) ? `${BLOCK_EDGE}${text}${BLOCK_EDGE}` : text;
  }
}

function convertNodes(nodes: HtmlNode[], conversion: Conversion): string {
  const texts = nodes.map((node) => {
    if ('tagName' in node) return convertElement(node, conversion);
    return 'value' in node ? node.value.replace(/[ \t-\r\u00a0]+/g, ' ') : '';
  });
  return texts.join('');
}

function convertHtml(html: string, conversion: Conversion): string[] {
  return convertNodes(parseFragment(html).childNodes, conversion)
    .replaceAll(BOLD_EDGE.repeat(2), '')
    .replaceAll(BOLD_EDGE, '**')
    .replace(/\n?\v[ \v]*/g, '\n')
    .split('\n')
    .map((line) => line.trim());
}

/** Converts the HTML sides of a flash card to a one-line title and Markdown text. */
export function convertCardHtml(
  front: string,
  back: string,
): { title: string; text: string; imagePaths: string[] } {
  const imagePaths: string[] = [];
  const title = convertHtml(front, { allowsMarkup: false, imagePaths }).filter(Boolean).join(' ');
  const text = convertHtml(back, { allowsMarkup: true, imagePaths }).join('\n').trim();
  return { title, text, imagePaths };
}
