import type { ReactNode } from 'react';
import { Column } from '@/components/layout';
import { ProgressRing } from '@/components/progress';
import { Text } from '@/components/text';
import type { Tone } from '@/theme/palettes';

interface ScoreSummaryProps {
  /** From 0 to 100. */
  score: number;
  tone: Tone;
  title: string;
  caption: string;
  /** A text button under the caption. */
  action?: ReactNode;
}

export function ScoreSummary({ score, tone, title, caption, action }: ScoreSummaryProps): ReactNode {
  return (
    <Column align="center">
      <ProgressRing fraction={score / 100} tone={tone}>
        <Text variant="display" allowFontScaling={false}>
          {score}
        </Text>
      </ProgressRing>
      <Column align="center" gap="xs">
        <Text role="heading" variant="title" color={tone} isCentered>
          {title}
        </Text>
        <Text variant="caption" isCentered>
          {caption}
        </Text>
        {action}
      </Column>
    </Column>
  );
}
