import type { MaterialType } from '@sonbit/contract/learning';
import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { catchFileError } from '../../import/input-files';
import type { ImportRow, ImportRun } from '../../import/section';
import type { MediaStaging } from '../files/media-staging';
import { readCardPassages, readCuePassages, toPagePassages } from './passage-sources';
import { optimizePassageIndex, replacePassages } from './passage-writes';
import { materials } from './tables';

type MaterialSource = ImportRow<{ type: MaterialType; file?: string }>;

interface ImportedMaterial {
  id: string;
  source: MaterialSource;
  values: { fileId?: string | null };
  previous: typeof materials.$inferSelect | undefined;
}

/** Extracts the text of each PDF that no lesson has indexed yet, before the import's transaction. */
export async function stagePageTexts(db: Database, media: MediaStaging, row: MaterialSource): Promise<void> {
  if (row.value.type !== 'document' || !row.value.file) return;
  const inputFile = row.files.locateFile(row.value.file);
  const file = await media.stageFile(db, inputFile);
  if (!file?.pageCount) return;
  const indexedCount = await db.$count(
    materials,
    and(eq(materials.fileId, file.id), not(materials.needsIndexing)),
  );
  if (indexedCount === 0) await media.readPageTexts(inputFile);
}

async function importPages(
  run: ImportRun,
  { id, source, values, previous }: ImportedMaterial,
): Promise<void> {
  const path = source.value.file;
  const isIndexed = previous && previous.fileId === values.fileId && !previous.needsIndexing;
  if (!path || !values.fileId || isIndexed) return;
  const pageTexts = await catchFileError(
    () => run.media.readPageTexts(source.files.locateFile(path)),
    (message) => run.reportWarning(source, ['file'], `${path}: Search will find only its title. ${message}`),
  );
  await replacePassages(run.tx, [id], toPagePassages(id, pageTexts ?? []));
}

/** Makes the cards, cues and pages of `importedMaterials` searchable. Call it once those are written. */
export async function importPassages(run: ImportRun, importedMaterials: ImportedMaterial[]): Promise<void> {
  const { tx } = run;
  const listByType = (type: MaterialType): ImportedMaterial[] =>
    importedMaterials.filter(({ source }) => source.value.type === type);
  const deckIds = listByType('card').map(({ id }) => id);
  // An unindexed video without a new file is left to the backfill, which also reads its duration.
  const videoIds = listByType('video')
    .filter(({ source, previous }) => source.value.file || !previous?.needsIndexing)
    .map(({ id }) => id);

  run.reportProgress('Indexing lessons for search');
  await replacePassages(tx, deckIds, await readCardPassages(tx, deckIds));
  await replacePassages(tx, videoIds, await readCuePassages(tx, videoIds));
  for (const document of listByType('document')) await importPages(run, document);
  await optimizePassageIndex(tx);
}
