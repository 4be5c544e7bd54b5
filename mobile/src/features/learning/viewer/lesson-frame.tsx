import type { Material } from '@sonbit/contract/learning';
import Bookmark from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { HealthDisclaimer } from '@/features/files/health-disclaimer';
import { useNoteEditor } from '@/features/notes/use-note-editor';
import { useMarkForReview } from '@/features/review/queries';
import { useDisclosure } from '@/lib/use-disclosure';
import { useStudyTimer } from '../use-study-timer';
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
  lessonPosition: { position, seekTo },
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
  const footer = (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={SquarePen}
          label={t('notes.add')}
          onPress={() =>
            editor.createNote({ materialId: id, material: { title, type }, position, cardId: cardId ?? null })
          }
        />
        <Button
          variant="secondary"
          icon={Bookmark}
          label={t('review.mark')}
          isBusy={markForReview.isPending}
          onPress={() =>
            markForReview.mutate({ body: { sourceType: 'card', sourceId: cardId ?? id, position } })
          }
        />
      </ButtonRow>
      <HealthDisclaimer />
    </>
  );

  function selectPosition(notePosition: number): void {
    notesSheet.close();
    seekTo(notePosition);
  }

  return (
    <Screen
      layout={isVideo ? 'scroll' : 'fixed'}
      header={<DetailHeader title={title} parentHref="/learn" trailing={trailing} />}
      footer={footer}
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
