import type { Material } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { ListCard, ListRow, type ListRowProps } from '@/components/list-card';
import { Section } from '@/components/section';
import { describeLength, MATERIAL_ICONS } from '@/features/study/material-labels';
import { getMaterialHref } from '@/features/study/material-links';
import { joinCaption } from '@/lib/format';
import { useNextLesson } from './use-next-lesson';

type NextLink = Required<Pick<ListRowProps, 'icon' | 'tone' | 'title' | 'caption' | 'onPress'>>;

/** Links to the course's next lesson. After the last one, links to a skipped lesson, or else to the exam. */
function useNextLink(material: Material): NextLink | null {
  const { t } = useTranslation();
  const { course, nextLesson } = useNextLesson(material);
  if (!course) return null;

  if (nextLesson) {
    return {
      icon: MATERIAL_ICONS[nextLesson.type],
      tone: 'primary',
      title: nextLesson.title,
      caption: describeLength(t, nextLesson),
      onPress: () => router.replace(getMaterialHref(nextLesson.id, { courseId: course.id })),
    };
  }
  if (!course.exam?.unlocked || course.examPassed) return null;
  return {
    icon: Award,
    tone: 'success',
    title: t('exams.take'),
    caption: course.exam.title,
    onPress: () => router.replace(`/courses/${course.id}/exam`),
  };
}

export function UpNext({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const link = useNextLink(material);
  if (!link) return null;
  return (
    <ListCard>
      <ListRow {...link} caption={joinCaption(t('learning.upNext'), link.caption)} />
    </ListCard>
  );
}

/** `UpNext` under a heading, for a viewer that scrolls. */
export function UpNextSection({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const link = useNextLink(material);
  if (!link) return null;
  return (
    <Section title={t('learning.upNext')}>
      <ListCard>
        <ListRow {...link} />
      </ListCard>
    </Section>
  );
}

/** `UpNext` for a viewer's control row, where it replaces the button that completed the lesson. */
export function UpNextButton({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const link = useNextLink(material);
  if (!link) return null;
  return (
    <DoubleTapGuard>
      <TextButton icon={link.icon} label={t('learning.upNext')} onPress={link.onPress} />
    </DoubleTapGuard>
  );
}
