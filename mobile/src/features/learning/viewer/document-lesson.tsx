import type { Material } from '@sonbit/contract/learning';
import { searchQuerySchema } from '@sonbit/contract/text';
import { useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCaption } from '@/components/icon-caption';
import { Row } from '@/components/layout';
import type { PageChange } from '@/features/files/pdf/bridge-messages';
import { PdfReader } from '@/features/files/pdf/pdf-reader';
import { SIZE } from '@/theme/tokens';
import { useLessonNotes } from './lesson-notes';
import { LessonStatus } from './lesson-status';
import { UpNextButton } from './up-next';
import { useLessonActions } from './use-lesson-actions';
import { useLessonPosition } from './use-lesson-position';

const styles = StyleSheet.create({
  completionBar: { minHeight: SIZE.touchTarget, paddingHorizontal: SIZE.gutter },
});

export function DocumentLesson({ material }: { material: Material<'document'> }): ReactNode {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const { position, seekRequest, seekTo, reportPosition, markComplete } = useLessonPosition(material, {
    isShown,
  });
  const { actions, noteSheet } = useLessonActions(material, { position });
  const notes = useLessonNotes(material);
  const findQuery = searchQuerySchema.safeParse(useLocalSearchParams().find).data;
  const isCompleted = material.progress?.completed;
  const [wasCompletedOnOpen] = useState(isCompleted);
  const hasCompletionBar = isCompleted && (!wasCompletedOnOpen || position >= material.length - 1);

  function handlePageChange({ pageIndex, pageCount, jumped }: PageChange): void {
    reportPosition(pageIndex, { jumped: jumped && pageCount > 1 });
    // The server could not count this document's pages, so it cannot tell which one is last.
    if (material.length === 0 && pageIndex === pageCount - 1 && !jumped) markComplete();
  }

  return (
    <PdfReader
      file={material.body.file}
      title={material.title}
      parentHref="/learn"
      trailing={<LessonStatus material={material} />}
      seekRequest={seekRequest}
      onSeek={seekTo}
      onPageChange={handlePageChange}
      onLoad={() => setIsShown(true)}
      initialFindQuery={findQuery}
      actions={[
        { icon: SquarePen, label: t('notes.add'), onPress: actions.onAddNote },
        {
          icon: Bookmark,
          label: t('review.mark'),
          isDisabled: actions.isMarking,
          onPress: actions.onMarkForReview,
        },
      ]}
      notes={notes}
      contentsAction={
        isCompleted ? undefined : { icon: Check, label: t('learning.markComplete'), onPress: markComplete }
      }
    >
      {hasCompletionBar && (
        <Row justify="space-between" style={styles.completionBar}>
          <IconCaption icon={CircleCheck} color="success" text={t('learning.lessonComplete')} />
          <UpNextButton material={material} />
        </Row>
      )}
      {noteSheet}
    </PdfReader>
  );
}
