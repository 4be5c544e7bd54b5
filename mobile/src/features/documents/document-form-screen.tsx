import { documentsApi, newDocumentSchema } from '@sonbit/contract/documents';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form-screen';
import { TextField } from '@/components/text-field';
import { removeExtension } from '@/features/files/file-name';
import { FileField } from '@/features/files/upload/file-field';
import type { PreparedUpload } from '@/features/files/upload/prepare-upload';
import { useUploadMutation } from '@/features/files/upload/use-upload-mutation';
import { useApi } from '@/lib/api/api-provider';
import { showToast } from '@/lib/toast';
import { useClientId } from '@/lib/use-client-id';
import { useZodForm } from '@/lib/use-zod-form';

const formSchema = newDocumentSchema.pick({ title: true });

export function DocumentFormScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const id = useClientId();
  const { control, formState, getFieldState, handleSubmit, setValue } = useZodForm(formSchema, { title: '' });
  const [upload, setUpload] = useState<PreparedUpload | null>(null);
  const createDocument = useUploadMutation({
    async save({ title }: { title: string }, fileUrl = '') {
      const document = await api.call(documentsApi.createDocument, { body: { id, title, fileUrl } });
      // A retry after a lost response returns the first document, without the edits made since.
      return { matchesInput: document.title === title && document.fileUrl === fileUrl };
    },
    invalidates: [documentsApi.listDocuments],
    onSuccess({ matchesInput }) {
      if (matchesInput) showToast(t('documents.form.done'));
      else showToast(t('documents.form.sentBeforeEdit'), 'danger');
    },
  });

  function changeUpload(newUpload: PreparedUpload | null): void {
    setUpload(newUpload);
    // The last error may be about the file that was just replaced.
    createDocument.reset();
    const hasTypedTitle = getFieldState('title', formState).isDirty;
    if (newUpload && !hasTypedTitle)
      setValue('title', removeExtension(newUpload.name), { shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('documents.form.title')}
      parentHref="/work"
      submitLabel={t('documents.upload')}
      onSubmit={handleSubmit((values) => upload && createDocument.mutate({ values, upload }))}
      mutation={createDocument}
      isDirty={formState.isDirty || upload !== null}
    >
      <FileField
        label={t('files.file')}
        value={upload}
        error={formState.isSubmitted && !upload ? t('documents.form.fileRequired') : undefined}
        uploadProgress={createDocument.uploadProgress}
        onChange={changeUpload}
      />
      <TextField control={control} name="title" label={t('documents.form.documentTitle')} icon={FileText} />
    </FormScreen>
  );
}
