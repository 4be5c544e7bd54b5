import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '@/theme/palettes';

export function Logo(): ReactNode {
  return (
    <Svg aria-hidden width={84} height={84} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={FIXED_COLORS.brand} />
      <Path
        d="M19 47c1 16 11 27 24 29M77 47c-1 16-11 27-24 29"
        fill="none"
        stroke={FIXED_COLORS.paper}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M48 19c2 13 6 18 18 20-12 2-16 7-18 20-2-13-6-18-18-20 12-2 16-7 18-20z"
        fill={FIXED_COLORS.brandAccent}
      />
    </Svg>
  );
}
