import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import GitCompare from 'lucide-react-native/icons/git-compare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button, ButtonRow } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { getCurrentTime } from '@/lib/clock';
import { getOutbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { useDisclosure } from '@/lib/use-disclosure';
import { NoteContent } from './note-content';
import { useNoteStore } from './queries';

/** Reports an offline edit that a later version superseded, and offers to keep its text as a new note. */
export function NoteConflictBanner(): ReactNode {
  const { t } = useTranslation();
  const { conflicts, queueEdit } = useNoteStore();
  const { flush } = getOutbox(useSession());
  const sheet = useDisclosure();
  const [conflictKey, supersededEdit] = Object.entries(useStore(conflicts.store))[0] ?? [];
  const resolveConflict = useMutation({
    async mutationFn(resolution: 'keep' | 'discard') {
      if (!conflictKey || !supersededEdit) return;
      if (resolution === 'keep') await queueEdit({ ...supersededEdit, id: randomUUID() }, getCurrentTime());
      await conflicts.updateEntry(conflictKey, () => undefined);
      void flush();
    },
    onSuccess: sheet.close,
  });

  if (!supersededEdit) return null;
  return (
    <>
      <Banner
        icon={GitCompare}
        tone="warning"
        message={t('notes.conflict.banner')}
        action={{ label: t('common.view'), onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <Sheet title={t('notes.conflict.title')} onClose={sheet.close}>
          <Text color="muted">{t('notes.conflict.message')}</Text>
          <NoteContent note={supersededEdit} />
          <ErrorBanner error={resolveConflict.error} />
          <ButtonRow>
            <Button
              variant="secondary"
              tone="danger"
              label={t('common.discard.confirm')}
              onPress={() => resolveConflict.mutate('discard')}
            />
            <Button
              label={t('notes.conflict.keep')}
              isBusy={resolveConflict.isPending}
              onPress={() => resolveConflict.mutate('keep')}
            />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}
