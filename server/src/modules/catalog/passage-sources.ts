import type { Locale } from '@sonbit/contract/locale';
import { buildCardPassage, buildPassage, type Passage } from '@sonbit/contract/passages';
import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { yieldToEventLoop } from '../../import/event-loop';
import { cards, subtitleCues, subtitleTracks } from './tables';

export interface LessonPassage extends Passage {
  materialId: string;
  position: number;
  cardId?: string;
  language?: Locale;
}

export async function readCardPassages(db: Executor, deckIds: string[]): Promise<LessonPassage[]> {
  const { id, materialId, position, title, text } = cards;
  const rows = await db
    .select({ cardId: id, materialId, position, card: { title, text } })
    .from(cards)
    .where(and(equalsAny(materialId, deckIds), not(cards.archived)))
    .orderBy(materialId, position);
  const passages: LessonPassage[] = [];
  for (const { card, ...location } of rows) {
    passages.push({ ...location, ...buildCardPassage(card) });
    await yieldToEventLoop();
  }
  return passages;
}

export async function readCuePassages(db: Executor, videoIds: string[]): Promise<LessonPassage[]> {
  const { materialId, language } = subtitleTracks;
  const rows = await db
    .select({ materialId, language, startMs: subtitleCues.startMs, text: subtitleCues.text })
    .from(subtitleTracks)
    .innerJoin(subtitleCues, eq(subtitleCues.trackId, subtitleTracks.id))
    .where(equalsAny(materialId, videoIds))
    .orderBy(materialId, subtitleCues.startMs, language, subtitleCues.position);
  return rows.map(({ startMs, text, ...track }) => ({
    ...track,
    position: Math.floor(startMs / 1000),
    ...buildPassage(text),
  }));
}

export function toPagePassages(materialId: string, pageTexts: string[]): LessonPassage[] {
  return pageTexts
    .map((text, position) => ({ materialId, position, ...buildPassage(text) }))
    .filter(({ text }) => text !== '');
}
