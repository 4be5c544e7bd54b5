import { type JobFilters, jobFiltersSchema, jobsApi } from '@sonbit/contract/jobs';
import { router, useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/text-field';
import { VirtualList } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { JobCard } from './job-card';
import { JobFilterChips } from './job-filter-chips';

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [filters, setFilters] = useState<JobFilters>(() => jobFiltersSchema.safeParse(params).data ?? {});
  const [searchText, setSearchText] = useState('');
  const query = { ...filters, q: useDebouncedValue(searchText.trim()) || undefined };
  const isFiltered = Object.values(query).some(Boolean);
  const jobsQuery = useApiList(jobsApi.listJobs, { query }, { isTransient: isFiltered });

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const noMatchesState = {
    icon: SearchX,
    title: t('common.noMatches'),
    action: { label: t('common.showAll'), onPress: clearFilters },
  };
  const noJobsState = {
    icon: Briefcase,
    title: t('jobs.empty'),
    action: { label: t('jobs.prepareResume'), onPress: () => router.navigate('/resume') },
  };

  return (
    <Screen layout="list" header={<DetailHeader title={t('jobs.title')} parentHref="/career" />}>
      <VirtualList
        query={jobsQuery}
        variant="cards"
        toolbar={
          <>
            <SearchField label={t('jobs.searchHint')} value={searchText} onChange={setSearchText} />
            <JobFilterChips filters={filters} onChange={setFilters} />
          </>
        }
        scrollResetKey={JSON.stringify(query)}
        empty={isFiltered ? noMatchesState : noJobsState}
        renderItem={(job) => <JobCard job={job} />}
      />
    </Screen>
  );
}
