import type { Note } from '@sonbit/contract/notes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/layout';
import { Text } from '@/components/text';

/** The whole text of a note, and its answer if it has one. */
export function NoteContent({ note: { text, answer } }: { note: Pick<Note, 'text' | 'answer'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="reading" selectable>
        {text}
      </Text>
      {answer ? (
        <>
          <Divider />
          <Text variant="label">{t('notes.answer')}</Text>
          <Text variant="reading" selectable>
            {answer}
          </Text>
        </>
      ) : null}
    </Card>
  );
}
