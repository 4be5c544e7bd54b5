import type { Material } from '@sonbit/contract/learning';
import { type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { SwipePager } from '@/components/gestures';
import { Markdown } from '@/components/markdown';
import { PageCard } from '@/components/page-card';
import { ProgressBar } from '@/components/progress';
import { QueryFallback } from '@/components/query-state';
import { Text } from '@/components/text';
import { AddDeckSheet } from '@/features/study/add-deck-sheet';
import { CardImage } from '@/features/study/card-image';
import { useDisclosure } from '@/lib/use-disclosure';
import { useStableCallback } from '@/lib/use-stable-callback';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { useCardImagePrefetch } from '../offline-prefetch';
import { CardControls } from './card-controls';
import { CardCounter, CardList } from './card-list';
import { LessonFrame } from './lesson-frame';
import { UpNext, UpNextButton } from './up-next';
import { useAdjacentPagePrefetch, useCard } from './use-card';
import { useLessonPosition } from './use-lesson-position';

export function CardLesson({ material }: { material: Material<'card'> }): ReactNode {
  const { t } = useTranslation();
  const lessonPosition = useLessonPosition(material);
  const { reportPosition, seekTo } = lessonPosition;
  const cardCount = material.length;
  const index = Math.min(lessonPosition.position, cardCount - 1);
  const isLast = index === cardCount - 1;
  const { card, pageCards, pageQuery } = useCard(material, index);
  const cardList = useDisclosure();
  const addDeckSheet = useDisclosure();
  // On a narrow screen, the `UpNext` card would leave the lesson no room.
  const isNarrow = useIsNarrow();
  useAdjacentPagePrefetch(material, index);
  useCardImagePrefetch(pageCards);

  /** Paging over cards that have not loaded is not reading, so it completes nothing. */
  const stepToCard = useStableCallback((step: number) => {
    // A second swipe can end on the UI thread before the gesture knows that the deck has no further card.
    reportPosition(Math.min(Math.max(index + step, 0), cardCount - 1), { jumped: !card });
  });

  /** The list is a native modal, which would cover the sheet and its toast. */
  function openAddDeckSheet(): void {
    cardList.close();
    addDeckSheet.open();
  }

  const page = card ? (
    <PageCard pageId={card.id}>
      {card.imageUrl && <CardImage key={card.id} url={card.imageUrl} label={card.title} />}
      <Text role="heading" variant="question">
        {card.title}
      </Text>
      <Markdown variant="reading" text={card.text} />
    </PageCard>
  ) : (
    <PageCard pageId={material.id}>
      <QueryFallback query={pageQuery} skeleton={['heading']} />
    </PageCard>
  );

  return (
    <LessonFrame
      material={material}
      lessonPosition={lessonPosition}
      cardId={card?.id}
      headerStatus={<CardCounter deck={material} position={index} onPress={cardList.open} />}
    >
      <ProgressBar label={t('learning.progress.title')} fraction={(index + 1) / cardCount} />
      <Suspense fallback={page}>
        <SwipePager pageIndex={index} pageCount={cardCount} onStep={stepToCard}>
          {page}
        </SwipePager>
      </Suspense>
      {isLast && !isNarrow && <UpNext material={material} />}
      <CardControls
        isFirst={index === 0}
        isLast={isLast}
        isCompleted={material.progress?.completed}
        nextButton={isLast && isNarrow ? <UpNextButton material={material} /> : undefined}
        onStep={stepToCard}
      />
      {cardList.isOpen && (
        <CardList
          deck={material}
          position={index}
          onSelect={seekTo}
          onAddToReview={openAddDeckSheet}
          onClose={cardList.close}
        />
      )}
      {addDeckSheet.isOpen && <AddDeckSheet deck={material} onClose={addDeckSheet.close} />}
    </LessonFrame>
  );
}
