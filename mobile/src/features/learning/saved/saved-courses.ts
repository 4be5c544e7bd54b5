import { type CourseManifest, courseDownloadApi } from '@sonbit/contract/course-download';
import { learningApi } from '@sonbit/contract/learning';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { downloadSavedItem } from '@/features/files/saved/item-download';
import type { ItemContent } from '@/features/files/saved/saved-item';
import {
  getSavedItems,
  isResponseSaved,
  removeSavedItem,
  setSavedContent,
} from '@/features/files/saved/saved-items';
import { getResponseKey } from '@/features/files/saved/saved-storage';
import { getQueryKey } from '@/lib/api/query-keys';
import { getRejection, isPermanentFailure } from '@/lib/api/request-error';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import {
  fetchCourseResponses,
  fetchLessonResponses,
  findSavedEndpoint,
  restoreSavedResponse,
  updateSavedResponse,
} from './saved-responses';

const ROUTE_PREFIX = '/courses/';

export function getCourseRoute(courseId: string): string {
  return ROUTE_PREFIX + courseId;
}

async function listSavedCourseIds(session: Session): Promise<string[]> {
  const routes = Object.keys(await getSavedItems(session).getEntries());
  return routes
    .filter((route) => route.startsWith(ROUTE_PREFIX))
    .map((route) => route.slice(ROUTE_PREFIX.length));
}

/** One part for the course's own screen, and one per lesson. An app update refetches the responses, not the files. */
export function toCourseContent({ id, title, cover, lessons }: CourseManifest): ItemContent {
  const appVersion = Constants.expoConfig?.version;
  const lessonParts = lessons.map((lesson) => ({
    id: lesson.id,
    files: lesson.files,
    responses: { version: `${appVersion} ${lesson.version}`, sizeBytes: lesson.textBytes },
  }));
  const courseVersion = [appVersion, title, cover?.id, ...lessons.map(({ version }) => version)].join(' ');
  const coursePart = { id, files: cover ? [cover] : [], responses: { version: courseVersion, sizeBytes: 0 } };
  return { kind: 'course', title, parts: [coursePart, ...lessonParts] };
}

export function downloadCourse(session: Session, courseId: string): Promise<void> {
  return downloadSavedItem(session, {
    route: getCourseRoute(courseId),
    fetchResponses: (partId) =>
      partId === courseId ? fetchCourseResponses(session, courseId) : fetchLessonResponses(session, partId),
  });
}

export async function saveCourse(session: Session, manifest: CourseManifest): Promise<void> {
  await setSavedContent(session, getCourseRoute(manifest.id), () => toCourseContent(manifest));
  await downloadCourse(session, manifest.id);
}

/** Does nothing for a course that is not saved. */
function applyManifest(session: Session, manifest: CourseManifest): Promise<void> {
  return setSavedContent(session, getCourseRoute(manifest.id), (item) => item && toCourseContent(manifest));
}

/** A required password change suspends access without ending it. */
function hasAccessEnded(error: unknown): boolean {
  return isPermanentFailure(error) && getRejection(error)?.code !== 'password_change_required';
}

async function refreshManifest(session: Session, courseId: string): Promise<void> {
  try {
    await applyManifest(
      session,
      await session.api.call(courseDownloadApi.getManifest, { params: { id: courseId } }),
    );
  } catch (error) {
    if (!hasAccessEnded(error)) throw error;
    await removeSavedItem(session, getCourseRoute(courseId));
  }
}

export async function resumeCourseDownloads(session: Session): Promise<void> {
  for (const courseId of await listSavedCourseIds(session)) await downloadCourse(session, courseId);
}

/** Follows new versions of the saved lessons, and removes those that the account can no longer open. */
export async function refreshSavedCourses(session: Session): Promise<void> {
  for (const courseId of await listSavedCourseIds(session))
    await refreshManifest(session, courseId).catch(logFailure(`Refresh of saved course ${courseId}`));
  await resumeCourseDownloads(session);
}

async function handleCacheEvent(session: Session, event: QueryCacheNotifyEvent): Promise<void> {
  const { queryKey, state } = event.query;
  if (event.type === 'observerAdded') await restoreSavedResponse(session, queryKey);
  if (event.type !== 'updated') return;
  const { action } = event;
  if (action.type === 'success' && queryKey[0] === learningApi.getCourse.path)
    await updateSavedResponse(session, { queryKey, data: state.data });
  if (action.type === 'success' && queryKey[0] === courseDownloadApi.getManifest.path) {
    await applyManifest(session, state.data);
    await downloadCourse(session, state.data.id);
  }
  const isRefused = action.type === 'error' && findSavedEndpoint(queryKey) && hasAccessEnded(action.error);
  if (isRefused && (await isResponseSaved(session, getResponseKey(queryKey))))
    await refreshSavedCourses(session);
}

/** Courses are restored at once, so that progress made in a lesson always reaches its course. */
export async function restoreCourses(session: Session): Promise<void> {
  for (const id of await listSavedCourseIds(session))
    await restoreSavedResponse(session, getQueryKey(learningApi.getCourse, { params: { id } }));
}

/** Connects the saved courses to the query cache, in both directions. Returns a function that stops tracking. */
export function trackSavedCourses(session: Session): () => void {
  const queryCache = session.queryClient.getQueryCache();
  const logError = logFailure('Saved course tracking');
  async function restoreInitialResponses(): Promise<void> {
    await restoreCourses(session);
    // The first screen has mounted before tracking starts.
    for (const { queryKey } of queryCache.findAll({ type: 'active' }))
      await restoreSavedResponse(session, queryKey);
  }
  restoreInitialResponses().catch(logError);
  return queryCache.subscribe((event) => handleCacheEvent(session, event).catch(logError));
}
