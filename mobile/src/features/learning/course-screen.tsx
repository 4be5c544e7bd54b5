import { type Course, learningApi, type MaterialType } from '@sonbit/contract/learning';
import { type PracticeTopic, practiceApi } from '@sonbit/contract/practice';
import { useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FIELD_STYLES } from '@/components/cover';
import { CoverHeader, DetailHeader } from '@/components/header';
import { IconCaption } from '@/components/icon-caption';
import { Column, Row } from '@/components/layout';
import { ListCard } from '@/components/list-card';
import { Markdown } from '@/components/markdown';
import { Pill } from '@/components/pill';
import { ProgressBar } from '@/components/progress';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { CertificateButton } from '@/features/certificates/certificate-links';
import { ExamButton } from '@/features/exams/exam-button';
import { useImageUri } from '@/features/files/queries';
import { CoursePracticeLink } from '@/features/practice/practice-links';
import { openMaterial } from '@/features/study/material-links';
import { useApiQuery } from '@/lib/api/use-api-query';
import { SPACING } from '@/theme/tokens';
import { getOpenAssignment, useAssignmentStatus } from './assignment-status';
import { MaterialRow } from './material-row';
import { useCardLessonPrefetch } from './offline-prefetch';
import { RenewalBanner } from './renewal-banner';
import { SaveCourseButton, SaveCourseProgress } from './saved/save-course-button';

// The Save button stays beside the details if they fit on one line with it, and otherwise moves below them.
const DETAILS_STYLE = { flexGrow: 1, flexShrink: 1, rowGap: SPACING.sm };

// The estimated time for one unit of a material's length: a card, a page or a second.
const SECONDS_PER_UNIT: Record<MaterialType, number> = { card: 30, document: 120, video: 1 };

function findNextLessonIndex({ lessons }: Course): number {
  return lessons.findIndex(({ progress }) => !progress?.completed);
}

function CourseContent({
  course,
  practiceTopics,
}: {
  course: Course;
  practiceTopics: PracticeTopic[];
}): ReactNode {
  const { t } = useTranslation();
  const { lessons, completionPercent, fieldTag } = course;
  const nextIndex = findNextLessonIndex(course);
  const assignmentStatus = useAssignmentStatus(getOpenAssignment(course));
  const totalSeconds = lessons.reduce((sum, { type, length }) => sum + length * SECONDS_PER_UNIT[type], 0);
  const tone = completionPercent === 100 ? 'success' : 'primary';
  useCardLessonPrefetch(lessons);

  return (
    <>
      <Text role="heading" variant="title">
        {course.title}
      </Text>
      <Row isWrapping>
        <Row isWrapping style={DETAILS_STYLE}>
          <Pill tone={FIELD_STYLES[fieldTag].tone} label={t(`common.fields.${fieldTag}`)} />
          {totalSeconds > 0 && (
            <IconCaption
              icon={Clock}
              text={t('learning.aboutMinutes', { count: Math.ceil(totalSeconds / 60) })}
            />
          )}
          {course.examPassed && <Pill tone="success" icon={Award} label={t('exams.passed')} />}
          {assignmentStatus && <Pill {...assignmentStatus} />}
        </Row>
        <SaveCourseButton courseId={course.id} />
      </Row>
      <SaveCourseProgress courseId={course.id} />
      <RenewalBanner course={course} />
      {course.description ? <Markdown text={course.description} /> : null}
      <Card>
        <Row>
          <Column isFlexible>
            <Text variant="strong">
              {t('learning.lessonsDone', { completed: course.completedLessonCount, count: lessons.length })}
            </Text>
          </Column>
          <Text variant="section" color={tone}>
            {completionPercent}%
          </Text>
        </Row>
        <ProgressBar label={t('learning.progress.title')} fraction={completionPercent / 100} tone={tone} />
      </Card>
      {course.certificateId && <CertificateButton id={course.certificateId} variant="secondary" />}
      <Section title={t('learning.lessons')}>
        <ListCard>
          {lessons.map((lesson, index) => (
            <MaterialRow
              key={lesson.id}
              material={lesson}
              lesson={{ courseId: course.id, number: index + 1, isNext: index === nextIndex }}
            />
          ))}
        </ListCard>
      </Section>
      <CoursePracticeLink courseId={course.id} topics={practiceTopics} />
      {nextIndex >= 0 && <ExamButton course={course} />}
    </>
  );
}

/** The next lesson, or the exam once every lesson is done. */
function MainAction({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const nextIndex = findNextLessonIndex(course);
  const nextLesson = course.lessons[nextIndex];
  if (!nextLesson) return <ExamButton course={course} />;
  const isStarted = course.lessons.some(({ progress }) => progress);
  return (
    <Button
      icon={Play}
      label={isStarted ? t('learning.continueLesson', { number: nextIndex + 1 }) : t('learning.startCourse')}
      onPress={() => openMaterial(nextLesson.id, { courseId: course.id })}
    />
  );
}

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const courseQuery = useApiQuery(learningApi.getCourse, { params: { id } });
  const practiceQuery = useApiQuery(practiceApi.getTopics, { params: { id } });
  const course = getVisibleData(courseQuery);
  const coverUri = useImageUri(course?.coverUrl);
  const hasMainAction = course && (course.exam !== null || course.completionPercent < 100);
  return (
    <Screen
      header={
        course ? (
          <CoverHeader parentHref="/learn" fieldTag={course.fieldTag} uri={coverUri} />
        ) : (
          <DetailHeader title={t('learning.course')} parentHref="/learn" />
        )
      }
      footer={hasMainAction && <MainAction course={course} />}
      onRefresh={() => Promise.all([courseQuery.refetch(), practiceQuery.refetch()])}
    >
      <QueryState query={courseQuery} skeleton={['coverCard', 'card', 'heading', 'rows']}>
        {(data) => <CourseContent course={data} practiceTopics={practiceQuery.data?.topics ?? []} />}
      </QueryState>
    </Screen>
  );
}
