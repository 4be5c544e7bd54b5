import { type ReviewItem, reviewApi } from '@sonbit/contract/review';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '@/components/mutation-sheet';
import { REVIEW_READS } from '@/features/study/review-marks';

interface RemoveItemSheetProps {
  item: ReviewItem;
  onSuccess?(): void;
  onClose(): void;
}

export function RemoveItemSheet({ item, ...callbacks }: RemoveItemSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MutationSheet
      endpoint={reviewApi.removeItem}
      input={{ params: { id: item.id } }}
      invalidates={REVIEW_READS}
      icon={Trash}
      title={t('review.removeTitle')}
      message={t('review.removeMessage')}
      confirmLabel={t('common.remove')}
      successMessage={t('review.removed')}
      {...callbacks}
    />
  );
}
