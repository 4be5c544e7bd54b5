import { isContentLocked } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { type Card, learningApi, type Material } from '@sonbit/contract/learning';
import type { SearchResult } from '@sonbit/contract/lesson-search';
import type { Note } from '@sonbit/contract/notes';
import { buildCardPassage, buildPassage, type Passage } from '@sonbit/contract/passages';
import { videoApi } from '@sonbit/contract/video';
import type { Session } from '@/lib/session/session';
import { getCardPageInput, listCardPageOffsets } from '../material-query';
import { restoreCourses } from '../saved/saved-courses';
import { readLocalResponse } from '../saved/saved-responses';
import { listCachedMaterials } from '../use-catalog';

/** A card, cue or note on this device, and the result that it gives. */
export interface LocalPassage extends Passage {
  result: Omit<SearchResult, 'excerpt'>;
}

export function toNotePassage({ id, text, answer, material, position }: Note): LocalPassage {
  return {
    ...buildPassage(text, answer ?? ''),
    result: { type: 'note', id, title: material?.title ?? '', position },
  };
}

function toCardPassages({ type, id, title }: Material, cards: Card[], offset: number): LocalPassage[] {
  return cards.map((card, index) => ({
    ...buildCardPassage(card),
    result: { type, id, title, position: offset + index, cardId: card.id },
  }));
}

async function readCardPassages(session: Session, deck: Material<'card'>): Promise<LocalPassage[]> {
  if (!deck.body.page) return toCardPassages(deck, deck.body.cards, 0);
  const pages: LocalPassage[][] = [];
  for (const offset of listCardPageOffsets(deck)) {
    const page = await readLocalResponse(session, learningApi.getCardPage, getCardPageInput(deck.id, offset));
    pages.push(toCardPassages(deck, page?.cards ?? [], offset));
  }
  return pages.flat();
}

async function readCuePassages(
  session: Session,
  { type, id, title, body }: Material<'video'>,
): Promise<LocalPassage[]> {
  const tracks = body.subtitles.map(async ({ id: trackId, language }) => {
    const track = await readLocalResponse(session, videoApi.getSubtitles, { params: { id: trackId } });
    return (track?.cues ?? []).map(({ startMs, text }) => ({
      ...buildPassage(text),
      result: { type, id, title, position: Math.floor(startMs / 1000), language },
    }));
  });
  return (await Promise.all(tracks)).flat();
}

/** Reads the cached and saved cards and cues of the lessons that `account` can open. */
export async function readLessonPassages(session: Session, account: Account): Promise<LocalPassage[]> {
  // Right after a launch, the saved courses are not in the cache yet.
  await restoreCourses(session);
  const lessons = listCachedMaterials(session.queryClient).filter(
    (lesson) => !isContentLocked(account, lesson),
  );
  const passagesByLesson: LocalPassage[][] = [];
  for (const { id } of lessons) {
    const material = await readLocalResponse(session, learningApi.getMaterial, { params: { id } });
    if (material?.type === 'card') passagesByLesson.push(await readCardPassages(session, material));
    if (material?.type === 'video') passagesByLesson.push(await readCuePassages(session, material));
  }
  return passagesByLesson.flat();
}
