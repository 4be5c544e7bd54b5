import type { ReactNode } from 'react';
import { useFontScale } from '@/theme/font-scale';
import type { ColorName } from '@/theme/palettes';
import { TYPOGRAPHY } from '@/theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const STRUCK_THROUGH_STYLE = { textDecorationLine: 'line-through' } as const;

interface IconCaptionProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
  /** Marks a value that has changed. */
  isStrong?: boolean;
  /** Marks a value that no longer applies. */
  isStruckThrough?: boolean;
}

export function IconCaption({ icon, text, color, isStrong, isStruckThrough }: IconCaptionProps): ReactNode {
  const firstLineHeight = TYPOGRAPHY.caption.lineHeight * useFontScale();
  return (
    <Row align="flex-start" style={{ flexShrink: 1, gap: 6 }}>
      <Column justify="center" style={{ height: firstLineHeight }}>
        <Icon icon={icon} color={color} size={14} />
      </Column>
      <Text
        variant={isStrong ? 'label' : 'caption'}
        color={isStrong ? 'ink' : color}
        style={isStruckThrough && STRUCK_THROUGH_STYLE}
      >
        {text}
      </Text>
    </Row>
  );
}
