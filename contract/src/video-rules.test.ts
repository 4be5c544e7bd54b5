import { describe, expect, it } from 'vitest';
import { computePlayedPercent, mergeRanges } from './video-rules';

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
