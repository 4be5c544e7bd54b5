import {
  PRACTICE_FILTERS,
  type PracticeFilter,
  type PracticeTopic,
  practiceApi,
  ROUND_SIZES,
} from '@sonbit/contract/practice';
import { router, useLocalSearchParams } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segments } from '@/components/segments';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useIsOnline } from '@/lib/connectivity';
import { TopicList } from './topic-list';
import { sumTopics } from './topic-totals';
import { TotalsCard } from './totals-card';

function countMatchingQuestions(topics: PracticeTopic[], filter: PracticeFilter): number {
  const { questionCount, wrongCount, unseenCount } = sumTopics(topics);
  return { weakest: questionCount, wrong: wrongCount, unseen: unseenCount }[filter];
}

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, topic: linkedTopicName } = useLocalSearchParams<{ id: string; topic?: string }>();
  const isOnline = useIsOnline();
  const topicsQuery = useApiQuery(practiceApi.getTopics, { params: { id } });
  const topics = getVisibleData(topicsQuery)?.topics ?? [];
  const [topicName, setTopicName] = useState(linkedTopicName);
  const [filter, setFilter] = useState<PracticeFilter>('weakest');
  const [limit, setLimit] = useState<(typeof ROUND_SIZES)[number]>(ROUND_SIZES[0]);
  const selectedTopic = topics.find(({ name }) => name === topicName);
  const roundSize = Math.min(limit, countMatchingQuestions(selectedTopic ? [selectedTopic] : topics, filter));

  function startRound(): void {
    const params = { id, topic: selectedTopic?.name, filter, limit };
    router.navigate({ pathname: '/courses/[id]/practice-round', params });
  }

  const startButton = (
    <Button
      icon={Play}
      label={roundSize > 0 ? t('practice.start', { count: roundSize }) : t('practice.noMatches')}
      isDisabled={roundSize === 0 || !isOnline}
      onPress={startRound}
    />
  );
  const emptyState = (
    <EmptyState
      icon={Dumbbell}
      tone="violet"
      title={t('practice.empty')}
      action={{ label: t('practice.openCourse'), onPress: () => router.dismissTo(`/courses/${id}`) }}
    />
  );
  const roundOptions = (
    <>
      <TotalsCard totals={sumTopics(topics)} />
      {topics.length > 1 && (
        <TopicList topics={topics} selectedTopic={selectedTopic} onSelect={setTopicName} />
      )}
      <Section variant="label" title={t('practice.filter')}>
        <Segments
          label={t('practice.filter')}
          options={PRACTICE_FILTERS.map((value) => ({ value, label: t(`practice.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Section>
      <Section variant="label" title={t('practice.roundSize')}>
        <Segments
          label={t('practice.roundSize')}
          options={ROUND_SIZES.map((value) => ({ value, label: String(value) }))}
          value={limit}
          onChange={setLimit}
        />
      </Section>
    </>
  );

  return (
    <Screen
      header={<DetailHeader title={t('practice.title')} parentHref={`/courses/${id}`} />}
      footer={topics.length > 0 && startButton}
      offlineMessage={t('practice.offline')}
      onRefresh={topicsQuery.refetch}
    >
      <QueryState query={topicsQuery} skeleton={['card', 'heading', 'rows']}>
        {() => (topics.length > 0 ? roundOptions : emptyState)}
      </QueryState>
    </Screen>
  );
}
