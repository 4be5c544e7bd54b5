import type { Material } from '@sonbit/contract/learning';
import type { Note } from '@sonbit/contract/notes';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import { useNotes } from '@/features/notes/queries';
import { describePosition } from '@/features/study/material-labels';
import { resolveAnchor } from './use-lesson-position';

export function useLessonNotes(materialId: string): Note[] {
  const notes = useNotes();
  return useMemo(() => notes.filter((note) => note.materialId === materialId), [notes, materialId]);
}

interface LessonNotesProps {
  material: Material;
  notes: Note[];
  onSelect(position: number): void;
}

export function LessonNotes({ material, notes, onSelect }: LessonNotesProps): ReactNode {
  const { t } = useTranslation();
  const rows = notes
    .map((note) => ({ ...note, position: resolveAnchor(material, note) ?? 0 }))
    .sort((a, b) => a.position - b.position);
  return (
    <ListCard>
      {rows.map(({ id, text, position }) => (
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
