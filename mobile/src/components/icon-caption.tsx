import type { ReactNode } from 'react';
import { useFontScale } from '@/theme/font-scale';
import type { ColorName } from '@/theme/palettes';
import { TYPOGRAPHY } from '@/theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface IconCaptionProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

export function IconCaption({ icon, text, color }: IconCaptionProps): ReactNode {
  const firstLineHeight = TYPOGRAPHY.caption.lineHeight * useFontScale();
  return (
    <Row align="flex-start" style={{ flexShrink: 1, gap: 6 }}>
      <Column justify="center" style={{ height: firstLineHeight }}>
        <Icon icon={icon} color={color} size={14} />
      </Column>
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
