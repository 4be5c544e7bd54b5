import type { Note } from '@sonbit/contract/notes';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { openMaterial } from '@/features/study/material-links';
import { useFormatter } from '@/lib/format';
import { useOutboxEntry } from '@/lib/outbox/use-outbox';
import { SPACING } from '@/theme/tokens';
import { AnchorPill } from './anchor-pill';
import { noteEditKind } from './note-store';
import { useNoteStore } from './queries';

// Enough for four lines. Laying out a whole 5,000-character note for each row would slow the list.
const PREVIEW_LENGTH = 400;

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.lg },
  text: { marginRight: SPACING.xxl },
  status: { marginLeft: 'auto', maxWidth: '100%' },
  editButton: { position: 'absolute', top: SPACING.xs, right: 0 },
});

function SyncStatus({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const { drafts } = useNoteStore();
  const queuedNote = useOutboxEntry(noteEditKind, note.id);
  const hasDraft = useStore(drafts.store, (entries) => note.id in entries);
  if (hasDraft) return <Pill tone="violet" label={t('notes.hasDraft')} />;
  if (queuedNote?.rejectionReason)
    return <Pill tone="danger" label={t('notes.notSynced', { reason: queuedNote.rejectionReason })} />;
  if (queuedNote) return <Pill tone="warning" label={t('notes.waitingToSync')} />;
  return <Text variant="caption">{formatRelativeDay(note.updatedAt)}</Text>;
}

interface NoteCardProps {
  note: Note;
  onEdit(note: Note): void;
}

/** A tap opens the note's material at its position, or the editor when it has no material. */
export const NoteCard = memo(function NoteCard({ note, onEdit }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { materialId, position, cardId } = note;
  return (
    <Card variant="flush">
      <Touchable
        feedback="highlight"
        onPress={() => (materialId ? openMaterial(materialId, { position, cardId }) : onEdit(note))}
        style={styles.body}
      >
        <Text numberOfLines={4} style={styles.text}>
          {note.text.slice(0, PREVIEW_LENGTH).trim()}
        </Text>
        <Row gap="sm" isWrapping>
          <AnchorPill note={note} />
          <View style={styles.status}>
            <SyncStatus note={note} />
          </View>
        </Row>
      </Touchable>
      <View style={styles.editButton}>
        <IconButton
          icon={Pencil}
          label={t('notes.edit')}
          color="muted"
          isPlain
          onPress={() => onEdit(note)}
        />
      </View>
    </Card>
  );
});
