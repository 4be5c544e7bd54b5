import { describe, expect, it } from 'vitest';
import { getResumePosition, isCompletingPosition } from './learning-rules';

describe('getResumePosition', () => {
  it('returns the saved second of an unfinished video', () => {
    expect(getResumePosition({ type: 'video', length: 200, progress: { positionSec: 125 } })).toBe(125);
  });

  it('returns the start of a completed lesson', () => {
    expect(
      getResumePosition({ type: 'document', length: 6, progress: { completed: true, pageIndex: 5 } }),
    ).toBe(0);
  });

  it('returns the start of a video that was left at its end', () => {
    expect(getResumePosition({ type: 'video', length: 200, progress: { positionSec: 200 } })).toBe(0);
  });

  it('returns the last card of a deck that has become shorter', () => {
    expect(getResumePosition({ type: 'card', length: 3, progress: { pageIndex: 7 } })).toBe(2);
  });
});

describe('isCompletingPosition', () => {
  it('is false for a document whose pages could not be counted', () => {
    expect(isCompletingPosition({ type: 'document', length: 0 }, 0)).toBe(false);
  });
});
