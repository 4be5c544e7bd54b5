import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileDetails } from '@sonbit/contract/files';
import { File } from 'expo-file-system';
import { getFileCache } from '@/features/files/file-cache';
import { createQueryClient } from '@/lib/api/api-provider';
import type { ApiClient } from '@/lib/api/client';
import { setDevice } from '@/lib/device';
import { initializeI18n } from '@/lib/i18n';
import type { Session } from '@/lib/session/session';
import { createAccountStorage } from '@/lib/storage/account-storage';
import { nativeFileStore } from '@/native/file-store';

interface MockFileServer {
  /** Each download's file name, followed by its range if it has one. */
  requests: string[];
  /** Requests that fail, in the form of `requests`. */
  failingRequests: string[];
  addFile(name: string, sizeBytes?: number): FileDetails;
}

/** Gives each test empty storage, and answers the downloads of the phone's file store. */
export function setUpFileServer(): MockFileServer {
  const files: FileDetails[] = [];
  const server: MockFileServer = {
    requests: [],
    failingRequests: [],
    addFile(name, sizeBytes = 1024) {
      const id = randomUUID();
      const mime = name.endsWith('.mp4') ? 'video/mp4' : 'application/pdf';
      const file: FileDetails = { id, url: `/files/${id}`, name, mime, sizeBytes };
      files.push(file);
      return file;
    },
  };

  beforeAll(initializeI18n);
  beforeEach(async () => {
    Object.assign(server, { requests: [], failingRequests: [] });
    setDevice({ fileStore: nativeFileStore });
    await Promise.all([nativeFileStore.removeAllFiles(), AsyncStorage.clear()]);
    // A failed download is logged.
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination, { headers }) => {
      const { name, sizeBytes } = files.find((file) => url.endsWith(file.url));
      const request = headers.Range ? `${name} ${headers.Range}` : name;
      server.requests.push(request);
      if (server.failingRequests.includes(request)) throw new Error('Connection reset');
      const [start, end] = headers.Range?.match(/\d+/g).map(Number) ?? [0, sizeBytes];
      destination.write(new Uint8Array(Math.min(end + 1, sizeBytes) - start));
    });
  });
  return server;
}

/** A new session over the same storage, as after a restart with an empty query cache. */
export function createSession(call?: ApiClient['call']): Session {
  const { signal } = new AbortController();
  return {
    accountId: 'account-1',
    api: { baseUrl: 'https://api.example.com', authHeaders: {}, call },
    queryClient: createQueryClient(),
    storage: createAccountStorage(AsyncStorage, 'account-1', signal),
    signal,
  };
}

export async function listStoredNames(session: Session): Promise<string[]> {
  const files = await getFileCache(session).listFiles();
  return files
    .map(({ uri }) => new File(uri))
    .filter((file) => file.exists)
    .map(({ name }) => name)
    .sort();
}
