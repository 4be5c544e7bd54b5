import { isContentLocked } from '@sonbit/contract/access';
import { MATERIAL_TYPES } from '@sonbit/contract/learning';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/queries';
import { buildJsonObject } from '../../database/subqueries';
import { type CatalogTable, courses, materials } from '../catalog/tables';
import {
  AFTER_SORT_INDEX,
  REQUESTED_TYPE,
  type SearchSource,
  selectAudienceRows,
  toPlaceholderValues,
} from './search-source';

const COURSE_JSON = buildJsonObject({ id: courses.id, title: courses.title, sortIndex: courses.sortIndex });
const LESSON_JSON = buildJsonObject({
  id: materials.id,
  title: materials.title,
  sortIndex: materials.sortIndex,
  type: materials.type,
  requiresVerified: materials.requiresVerified,
});

function defineTitleQuery<Row>(name: string, table: CatalogTable, rowJson: SQL<Row>, filter?: SQL) {
  const rows = selectAudienceRows({
    table,
    condition: and(not(table.archived), gt(table.sortIndex, AFTER_SORT_INDEX), filter),
    sortColumns: [table.sortIndex],
    isSearch: true,
  });
  return definePreparedQuery((db) =>
    db.select({ row: rowJson }).from(rows).orderBy(table.sortIndex).prepare(name),
  );
}

const getCourseQuery = defineTitleQuery('search_course_titles', courses, COURSE_JSON);
const getLessonQuery = defineTitleQuery('search_lesson_titles', materials, LESSON_JSON);
const getLessonOfTypeQuery = defineTitleQuery(
  'search_lesson_titles_of_type',
  materials,
  LESSON_JSON,
  eq(materials.type, REQUESTED_TYPE),
);

export const courseTitleSource: SearchSource = {
  types: ['course'],
  async findHits(db, query) {
    const rows = await getCourseQuery(db).execute(toPlaceholderValues(query));
    return rows.map(({ row: { sortIndex, ...course } }) => ({
      sortKey: [sortIndex, 0],
      result: { ...course, type: 'course', position: null, excerpt: null },
    }));
  },
};

export const lessonTitleSource: SearchSource = {
  types: MATERIAL_TYPES,
  async findHits(db, query) {
    const getQuery = query.type ? getLessonOfTypeQuery : getLessonQuery;
    const rows = await getQuery(db).execute(toPlaceholderValues(query));
    return rows.map(({ row: { sortIndex, ...lesson } }) => ({
      sortKey: [sortIndex, 0],
      result: { ...lesson, position: null, excerpt: null, locked: isContentLocked(query.account, lesson) },
    }));
  },
};
