import type { Material } from '@sonbit/contract/learning';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { PdfViewer } from '@/features/files/pdf/pdf-viewer';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { LessonFrame } from './lesson-frame';
import { LessonStatus } from './lesson-status';
import { UpNext, UpNextButton } from './up-next';
import { useLessonPosition } from './use-lesson-position';

export function DocumentLesson({ material }: { material: Material<'document'> }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { file } = material.body;
  const lessonPosition = useLessonPosition(material);
  const { seekRequest, reportPosition, markComplete } = lessonPosition;
  const isCompleted = material.progress?.completed;

  function handlePageChange(pageIndex: number, pageCount: number): void {
    reportPosition(pageIndex);
    // The server could not count this document's pages, so it cannot tell which one is last.
    if (material.length === 0 && pageIndex === pageCount - 1) markComplete();
  }

  function renderAction(): ReactNode {
    // On a narrow screen, the `UpNext` card would leave the document no room.
    if (isCompleted) return isNarrow && <UpNextButton material={material} />;
    return (
      <TextButton
        icon={isNarrow ? undefined : Check}
        label={t('learning.markComplete')}
        onPress={markComplete}
      />
    );
  }

  return (
    <LessonFrame
      material={material}
      lessonPosition={lessonPosition}
      headerStatus={<LessonStatus material={material} />}
    >
      <PdfViewer
        file={file}
        seekRequest={seekRequest}
        onPageChange={handlePageChange}
        action={renderAction()}
      />
      {isCompleted && !isNarrow && <UpNext material={material} />}
    </LessonFrame>
  );
}
