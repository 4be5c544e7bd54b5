import type { LessonProgress, MaterialSummary, MaterialType } from './learning';

/** The most lessons that Continue lists. */
export const CONTINUE_LIMIT = 6;

/** The most cards in one page of a deck. */
export const CARD_PAGE_SIZE = 100;

/** Returns the position of the first card in the page that holds `position`. */
export function getCardPageOffset(position: number): number {
  return position - (position % CARD_PAGE_SIZE);
}

/** Whether paging to `position` completes the material. No position completes a video. */
export function isCompletingPosition(
  { type, length }: Pick<MaterialSummary, 'type' | 'length'>,
  position: number,
): boolean {
  return type !== 'video' && length > 0 && position >= length - 1;
}

/** The field of `LessonProgress` that holds the position in a material of `type`. */
export function getPositionField(
  type: MaterialType,
): keyof Pick<LessonProgress, 'positionSec' | 'pageIndex'> {
  return type === 'video' ? 'positionSec' : 'pageIndex';
}

/** A completed lesson, and a video that was left at its end, reopen at the start. */
export function getResumePosition({
  type,
  length,
  progress,
}: Pick<MaterialSummary, 'type' | 'length' | 'progress'>): number {
  if (!progress || progress.completed) return 0;
  const position = progress[getPositionField(type)];
  if (length === 0 || position < length - 1) return position;
  return type === 'video' ? 0 : length - 1;
}

/** Rounds down, so that 100 means every lesson is complete. */
export function computeCompletionPercent(completedCount: number, lessonCount: number): number {
  return lessonCount === 0 ? 0 : Math.floor((completedCount * 100) / lessonCount);
}

export function toStudyMinutes(totalSeconds: number): number {
  return Math.round(totalSeconds / 60);
}

/** Whether study at `time` counts for an assignment with `countsFrom`. False without a `time`. */
export function isCounted(
  time: Date | string | null | undefined,
  countsFrom: string | null | undefined,
): boolean {
  if (!time) return false;
  return !countsFrom || new Date(time) >= new Date(countsFrom);
}
