import { documentsApi, type StaffDocument } from '@sonbit/contract/documents';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { MutationSheet } from '@/components/mutation-sheet';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { getFileCache } from '@/features/files/file-cache';
import { useApiList } from '@/lib/api/use-api-query';
import { logFailure } from '@/lib/log';
import { useSession } from '@/lib/session/session-provider';
import { DocumentRow } from './document-row';

function DeleteDocumentSheet({ document, onClose }: { document: StaffDocument; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const fileCache = getFileCache(useSession());
  return (
    <MutationSheet
      icon={Trash}
      title={t('documents.delete.title')}
      message={t('documents.delete.message', { title: document.title })}
      confirmLabel={t('common.delete')}
      successMessage={t('documents.delete.done')}
      endpoint={documentsApi.deleteDocument}
      input={{ params: { id: document.id } }}
      invalidates={[documentsApi.listDocuments]}
      onSuccess={() => fileCache.removeFile(document.file.id).catch(logFailure('Cached file removal'))}
      onClose={onClose}
    />
  );
}

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const documentsQuery = useApiList(documentsApi.listDocuments, { query: {} });
  const [documentToDelete, setDocumentToDelete] = useState<StaffDocument | null>(null);
  const uploadAction = { label: t('documents.upload'), onPress: () => router.navigate('/documents/new') };

  function renderDocument(document: StaffDocument): ReactNode {
    const deleteButton = (
      <IconButton
        icon={Trash}
        label={t('documents.delete.action', { title: document.title })}
        color="muted"
        isPlain
        onPress={() => setDocumentToDelete(document)}
      />
    );
    return <DocumentRow document={document} action={deleteButton} />;
  }

  return (
    <Screen
      layout="list"
      header={<DetailHeader title={t('documents.title')} parentHref="/work" />}
      footer={Boolean(documentsQuery.data?.length) && <Button icon={Plus} {...uploadAction} />}
    >
      <VirtualList
        query={documentsQuery}
        variant="rows"
        renderItem={renderDocument}
        empty={{
          icon: FileUp,
          title: t('documents.empty'),
          message: t('documents.emptyHint'),
          action: uploadAction,
        }}
      />
      {documentToDelete && (
        <DeleteDocumentSheet document={documentToDelete} onClose={() => setDocumentToDelete(null)} />
      )}
    </Screen>
  );
}
