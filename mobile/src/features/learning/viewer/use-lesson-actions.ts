import type { Material } from '@sonbit/contract/learning';
import type { ReactNode } from 'react';
import { useNoteEditor } from '@/features/notes/use-note-editor';
import { useMarkForReview } from '@/features/study/review-marks';
import { useStudyTimer } from '@/features/study/use-study-timer';
import { useStableCallback } from '@/lib/use-stable-callback';

export interface LessonActions {
  isMarking: boolean;
  onAddNote(): void;
  onMarkForReview(): void;
}

interface Anchor {
  position: number;
  /** The card on screen, in a deck. */
  cardId?: string;
}

/** The two actions of every viewer, at `anchor`. It also runs the study timer. Render `noteSheet` in the screen. */
export function useLessonActions(
  { id, title, type }: Material,
  { position, cardId }: Anchor,
): { actions: LessonActions; noteSheet: ReactNode } {
  const editor = useNoteEditor();
  const markForReview = useMarkForReview();
  useStudyTimer({ materialId: id });

  const onAddNote = useStableCallback(() =>
    editor.createNote({ materialId: id, material: { title, type }, position, cardId: cardId ?? null }),
  );
  const onMarkForReview = useStableCallback(() =>
    markForReview.mutate({ body: { sourceType: 'card', sourceId: cardId ?? id, position } }),
  );
  return {
    actions: { isMarking: markForReview.isPending, onAddNote, onMarkForReview },
    noteSheet: editor.sheet,
  };
}
