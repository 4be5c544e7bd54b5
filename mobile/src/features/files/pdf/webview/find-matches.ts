// Spaces, line breaks and Latin accents may occur between any two characters of the query.
const IGNORED_CHARACTERS = /[\u0300-\u036f\s]*/gu;
// Decomposed, 가 is the start of 각 and か of が. A final consonant or a voicing mark makes it another character.
const CHARACTER_END = /(?![\u11a8-\u11ff]|\u3099|\u309a)/u;

function escapeRegExp(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}

/** Finds `query` in `text`, ignoring letter case and spaces. pdf.js passes both decomposed and in one width. */
export function findMatches(query: string, text: string): { index: number; length: number }[] {
  const characters = Array.from(query.replace(IGNORED_CHARACTERS, ''));
  if (characters.length === 0) return [];
  const pattern = characters.map(escapeRegExp).join(IGNORED_CHARACTERS.source) + CHARACTER_END.source;
  return Array.from(text.matchAll(new RegExp(pattern, 'giu')), (match) => ({
    index: match.index,
    length: match[0].length,
  }));
}
