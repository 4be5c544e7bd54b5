import type { PlayedRange } from './video';

export const VIDEO_COMPLETION_PERCENT = 90;

/** Returns the union of `ranges` as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly PlayedRange[]): PlayedRange[] {
  const sortedRanges = ranges.filter(({ start, end }) => start < end).sort((a, b) => a.start - b.start);
  const mergedRanges: PlayedRange[] = [];
  for (const { start, end } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** Like `mergeRanges`, without the seconds past `durationSec`. */
export function clampRanges(ranges: readonly PlayedRange[], durationSec: number): PlayedRange[] {
  return mergeRanges(ranges.map(({ start, end }) => ({ start, end: Math.min(end, durationSec) })));
}

/** A second counts once however often it was played. Rounds down. */
export function computePlayedPercent(ranges: readonly PlayedRange[], durationSec: number): number {
  const playedSeconds = clampRanges(ranges, durationSec).reduce(
    (sum, { start, end }) => sum + end - start,
    0,
  );
  return durationSec === 0 ? 0 : Math.floor((playedSeconds * 100) / durationSec);
}

export function isVideoCompleted(ranges: readonly PlayedRange[], durationSec: number): boolean {
  return computePlayedPercent(ranges, durationSec) >= VIDEO_COMPLETION_PERCENT;
}
