import { MAX_NOTE_LENGTH, noteTextSchema } from '@sonbit/contract/notes';
import { countCodePoints } from '@sonbit/contract/text';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { TextButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DiscardChangesSheet, SubmitFooter } from '@/components/form-screen';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useMarkForReview } from '@/features/study/review-marks';
import { getCurrentTime } from '@/lib/clock';
import { logFailure } from '@/lib/log';
import { getOutbox } from '@/lib/outbox/outbox';
import { useOutboxEntry } from '@/lib/outbox/use-outbox';
import { useSession } from '@/lib/session/session-provider';
import { showToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { useZodForm } from '@/lib/use-zod-form';
import { AnchorPill } from './anchor-pill';
import { type NoteInput, noteEditKind } from './note-store';
import { useNoteStore } from './queries';

const formSchema = z.object({ text: noteTextSchema });

interface NoteSheetProps {
  /** `text` is the saved text, which is empty for a new note. */
  note: NoteInput;
  onClose(): void;
}

export function NoteSheet({ note, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { drafts, queueEdit } = useNoteStore();
  const { flush } = getOutbox(useSession());
  // Saving is how a rejected note is sent again.
  const isRejected = useOutboxEntry(noteEditKind, note.id)?.rejectionReason !== undefined;
  const discardSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const markForReview = useMarkForReview();
  const { control, handleSubmit } = useZodForm(formSchema, {
    text: drafts.store.getState()[note.id]?.text ?? note.text,
  });
  const text = useWatch({ control, name: 'text' });
  const isChanged = text !== note.text;

  useEffect(() => {
    drafts
      .updateEntry(note.id, () => (isChanged ? { ...note, text } : undefined))
      .catch(logFailure('Draft write'));
  }, [drafts, note, text, isChanged]);

  /** Queues `edit`, if there is one, and closes the sheet without a draft. */
  const finishEditing = useMutation({
    async mutationFn(edit: NoteInput | undefined) {
      if (edit) await queueEdit(edit, getCurrentTime());
      await drafts.updateEntry(note.id, () => undefined);
    },
    onSuccess(_, edit) {
      onClose();
      if (!edit) return;
      showToast(t(edit.deleted ? 'notes.deleted' : 'notes.saved'));
      void flush();
    },
  });

  async function markNote(): Promise<void> {
    // The server must have the note before an item can reference it.
    await flush();
    markForReview.mutate({ body: { sourceType: 'note', sourceId: note.id } });
  }

  return (
    <>
      <Sheet
        title={t(note.updatedAt ? 'notes.edit' : 'notes.new')}
        onClose={isChanged ? discardSheet.open : onClose}
      >
        {note.material && (
          <Row>
            <AnchorPill note={note} />
          </Row>
        )}
        <TextField
          control={control}
          name="text"
          label={t('notes.text')}
          hint={`${countCodePoints(text)} / ${MAX_NOTE_LENGTH}`}
          placeholder={t('notes.placeholder')}
          multiline
          autoFocus
        />
        {note.updatedAt && (
          <Row justify="space-between" isWrapping>
            <TextButton
              icon={Bookmark}
              label={t('review.mark')}
              isBusy={markForReview.isPending}
              onPress={markNote}
            />
            <TextButton icon={Trash} tone="danger" label={t('common.delete')} onPress={deleteSheet.open} />
          </Row>
        )}
        <SubmitFooter
          label={t('common.save')}
          mutation={finishEditing}
          onPress={handleSubmit((values) =>
            finishEditing.mutate(
              values.text === note.text && !isRejected ? undefined : { ...note, ...values },
            ),
          )}
        />
      </Sheet>
      {discardSheet.isOpen && (
        <DiscardChangesSheet onConfirm={() => finishEditing.mutate(undefined)} onClose={discardSheet.close} />
      )}
      {deleteSheet.isOpen && (
        <ConfirmSheet
          icon={Trash}
          title={t('notes.deleteTitle')}
          message={t('notes.deleteMessage')}
          confirmLabel={t('common.delete')}
          error={finishEditing.error}
          onConfirm={() => finishEditing.mutate({ ...note, deleted: true })}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
