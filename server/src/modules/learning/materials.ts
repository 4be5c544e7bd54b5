import type { Account } from '@sonbit/contract/auth';
import type { FileDetails } from '@sonbit/contract/files';
import type { Card, Material, MaterialSummary, MaterialType } from '@sonbit/contract/learning';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { hideFromPlanner } from '../../database/planner';
import { defineSqlQuery } from '../../database/queries';
import { formatIsoTimestamp } from '../../database/timestamps';
import { requireFound } from '../../http/common-errors';
import { assertUnlocked } from '../catalog/access';
import { listSubtitleTracks } from '../catalog/subtitles';
import { createSignedUrl, getFileUrl, toFileDetails } from '../files/urls';
import { defineCatalogList } from './catalog-list';
import { ACCOUNT_ID, type Catalog, getViewerValues, IS_ITEM_VISIBLE, selectAssignment } from './catalog-sql';

export const MATERIAL_CATALOG: Catalog = {
  table: sql`materials`,
  assignmentColumn: sql`material_id`,
  isFinished: sql`(
    select completed_at from lesson_progress where account_id = ${ACCOUNT_ID} and material_id = item.id
  ) is not null`,
};

/** A `MaterialSummary` of the row aliased `item`. */
export const MATERIAL_SUMMARY_JSON = sql`json_build_object(
  'id', item.id, 'orgId', item.org_id, 'type', item.type, 'title', item.title, 'fieldTag', item.field_tag,
  'requiresVerified', item.requires_verified, 'length', item.length,
  'assignment', ${selectAssignment(MATERIAL_CATALOG)},
  'progress', (
    select json_build_object(
      'completed', completed_at is not null, 'positionSec', position_sec, 'pageIndex', page_index,
      'playedRanges', played_ranges, 'updatedAt', ${formatIsoTimestamp(sql`updated_at`)}
    )
    from lesson_progress where account_id = ${ACCOUNT_ID} and material_id = item.id
  )
)`;

const LIST_OPTIONS = { catalog: MATERIAL_CATALOG, summaryJson: MATERIAL_SUMMARY_JSON };

// Separate statements, because each reads a different index.
const listAllMaterials = defineCatalogList<MaterialSummary>('materials', LIST_OPTIONS);
const listMaterialsOfType = defineCatalogList<MaterialSummary>('materials_of_type', {
  ...LIST_OPTIONS,
  filter: sql`item.type = ${hideFromPlanner(sql.placeholder('type'), 'text')}`,
});

export function listMaterials(
  context: AppContext,
  account: Account,
  query: PageQuery & { q?: string; type?: MaterialType },
): Promise<Page<MaterialSummary>> {
  return query.type
    ? listMaterialsOfType(context, account, query)
    : listAllMaterials(context, account, query);
}

interface MaterialRow {
  summary: MaterialSummary;
  courseId: string | null;
  file: Omit<FileDetails, 'url'> | null;
  cards: (Omit<Card, 'imageUrl'> & { imageFileId: string | null })[] | null;
}

const selectMaterial = defineSqlQuery<MaterialRow>(
  'get_material',
  sql`select
      ${MATERIAL_SUMMARY_JSON} as summary,
      (
        select json_build_object('id', id, 'name', name, 'mime', mime, 'sizeBytes', size_bytes)
        from files where id = item.file_id
      ) as file,
      (
        select item.id from courses item
        where active_lesson_ids @> array[${sql.placeholder('materialId')}::uuid] and ${IS_ITEM_VISIBLE}
        order by org_id, sort_index limit 1
      ) as "courseId",
      (
        select json_agg(
          json_build_object('id', id, 'title', title, 'text', text, 'imageFileId', image_file_id)
          order by position
        )
        from cards where material_id = item.id and not archived
      ) as cards
    from materials item where item.id = ${sql.placeholder('materialId')} and ${IS_ITEM_VISIBLE}`,
);

export async function getMaterial(
  context: AppContext,
  account: Account,
  materialId: string,
  sessionId: string,
): Promise<Material> {
  const { db, clock, settings } = context;
  const [row] = await selectMaterial(db, { ...getViewerValues(account, clock.now()), materialId });
  const { summary: summaryRow, courseId, file: fileRow, cards: cardRows } = requireFound(row);
  const summary = { ...summaryRow, courseId };
  assertUnlocked(account, summary);

  if (summary.type === 'card' || !fileRow) {
    const cards = (cardRows ?? []).map(({ imageFileId, ...card }) => ({
      ...card,
      imageUrl: imageFileId && getFileUrl(settings, imageFileId),
    }));
    return { ...summary, type: 'card', body: { cards } };
  }
  const file = toFileDetails(settings, fileRow);
  if (summary.type === 'document')
    return { ...summary, type: 'document', body: { documentUrl: file.url, file } };
  const { url, expiresAt } = createSignedUrl(context, file.id, sessionId);
  const subtitles = await listSubtitleTracks(db, materialId);
  return {
    ...summary,
    type: 'video',
    body: { videoUrl: url, videoUrlExpiresAt: expiresAt, durationSec: summary.length, subtitles, file },
  };
}
