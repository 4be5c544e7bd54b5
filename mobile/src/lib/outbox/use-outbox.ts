import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../session/session-provider';
import type { Entries } from '../storage/persistent-map';
import { findEntry, getOutbox, selectEntries } from './outbox';
import type { OutboxEntry, OutboxKind } from './outbox-kind';

export function useOutboxEntry<Payload>(
  kind: OutboxKind<Payload>,
  key: string,
): OutboxEntry<Payload> | undefined {
  return useStore(getOutbox(useSession()).store, (entries) => findEntry(entries, kind, key));
}

export function useOutboxEntries<Payload>(kind: OutboxKind<Payload>): Entries<OutboxEntry<Payload>> {
  return useStore(
    getOutbox(useSession()).store,
    useShallow((entries) => selectEntries(entries, kind)),
  );
}
