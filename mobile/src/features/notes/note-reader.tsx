import type { Note } from '@sonbit/contract/notes';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { openMaterial } from '@/features/study/material-links';
import { AnchorPill } from './anchor-pill';
import { NoteContent } from './note-content';

interface NoteReaderProps {
  note: Note;
  onEdit(note: Note): void;
  onClose(): void;
}

/** Shows a long note in full, without opening the keyboard. */
export function NoteReader({ note, onEdit, onClose }: NoteReaderProps): ReactNode {
  const { t } = useTranslation();
  const { materialId, position, cardId } = note;

  function openLesson(id: string): void {
    onClose();
    openMaterial(id, { position, cardId });
  }

  function openEditor(): void {
    onClose();
    onEdit(note);
  }

  const footer = (
    <ButtonRow>
      {materialId && (
        <Button variant="secondary" label={t('notes.openLesson')} onPress={() => openLesson(materialId)} />
      )}
      <Button icon={Pencil} label={t('notes.edit')} onPress={openEditor} />
    </ButtonRow>
  );
  return (
    <Sheet title={t('notes.text')} isFullScreen footer={footer} onClose={onClose}>
      {note.material && (
        <Row>
          <AnchorPill note={note} />
        </Row>
      )}
      <NoteContent note={note} />
    </Sheet>
  );
}
