import { certificatesApi } from '@sonbit/contract/certificates';
import { learningApi, type StudyProgress } from '@sonbit/contract/learning';
import { practiceApi } from '@sonbit/contract/practice';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { Column, Row } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-card';
import { NumberCard, NumberCardRow } from '@/components/number-card';
import { Pill } from '@/components/pill';
import { QueryFallback, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { CertificatesSection } from '@/features/certificates/certificates-section';
import { WeakestTopicLink } from '@/features/practice/practice-links';
import { useApiList, useApiQuery } from '@/lib/api/use-api-query';
import { getHistoryKey, HistoryRow } from './history-row';

const WeeklyChart = lazy(() => import('./weekly-chart.lazy'));

const MAX_HISTORY_ROWS = 5;

function WeeklyCard({ weeks }: Pick<StudyProgress, 'weeks'>): ReactNode {
  const { t } = useTranslation();
  const minutesThisWeek = weeks.at(-1)?.minutes ?? 0;
  const gainInMinutes = minutesThisWeek - (weeks.at(-2)?.minutes ?? 0);
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Column gap="none">
          <Text variant="caption">{t('learning.progress.thisWeek')}</Text>
          <Text variant="number" color="primary">
            {t('common.minutes', { count: minutesThisWeek })}
          </Text>
        </Column>
        {gainInMinutes > 0 && (
          <Pill
            tone="success"
            icon={TrendingUp}
            label={t('learning.progress.gain', { count: gainInMinutes })}
          />
        )}
      </Row>
      <WeeklyChart weeks={weeks} />
    </Card>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const progressQuery = useApiQuery(learningApi.getStudyProgress, {});
  const historyQuery = useApiList(learningApi.listHistory, { query: {} });
  const practiceQuery = useApiQuery(practiceApi.getWeakestTopic, {});
  const certificatesQuery = useApiList(certificatesApi.listCertificates, { query: {} });
  const history = historyQuery.data;
  const weakestTopic = practiceQuery.data?.topic;
  const seeAllAction = { label: t('common.seeAll'), onPress: () => router.navigate('/history') };

  return (
    <Screen
      header={<DetailHeader title={t('learning.progress.title')} parentHref="/learn" />}
      onRefresh={() =>
        Promise.all([
          progressQuery.refetch(),
          historyQuery.refetch(),
          practiceQuery.refetch(),
          certificatesQuery.refetch(),
        ])
      }
    >
      <QueryState query={progressQuery} skeleton={['page', 'numberCards', 'heading', 'rows']}>
        {({ weeks, coursesCompleted, examsPassed }) => (
          <>
            <Suspense fallback={<Skeleton shapes={['page']} />}>
              <WeeklyCard weeks={weeks} />
            </Suspense>
            <NumberCardRow>
              <NumberCard
                icon={GraduationCap}
                tone="primary"
                value={coursesCompleted}
                label={t('learning.progress.coursesCompleted')}
              />
              <NumberCard icon={Award} tone="success" value={examsPassed} label={t('learning.examsPassed')} />
            </NumberCardRow>
            {weakestTopic && <WeakestTopicLink topic={weakestTopic} />}
            <CertificatesSection query={certificatesQuery} />
            <Section
              title={t('learning.progress.history')}
              action={history && history.length > MAX_HISTORY_ROWS ? seeAllAction : undefined}
            >
              {history ? (
                <ListCard>
                  {history.slice(0, MAX_HISTORY_ROWS).map((entry) => (
                    <HistoryRow key={getHistoryKey(entry)} entry={entry} />
                  ))}
                  {history.length === 0 && (
                    <ListRow
                      icon={BookOpen}
                      title={t('learning.browseMaterials')}
                      caption={t('learning.progress.emptyHistory')}
                      onPress={() => router.navigate('/materials')}
                    />
                  )}
                </ListCard>
              ) : (
                <QueryFallback query={historyQuery} skeleton={['rows']} />
              )}
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
