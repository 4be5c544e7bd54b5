import { isContentLocked } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import type { CourseManifest } from '@sonbit/contract/course-download';
import type { FileDetails } from '@sonbit/contract/files';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { isVisibleTo } from '../catalog/access';
import { IS_LESSON_OF_COURSE } from '../catalog/course-progress';
import { cards, courseLessons, courses, materials, subtitleCues, subtitleTracks } from '../catalog/tables';
import { getFileDetailsById } from '../files/file-reads';

const lessonCards = sql`${cards} where ${cards.materialId} = ${materials.id} and not ${cards.archived}`;
const lessonTrackIds = sql`select ${subtitleTracks.id} from ${subtitleTracks} where ${subtitleTracks.materialId} = ${materials.id}`;

const lessonVersion = sql<string>`md5(row(
  ${materials.title},
  ${materials.fileId},
  array(${lessonTrackIds} order by 1),
  array(select (${cards.id}, ${cards.title}, ${cards.text}, ${cards.imageFileId}) from ${lessonCards} order by ${cards.position})
)::text)`;
const lessonTextBytes = sql`
  (select coalesce(sum(octet_length(${cards.title}) + octet_length(${cards.text})), 0) from ${lessonCards})
  + (select coalesce(sum(octet_length(${subtitleCues.text})), 0) from ${subtitleCues} where ${subtitleCues.trackId} in (${lessonTrackIds}))
`.mapWith(Number);
const lessonFileIds = sql<string[]>`array_remove(
  array(select distinct ${cards.imageFileId} from ${lessonCards} order by 1) || ${materials.fileId}, null
)`;

export async function getCourseManifest(
  context: AppContext,
  account: Account,
  courseId: string,
): Promise<CourseManifest> {
  const rows = await context.db
    .select({
      course: { title: courses.title, coverFileId: courses.coverFileId },
      id: materials.id,
      requiresVerified: materials.requiresVerified,
      version: lessonVersion,
      textBytes: lessonTextBytes,
      fileIds: lessonFileIds,
    })
    .from(courses)
    .innerJoin(courseLessons, IS_LESSON_OF_COURSE)
    .innerJoin(materials, eq(materials.id, courseLessons.materialId))
    .where(and(eq(courses.id, courseId), isVisibleTo(courses, account)))
    .orderBy(courseLessons.position);
  const { title, coverFileId } = requireFound(rows[0]).course;
  const lessons = rows.filter((row) => !isContentLocked(account, row));
  const coverIds = coverFileId ? [coverFileId] : [];
  const filesById = await getFileDetailsById(context, [
    ...coverIds,
    ...lessons.flatMap(({ fileIds }) => fileIds),
  ]);
  const listFiles = (fileIds: string[]): FileDetails[] => fileIds.flatMap((id) => filesById.get(id) ?? []);
  return {
    id: courseId,
    title,
    cover: listFiles(coverIds)[0] ?? null,
    lessons: lessons.map((lesson) => ({ ...lesson, files: listFiles(lesson.fileIds) })),
  };
}
