import type { Credentials } from '@sonbit/contract/auth';
import type { Endpoint } from '@sonbit/contract/endpoint';
import { type Note, notesApi } from '@sonbit/contract/notes';
import { QueryClient } from '@tanstack/react-query';
import type { NoteInput } from '../../mobile/src/features/notes/note-edits';
import {
  applyQueuedEdits,
  getNoteStore,
  type NoteStore,
  noteEditKind,
} from '../../mobile/src/features/notes/note-store';
import { type ApiClient, createApiClient } from '../../mobile/src/lib/api/client';
import { isConnectionFailure, RequestError } from '../../mobile/src/lib/api/request-error';
import {
  getOutbox,
  type Outbox,
  registerOutboxKinds,
  selectEntries,
} from '../../mobile/src/lib/outbox/outbox';
import { createAccountStorage } from '../../mobile/src/lib/storage/account-storage';
import type { TestUser } from '../../server/test/accounts';
import { listAllPages } from '../../server/test/pages';
import type { TestServer } from '../../server/test/test-server';
import { createMemoryStore } from './memory-store';

registerOutboxKinds(() => [noteEditKind]);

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
  outbox: Outbox;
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
    this.openSession();
  }

  /** Kills the app and starts it again. Only the key-value store is kept. */
  async restartApp(credentials = this.credentials): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.credentials = credentials;
    this.openSession();
    // Resolves once the stored entries have loaded.
    await this.noteStore.countUnsent();
  }

  editNote(id: string, changes: Partial<NoteInput>): Promise<void> {
    const input = { id, text: '', ...NO_ANCHOR, ...this.getVisibleNotes()[id], ...changes };
    return this.noteStore.queueEdit(input, new Date(this.server.clock.now().getTime() + this.clockErrorMs));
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

  getQueuedEdits() {
    return selectEntries(this.outbox.store.getState(), noteEditKind);
  }

  private getVisibleNotes(): Record<string, Note> {
    return applyQueuedEdits(this.noteStore.snapshot.getState().notes, this.getQueuedEdits());
  }

  private openSession(): void {
    const { signal } = this.abortController;
    const session = {
      api: this.createApi(signal),
      queryClient: new QueryClient(),
      storage: createAccountStorage(this.keyValueStore, this.credentials.account.id, signal),
    };
    this.outbox = getOutbox(session);
    this.noteStore = getNoteStore(session);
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
