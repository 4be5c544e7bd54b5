import type { FieldTag } from '@sonbit/contract/common';
import { Image } from 'expo-image';
import Brush from 'lucide-react-native/icons/brush';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Hand from 'lucide-react-native/icons/hand';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/theme-provider';
import { Icon, type IconComponent } from './icon';

export const FIELD_STYLES: Record<FieldTag, { tone: Tone; icon: IconComponent }> = {
  nursing: { tone: 'teal', icon: ShieldCheck },
  dermatology: { tone: 'violet', icon: Stethoscope },
  'plastic-surgery': { tone: 'primary', icon: ScanFace },
  dental: { tone: 'primary', icon: Toothbrush },
  'skin-care': { tone: 'rose', icon: Sparkles },
  hair: { tone: 'warning', icon: Scissors },
  nails: { tone: 'violet', icon: Hand },
  makeup: { tone: 'rose', icon: Brush },
  'clinic-service': { tone: 'success', icon: ConciergeBell },
};

const ARC_RADII = [24, 44, 64];

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export interface CoverProps {
  fieldTag: FieldTag;
  /** A local URI of the content's own picture. */
  uri?: string;
  /** Replaces the field's icon. */
  icon?: IconComponent;
  iconSize?: number;
  style: StyleProp<ViewStyle>;
}

export function Cover({ fieldTag, uri, icon, iconSize = 28, style }: CoverProps): ReactNode {
  const { colors, tints } = useTheme();
  const { tone, icon: fieldIcon } = FIELD_STYLES[fieldTag];
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: tints[tone] }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMax slice">
          {ARC_RADII.map((radius) => (
            <Circle key={radius} cx={97} cy={99} r={radius} fill={colors[tone]} fillOpacity={0.09} />
          ))}
        </Svg>
      </View>
      <Icon icon={icon ?? fieldIcon} color={tone} size={iconSize} />
      {uri && (
        <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
