import { findCueIndexAt } from '@sonbit/contract/video-rules';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/components/layout';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { PositionList } from '@/features/files/position-list';
import { usePlaybackTime } from '@/features/files/video/playback-time';
import { formatDuration } from '@/lib/format';
import type { LessonNote } from './lesson-notes';
import type { Subtitles } from './use-subtitles';

const TABS = ['transcript', 'myNotes'] as const;
const MAX_NOTE_LINES = 3;

interface TimedText {
  startMs: number;
  text: string;
  maxLineCount?: number;
}

function renderTimedText({ startMs, text, maxLineCount }: TimedText, isCurrent: boolean): ReactNode {
  return (
    <>
      <View>
        <Pill tone={isCurrent ? 'primary' : 'muted'} label={formatDuration(startMs / 1000)} />
      </View>
      <Column isFlexible>
        <Text
          variant={isCurrent ? 'strong' : 'body'}
          color={isCurrent ? 'ink' : 'muted'}
          numberOfLines={maxLineCount}
        >
          {text.replaceAll('\n', ' ')}
        </Text>
      </Column>
    </>
  );
}

interface VideoTimelineProps {
  subtitles: Subtitles;
  notes: LessonNote[];
  header: ReactNode;
  footer: ReactNode;
  onSeek(timeSec: number): void;
}

/** The transcript and the learner's notes, by time. A video without subtitles has only the notes. */
export function VideoTimeline({
  subtitles: { tracks, cuesQuery },
  notes,
  header,
  footer,
  onSeek,
}: VideoTimelineProps): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('transcript');
  const tab = tracks.length > 0 ? selectedTab : 'myNotes';
  const cueIndex = usePlaybackTime((timeSec) => findCueIndexAt(cuesQuery.data ?? [], timeSec));
  const timedNotes = useMemo(
    () =>
      notes.map(({ position, text }) => ({ startMs: position * 1000, text, maxLineCount: MAX_NOTE_LINES })),
    [notes],
  );
  const tabOptions = TABS.map((value) => ({ value, label: t(`files.${value}`) }));

  return (
    <PositionList<TimedText>
      listKey={tab}
      items={tab === 'transcript' ? cuesQuery.data : timedNotes}
      currentIndex={tab === 'transcript' ? cueIndex : undefined}
      toolbar={
        <>
          {header}
          {tracks.length > 0 && (
            <Segments
              label={t('files.contents')}
              options={tabOptions}
              value={tab}
              onChange={setSelectedTab}
            />
          )}
        </>
      }
      empty={{ icon: NotebookPen, text: t('files.noNotes') }}
      fallback={<QueryFallback query={cuesQuery} skeleton={['rows']} />}
      footer={footer}
      renderItem={renderTimedText}
      onSelect={({ startMs }) => onSeek(startMs / 1000)}
    />
  );
}
