import type { QueryClient } from '@tanstack/react-query';
import type { Session } from '../session/session';

/** One kind of write that waits for a connection: how it is sent, merged and shown. */
export interface OutboxKind<Payload = unknown> {
  /** The prefix of its storage keys. It must not change after a release. */
  name: string;
  /** The format version of `Payload`. Raise it, and add `upgradePayload`, when that type changes. */
  version: number;
  upgradePayload?(storedPayload: unknown, storedVersion: number): Payload;
  /** Must be idempotent: a payload whose response was lost is sent again. */
  sendPayload(session: Session, key: string, payload: Payload): Promise<void>;
  /** Combines two payloads of one key. By default the later one replaces the queued one. */
  mergePayloads?(queued: Payload, next: Payload): Payload;
  /** Shows an unsent payload in the cached responses. Must be idempotent: it runs again after every fetch. */
  applyToCache?(queryClient: QueryClient, key: string, payload: Payload): void;
  /** Keeps a rejected entry, with its reason, until it is replaced. By default it is dropped. */
  keepsRejected?: boolean;
  /** The entries of a kind with a higher priority are sent first. The default is 0. */
  priority?: number;
}

export interface OutboxEntry<Payload = unknown> {
  version: number;
  /** Entries of equal priority are sent in ascending order of this number. */
  sequence: number;
  payload: Payload;
  /** Set once the server has rejected the payload, which is then not sent again. */
  rejectionReason?: string;
}
