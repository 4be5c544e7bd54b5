import type { Material } from '@sonbit/contract/learning';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { useDisclosure } from '@/lib/use-disclosure';
import { LessonFooter } from './lesson-footer';
import { LessonNotes, useLessonNotes } from './lesson-notes';
import { useLessonActions } from './use-lesson-actions';
import type { LessonPosition } from './use-lesson-position';

interface LessonFrameProps {
  material: Material;
  lessonPosition: LessonPosition;
  /** The card on screen, in a deck. */
  cardId?: string;
  headerStatus?: ReactNode;
  children: ReactNode;
}

/** The header, actions and notes around a deck of cards. */
export function LessonFrame({
  material,
  lessonPosition: { position, seekTo },
  cardId,
  headerStatus,
  children,
}: LessonFrameProps): ReactNode {
  const { t } = useTranslation();
  const notes = useLessonNotes(material);
  const notesSheet = useDisclosure();
  const { actions, noteSheet } = useLessonActions(material, { position, cardId });

  const trailing = (
    <>
      {headerStatus}
      {notes.length > 0 && (
        <IconButton icon={NotebookPen} label={t('notes.here')} onPress={notesSheet.open} />
      )}
    </>
  );

  function selectPosition(notePosition: number): void {
    notesSheet.close();
    seekTo(notePosition);
  }

  return (
    <Screen
      layout="fixed"
      header={<DetailHeader title={material.title} parentHref="/learn" trailing={trailing} />}
      footer={<LessonFooter {...actions} />}
    >
      {children}
      {noteSheet}
      {notesSheet.isOpen && (
        <Sheet title={t('notes.here')} onClose={notesSheet.close}>
          <LessonNotes material={material} notes={notes} onSelect={selectPosition} />
        </Sheet>
      )}
    </Screen>
  );
}
