import { positionSchema } from '@sonbit/contract/learning';
import * as z from 'zod';
import { updateStatistics } from '../../database/planner';
import { isActiveChild } from '../../import/child-rows';
import { resolveAudiences } from '../../import/references';
import { getItemRows, type ImportRow, type ImportRun, type ImportSection } from '../../import/section';
import { upsertRecords } from '../../import/upsert';
import { filePathSchema, importFile } from '../files/import-file';
import { validateVideo } from '../files/video-metadata';
import { cardListSchema, cardRowSchema, importCards } from './import-cards';
import {
  catalogRowSchema,
  checkCoursesOfArchivedLessons,
  reserveSortIndexes,
  toCatalogValues,
} from './import-catalog';
import { importPassages, stagePageTexts } from './import-passages';
import { importSubtitles, subtitlePathsSchema } from './import-subtitles';
import { materials } from './tables';

// Body fields are optional so that a later import can omit them. A new material requires them.
const BODY_FIELDS = { card: ['cards'], document: ['file'], video: ['file'] };

const baseSchema = catalogRowSchema.extend({ requiresVerified: z.boolean().optional() });
const rowSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('card'), cards: cardListSchema.optional() }),
  baseSchema.extend({ type: z.literal('document'), file: filePathSchema.optional() }),
  baseSchema.extend({
    type: z.literal('video'),
    file: filePathSchema.optional(),
    durationSec: positionSchema.min(1).optional(),
    subtitles: subtitlePathsSchema.nullish(),
  }),
]);
type MaterialRow = z.infer<typeof rowSchema>;

async function importBody(
  run: ImportRun,
  row: ImportRow<MaterialRow>,
): Promise<{ fileId?: string | null; length?: number }> {
  const { value } = row;
  if (value.type === 'card') return { fileId: null, length: value.cards?.filter(isActiveChild).length };
  if (!value.file) return {};
  const allowedTypes = [value.type === 'video' ? 'video/mp4' : 'application/pdf'] as const;
  const file = await importFile(run, { source: row, fieldPath: ['file'], path: value.file, allowedTypes });
  if (!file) return {};
  if (value.type === 'document') return { fileId: file.id, length: file.pageCount ?? 0 };

  const { durationSec } = await validateVideo(row.files.locateFile(value.file).path);
  if (value.durationSec !== undefined && Math.abs(value.durationSec - durationSec) > 1)
    run.reportWarning(row, ['durationSec'], `Ignored, because the video lasts ${durationSec} seconds`);
  return { fileId: file.id, length: durationSec };
}

export const materialsSection: ImportSection<MaterialRow> = {
  name: 'materials',
  roles: ['organization', 'publisher'],
  rowSchema,
  spreadsheetFields: [{ name: 'cards', kind: 'deck', rowSchema: cardRowSchema }],
  stageRow: stagePageTexts,
  async importRows(run, rows) {
    const firstSortIndex = await reserveSortIndexes(run, materials, rows.length);
    const records = [];
    for (const [index, row] of (await resolveAudiences(run, rows)).entries()) {
      const { type, requiresVerified } = row.value;
      const values = {
        ...toCatalogValues(row.value, row.orgId),
        type,
        requiresVerified,
        ...(await importBody(run, row)),
      };
      records.push({ source: row, values, initialValues: { sortIndex: firstSortIndex + index } });
    }
    const results = await upsertRecords(run, materials, {
      label: 'materials',
      keyColumns: ['key', 'orgId'],
      records,
    });

    for (const { source, previous } of results) {
      if (previous?.type === source.value.type) continue;
      const missingFields = BODY_FIELDS[source.value.type].filter((field) => !(field in source.value));
      for (const field of missingFields)
        run.reportError(source, [field], `Required for a new ${source.value.type} material`);
    }
    const decks = results.flatMap(({ id, source }) =>
      source.value.type === 'card' && source.value.cards
        ? [{ parentId: id, rows: getItemRows(source, ['cards'], source.value.cards) }]
        : [],
    );
    await importCards(run, decks);
    const videos = results.flatMap(({ id, source }) =>
      source.value.type === 'video' ? [{ materialId: id, source, paths: source.value.subtitles }] : [],
    );
    await importSubtitles(run, videos);
    if (!run.isDryRun) await importPassages(run, results);
    const newlyArchived = results.filter(({ values, previous }) => values.archived && !previous?.archived);
    await checkCoursesOfArchivedLessons(
      run,
      newlyArchived.map(({ id }) => id),
    );
    await updateStatistics(run.tx, materials, ['archived', 'orgId', 'type']);
  },
};
