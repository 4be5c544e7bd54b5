import { findWeakestTopic, type PracticeTopic, type WeakestTopic } from '@sonbit/contract/practice';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { joinCaption } from '@/lib/format';
import { sumTopics } from './topic-totals';

interface PracticeLinkProps {
  title: string;
  caption: string;
  courseId: string;
  /** The topic to select. */
  topic?: string;
}

function PracticeLink({ courseId, topic, ...rowProps }: PracticeLinkProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        icon={Dumbbell}
        tone="violet"
        onPress={() =>
          router.navigate({ pathname: '/courses/[id]/practice', params: { id: courseId, topic } })
        }
      />
    </ListCard>
  );
}

/** Shows nothing for a course without practice questions. */
export function CoursePracticeLink({
  courseId,
  topics,
}: {
  courseId: string;
  topics: PracticeTopic[];
}): ReactNode {
  const { t } = useTranslation();
  if (topics.length === 0) return null;
  const { questionCount: count, unseenCount } = sumTopics(topics);
  const weakestName = findWeakestTopic(topics)?.name;
  const caption = joinCaption(
    unseenCount === count
      ? t('exams.questionCount', { count })
      : t('practice.seenCount', { seen: count - unseenCount, count }),
    weakestName && t('practice.weakest', { topic: weakestName }),
  );
  return <PracticeLink title={t('practice.title')} caption={caption} courseId={courseId} />;
}

export function WeakestTopicLink({ topic }: { topic: WeakestTopic }): ReactNode {
  const { t } = useTranslation();
  const { name, course, correctCount, wrongCount } = topic;
  return (
    <PracticeLink
      title={name ? t('practice.weakestTopic', { topic: name }) : t('practice.title')}
      caption={joinCaption(
        course.title,
        t('practice.rightCount', { correct: correctCount, count: correctCount + wrongCount }),
      )}
      courseId={course.id}
      topic={name ?? undefined}
    />
  );
}
