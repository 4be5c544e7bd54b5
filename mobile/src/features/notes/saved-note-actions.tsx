import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { Row } from '@/components/layout';
import { useMarkForReview } from '@/features/study/review-marks';
import { getOutbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';

export function SavedNoteActions({ noteId, onDelete }: { noteId: string; onDelete(): void }): ReactNode {
  const { t } = useTranslation();
  const { flush } = getOutbox(useSession());
  const markForReview = useMarkForReview();

  async function markNote(): Promise<void> {
    // The server must have the note before an item can reference it.
    await flush();
    markForReview.mutate({ body: { sourceType: 'note', sourceId: noteId } });
  }

  return (
    <Row justify="space-between" isWrapping>
      <TextButton
        icon={Bookmark}
        label={t('review.mark')}
        isBusy={markForReview.isPending}
        onPress={markNote}
      />
      <TextButton icon={Trash} tone="danger" label={t('common.delete')} onPress={onDelete} />
    </Row>
  );
}
