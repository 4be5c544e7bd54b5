import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentType, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { FormLoader } from '@/components/form-loader';
import { FormScreen } from '@/components/form-screen';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useDisclosure } from '@/lib/use-disclosure';
import type { EntryKind } from './entry-kinds';
import type { EntryForm } from './use-entry-form';

interface EntryFormScreenProps<Entry, Fields extends FieldValues> {
  kind: EntryKind<Entry, Fields>;
  form: EntryForm<Entry, Fields>;
  children: ReactNode;
}

/** The frame of an entry's form. A saved entry also gets a delete button. */
export function EntryFormScreen<Entry, Fields extends FieldValues>({
  kind,
  form: { entryId, saveMutation, isDirty, submitForm },
  children,
}: EntryFormScreenProps<Entry, Fields>): ReactNode {
  const { t } = useTranslation();
  const deleteSheet = useDisclosure();
  const deleteEntry = useApiMutation(kind.api.deleteEntry, {
    invalidates: [kind.api.listEntries],
    hasInlineError: true,
    onSuccess: deleteSheet.close,
  });
  return (
    <FormScreen
      title={t(`career.${kind.name}.${entryId ? 'edit' : 'add'}`)}
      parentHref={kind.href}
      headerTrailing={
        entryId && (
          <IconButton icon={Trash} color="danger" label={t('common.delete')} onPress={deleteSheet.open} />
        )
      }
      submitLabel={t('common.save')}
      mutation={deleteEntry.isSuccess ? deleteEntry : saveMutation}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      {children}
      {entryId && deleteSheet.isOpen ? (
        <ConfirmSheet
          icon={Trash}
          title={t(`career.${kind.name}.deleteTitle`)}
          message={t('career.deleteMessage')}
          confirmLabel={t('common.delete')}
          isBusy={deleteEntry.isPending}
          error={deleteEntry.error}
          onConfirm={() => deleteEntry.mutate({ params: { id: entryId } })}
          onClose={deleteSheet.close}
        />
      ) : null}
    </FormScreen>
  );
}

interface EditEntryScreenProps<Entry, Fields> {
  kind: EntryKind<Entry, Fields>;
  form: ComponentType<{ entry?: NoInfer<Entry> }>;
}

/** Loads the entry that the route names, and renders its form. */
export function EditEntryScreen<Entry, Fields>({
  kind,
  form: Form,
}: EditEntryScreenProps<Entry, Fields>): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entryQuery = useApiQuery(kind.api.getEntry, { params: { id } });
  return (
    <FormLoader title={t(`career.${kind.name}.edit`)} parentHref={kind.href} query={entryQuery}>
      {(entry) => <Form key={id} entry={entry} />}
    </FormLoader>
  );
}
