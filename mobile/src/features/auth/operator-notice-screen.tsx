import MonitorCog from 'lucide-react-native/icons/monitor-cog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { SignOutButton } from './sign-out-button';

export function OperatorNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<SignOutButton variant="solid" />}>
      <EmptyState icon={MonitorCog} title={t('auth.operator.title')} message={t('auth.operator.message')} />
    </Screen>
  );
}
