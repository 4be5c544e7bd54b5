import type { EntryApi } from '@sonbit/contract/career-entries';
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
  return useUploadMutation({
    save(values: Fields, proofUrl) {
      const body = proofUrl ? { ...values, proofUrl } : values;
      return entryId
        ? api.call(entryApi.updateEntry, { params: { id: entryId }, body })
        : api.call(entryApi.createEntry, { body: { ...body, id: newEntryId } });
    },
    invalidates: [entryApi.listEntries],
  });
}
