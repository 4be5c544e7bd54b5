import { computeNextInterval, type ReviewResult } from '@sonbit/contract/review';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/button';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { useStudyTimer } from '@/features/study/use-study-timer';

const GRADE_BUTTONS = [
  { result: 'again', icon: RotateCcw, variant: 'secondary', tone: 'warning' },
  { result: 'got-it', icon: Check, variant: 'solid', tone: 'primary' },
] as const;

interface GradeButtonsProps {
  intervalDays: number;
  onGrade(result: ReviewResult): void;
}

export const GradeButtons = memo(function GradeButtons({
  intervalDays,
  onGrade,
}: GradeButtonsProps): ReactNode {
  const { t } = useTranslation();
  useStudyTimer();
  return (
    <ButtonRow>
      {GRADE_BUTTONS.map(({ result, ...buttonProps }) => {
        const count = computeNextInterval(intervalDays, result);
        return (
          <Column key={result} gap="sm">
            <Button {...buttonProps} label={t(`review.results.${result}`)} onPress={() => onGrade(result)} />
            <Text variant="caption" isCentered>
              {count === 1 ? t('common.tomorrow') : t('review.inDays', { count })}
            </Text>
          </Column>
        );
      })}
    </ButtonRow>
  );
});
