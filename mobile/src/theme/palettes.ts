/** A color that has a tint. Each has a contrast of at least 4.5:1 on the surface and on its tint. */
export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'rose' | 'teal';
export type ColorName = Tone | 'surface' | 'ink' | 'onSolid' | 'line' | 'scrim';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
  shadows: Record<'raised' | 'slight' | 'sunken' | 'bar', string>;
}

/** Equal in both themes: documents, QR codes, video and the logo must not invert. */
export const FIXED_COLORS = {
  paper: '#FFFFFF',
  print: '#000000',
  selectedMatch: '#FFA53D',
  video: '#0B1B36',
  onVideo: '#FFFFFF',
  videoScrim: 'rgba(0,0,0,0.65)',
  videoTrack: 'rgba(255,255,255,0.4)',
  brand: '#0F5BC4',
  brandAccent: '#FFD98A',
};

function createShadows(shade: string, shine: string): Theme['shadows'] {
  return {
    raised: `5px 5px 12px ${shade}, -4px -4px 10px ${shine}`,
    slight: `2px 2px 5px ${shade}, -2px -2px 4px ${shine}`,
    sunken: `inset 2px 2px 5px ${shade}, inset -2px -2px 5px ${shine}`,
    bar: `0px -4px 12px ${shade}`,
  };
}

/** A dark shadow on a dark page is invisible at low brightness, so raised surfaces also get a line. */
function addEdges(shadows: Theme['shadows'], edge: string): Theme['shadows'] {
  return {
    ...shadows,
    raised: `0px 0px 0px 1px ${edge}, ${shadows.raised}`,
    slight: `0px 0px 0px 1px ${edge}, ${shadows.slight}`,
    bar: `0px -1px 0px ${edge}, ${shadows.bar}`,
  };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    surface: '#E9EFF7',
    ink: '#0B1B36',
    onSolid: '#FFFFFF',
    line: '#D2DCEA',
    scrim: 'rgba(11,27,54,0.6)',
    muted: '#4F607A',
    primary: '#0F5BC4',
    success: '#116B3A',
    warning: '#8A4B00',
    danger: '#B3202C',
    violet: '#6437C8',
    rose: '#A82260',
    teal: '#0A6670',
  },
  tints: {
    muted: '#DAE2EE',
    primary: '#D5E4FA',
    success: '#D0EDDC',
    warning: '#FBEACB',
    danger: '#FADDDF',
    violet: '#E2DBFA',
    rose: '#F9DCEA',
    teal: '#CCEBEE',
  },
  shadows: createShadows('rgba(158,182,214,0.7)', 'rgba(255,255,255,0.92)'),
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    surface: '#0A182C',
    ink: '#E1EAF6',
    onSolid: '#06101F',
    line: '#1D3050',
    scrim: 'rgba(0,3,8,0.75)',
    muted: '#9AACC6',
    primary: '#62AEFF',
    success: '#56D08D',
    warning: '#F2B24E',
    danger: '#FF8A8F',
    violet: '#B9A0FF',
    rose: '#FF93C2',
    teal: '#4FD1D9',
  },
  tints: {
    muted: '#1B2A40',
    primary: '#152C4B',
    success: '#12332F',
    warning: '#362C1C',
    danger: '#381F2D',
    violet: '#25274D',
    rose: '#34223F',
    teal: '#103141',
  },
  shadows: addEdges(createShadows('rgba(2,7,16,0.8)', 'rgba(34,66,116,0.42)'), '#2F4871'),
};
