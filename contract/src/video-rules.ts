import type { Locale } from './locale';
import type { Cue, PlayedRange, SubtitleTrack } from './video';

export const VIDEO_COMPLETION_PERCENT = 90;
// After a seek to the start of a cue, a player can report a time just before it.
const CUE_LEAD_MS = 50;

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

/** Returns the index of the last cue that has started, or -1. It stays current through the pause after it. */
export function findCueIndexAt(cues: readonly Cue[], timeSec: number): number {
  return cues.findLastIndex(({ startMs }) => startMs <= timeSec * 1000 + CUE_LEAD_MS);
}

/** Returns the text on screen at `timeSec`, with overlapping cues on separate lines. */
export function getCueTextAt(cues: readonly Cue[], timeSec: number): string {
  const timeMs = timeSec * 1000 + CUE_LEAD_MS;
  return cues
    .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
    .map(({ text }) => text)
    .join('\n');
}

/** Returns the track in `locale`, or else in its other script, or else in English, or else the first. */
export function selectSubtitleTrack(
  tracks: readonly SubtitleTrack[],
  locale: Locale,
): SubtitleTrack | undefined {
  const prefixes = [locale, locale.slice(0, 2), 'en', ''];
  return prefixes.map((prefix) => tracks.find(({ language }) => language.startsWith(prefix))).find(Boolean);
}
