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
import { Text } from '@/components/text';
import { AddDeckButton } from '@/features/study/add-deck-button';
import { CardImage } from '@/features/study/card-image';
import { CompactFontScale } from '@/theme/font-scale';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { useCardImagePrefetch } from '../offline-prefetch';
import { LessonFrame } from './lesson-frame';
import { UpNext, UpNextButton } from './up-next';
import { useLessonPosition } from './use-lesson-position';

export function CardLesson({ material }: { material: Material<'card'> }): ReactNode {
  const { t } = useTranslation();
  const lessonPosition = useLessonPosition(material);
  const { reportPosition } = lessonPosition;
  const { cards } = material.body;
  const index = Math.min(lessonPosition.position, cards.length - 1);
  const card = cards[index];
  const isLast = index === cards.length - 1;
  // On a narrow screen, the `UpNext` card would leave the lesson no room.
  const isNarrow = useIsNarrow();
  useCardImagePrefetch(cards);

  const page = card && (
    <PageCard pageId={card.id}>
      {card.imageUrl && <CardImage key={card.id} url={card.imageUrl} label={card.title} />}
      <Text role="heading" variant="question">
        {card.title}
      </Text>
      <Markdown variant="reading" text={card.text} />
      {cards.length > 1 && (index === 0 || isLast) && <AddDeckButton deck={material} />}
    </PageCard>
  );

  return (
    <LessonFrame
      material={material}
      lessonPosition={lessonPosition}
      cardId={card?.id}
      headerStatus={<Text variant="label" aria-live="polite">{`${index + 1} / ${cards.length}`}</Text>}
    >
      <ProgressBar label={t('learning.progress.title')} fraction={(index + 1) / cards.length} />
      <Suspense fallback={page}>
        <SwipePager pageIndex={index} pageCount={cards.length} onPageChange={reportPosition}>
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
            onPress={() => reportPosition(index - 1)}
          />
          {isLast && material.progress?.completed ? (
            <IconCaption icon={CircleCheck} color="success" text={t('learning.lessonComplete')} />
          ) : (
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
              onPress={() => reportPosition(index + 1)}
            />
          )}
        </Row>
      </CompactFontScale>
    </LessonFrame>
  );
}
