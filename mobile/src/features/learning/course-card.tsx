import { type CourseSummary, learningApi } from '@sonbit/contract/learning';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Cover } from '@/components/cover';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress';
import { Text } from '@/components/text';
import { useImageUri } from '@/features/files/queries';
import { getQueryKey } from '@/lib/api/query-keys';
import { useIsOnline } from '@/lib/connectivity';
import { joinCaption } from '@/lib/format';
import { SPACING } from '@/theme/tokens';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import { getOpenAssignment, useAssignmentStatus } from './assignment-status';

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  cover: { width: 84 },
  body: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  // As wide as "100%", so that the bars of all cards end at the same point.
  percent: { minWidth: 36, textAlign: 'right' },
});

export function CourseCard({ course }: { course: CourseSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, title, completedLessonCount, completionPercent, examId, examPassed } = course;
  const coverUri = useImageUri(course.coverUrl);
  const isCoverVisible = !useIsVeryNarrow();
  const isOnline = useIsOnline();
  const isCached =
    useQueryClient().getQueryData(getQueryKey(learningApi.getCourse, { params: { id } })) !== undefined;
  const assignmentStatus = useAssignmentStatus(getOpenAssignment(course));
  const count = course.lessonIds.length;
  const isComplete = completionPercent === 100;
  const pendingExamLabel = t(isComplete ? 'exams.ready' : 'exams.exam');
  const caption = joinCaption(
    completedLessonCount > 0 && !isComplete
      ? t('learning.lessonProgress', { completed: completedLessonCount, count })
      : t('learning.lessonCount', { count }),
    examId && (examPassed ? t('exams.passed') : pendingExamLabel),
    !isOnline && t(isCached ? 'common.savedOffline' : 'common.needsConnection'),
  );

  return (
    <Card variant="flush" style={styles.card} onPress={() => router.navigate(`/courses/${id}`)}>
      {isCoverVisible && <Cover fieldTag={course.fieldTag} uri={coverUri} style={styles.cover} />}
      <Column gap="xs" isFlexible style={styles.body}>
        <Column gap="none">
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{caption}</Text>
        </Column>
        {assignmentStatus && (
          <Row>
            <Pill {...assignmentStatus} />
          </Row>
        )}
        <Row>
          <Column isFlexible>
            <ProgressBar
              label={t('learning.progress.title')}
              fraction={completionPercent / 100}
              tone={isComplete ? 'success' : 'primary'}
            />
          </Column>
          <Text variant="label" style={styles.percent}>
            {completionPercent}%
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
