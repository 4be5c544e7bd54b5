/** SVG path data of the mark, in a view box of 96 × 96. */
export const LOGO_PATHS = {
  hands: 'M19 47c1 16 11 27 24 29M77 47c-1 16-11 27-24 29',
  light: 'M48 19c2 13 6 18 18 20-12 2-16 7-18 20-2-13-6-18-18-20 12-2 16-7 18-20z',
};
