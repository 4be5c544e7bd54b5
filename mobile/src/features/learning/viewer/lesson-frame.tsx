import type { Material } from '@sonbit/contract/learning';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { useNoteEditor } from '@/features/notes/use-note-editor';
import { useMarkForReview } from '@/features/study/review-marks';
import { useStudyTimer } from '@/features/study/use-study-timer';
import { useDisclosure } from '@/lib/use-disclosure';
import { useStableCallback } from '@/lib/use-stable-callback';
import { LessonFooter } from './lesson-footer';
import { LessonNotes, useLessonNotes } from './lesson-notes';
import type { LessonPosition } from './use-lesson-position';

interface LessonFrameProps {
  material: Material;
  lessonPosition: LessonPosition;
  /** The card on screen, in a deck. */
  cardId?: string;
  headerStatus?: ReactNode;
  children: ReactNode;
}

/** The common layout of the three viewers. It also runs the study timer. */
export function LessonFrame({
  material,
  lessonPosition: { position, seekRequest, seekTo },
  cardId,
  headerStatus,
  children,
}: LessonFrameProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, type } = material;
  const notes = useLessonNotes(id);
  const notesSheet = useDisclosure();
  const editor = useNoteEditor();
  const markForReview = useMarkForReview();
  useStudyTimer();

  // A video lists its notes under the player. The other viewers fill the screen, so theirs are in a sheet.
  const isVideo = type === 'video';
  const trailing = (
    <>
      {headerStatus}
      {!isVideo && notes.length > 0 && (
        <IconButton icon={NotebookPen} label={t('notes.here')} onPress={notesSheet.open} />
      )}
    </>
  );
  const addNote = useStableCallback(() =>
    editor.createNote({ materialId: id, material: { title, type }, position, cardId: cardId ?? null }),
  );
  const markPosition = useStableCallback(() =>
    markForReview.mutate({ body: { sourceType: 'card', sourceId: cardId ?? id, position } }),
  );

  function selectPosition(notePosition: number): void {
    notesSheet.close();
    seekTo(notePosition);
  }

  return (
    <Screen
      layout={isVideo ? 'scroll' : 'fixed'}
      header={<DetailHeader title={title} parentHref="/learn" trailing={trailing} />}
      footer={
        <LessonFooter
          isMarking={markForReview.isPending}
          onAddNote={addNote}
          onMarkForReview={markPosition}
        />
      }
      // A note below the player seeks the video, which must then be in view.
      scrollResetKey={seekRequest.sequence}
    >
      {children}
      {editor.sheet}
      {notesSheet.isOpen && (
        <Sheet title={t('notes.here')} onClose={notesSheet.close}>
          <LessonNotes material={material} notes={notes} onSelect={selectPosition} />
        </Sheet>
      )}
    </Screen>
  );
}
