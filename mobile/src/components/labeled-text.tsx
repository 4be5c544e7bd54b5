import type { ReactNode } from 'react';
import type { Tone } from '@/theme/palettes';
import { Column } from './layout';
import { Text } from './text';

interface LabeledTextProps {
  label: string;
  text: string;
  labelTone?: Tone;
}

export function LabeledText({ label, text, labelTone }: LabeledTextProps): ReactNode {
  return (
    <Column gap="none">
      <Text variant="label" color={labelTone}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}
