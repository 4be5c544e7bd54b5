import type { SearchResult } from '@sonbit/contract/lesson-search';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { HighlightedText } from '@/components/highlighted-text';
import { Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { AnchorPill } from '@/features/notes/anchor-pill';
import { MATERIAL_ICONS } from '@/features/study/material-labels';
import { useIsOnline } from '@/lib/connectivity';
import { useIsAvailableOffline } from '../material-row';

function SourcePills({ result: { type, id, title, position, locked } }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAvailable = useIsAvailableOffline(id) || isOnline;
  if (type === 'note') return <Pill tone="violet" icon={NotebookPen} label={t('learning.search.myNote')} />;
  if (type === 'course') return <Pill tone="teal" icon={BookOpen} label={t('learning.course')} />;
  return (
    <>
      {position === null ? (
        <Pill tone="primary" icon={MATERIAL_ICONS[type]} label={t(`learning.types.${type}`)} />
      ) : (
        <AnchorPill note={{ material: { type, title }, position }} />
      )}
      {locked && <Pill icon={Lock} label={t('learning.verifyToOpen')} />}
      {!locked && !isAvailable && <Pill label={t('common.needsConnection')} />}
    </>
  );
}

interface ResultCardProps {
  result: SearchResult;
  /** The words to highlight. */
  words: string[];
  onPress(): void;
}

export function ResultCard({ result, words, onPress }: ResultCardProps): ReactNode {
  const { title, excerpt } = result;
  return (
    <Card onPress={onPress}>
      <HighlightedText variant={excerpt ? 'body' : 'strong'} text={excerpt ?? title} words={words} />
      <Row gap="sm" isWrapping>
        <SourcePills result={result} />
      </Row>
    </Card>
  );
}
