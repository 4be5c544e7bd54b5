import { careerApi, type Visibility } from '@sonbit/contract/career';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useAccount } from '@/lib/session/session-provider';
import { EntrySections } from '../resume/entry-sections';
import { ProfileSummary, type ProfileSummaryProps } from './profile-summary';
import { VISIBILITY_ICONS } from './visibility-icons';

interface ProfilePreviewSheetProps extends ProfileSummaryProps {
  visibility: Visibility;
  onClose(): void;
}

/** Shows the form's unsaved values over the entries that the server shares with other accounts. */
export function ProfilePreviewSheet({
  visibility,
  onClose,
  ...summaryProps
}: ProfilePreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useApiQuery(careerApi.getSharedProfile, { params: { accountId: useAccount().id } });
  return (
    <Sheet title={t('career.profile.previewTitle')} onClose={onClose}>
      <Banner icon={VISIBILITY_ICONS[visibility]} message={t(`career.visibility.${visibility}.preview`)} />
      <QueryState query={profileQuery} skeleton={['card', 'rows']}>
        {(profile) => (
          <Card variant="feature">
            <ProfileSummary {...summaryProps} />
            <EntrySections entries={profile} />
          </Card>
        )}
      </QueryState>
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
