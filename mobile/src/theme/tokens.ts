import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { tile: 12, control: 14, card: 16, feature: 20, sheet: 28, full: 999 } as const;

export const SIZE = {
  gutter: 20,
  touchTarget: 44,
  field: 48,
  button: 52,
  maxContentWidth: 640,
  veryNarrowBreakpoint: 240,
  narrowBreakpoint: 360,
  wideBreakpoint: 600,
  shortBreakpoint: 480,
} as const;

export const MOTION_DURATION_MS = 200;

export const TYPOGRAPHY = {
  display: { fontSize: 38, lineHeight: 44, fontWeight: '800' },
  number: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  question: { fontSize: 20, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '800' },
  reading: { fontSize: 17, lineHeight: 27 },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  footnote: { fontSize: 12, lineHeight: 16 },
  axis: { fontSize: 11, lineHeight: 15, letterSpacing: -0.3 },
  pill: { fontSize: 12, lineHeight: 18, fontWeight: '700', fontVariant: ['tabular-nums'] },
  tab: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
