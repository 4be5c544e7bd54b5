import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/palettes';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface IconCaptionProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

export function IconCaption({ icon, text, color }: IconCaptionProps): ReactNode {
  return (
    <Row style={{ flexShrink: 1, gap: 6 }}>
      <Icon icon={icon} color={color} size={14} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
