import type { EntryApi } from '@sonbit/contract/career-entries';
import { useRef } from 'react';
import { type UploadMutation, useUploadMutation } from '@/features/files/upload/use-upload-mutation';
import { useApi } from '@/lib/api/api-provider';
import { useClientId } from '@/lib/use-client-id';

/** Updates the entry `entryId`, or creates one when it is absent. An upload becomes the entry's proof. */
export function useSaveEntry<Entry, Fields>(
  entryApi: EntryApi<Entry, Fields>,
  entryId: string | undefined,
): UploadMutation<Fields, Entry> {
  const api = useApi();
  const newEntryId = useClientId();
  const createAttemptCount = useRef(0);

  function updateEntry(id: string, body: Fields): Promise<Entry> {
    return api.call(entryApi.updateEntry, { params: { id }, body });
  }

  async function createEntry(body: Fields): Promise<Entry> {
    createAttemptCount.current += 1;
    const entry = await api.call(entryApi.createEntry, { body: { ...body, id: newEntryId } });
    // A retry after a lost response returns the first entry, without the edits made since.
    return createAttemptCount.current > 1 ? updateEntry(newEntryId, body) : entry;
  }

  return useUploadMutation({
    save(values: Fields, proofUrl) {
      const body = proofUrl ? { ...values, proofUrl } : values;
      return entryId ? updateEntry(entryId, body) : createEntry(body);
    },
    invalidates: [entryApi.listEntries],
  });
}
