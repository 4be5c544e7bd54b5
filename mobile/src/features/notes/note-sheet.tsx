import { MAX_NOTE_LENGTH } from '@sonbit/contract/notes';
import { countCodePoints } from '@sonbit/contract/text';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DiscardChangesSheet, SubmitFooter } from '@/components/form-screen';
import { Row } from '@/components/layout';
import { ListCard } from '@/components/list-card';
import { SwitchRow } from '@/components/selection-rows';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { getCurrentTime } from '@/lib/clock';
import { getOutbox } from '@/lib/outbox/outbox';
import { useOutboxEntry } from '@/lib/outbox/use-outbox';
import { useSession } from '@/lib/session/session-provider';
import { showToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import { AnchorPill } from './anchor-pill';
import { NoteContent } from './note-content';
import type { NoteInput } from './note-edits';
import { noteEditKind } from './note-store';
import { useNoteStore } from './queries';
import { SavedNoteActions } from './saved-note-actions';
import { useNoteForm } from './use-note-form';

interface NoteSheetProps {
  /** `text` is the saved text, which is empty for a new note. */
  note: NoteInput;
  onClose(): void;
}

export function NoteSheet({ note, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { drafts, queueEdit } = useNoteStore();
  const { flush } = getOutbox(useSession());
  const { control, handleSubmit, input, isChanged, newerVersion } = useNoteForm(note);
  // Saving is how a rejected note is sent again.
  const isRejected = useOutboxEntry(noteEditKind, note.id)?.rejectionReason !== undefined;
  const discardSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const isNew = note.text === '';
  const [reviewChoice, setReviewChoice] = useState<boolean>();
  const addsToReview = isNew && (reviewChoice ?? Boolean(input.answer));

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
  const saveNote = handleSubmit(() => {
    const edit = { ...input, reviewItemId: addsToReview ? randomUUID() : undefined };
    finishEditing.mutate(isChanged || isRejected ? edit : undefined);
  });
  const saveAsNewNote = handleSubmit(() => finishEditing.mutate({ ...input, id: randomUUID() }));

  const footer = newerVersion ? (
    <SubmitFooter label={t('notes.conflict.keep')} mutation={finishEditing} onPress={saveAsNewNote} />
  ) : (
    <SubmitFooter label={t('common.save')} mutation={finishEditing} onPress={saveNote} />
  );
  return (
    <>
      <Sheet
        title={t(isNew ? 'notes.new' : 'notes.edit')}
        isFullScreen
        footer={footer}
        onClose={isChanged ? discardSheet.open : onClose}
      >
        {newerVersion && (
          <>
            <Banner icon={GitCompare} tone="warning" message={t('notes.newerVersion')} />
            <NoteContent note={newerVersion} />
          </>
        )}
        {note.material && (
          <Row>
            <AnchorPill note={note} />
          </Row>
        )}
        <TextField
          control={control}
          name="text"
          label={t('notes.text')}
          hint={`${countCodePoints(input.text)} / ${MAX_NOTE_LENGTH}`}
          placeholder={t('notes.placeholder')}
          multiline
          autoFocus={!newerVersion}
        />
        <TextField
          control={control}
          name="answer"
          label={t('notes.answerField')}
          hint={t('notes.answerHint')}
          multiline
        />
        {newerVersion && (
          <Button
            variant="secondary"
            tone="danger"
            label={t('notes.replaceNewerVersion')}
            onPress={saveNote}
          />
        )}
        {isNew ? (
          <ListCard>
            <SwitchRow
              icon={Repeat}
              tone="violet"
              title={t('review.add')}
              caption={t('review.dueToday')}
              value={addsToReview}
              onChange={setReviewChoice}
            />
          </ListCard>
        ) : (
          <SavedNoteActions noteId={note.id} onDelete={deleteSheet.open} />
        )}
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
