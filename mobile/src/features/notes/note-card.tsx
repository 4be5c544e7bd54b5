import type { Note } from '@sonbit/contract/notes';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { Divider, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { openMaterial } from '@/features/study/material-links';
import { useFormatter } from '@/lib/format';
import { useOutboxEntry } from '@/lib/outbox/use-outbox';
import { useStableCallback } from '@/lib/use-stable-callback';
import type { ColorName } from '@/theme/palettes';
import { SPACING } from '@/theme/tokens';
import { AnchorPill } from './anchor-pill';
import { noteEditKind } from './note-store';
import { useNoteStore } from './queries';

const PREVIEW_LINE_COUNT = 4;
// Enough for those lines. Laying out a whole 5,000-character note for each row would slow the list.
const PREVIEW_LENGTH = 400;
const MAX_SHORT_TEXT_LENGTH = 160;

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.lg },
  text: { marginRight: SPACING.xxl },
  status: { marginLeft: 'auto', maxWidth: '100%' },
  editButton: { position: 'absolute', top: SPACING.xs, right: 0 },
});

/** A short text is shown whole, at any text size. A long one is truncated, and its note has a reading view. */
function isLongText(text: string): boolean {
  return text.length > MAX_SHORT_TEXT_LENGTH || text.trim().split('\n').length > PREVIEW_LINE_COUNT;
}

function TextPreview({ text, color }: { text: string; color?: ColorName }): ReactNode {
  return (
    <Text color={color} numberOfLines={isLongText(text) ? PREVIEW_LINE_COUNT : undefined} style={styles.text}>
      {text.slice(0, PREVIEW_LENGTH).trim()}
    </Text>
  );
}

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
  onRead(noteId: string): void;
  onEdit(note: Note): void;
}

/** A tap opens the note's material at its position, or the editor when it has no material. */
export const NoteCard = memo(function NoteCard({ note, onRead, onEdit }: NoteCardProps): ReactNode {
  const { t } = useTranslation();
  const { text, answer, materialId, position, cardId } = note;
  const editNote = useStableCallback(() => onEdit(note));
  return (
    <Card variant="flush">
      <Touchable
        feedback="highlight"
        onPress={() => (materialId ? openMaterial(materialId, { position, cardId }) : editNote())}
        style={styles.body}
      >
        <TextPreview text={text} />
        {answer ? <TextPreview text={answer} color="muted" /> : null}
        <Row gap="sm" isWrapping>
          {answer ? <Pill tone="violet" icon={Repeat} label={t('notes.flashCard')} /> : null}
          <AnchorPill note={note} />
          <View style={styles.status}>
            <SyncStatus note={note} />
          </View>
        </Row>
      </Touchable>
      {(isLongText(text) || isLongText(answer ?? '')) && (
        <>
          <Divider />
          <TextButton label={t('notes.readAll')} onPress={() => onRead(note.id)} />
        </>
      )}
      <View style={styles.editButton}>
        <IconButton icon={Pencil} label={t('notes.edit')} color="muted" isPlain onPress={editNote} />
      </View>
    </Card>
  );
});
