import { toPlainText } from './markdown';
import { buildSearchText } from './search';

const FIELD_SEPARATOR = ' · ';

/** The unit that a search matches: a card, a page, a cue or a note. */
export interface Passage {
  /** Plain text on one line, from which excerpts are taken. */
  text: string;
  searchText: string;
}

export function buildPassage(...fields: string[]): Passage {
  const lines = fields.map((field) => field.replace(/\s+/g, ' ').trim()).filter((line) => line !== '');
  return { text: lines.join(FIELD_SEPARATOR), searchText: buildSearchText(...lines) };
}

export function buildCardPassage(card: { title: string; text: string }): Passage {
  return buildPassage(card.title, toPlainText(card.text));
}
