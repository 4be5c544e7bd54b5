import { documentsApi, newDocumentSchema } from '@sonbit/contract/documents';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form-screen';
import { TextField } from '@/components/text-field';
import { removeExtension } from '@/features/files/file-name';
import { FileField } from '@/features/files/upload/file-field';
import type { FileChange } from '@/features/files/upload/prepare-upload';
import { useUploadMutation } from '@/features/files/upload/use-upload-mutation';
import { useApi } from '@/lib/api/api-provider';
import { showCreateResult } from '@/lib/create-result';
import { useClientId } from '@/lib/use-client-id';
import { useZodForm } from '@/lib/use-zod-form';

const formSchema = newDocumentSchema.pick({ title: true });

export function DocumentFormScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const id = useClientId();
  const { control, formState, getFieldState, handleSubmit, setValue } = useZodForm(formSchema, { title: '' });
  const createDocument = useUploadMutation({
    async save({ title }: { title: string }, fileUrl) {
      const body = { id, title, fileUrl: fileUrl ?? '' };
      return { sentFields: body, storedFields: await api.call(documentsApi.createDocument, { body }) };
    },
    invalidates: [documentsApi.listDocuments],
    onSuccess: (result) =>
      showCreateResult({
        ...result,
        successMessage: t('documents.form.done'),
        mismatchMessage: t('documents.form.sentBeforeEdit'),
      }),
  });
  const { fileControl, hasFileChange } = createDocument;

  function changeFile(upload: FileChange): void {
    fileControl.onChange(upload);
    const hasTypedTitle = getFieldState('title', formState).isDirty;
    if (upload && !hasTypedTitle) setValue('title', removeExtension(upload.name), { shouldValidate: true });
  }

  return (
    <FormScreen
      title={t('documents.form.title')}
      parentHref="/work"
      submitLabel={t('documents.upload')}
      onSubmit={handleSubmit((values) => hasFileChange && createDocument.mutate(values))}
      mutation={createDocument}
      isDirty={formState.isDirty || hasFileChange}
    >
      <FileField
        {...fileControl}
        label={t('files.file')}
        error={formState.isSubmitted && !hasFileChange ? t('documents.form.fileRequired') : undefined}
        onChange={changeFile}
      />
      <TextField control={control} name="title" label={t('documents.form.documentTitle')} icon={FileText} />
    </FormScreen>
  );
}
