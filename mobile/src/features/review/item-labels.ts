import type { ReviewItem } from '@sonbit/contract/review';
import type { TFunction } from 'i18next';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { describePosition } from '@/features/study/material-labels';
import { joinCaption } from '@/lib/format';

export const SOURCE_ICONS = { question: CircleQuestionMark, card: Bookmark, note: NotebookPen };

/** "Exam question" or "My note". */
export function describeSourceType(t: TFunction, { sourceType, question }: ReviewItem): string {
  return t(question?.isPractice ? 'review.sources.practice' : `review.sources.${sourceType}`);
}

/** "Skin anatomy · card 4". */
export function describeMaterial(
  t: TFunction,
  { title, type, position }: NonNullable<ReviewItem['material']>,
): string {
  return joinCaption(title, position !== null && describePosition(t, type, position));
}
