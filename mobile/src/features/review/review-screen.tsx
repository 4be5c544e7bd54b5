import type { ReviewItem } from '@sonbit/contract/review';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { DetailHeader } from '@/components/header';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { CardPager } from './card-pager';
import { GradeButtons } from './grade-buttons';
import { RemoveItemSheet } from './remove-item-sheet';
import { ReviewCard } from './review-card';
import { computeSittingProgress } from './sitting';
import { SittingSummary } from './sitting-summary';
import { useSitting } from './use-sitting';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, sitting, dueCount, card, pager, answerCard, forgetItem, startNextSitting } = useSitting();
  const [itemToRemove, setItemToRemove] = useState<ReviewItem>();
  const isNarrow = useIsNarrow();
  const cardKey = `${card?.item.id}/${sitting.answerCount}`;

  const remainingPill = (
    <Pill tone="violet" label={t('review.leftToday', { count: dueCount + sitting.repeats.length })} />
  );
  const headerTrailing = (
    <>
      {card && !isNarrow && remainingPill}
      <IconButton icon={List} label={t('review.allItems')} onPress={() => router.navigate('/review-items')} />
    </>
  );
  const gradeButtons = card && (
    <DoubleTapGuard resetKey={cardKey}>
      <GradeButtons intervalDays={card.item.intervalDays} isRepeat={card.isRepeat} onGrade={answerCard} />
    </DoubleTapGuard>
  );

  return (
    <Screen
      layout={card ? 'fixed' : 'scroll'}
      header={
        <DetailHeader title={t('review.title')} parentHref="/learn" trailing={headerTrailing} isModal />
      }
      offlineMessage={card && t('review.offline')}
      footer={card && pager ? <CardPager {...pager} /> : gradeButtons}
    >
      {card && !pager && (
        <Row>
          <Column isFlexible>
            <ProgressBar
              label={t('review.title')}
              tone="violet"
              fraction={computeSittingProgress(sitting, dueCount)}
            />
          </Column>
          {isNarrow && remainingPill}
        </Row>
      )}
      <QueryState query={query} skeleton={['page']}>
        {() =>
          card ? (
            <ReviewCard item={card.item} resetKey={cardKey} onRemove={() => setItemToRemove(card.item)} />
          ) : (
            <SittingSummary sitting={sitting} dueCount={dueCount} onContinue={startNextSitting} />
          )
        }
      </QueryState>
      {itemToRemove && (
        <RemoveItemSheet
          item={itemToRemove}
          onSuccess={() => forgetItem(itemToRemove)}
          onClose={() => setItemToRemove(undefined)}
        />
      )}
    </Screen>
  );
}
