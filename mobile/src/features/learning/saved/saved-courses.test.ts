import { randomUUID } from 'node:crypto';
import { courseDownloadApi } from '@sonbit/contract/course-download';
import { learningApi } from '@sonbit/contract/learning';
import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { CHUNK_BYTES } from '@/features/files/file-download';
import { getDownloadErrors } from '@/features/files/saved/item-download';
import { removeSavedItem } from '@/features/files/saved/saved-items';
import { getQueryKey } from '@/lib/api/query-keys';
import { RequestError } from '@/lib/api/request-error';
import type { Session } from '@/lib/session/session';
import { nativeFileStore } from '@/native/file-store';
import { createSession, listStoredNames, setUpFileServer } from '../../../../test/downloads';
import { getCourseRoute, refreshSavedCourses, resumeCourseDownloads, saveCourse } from './saved-courses';
import { restoreSavedResponse } from './saved-responses';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const COURSE_ID = randomUUID();
const LESSON_ID = randomUUID();
const LESSON_KEY = getQueryKey(learningApi.getMaterial, { params: { id: LESSON_ID } });
const server = setUpFileServer();
const manual = server.addFile('Manual.pdf');
const revisedManual = server.addFile('Manual 2.pdf');
let lessonFile = manual;
let apiError: Error | undefined;
let session: Session;

function buildManifest() {
  const lesson = { id: LESSON_ID, version: lessonFile.id, textBytes: 0, files: [lessonFile] };
  return { id: COURSE_ID, title: 'Basics', cover: null, lessons: [lesson] };
}

function buildLesson() {
  return {
    id: LESSON_ID,
    orgId: null,
    type: 'document',
    title: 'Manual',
    fieldTag: 'nursing',
    requiresVerified: false,
    length: 3,
    progress: null,
    assignment: null,
    courseId: COURSE_ID,
    body: { documentUrl: lessonFile.url, file: lessonFile },
  };
}

async function callApi(endpoint) {
  if (apiError) throw apiError;
  if (endpoint === courseDownloadApi.getManifest) return buildManifest();
  return endpoint === learningApi.getMaterial ? buildLesson() : { id: COURSE_ID };
}

/** Returns the name of the lesson's file as a restarted app with an empty cache reads it. */
async function readLessonAfterRestart() {
  session = createSession(callApi);
  await restoreSavedResponse(session, LESSON_KEY);
  return session.queryClient.getQueryData(LESSON_KEY)?.body.file.name;
}

beforeEach(() => {
  Constants.expoConfig.version = '1.0.0';
  lessonFile = manual;
  apiError = undefined;
  session = createSession(callApi);
});

test('reads a saved lesson without the query cache', async () => {
  await saveCourse(session, buildManifest());
  expect(await readLessonAfterRestart()).toBe('Manual.pdf');
});

test('continues an interrupted file from its last whole chunk after a restart', async () => {
  const formatRequest = (index) => `Atlas.pdf bytes=${index * CHUNK_BYTES}-${(index + 1) * CHUNK_BYTES - 1}`;
  lessonFile = server.addFile('Atlas.pdf', 2 * CHUNK_BYTES + 1);
  server.failingRequests = [formatRequest(1)];
  await saveCourse(session, buildManifest());

  server.failingRequests = [];
  session = createSession(callApi);
  await resumeCourseDownloads(session);

  expect(server.requests).toEqual([0, 1, 1, 2].map(formatRequest));
  expect(await nativeFileStore.listFiles(session.accountId)).toMatchObject([
    { sizeBytes: lessonFile.sizeBytes },
  ]);
});

test('says how much space is missing, and downloads nothing', async () => {
  lessonFile = server.addFile('Atlas.pdf', Paths.availableDiskSpace + 30 * 1024 ** 2);
  await saveCourse(session, buildManifest());
  expect(getDownloadErrors(session).getState()[getCourseRoute(COURSE_ID)].message).toContain(
    'Free up 30\u00a0MB',
  );
  expect(server.requests).toEqual([]);
});

test('stores nothing from a response of the wrong size', async () => {
  lessonFile = { ...manual, sizeBytes: manual.sizeBytes + 1 };
  await saveCourse(session, buildManifest());
  expect(await listStoredNames(session)).toEqual([]);
});

test('fetches the responses again after an app update, but not the files', async () => {
  await saveCourse(session, buildManifest());
  Constants.expoConfig.version = '1.1.0';
  const call = jest.fn(callApi);
  await refreshSavedCourses(createSession(call));
  expect(call).toHaveBeenCalledWith(
    learningApi.getMaterial,
    expect.objectContaining({ params: { id: LESSON_ID } }),
  );
  expect(server.requests).toEqual(['Manual.pdf']);
});

test('follows a new version of a lesson', async () => {
  await saveCourse(session, buildManifest());
  lessonFile = revisedManual;
  await refreshSavedCourses(session);
  expect(await readLessonAfterRestart()).toBe('Manual 2.pdf');
  expect(await listStoredNames(session)).toEqual(['Manual 2.pdf']);
});

test('drops the cached copy of a replaced version', async () => {
  await saveCourse(session, buildManifest());
  await readLessonAfterRestart();
  lessonFile = revisedManual;
  await refreshSavedCourses(session);
  expect(session.queryClient.getQueryData(LESSON_KEY)).toBeUndefined();
});

test('keeps the earlier version whole while the new one has not arrived', async () => {
  await saveCourse(session, buildManifest());
  lessonFile = revisedManual;
  server.failingRequests = ['Manual 2.pdf'];
  await refreshSavedCourses(session);
  expect(await readLessonAfterRestart()).toBe('Manual.pdf');
  expect(await listStoredNames(session)).toEqual(['Manual.pdf']);
});

test('removes a course that the server refuses', async () => {
  await saveCourse(session, buildManifest());
  apiError = new RequestError('rejected', { status: 404, code: 'not_found', reason: 'Not found' });
  await refreshSavedCourses(session);
  expect(await nativeFileStore.keyValueStore.getAllKeys()).toEqual([]);
  expect(await listStoredNames(session)).toEqual([]);
});

test('keeps a course while the server is unavailable', async () => {
  await saveCourse(session, buildManifest());
  apiError = new RequestError('rejected', { status: 503, code: 'unavailable', reason: 'Unavailable' });
  await refreshSavedCourses(session);
  expect(await readLessonAfterRestart()).toBe('Manual.pdf');
});

test('keeps a lesson that another saved course holds', async () => {
  await saveCourse(session, buildManifest());
  await saveCourse(session, { ...buildManifest(), id: randomUUID() });
  await removeSavedItem(session, getCourseRoute(COURSE_ID));
  expect(await readLessonAfterRestart()).toBe('Manual.pdf');
  expect(await listStoredNames(session)).toEqual(['Manual.pdf']);
});
