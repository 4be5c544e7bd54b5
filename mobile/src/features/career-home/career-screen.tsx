import type { Profile } from '@sonbit/contract/career';
import { careerHomeApi } from '@sonbit/contract/career-home';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { TabHeader } from '@/components/header';
import { Row } from '@/components/layout';
import { NumberCard, NumberCardRow } from '@/components/number-card';
import { Pill } from '@/components/pill';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { ProfileSummary } from '@/features/career/profile/profile-summary';
import { VISIBILITY_ICONS } from '@/features/career/profile/visibility-icons';
import { useImageUri } from '@/features/files/queries';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { CareerMenu } from './career-menu';
import { MatchingJobs } from './matching-jobs';

function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { displayName, headline, visibility } = profile;
  const photoUri = useImageUri(profile.photoUrl);
  const isNarrow = useIsNarrow();
  const editButton = (
    <IconButton icon={Pencil} label={t('career.profile.edit')} onPress={() => router.navigate('/profile')} />
  );
  return (
    <Card>
      <ProfileSummary
        displayName={displayName}
        headline={headline || t('career.profile.noHeadline')}
        photoUri={photoUri}
        trailing={!isNarrow && editButton}
      />
      <Row justify="space-between">
        <Pill
          tone={visibility === 'private' ? 'muted' : 'primary'}
          icon={VISIBILITY_ICONS[visibility]}
          label={t(`career.visibility.${visibility}.label`)}
        />
        {isNarrow && editButton}
      </Row>
    </Card>
  );
}

export function CareerScreen(): ReactNode {
  const { t } = useTranslation();
  const homeQuery = useApiQuery(careerHomeApi.getHome, {});
  const openJobs = (): void => router.navigate('/jobs');
  return (
    <Screen
      header={
        <TabHeader
          overline={t('career.overline')}
          title={t('common.tabs.career')}
          trailing={<IconButton icon={Search} label={t('jobs.search')} onPress={openJobs} />}
        />
      }
      onRefresh={homeQuery.refetch}
    >
      <QueryState query={homeQuery} skeleton={['card', 'numberCards', 'rows', 'heading', 'card']}>
        {(home) => (
          <>
            <ProfileCard profile={home.profile} />
            <NumberCardRow>
              <NumberCard
                icon={Send}
                tone="violet"
                value={home.applicationCount}
                label={t('career.applications')}
                onPress={() => router.navigate('/applications')}
              />
              <NumberCard
                icon={Briefcase}
                tone="primary"
                value={home.openJobCount}
                label={t('career.openJobs')}
                onPress={openJobs}
              />
            </NumberCardRow>
            <CareerMenu home={home} />
            <MatchingJobs home={home} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
