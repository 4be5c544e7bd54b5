import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_PATHS } from '@/theme/logo-paths';
import { FIXED_COLORS } from '@/theme/palettes';

export function Logo({ size = 84 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={FIXED_COLORS.brand} />
      <Path
        d={LOGO_PATHS.hands}
        fill="none"
        stroke={FIXED_COLORS.paper}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d={LOGO_PATHS.light} fill={FIXED_COLORS.brandAccent} />
    </Svg>
  );
}
