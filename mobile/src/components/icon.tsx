import { type ComponentType, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName, Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/theme-provider';

/** An icon from `lucide-react-native/icons/NAME`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; fill?: string }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});

/** An icon that carries meaning of its own. */
export function LabeledIcon({ label, ...iconProps }: IconProps & { label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon {...iconProps} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isSolid?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isSolid }: IconTileProps): ReactNode {
  const { colors, tints } = useTheme();
  const backgroundColor = isSolid ? colors[tone] : tints[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={isSolid ? 'onSolid' : tone} size={size / 2} />
    </View>
  );
}
