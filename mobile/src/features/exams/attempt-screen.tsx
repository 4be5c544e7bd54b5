import { examsApi } from '@sonbit/contract/exams';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/lib/api/use-api-query';
import { ExamResult } from './exam-result';
import { ExamRunner } from './exam-runner';

export function AttemptScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const attemptQuery = useApiQuery(examsApi.getAttempt, { params: { id } });
  const attempt = getVisibleData(attemptQuery);
  if (attempt)
    return attempt.status === 'open' ? (
      <ExamRunner key={id} attempt={attempt} />
    ) : (
      <ExamResult key={id} attempt={attempt} />
    );
  return (
    <Screen header={<DetailHeader title={t('exams.exam')} parentHref="/learn" isModal />}>
      <QueryFallback query={attemptQuery} skeleton={['heading', 'card', 'card', 'card']} />
    </Screen>
  );
}
