import type { Material } from '@sonbit/contract/learning';
import { computePlayedPercent } from '@sonbit/contract/video-rules';
import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/header';
import { VideoScreen } from '@/features/files/video/video-screen';
import { LessonFooter } from './lesson-footer';
import { useLessonNotes } from './lesson-notes';
import { LessonStatus } from './lesson-status';
import { SubtitleChip } from './subtitle-chip';
import { UpNextSection } from './up-next';
import { useLessonActions } from './use-lesson-actions';
import { useLessonPosition } from './use-lesson-position';
import { useSubtitles } from './use-subtitles';
import { VideoTimeline } from './video-timeline';
import { WatchedShare } from './watched-share';

export function VideoLesson({ material }: { material: Material<'video'> }): ReactNode {
  const { file, videoUrl, videoUrlExpiresAt } = material.body;
  const { position, playedRanges, seekRequest, seekTo, reportPosition } = useLessonPosition(material);
  const { actions, noteSheet } = useLessonActions(material, { position });
  const subtitles = useSubtitles(material.body.subtitles);
  const notes = useLessonNotes(material);

  return (
    <>
      <VideoScreen
        header={
          <DetailHeader
            title={material.title}
            parentHref="/learn"
            trailing={<LessonStatus material={material} />}
          />
        }
        footer={<LessonFooter {...actions} />}
        fileId={file.id}
        signedUrl={{ url: videoUrl, expiresAt: videoUrlExpiresAt }}
        seekRequest={seekRequest}
        cues={subtitles.shownLanguage ? subtitles.cuesQuery.data : undefined}
        subtitleChip={subtitles.tracks.length > 0 && <SubtitleChip {...subtitles} />}
        shouldPause={Boolean(noteSheet)}
        onPositionChange={reportPosition}
      >
        <VideoTimeline
          subtitles={subtitles}
          notes={notes}
          header={
            <WatchedShare material={material} percent={computePlayedPercent(playedRanges, material.length)} />
          }
          footer={<UpNextSection material={material} />}
          onSeek={seekTo}
        />
      </VideoScreen>
      {noteSheet}
    </>
  );
}
