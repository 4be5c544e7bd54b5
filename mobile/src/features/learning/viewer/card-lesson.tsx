import type { Material } from '@sonbit/contract/learning';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { SwipePager } from '@/components/gestures';
import { IconCaption } from '@/components/icon-caption';
import { Row } from '@/components/layout';
import { Markdown } from '@/components/markdown';
import { PageCard } from '@/components/page-card';
import { ProgressBar } from '@/components/progress';
import { QueryFallback } from '@/components/query-state';
import { Text } from '@/components/text';
import { AddDeckSheet } from '@/features/study/add-deck-sheet';
import { CardImage } from '@/features/study/card-image';
import { useDisclosure } from '@/lib/use-disclosure';
import { CompactFontScale } from '@/theme/font-scale';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { useCardImagePrefetch } from '../offline-prefetch';
import { CardCounter, CardList } from './card-list';
import { LessonFrame } from './lesson-frame';
import { UpNext, UpNextButton } from './up-next';
import { useCard } from './use-card';
import { useLessonPosition } from './use-lesson-position';

// The adjacent page of a long deck starts loading this many cards before it is needed.
const PRELOAD_DISTANCE = 20;

export function CardLesson({ material }: { material: Material<'card'> }): ReactNode {
  const { t } = useTranslation();
  const lessonPosition = useLessonPosition(material);
  const { reportPosition, seekTo } = lessonPosition;
  const cardCount = material.length;
  const index = Math.min(lessonPosition.position, cardCount - 1);
  const isLast = index === cardCount - 1;
  const { card, pageCards, pageQuery } = useCard(material, index);
  useCard(material, Math.max(index - PRELOAD_DISTANCE, 0));
  useCard(material, Math.min(index + PRELOAD_DISTANCE, cardCount - 1));
  const cardList = useDisclosure();
  const addDeckSheet = useDisclosure();
  // On a narrow screen, the `UpNext` card would leave the lesson no room.
  const isNarrow = useIsNarrow();
  useCardImagePrefetch(pageCards);

  /** Paging over cards that have not loaded is not reading, so it completes nothing. */
  function showCard(newIndex: number): void {
    reportPosition(newIndex, { jumped: !card });
  }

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
        <SwipePager pageIndex={index} pageCount={cardCount} onPageChange={showCard}>
          {page}
        </SwipePager>
      </Suspense>
      {isLast && !isNarrow && <UpNext material={material} />}
      <CompactFontScale>
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('learning.previousCard')}
            isDisabled={index === 0}
            onPress={() => showCard(index - 1)}
          />
          {isLast && material.progress?.completed && (
            <IconCaption icon={CircleCheck} color="success" text={t('learning.lessonComplete')} />
          )}
          {!isLast && (
            <Text variant="caption" isCentered>
              {t('learning.swipeHint')}
            </Text>
          )}
          {isLast && isNarrow ? (
            <UpNextButton material={material} />
          ) : (
            <IconButton
              icon={ChevronRight}
              label={t('learning.nextCard')}
              isDisabled={isLast}
              onPress={() => showCard(index + 1)}
            />
          )}
        </Row>
      </CompactFontScale>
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
