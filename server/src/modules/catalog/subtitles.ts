import type { Account } from '@sonbit/contract/auth';
import type { Cue, SubtitleTrack } from '@sonbit/contract/video';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { getReadableMaterial } from './access';
import { subtitleCues, subtitleTracks } from './tables';

export function listSubtitleTracks(db: Executor, materialId: string): Promise<SubtitleTrack[]> {
  return db
    .select({ id: subtitleTracks.id, language: subtitleTracks.language })
    .from(subtitleTracks)
    .where(eq(subtitleTracks.materialId, materialId))
    .orderBy(subtitleTracks.language);
}

export async function getSubtitles(
  db: Executor,
  account: Account,
  trackId: string,
): Promise<{ cues: Cue[] }> {
  const [track] = await db.select().from(subtitleTracks).where(eq(subtitleTracks.id, trackId));
  await getReadableMaterial(db, account, requireFound(track).materialId);
  const cues = await db
    .select({ startMs: subtitleCues.startMs, endMs: subtitleCues.endMs, text: subtitleCues.text })
    .from(subtitleCues)
    .where(eq(subtitleCues.trackId, trackId))
    .orderBy(subtitleCues.position);
  return { cues };
}
