import { describe, expect, it } from 'vitest';
import {
  computePlayedPercent,
  findCueIndexAt,
  getCueTextAt,
  mergeRanges,
  selectSubtitleTrack,
} from './video-rules';

const createRange = (start, end) => ({ start, end });

describe('mergeRanges', () => {
  it('joins ranges that overlap or touch, in any order', () => {
    expect(mergeRanges([createRange(10, 20), createRange(0, 10), createRange(12, 15)])).toEqual([
      createRange(0, 20),
    ]);
  });

  it('keeps a gap of one second', () => {
    expect(mergeRanges([createRange(0, 5), createRange(6, 9)])).toHaveLength(2);
  });

  it('drops an empty range', () => {
    expect(mergeRanges([createRange(5, 5)])).toEqual([]);
  });

  it('does not change its input', () => {
    const ranges = [createRange(5, 9), createRange(0, 5)];
    mergeRanges(ranges);
    expect(ranges).toEqual([createRange(5, 9), createRange(0, 5)]);
  });
});

describe('computePlayedPercent', () => {
  it('counts a replayed second once', () => {
    expect(computePlayedPercent([createRange(0, 50), createRange(0, 50)], 200)).toBe(25);
  });

  it('rounds down', () => {
    expect(computePlayedPercent([createRange(0, 179)], 200)).toBe(89);
  });

  it('ignores seconds past the end of a video that has become shorter', () => {
    expect(computePlayedPercent([createRange(50, 300)], 100)).toBe(50);
  });
});

describe('the cue at a time', () => {
  const cues = [
    { startMs: 1000, endMs: 4000, text: 'Wash' },
    { startMs: 3000, endMs: 5000, text: 'Dry' },
  ];

  it.each([
    [0, '', -1],
    [0.99, 'Wash', 0],
    [3.5, 'Wash\nDry', 1],
    [6, '', 1],
  ])('at %d s has the text %j and the index %i', (timeSec, text, index) => {
    expect([getCueTextAt(cues, timeSec), findCueIndexAt(cues, timeSec)]).toEqual([text, index]);
  });
});

it.each([
  ['ko', ['en', 'ko'], 'ko'],
  ['zh-Hant', ['en', 'zh-Hans', 'zh-Hant'], 'zh-Hant'],
  ['zh-Hant', ['en', 'zh-Hans'], 'zh-Hans'],
  ['ja', ['ko', 'en'], 'en'],
  ['ja', ['ko'], 'ko'],
])('selectSubtitleTrack for %s among %j selects %s', (locale, languages, expected) => {
  const tracks = languages.map((language) => ({ language }));
  expect(selectSubtitleTrack(tracks, locale)).toEqual({ language: expected });
});
