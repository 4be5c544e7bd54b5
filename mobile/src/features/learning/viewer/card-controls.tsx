import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { IconCaption } from '@/components/icon-caption';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { CompactFontScale } from '@/theme/font-scale';

interface CardControlsProps {
  isFirst: boolean;
  isLast: boolean;
  isCompleted: boolean | undefined;
  /** Replaces the button for the next card. */
  nextButton?: ReactNode;
  /** `step` is 1 for the next card, and -1 for the previous one. */
  onStep(step: number): void;
}

/** Memoized, because it changes only at the ends of a deck. */
export const CardControls = memo(function CardControls({
  isFirst,
  isLast,
  isCompleted,
  nextButton,
  onStep,
}: CardControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CompactFontScale>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('learning.previousCard')}
          isDisabled={isFirst}
          onPress={() => onStep(-1)}
        />
        {isLast && isCompleted && (
          <IconCaption icon={CircleCheck} color="success" text={t('learning.lessonComplete')} />
        )}
        {!isLast && (
          <Text variant="caption" isCentered>
            {t('learning.swipeHint')}
          </Text>
        )}
        {nextButton ?? (
          <IconButton
            icon={ChevronRight}
            label={t('learning.nextCard')}
            isDisabled={isLast}
            onPress={() => onStep(1)}
          />
        )}
      </Row>
    </CompactFontScale>
  );
});
