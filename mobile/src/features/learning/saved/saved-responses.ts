import type { Endpoint, EndpointInput, EndpointResponse } from '@sonbit/contract/endpoint';
import { learningApi, type Material } from '@sonbit/contract/learning';
import { videoApi } from '@sonbit/contract/video';
import type { QueryKey } from '@tanstack/react-query';
import { getFileCache } from '@/features/files/file-cache';
import type { FetchedResponse } from '@/features/files/saved/item-download';
import { isResponseSaved } from '@/features/files/saved/saved-items';
import { getResponseKey, getSavedStorage } from '@/features/files/saved/saved-storage';
import { parseResponse } from '@/lib/api/parse-response';
import { getQueryKey, listCachedResponses } from '@/lib/api/query-keys';
import { isPermanentFailure } from '@/lib/api/request-error';
import { isDeviceOnline } from '@/lib/connectivity';
import type { Session } from '@/lib/session/session';
import { getCardPageInput, listCardPageOffsets } from '../material-query';

const { getCardPage, getCourse, getMaterial } = learningApi;

/** Every endpoint whose responses a saved course holds. */
const SAVED_ENDPOINTS: Endpoint[] = [getCourse, getMaterial, getCardPage, videoApi.getSubtitles];

/** Fetches every response that the lesson's viewer needs offline. */
export async function fetchLessonResponses({ api }: Session, lessonId: string): Promise<FetchedResponse[]> {
  const lessonInput = { params: { id: lessonId } };
  const material = await api.call(getMaterial, { ...lessonInput, query: { paged: true } });
  const responses: FetchedResponse[] = [{ queryKey: getQueryKey(getMaterial, lessonInput), data: material }];
  for (const offset of listCardPageOffsets(material)) {
    const pageInput = getCardPageInput(lessonId, offset);
    responses.push({
      queryKey: getQueryKey(getCardPage, pageInput),
      data: await api.call(getCardPage, pageInput),
    });
  }
  for (const { id } of material.type === 'video' ? material.body.subtitles : []) {
    const trackInput = { params: { id } };
    responses.push({
      queryKey: getQueryKey(videoApi.getSubtitles, trackInput),
      data: await api.call(videoApi.getSubtitles, trackInput),
    });
  }
  return responses;
}

export async function fetchCourseResponses({ api }: Session, courseId: string): Promise<FetchedResponse[]> {
  const input = { params: { id: courseId } };
  return [{ queryKey: getQueryKey(getCourse, input), data: await api.call(getCourse, input) }];
}

export function findSavedEndpoint([path]: QueryKey): Endpoint | undefined {
  return SAVED_ENDPOINTS.find((endpoint) => endpoint.path === path);
}

/** True when nothing is cached, or when a cached lesson is of a version whose file cannot be fetched now. */
function needsSavedResponse(session: Session, queryKey: QueryKey): boolean {
  const state = session.queryClient.getQueryState(queryKey);
  if (isPermanentFailure(state?.error)) return false;
  if (state?.data === undefined) return true;
  if (isDeviceOnline() || queryKey[0] !== getMaterial.path) return false;
  const material = state.data as Material;
  return material.type !== 'card' && !getFileCache(session).store.getState().filesById[material.body.file.id];
}

/** A saved lesson is written once per version, and its course on every change, so the course has the later progress. */
function applyCourseProgress({ queryClient }: Session, material: Material): Material {
  const lessons = listCachedResponses(queryClient, getCourse).flatMap((course) => course.lessons);
  const { progress } = lessons.find(({ id }) => id === material.id) ?? material;
  return { ...material, progress };
}

/** Parsed, because an earlier app version may have stored it. */
async function readSavedResponse(session: Session, endpoint: Endpoint, queryKey: QueryKey): Promise<unknown> {
  const storedData = await getSavedStorage(session).readItem(getResponseKey(queryKey));
  return storedData === undefined ? undefined : parseResponse(endpoint.response, storedData).data;
}

/** Returns the cached response or else the saved one, unless the server has since refused it. */
export async function readLocalResponse<E extends Endpoint>(
  session: Session,
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResponse<E> | undefined> {
  const queryKey = getQueryKey(endpoint, input);
  const state = session.queryClient.getQueryState(queryKey);
  if (isPermanentFailure(state?.error)) return undefined;
  return (state?.data ?? (await readSavedResponse(session, endpoint, queryKey))) as
    | EndpointResponse<E>
    | undefined;
}

/** Puts a saved response into the query cache as stale data, if the cache has nothing that works. */
export async function restoreSavedResponse(session: Session, queryKey: QueryKey): Promise<void> {
  const endpoint = findSavedEndpoint(queryKey);
  if (!endpoint || !needsSavedResponse(session, queryKey)) return;
  const data = await readSavedResponse(session, endpoint, queryKey);
  // A response can arrive during the read.
  if (data === undefined || !needsSavedResponse(session, queryKey)) return;
  const response = endpoint === getMaterial ? applyCourseProgress(session, data as Material) : data;
  session.queryClient.setQueryData(queryKey, response, { updatedAt: 0 });
}

export async function updateSavedResponse(
  session: Session,
  { queryKey, data }: FetchedResponse,
): Promise<void> {
  const responseKey = getResponseKey(queryKey);
  if (await isResponseSaved(session, responseKey))
    await getSavedStorage(session).writeItem(responseKey, data);
}
