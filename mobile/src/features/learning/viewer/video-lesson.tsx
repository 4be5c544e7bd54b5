import type { Material } from '@sonbit/contract/learning';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Section } from '@/components/section';
import { VideoViewer } from '@/features/files/video/video-viewer';
import { useFullscreenStudyTimer } from '@/features/study/use-study-timer';
import { formatDuration } from '@/lib/format';
import { LessonFrame } from './lesson-frame';
import { LessonNotes, useLessonNotes } from './lesson-notes';
import { LessonStatus } from './lesson-status';
import { UpNextSection } from './up-next';
import { useLessonPosition } from './use-lesson-position';

export function VideoLesson({ material }: { material: Material<'video'> }): ReactNode {
  const { t } = useTranslation();
  const { file, videoUrl, videoUrlExpiresAt } = material.body;
  const lessonPosition = useLessonPosition(material);
  const { seekRequest, seekTo, reportPosition } = lessonPosition;
  const notes = useLessonNotes(material.id);
  const [isPlaying, setIsPlaying] = useState(false);
  useFullscreenStudyTimer(isPlaying);

  return (
    <LessonFrame
      material={material}
      lessonPosition={lessonPosition}
      headerStatus={<LessonStatus material={material} />}
    >
      <VideoViewer
        fileId={file.id}
        signedUrl={{ url: videoUrl, expiresAt: videoUrlExpiresAt }}
        seekRequest={seekRequest}
        onPositionChange={reportPosition}
        onPlayingChange={setIsPlaying}
        onEnd={() => reportPosition(material.length)}
      >
        {seekRequest.position > 0 && (
          <Banner
            icon={RotateCcwClock}
            message={t('learning.resumedFrom', { time: formatDuration(seekRequest.position) })}
          />
        )}
      </VideoViewer>
      {notes.length > 0 && (
        <Section title={t('notes.here')}>
          <LessonNotes material={material} notes={notes} onSelect={seekTo} />
        </Section>
      )}
      <UpNextSection material={material} />
    </LessonFrame>
  );
}
