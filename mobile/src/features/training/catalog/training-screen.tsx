import type { ProgramFilter } from '@sonbit/contract/training';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/empty-state';
import { TabHeader } from '@/components/header';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { SEAT_READS } from '../queries';
import { BookingsCard } from './bookings-card';
import { ProgramCard } from './program-card';
import { ProgramFilters } from './program-filters';
import { useNearMe } from './use-near-me';
import { isFilterActive, useProgramList } from './use-program-list';

export function TrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ProgramFilter>({});
  const nearMe = useNearMe();
  const programsQuery = useProgramList(filter, nearMe.origin);
  const queryClient = useQueryClient();
  // Pull to refresh also updates the bookings card.
  const refetch = (): Promise<void> => invalidateEndpoints(queryClient, SEAT_READS);

  const empty: EmptyStateProps = isFilterActive(filter)
    ? {
        icon: SearchX,
        title: t('training.noMatches'),
        action: { label: t('common.showAll'), onPress: () => setFilter({}) },
      }
    : {
        icon: CalendarDays,
        title: t('training.empty'),
        action: { label: t('common.goHome'), onPress: () => router.navigate('/learn') },
      };
  return (
    <Screen
      layout="list"
      header={<TabHeader overline={t('training.overline')} title={t('common.tabs.training')} />}
    >
      <VirtualList
        query={{ ...programsQuery, refetch }}
        variant="cards"
        header={
          <Column>
            <BookingsCard />
            <ProgramFilters filter={filter} onChange={setFilter} nearMe={nearMe} />
          </Column>
        }
        renderItem={(program) => <ProgramCard program={program} />}
        skeleton={['coverCard', 'coverCard']}
        empty={empty}
      />
      {nearMe.sheet}
    </Screen>
  );
}
