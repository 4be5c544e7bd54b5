import type { CareerHome } from '@sonbit/contract/career-home';
import { toJobFilters } from '@sonbit/contract/jobs';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { Section } from '@/components/section';
import { JobRow } from '@/features/jobs/job-row';

export function MatchingJobs({
  home: { matchingJobs, preferredConditions },
}: {
  home: CareerHome;
}): ReactNode {
  const { t } = useTranslation();
  const hasMatches = matchingJobs.length > 0;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.navigate({ pathname: '/jobs', params: toJobFilters(preferredConditions) }),
  };
  return (
    <Section title={t('career.matchingJobs')} action={hasMatches ? seeAllAction : undefined}>
      <ListCard>
        {matchingJobs.map((job) => (
          <JobRow key={job.id} job={job} onPress={() => router.navigate(`/jobs/${job.id}`)} />
        ))}
        {!hasMatches && (
          <ListRow
            icon={SearchX}
            tone="muted"
            title={t('career.noMatchingJobs')}
            caption={t('jobs.browse')}
            onPress={() => router.navigate('/jobs')}
          />
        )}
      </ListCard>
    </Section>
  );
}
