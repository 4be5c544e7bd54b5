import type { Locale } from '@sonbit/contract/locale';
import { and, desc, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { subtitleCues, subtitleTracks } from '../catalog/tables';
import { reviewItems } from './tables';

// A moment is often marked in the pause after a sentence.
const MAX_CUE_DISTANCE_MS = 10_000;

/** A column of a query on `reviewItems`: the cue nearest to a marked second, in `locale` if the video has it. */
export function selectMarkedSubtitle(db: Executor, locale: Locale): SQL<string | null> {
  const trackId = db
    .select({ id: subtitleTracks.id })
    .from(subtitleTracks)
    .where(eq(subtitleTracks.materialId, reviewItems.sourceId))
    .orderBy(desc(eq(subtitleTracks.language, locale)), subtitleTracks.language)
    .limit(1);
  // The middle of the second, because a position is rounded down.
  const markedMs = sql`(${reviewItems.position} + 0.5) * 1000`;
  const distanceMs = sql`greatest(${subtitleCues.startMs} - ${markedMs}, ${markedMs} - ${subtitleCues.endMs})`;
  const cueText = db
    .select({ text: subtitleCues.text })
    .from(subtitleCues)
    .where(and(eq(subtitleCues.trackId, trackId), lte(distanceMs, MAX_CUE_DISTANCE_MS)))
    .orderBy(distanceMs, subtitleCues.position)
    .limit(1);
  return sql`${cueText}`;
}
