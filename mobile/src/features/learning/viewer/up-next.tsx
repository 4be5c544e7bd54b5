import { learningApi, type Material } from '@sonbit/contract/learning';
import { router, useLocalSearchParams } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption } from '@/lib/format';
import { describeLength, MATERIAL_ICONS } from '../material-labels';
import { getMaterialHref } from '../material-links';

/** Links to the course's next lesson. After the last one, links to a skipped lesson, or else to the exam. */
export function UpNext({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const courseId = useLocalSearchParams<{ courseId?: string }>().courseId ?? material.courseId ?? '';
  const course = useApiQuery(
    learningApi.getCourse,
    { params: { id: courseId } },
    { isEnabled: courseId !== '' },
  ).data;
  const nextLesson =
    course?.lessons[course.lessonIds.indexOf(material.id) + 1] ??
    course?.lessons.find(({ id, progress }) => id !== material.id && !progress?.completed);

  if (nextLesson) {
    return (
      <ListCard>
        <ListRow
          icon={MATERIAL_ICONS[nextLesson.type]}
          title={nextLesson.title}
          caption={joinCaption(t('learning.upNext'), describeLength(t, nextLesson))}
          onPress={() => router.replace(getMaterialHref(nextLesson.id, { courseId }))}
        />
      </ListCard>
    );
  }
  if (!course?.exam?.unlocked || course.examPassed) return null;
  return (
    <ListCard>
      <ListRow
        icon={Award}
        tone="success"
        title={t('exams.take')}
        caption={joinCaption(t('learning.upNext'), course.exam.title)}
        onPress={() => router.replace(`/courses/${courseId}/exam`)}
      />
    </ListCard>
  );
}
