import type { EntryApi } from '@sonbit/contract/career-entries';
import { useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { type UploadMutation, useUploadMutation } from '@/features/files/upload/use-upload-mutation';
import { useApi } from '@/lib/api/api-provider';
import { useClientId } from '@/lib/use-client-id';
import { type EditForm, useEditForm } from '@/lib/use-edit-form';
import { useErrorReset } from '@/lib/use-error-reset';

export interface EntryForm<Entry, Fields extends FieldValues> extends EditForm<Fields, Fields> {
  /** Absent for a new entry. */
  entryId: string | undefined;
  saveMutation: UploadMutation<Fields, Entry>;
  submitForm(): void;
}

/** A form that updates the entry `entryId`, or creates one when it is absent. Its file is the entry's proof. */
export function useEntryForm<Entry, Fields extends FieldValues>(
  entryApi: EntryApi<Entry, Fields>,
  entryId: string | undefined,
  savedValues: NoInfer<DefaultValues<Fields>>,
): EntryForm<Entry, Fields> {
  const api = useApi();
  const form = useEditForm<Fields, Fields>(entryApi.createEntry.body, savedValues);
  const newEntryId = useClientId();
  const createAttemptCount = useRef(0);

  function updateEntry(id: string, body: Partial<Fields>): Promise<Entry> {
    return api.call(entryApi.updateEntry, { params: { id }, body });
  }

  async function createEntry(body: Fields): Promise<Entry> {
    createAttemptCount.current += 1;
    const entry = await api.call(entryApi.createEntry, { body: { ...body, id: newEntryId } });
    // A retry after a lost response returns the first entry, without the edits made since.
    return createAttemptCount.current > 1 ? updateEntry(newEntryId, body) : entry;
  }

  const saveMutation = useUploadMutation({
    save: (values: Fields, proofUrl) =>
      entryId
        ? updateEntry(entryId, { ...form.pickChanges(values), proofUrl })
        : createEntry({ ...values, proofUrl: proofUrl ?? values.proofUrl }),
    invalidates: [entryApi.listEntries],
  });
  useErrorReset(form.watch, saveMutation);

  return {
    ...form,
    entryId,
    saveMutation,
    isDirty: form.isDirty || saveMutation.hasFileChange,
    submitForm: form.handleSubmit((values) => saveMutation.mutate(values)),
  };
}
