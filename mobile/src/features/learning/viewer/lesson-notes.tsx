import type { Material } from '@sonbit/contract/learning';
import type { Note } from '@sonbit/contract/notes';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import { useNotes } from '@/features/notes/queries';
import { describePosition } from '@/features/study/material-labels';
import { resolveAnchor } from './use-lesson-position';

export type LessonNote = Note & { position: number };

/** The learner's notes on `material`, in the order of their positions. */
export function useLessonNotes(material: Material): LessonNote[] {
  const notes = useNotes();
  return useMemo(
    () =>
      notes
        .filter((note) => note.materialId === material.id)
        .map((note) => ({ ...note, position: resolveAnchor(material, note) ?? 0 }))
        .sort((a, b) => a.position - b.position),
    [notes, material],
  );
}

interface LessonNotesProps {
  material: Material;
  notes: LessonNote[];
  onSelect(position: number): void;
}

export function LessonNotes({ material, notes, onSelect }: LessonNotesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {notes.map(({ id, text, position }) => (
        <ListRow
          key={id}
          leading={<Pill tone="primary" label={describePosition(t, material.type, position)} />}
          title={text}
          titleVariant="body"
          onPress={() => onSelect(position)}
        />
      ))}
    </ListCard>
  );
}
