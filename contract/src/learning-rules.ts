import type { LessonProgress, MaterialSummary, MaterialType } from './learning';

const VIDEO_COMPLETION_PERCENT = 90;

/** Whether reaching `position` completes the material: its last card or page, or 90% of a video. */
export function isCompletingPosition(
  { type, length }: Pick<MaterialSummary, 'type' | 'length'>,
  position: number,
): boolean {
  if (length === 0) return false;
  return type === 'video' ? position * 100 >= length * VIDEO_COMPLETION_PERCENT : position >= length - 1;
}

/** The field of `LessonProgress` that holds the position in a material of `type`. */
export function getPositionField(
  type: MaterialType,
): keyof Pick<LessonProgress, 'positionSec' | 'pageIndex'> {
  return type === 'video' ? 'positionSec' : 'pageIndex';
}

/** A video that was left at its end reopens at the start. */
export function getResumePosition(material: Pick<MaterialSummary, 'type' | 'length' | 'progress'>): number {
  const position = material.progress?.[getPositionField(material.type)] ?? 0;
  if (material.type === 'video') return isCompletingPosition(material, position) ? 0 : position;
  return material.length > 0 ? Math.min(position, material.length - 1) : position;
}

/** Rounds down, so that 100 means every lesson is complete. */
export function computeCompletionPercent(completedCount: number, lessonCount: number): number {
  return lessonCount === 0 ? 0 : Math.floor((completedCount * 100) / lessonCount);
}

export function toStudyMinutes(totalSeconds: number): number {
  return Math.round(totalSeconds / 60);
}
