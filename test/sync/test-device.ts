import type { Credentials } from '@sonbit/contract/auth';
import type { Endpoint } from '@sonbit/contract/endpoint';
import { type Note, notesApi } from '@sonbit/contract/notes';
import { applyNoteChanges } from '../../mobile/src/features/notes/note-snapshot';
import { createNoteStore, type NoteInput, type NoteStore } from '../../mobile/src/features/notes/note-store';
import { type ApiClient, createApiClient } from '../../mobile/src/lib/api/client';
import { isConnectionFailure, RequestError } from '../../mobile/src/lib/api/request-error';
import { createAccountStorage } from '../../mobile/src/lib/storage/account-storage';
import type { TestUser } from '../../server/test/accounts';
import { listAllPages } from '../../server/test/pages';
import type { TestServer } from '../../server/test/test-server';
import { createMemoryStore } from './memory-store';

type TextsById = Record<string, string>;

const NO_ANCHOR = { materialId: null, material: null, position: null, cardId: null };

function toTextsById(notes: Note[]): TextsById {
  return Object.fromEntries(notes.map(({ id, text }) => [id, text]));
}

export async function getServerTexts(user: TestUser): Promise<TextsById> {
  return toTextsById(await listAllPages<Note>(user, notesApi.listNotes, { query: { limit: 100 } }));
}

/** An `onResponse` handler: the server has handled the request, but the app sees a network failure. */
export function dropResponse(): never {
  throw new RequestError('network');
}

/** The app's note store, API client and account storage, with a controllable network and clock. */
export class TestDevice {
  noteStore: NoteStore;
  /** How far the app's time is from the server's. As in the app, the next response corrects it. */
  clockErrorMs = 0;
  /** Runs after the server has handled a request, before the note store sees the response. */
  onResponse?: (endpoint: Endpoint) => void | Promise<void>;

  private readonly keyValueStore = createMemoryStore();
  private abortController = new AbortController();

  /** `server` must be listening. */
  constructor(
    private readonly server: TestServer,
    private credentials: Credentials,
  ) {
    this.noteStore = this.openNoteStore();
  }

  /** Kills the app and starts it again. Only the key-value store is kept. */
  async restartApp(credentials = this.credentials): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.credentials = credentials;
    this.noteStore = this.openNoteStore();
    // Resolves once the stored entries have loaded.
    await this.noteStore.countUnsent();
  }

  editNote(id: string, changes: Partial<NoteInput>): Promise<void> {
    return this.noteStore.queueEdit({
      id,
      text: '',
      ...NO_ANCHOR,
      ...this.getVisibleNotes()[id],
      ...changes,
    });
  }

  /** Syncs, and tolerates a connection failure as the app does. */
  async syncNotes(): Promise<void> {
    await this.noteStore.sync().catch((error: unknown) => {
      if (!isConnectionFailure(error)) throw error;
    });
  }

  getVisibleTexts(): TextsById {
    return toTextsById(Object.values(this.getVisibleNotes()));
  }

  private getVisibleNotes(): Record<string, Note> {
    const { snapshot, queue } = this.noteStore;
    return applyNoteChanges(snapshot.getState().notes, Object.values(queue.getState()));
  }

  private openNoteStore(): NoteStore {
    const { signal } = this.abortController;
    return createNoteStore({
      api: this.createApi(signal),
      storage: createAccountStorage(this.keyValueStore, this.credentials.account.id, signal),
      getCurrentTime: () => new Date(this.server.clock.now().getTime() + this.clockErrorMs),
    });
  }

  private createApi(signal: AbortSignal): ApiClient {
    let reportedTimeMs = 0;
    const client = createApiClient({
      baseUrl: this.server.app.listeningOrigin,
      token: this.credentials.token,
      signal,
      getHeaders: () => ({}),
      isOnline: () => true,
      onServerTime(serverTimeMs) {
        reportedTimeMs = serverTimeMs;
      },
    });
    return {
      ...client,
      call: async (endpoint, input) => {
        // In Node, axios would send even a loopback request to the proxy in HTTP_PROXY.
        const response = await client.call(endpoint, input, { proxy: false });
        await this.onResponse?.(endpoint);
        this.clockErrorMs = reportedTimeMs - this.server.clock.now().getTime();
        return response;
      },
    };
  }
}
