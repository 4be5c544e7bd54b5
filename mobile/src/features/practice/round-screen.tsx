import type { EndpointInput } from '@sonbit/contract/endpoint';
import { type PracticeFilter, practiceApi } from '@sonbit/contract/practice';
import type { SolvedQuestion } from '@sonbit/contract/questions';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { DetailHeader } from '@/components/header';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useStudyTimer } from '@/features/study/use-study-timer';
import { navigateBack } from '@/lib/navigation';
import { getOutbox } from '@/lib/outbox/outbox';
import { useSession } from '@/lib/session/session-provider';
import { type PracticeResult, RoundRunner } from './round-runner';
import { RoundSummary } from './round-summary';

/** Fetches once per mount, because the server chooses other questions after each answer. */
function useRoundQuestions(
  input: EndpointInput<typeof practiceApi.listQuestions>,
): UseQueryResult<SolvedQuestion[]> {
  const session = useSession();
  return useQuery({
    queryKey: ['practice-round', useId()],
    async queryFn() {
      // The choice depends on the previous round's answers.
      await getOutbox(session).flush();
      return (await session.api.call(practiceApi.listQuestions, input)).items;
    },
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
}

export function RoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, topic, filter, limit } = useLocalSearchParams<{
    id: string;
    topic?: string;
    filter?: PracticeFilter;
    limit?: string;
  }>();
  const questionsQuery = useRoundQuestions({
    params: { id },
    query: { topic, filter, limit: limit ? Number(limit) : undefined },
  });
  const [retriedQuestions, setRetriedQuestions] = useState<SolvedQuestion[]>();
  const [results, setResults] = useState<PracticeResult[]>();
  const questions = retriedQuestions ?? questionsQuery.data ?? [];
  const parentHref = `/courses/${id}/practice` as const;
  useStudyTimer({ courseId: id });

  function retryQuestions(missedQuestions: SolvedQuestion[]): void {
    setRetriedQuestions(missedQuestions);
    setResults(undefined);
  }

  if (results) return <RoundSummary results={results} parentHref={parentHref} onRetry={retryQuestions} />;
  if (questions.length > 0)
    return <RoundRunner questions={questions} parentHref={parentHref} onFinish={setResults} />;
  return (
    <Screen
      header={<DetailHeader title={t('practice.title')} parentHref={parentHref} isModal />}
      offlineMessage={t('practice.offline')}
    >
      <QueryState query={questionsQuery} skeleton={['heading', 'card', 'card', 'card']}>
        {() => (
          <EmptyState
            icon={Dumbbell}
            tone="violet"
            title={t('practice.noMatches')}
            action={{ label: t('common.back'), onPress: () => navigateBack(parentHref) }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
