import type { MaterialSummary } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '@/components/mutation-sheet';
import { REVIEW_READS } from './review-marks';

interface AddDeckSheetProps {
  deck: Pick<MaterialSummary, 'id' | 'length'>;
  onClose(): void;
}

/** Adds every card of `deck` to review once the user confirms it. */
export function AddDeckSheet({ deck, onClose }: AddDeckSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MutationSheet
      endpoint={reviewApi.addDeck}
      input={{ params: { id: deck.id } }}
      invalidates={REVIEW_READS}
      icon={Repeat}
      tone="primary"
      title={t('review.deck.title', { count: deck.length })}
      message={t('review.deck.message')}
      confirmLabel={t('review.add')}
      successMessage={t('review.marked')}
      onClose={onClose}
    />
  );
}
