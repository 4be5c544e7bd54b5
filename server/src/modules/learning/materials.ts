import type { Account } from '@sonbit/contract/auth';
import type { DeckQuery, Material, MaterialSummary, MaterialType } from '@sonbit/contract/learning';
import { CARD_PAGE_SIZE } from '@sonbit/contract/learning-rules';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, eq, lte, not, or, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject, selectValue, toJsonArray, toScalar } from '../../database/subqueries';
import { requireFound } from '../../http/common-errors';
import { assertUnlocked, isVisibleTo } from '../catalog/access';
import { listSubtitleTracks } from '../catalog/subtitles';
import { cards, courseLessons, courses, materials } from '../catalog/tables';
import { files } from '../files/tables';
import { createSignedUrl, toFileDetails } from '../files/urls';
import { defineCatalogList } from './catalog-list';
import { getViewerValues, VIEWER, VIEWERS } from './catalog-sql';
import { CARD_JSON, getPagedDeckBody, toCard } from './decks';
import { MATERIAL_JSON, toMaterialSummary } from './material-summary';
import { chooseCourseId, STUDY_PLAN_JSON, type StudyPlan } from './study-plan';

const LIST_OPTIONS = {
  table: materials,
  rowJson: MATERIAL_JSON,
  listPinnedIds: (plan: StudyPlan) => plan.pinnedMaterialIds,
  toSummary: toMaterialSummary,
};

// Separate statements, because each reads a different index.
const listAllMaterials = defineCatalogList('materials', LIST_OPTIONS);
const listMaterialsOfType = defineCatalogList('materials_of_type', {
  ...LIST_OPTIONS,
  filter: eq(materials.type, sql.placeholder('type')),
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

/** The visible courses that hold the row of `materials`, the organization's own first. */
export const HOLDING_COURSE_IDS = toJsonArray(
  selectValue(courses.id)
    .from(courseLessons)
    .innerJoin(courses, eq(courses.id, courseLessons.courseId))
    .where(and(eq(courseLessons.materialId, materials.id), isVisibleTo(courses, VIEWER)))
    .orderBy(courses.orgId, courses.sortIndex),
);

export const IS_REQUESTED_MATERIAL = and(
  eq(materials.id, sql.placeholder('materialId')),
  isVisibleTo(materials, VIEWER),
);

const FILE_JSON = buildJsonObject({
  id: files.id,
  name: files.name,
  mime: files.mime,
  sizeBytes: files.sizeBytes,
});
const IS_SERVED_WHOLE = or(lte(materials.length, CARD_PAGE_SIZE), not(sql.placeholder('isPaged')));

const getMaterialQuery = definePreparedQuery((db) =>
  db
    .select({
      plan: STUDY_PLAN_JSON,
      material: MATERIAL_JSON,
      courseIds: HOLDING_COURSE_IDS,
      fileRow: toScalar(selectValue(FILE_JSON).from(files).where(eq(files.id, materials.fileId))),
      cardRows: toJsonArray(
        selectValue(CARD_JSON)
          .from(cards)
          .where(and(eq(cards.materialId, materials.id), not(cards.archived), IS_SERVED_WHOLE))
          .orderBy(cards.position),
      ),
    })
    .from(materials)
    .crossJoin(VIEWERS)
    .where(IS_REQUESTED_MATERIAL)
    .prepare('get_material'),
);

export async function getMaterial(
  context: AppContext,
  account: Account,
  materialId: string,
  sessionId: string,
  deckQuery: DeckQuery,
): Promise<Material> {
  const { db, clock, settings } = context;
  const [row] = await getMaterialQuery(db).execute({
    ...getViewerValues({ account, now: clock.now() }),
    materialId,
    isPaged: deckQuery.paged,
  });
  const { plan, material, courseIds, fileRow, cardRows } = requireFound(row);
  assertUnlocked(account, material);
  const summary = { ...toMaterialSummary(material, plan), courseId: chooseCourseId(plan, courseIds) };

  if (summary.type === 'card' || !fileRow) {
    const body =
      deckQuery.paged && summary.length > CARD_PAGE_SIZE
        ? await getPagedDeckBody(context, account, summary, deckQuery)
        : { cards: cardRows.map((cardRow) => toCard(settings, cardRow)) };
    return { ...summary, type: 'card', body };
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
