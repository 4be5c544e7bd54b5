import type { Course } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { joinCaption } from '@/lib/format';

export function ExamButton({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const { exam } = course;
  if (!exam) return null;
  const isAvailable = exam.unlocked || exam.openAttemptId !== null;
  const remainingLessonCount = course.lessons.length - course.completedLessonCount;
  const caption = joinCaption(
    !isAvailable && remainingLessonCount > 0 && t('exams.lessonsLeft', { count: remainingLessonCount }),
    t('exams.questionCount', { count: exam.questionCount }),
    exam.timeLimitMin !== null && t('common.minutes', { count: exam.timeLimitMin }),
    t('exams.passAt', { score: exam.passScore }),
  );
  const startLabel = t(course.examPassed ? 'exams.retake' : 'exams.take');
  return (
    <Column gap="sm">
      <Button
        icon={isAvailable ? Award : Lock}
        label={exam.openAttemptId ? t('exams.resume') : startLabel}
        isDisabled={!isAvailable}
        onPress={() =>
          router.navigate(
            exam.openAttemptId ? `/attempts/${exam.openAttemptId}` : `/courses/${course.id}/exam`,
          )
        }
      />
      <Text variant="caption" isCentered>
        {caption}
      </Text>
    </Column>
  );
}
