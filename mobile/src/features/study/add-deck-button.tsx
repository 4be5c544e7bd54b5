import type { MaterialSummary } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { Row } from '@/components/layout';
import { MutationSheet } from '@/components/mutation-sheet';
import { useDisclosure } from '@/lib/use-disclosure';
import { REVIEW_READS } from './review-marks';

/** Adds every card of `deck` to review, after asking. It sits at the bottom of a `PageCard`. */
export function AddDeckButton({ deck }: { deck: Pick<MaterialSummary, 'id' | 'length'> }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <Row style={{ marginTop: 'auto' }}>
      <TextButton icon={Repeat} label={t('review.deck.add')} onPress={sheet.open} />
      {sheet.isOpen && (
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
          onClose={sheet.close}
        />
      )}
    </Row>
  );
}
