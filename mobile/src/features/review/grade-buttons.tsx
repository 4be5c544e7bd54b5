import { computeNextInterval, type ReviewResult } from '@sonbit/contract/review';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/button';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';

const GRADE_BUTTONS = [
  { result: 'again', icon: RotateCcw, variant: 'secondary', tone: 'warning' },
  { result: 'got-it', icon: Check, variant: 'solid', tone: 'primary' },
] as const;

interface GradeButtonsProps {
  intervalDays: number;
  /** The item was already answered Again in this sitting, so it is due tomorrow whatever the answer. */
  isRepeat: boolean;
  onGrade(result: ReviewResult): void;
}

export const GradeButtons = memo(function GradeButtons({
  intervalDays,
  isRepeat,
  onGrade,
}: GradeButtonsProps): ReactNode {
  const { t } = useTranslation();

  function describeNextReview(result: ReviewResult): string {
    if (isRepeat && result === 'again') return t('review.inAMoment');
    const count = computeNextInterval(intervalDays, isRepeat ? 'again' : result);
    return count === 1 ? t('common.tomorrow') : t('review.inDays', { count });
  }

  return (
    <ButtonRow>
      {GRADE_BUTTONS.map(({ result, ...buttonProps }) => (
        <Column key={result} gap="sm">
          <Button {...buttonProps} label={t(`review.results.${result}`)} onPress={() => onGrade(result)} />
          <Text variant="caption" isCentered>
            {describeNextReview(result)}
          </Text>
        </Column>
      ))}
    </ButtonRow>
  );
});
