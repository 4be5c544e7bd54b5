// The search rule: every word of the query occurs in the text, in any order,
// ignoring letter case, character width and the spaces in the text.

function foldCaseAndWidth(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/**
 * Returns the form in which `fields` are searched. A word cannot match across two fields.
 * Spaces are dropped because Korean compounds are written both ways: "손 위생" and "손위생".
 */
export function buildSearchText(...fields: string[]): string {
  return fields.map((field) => foldCaseAndWidth(field).replace(/\s/g, '')).join('\n');
}

export function splitSearchWords(query: string): string[] {
  // Folding comes first because it can add a space: "´" becomes a space and a combining accent.
  return foldCaseAndWidth(query).match(/\S+/g) ?? [];
}

/** `searchText` is a result of `buildSearchText`, and `words` of `splitSearchWords`. */
export function matchesSearch(searchText: string, words: string[]): boolean {
  return words.every((word) => searchText.includes(word));
}
