import { describe, expect, it } from 'vitest';
import { buildExcerpt, findMatchRanges } from './excerpts';
import { splitSearchWords } from './search';

const FILLER = 'filler '.repeat(30);
const getExcerpt = (text, query) => buildExcerpt(text, splitSearchWords(query));

describe('findMatchRanges', () => {
  it.each([
    ['another letter case', 'An Autoclave, or AUTOCLAVE', 'autoclave', ['Autoclave', 'AUTOCLAVE']],
    ['a compound with a space', '먼저 손 위생 후', '손위생', ['손 위생']],
    ['full-width letters', 'ビタミンＢ１２を', 'b12', ['Ｂ１２']],
    ['half-width kana', 'ｶﾞｰｾﾞとﾏｽｸ', 'ガーゼ マスク', ['ｶﾞｰｾﾞ', 'ﾏｽｸ']],
    ['a word after a unit sign', '5㎖ then saline', 'saline', ['saline']],
    ['decomposed Hangul', '손 소독제'.normalize('NFD'), '소독', ['소독'.normalize('NFD')]],
    ['overlapping words as one range', 'sterilize', 'steri rilize', ['sterilize']],
  ])('finds %s', (_name, text, query, expected) => {
    const ranges = findMatchRanges(text, splitSearchWords(query));
    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});

describe('buildExcerpt', () => {
  it('keeps a short text whole', () => {
    expect(getExcerpt('Eyewear must match the wavelength.', 'match')).toBe(
      'Eyewear must match the wavelength.',
    );
  });

  it('truncates a long text between words', () => {
    expect(getExcerpt(`${FILLER}steam ${FILLER}end`, 'steam')).toMatch(/^…(filler ){5}steam( filler){5}…$/);
  });

  it('shows each of two distant words', () => {
    expect(getExcerpt(`steam ${FILLER}tray`, 'tray steam')).toMatch(/^steam( filler)+ … (filler )+tray$/);
  });

  it('prefers the words side by side to their first occurrences', () => {
    expect(getExcerpt(`steam ${FILLER}steam tray`, 'steam tray')).toMatch(/^…(filler )+steam tray$/);
  });

  it('truncates a text without spaces between code points', () => {
    const text = `${'𠮷'.repeat(50)}の消毒を${'𠮷'.repeat(50)}`;
    expect(getExcerpt(text, '消毒')).toMatch(/^…𠮷+の消毒を𠮷+…$/u);
  });
});
