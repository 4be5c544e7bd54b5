import { createHash, randomUUID } from 'node:crypto';
import { LOCALES, type Locale } from '@sonbit/contract/locale';
import type { Cue } from '@sonbit/contract/video';
import * as z from 'zod';
import { insertInBatches } from '../../database/batches';
import { equalsAny } from '../../database/queries';
import { catchFileError, readInputText } from '../../import/input-files';
import type { ImportRun, ImportSource } from '../../import/section';
import { filePathSchema } from '../files/import-file';
import { parseSubtitles } from './parse-subtitles';
import { subtitleCues, subtitleTracks } from './tables';

/** File paths by language. An omitted language keeps its track, and null removes it. */
export const subtitlePathsSchema = z.strictObject(
  Object.fromEntries(LOCALES.map((language) => [language, filePathSchema.nullish()])),
);

interface VideoSubtitles {
  materialId: string;
  source: ImportSource;
  /** Null removes every track. */
  paths: z.infer<typeof subtitlePathsSchema> | null | undefined;
}

interface TrackReference {
  materialId: string;
  source: ImportSource;
  language: Locale;
  path: string | null;
}

type NewTrack = typeof subtitleTracks.$inferSelect & { cues: Cue[] };

function listTrackReferences({ paths, ...video }: VideoSubtitles): TrackReference[] {
  return LOCALES.flatMap((language) => {
    const path = paths === null ? null : paths?.[language];
    return path === undefined ? [] : [{ ...video, language, path }];
  });
}

/** Returns `undefined` if the reference removes its track, or after reporting an unusable file. */
async function readTrack(
  run: ImportRun,
  { materialId, source, language, path }: TrackReference,
): Promise<NewTrack | undefined> {
  if (path === null) return undefined;
  const cues = await catchFileError(
    async () => parseSubtitles(await readInputText(source.files.locateFile(path).path, 'UTF-8')),
    (message) => run.reportError(source, ['subtitles', language], `${path}: ${message}`),
  );
  if (!cues) return undefined;
  const cuesHash = createHash('sha256').update(JSON.stringify(cues)).digest('hex');
  return { id: randomUUID(), materialId, language, cuesHash, cues };
}

export async function importSubtitles(run: ImportRun, videos: VideoSubtitles[]): Promise<void> {
  const references = videos.flatMap(listTrackReferences);
  if (references.length === 0) return;
  const materialIds = references.map(({ materialId }) => materialId);
  const storedTracks = await run.tx
    .select()
    .from(subtitleTracks)
    .where(equalsAny(subtitleTracks.materialId, materialIds));
  const storedTracksByKey = new Map(
    storedTracks.map((track) => [`${track.materialId}/${track.language}`, track]),
  );

  const obsoleteIds: string[] = [];
  const newTracks: NewTrack[] = [];
  for (const reference of references) {
    const storedTrack = storedTracksByKey.get(`${reference.materialId}/${reference.language}`);
    const track = await readTrack(run, reference);
    if (track?.cuesHash === storedTrack?.cuesHash) {
      run.countOutcome('subtitles', 'unchanged');
      continue;
    }
    run.countOutcome('subtitles', storedTrack ? 'changed' : 'added');
    if (storedTrack) obsoleteIds.push(storedTrack.id);
    if (track) newTracks.push(track);
  }

  await run.tx.delete(subtitleTracks).where(equalsAny(subtitleTracks.id, obsoleteIds));
  await insertInBatches(
    run.tx,
    subtitleTracks,
    newTracks.map(({ cues, ...track }) => track),
  );
  await insertInBatches(
    run.tx,
    subtitleCues,
    newTracks.flatMap(({ id, cues }) => cues.map((cue, position) => ({ ...cue, trackId: id, position }))),
  );
}
