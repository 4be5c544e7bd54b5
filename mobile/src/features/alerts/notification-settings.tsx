import { canUseFeature, type Feature, TAB_FEATURES } from '@sonbit/contract/access';
import { type AlertCategory, alertCategorySchema } from '@sonbit/contract/alerts';
import { authApi } from '@sonbit/contract/auth';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { ListCard } from '@/components/list-card';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/selection-rows';
import { usePermissionPrompt } from '@/components/use-permission-prompt';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { getDevice } from '@/lib/device';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { CATEGORY_STYLES } from './category-styles';
import { useNotificationPermission } from './queries';

const CATEGORY_FEATURES: Record<AlertCategory, Feature[]> = {
  learning: TAB_FEATURES.learn,
  training: TAB_FEATURES.training,
  application: TAB_FEATURES.career,
  work: [...TAB_FEATURES.work, ...TAB_FEATURES.records],
};

/** Offers the notification permission while it is not granted. */
export function NotificationPermissionBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const permissionQuery = useNotificationPermission();
  const prompt = usePermissionPrompt({
    permission: getDevice().notifications.permission,
    rationale: { icon: Bell, title: t('alerts.permission.title'), message: t('alerts.permission.message') },
    denied: {
      icon: BellOff,
      title: t('alerts.permission.deniedTitle'),
      message: t('alerts.permission.deniedMessage'),
    },
    onGranted: permissionQuery.refetch,
  });
  if (permissionQuery.data !== false) return null;
  return (
    <>
      <Banner
        icon={BellOff}
        message={message}
        action={{ label: t('alerts.permission.turnOn'), onPress: prompt.ensurePermission }}
      />
      {prompt.sheet}
    </>
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const account = useAccount();
  const updateAccount = useApiMutation(authApi.updateAccount, {
    onSuccess: (updated) => setSessionAccount(session, updated),
  });
  const pendingCategories = updateAccount.isPending
    ? updateAccount.variables.body.mutedCategories
    : undefined;
  const mutedCategories = pendingCategories ?? account.mutedCategories;
  const categories = alertCategorySchema.options.filter((category) =>
    CATEGORY_FEATURES[category].some((feature) => canUseFeature(account, feature)),
  );

  function setCategoryEnabled(category: AlertCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter((muted) => muted !== category);
    updateAccount.mutate({
      body: { mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] },
    });
  }

  if (categories.length === 0) return null;
  return (
    <Section variant="label" title={t('alerts.notifications')}>
      <NotificationPermissionBanner message={t('alerts.permission.deniedTitle')} />
      <ListCard>
        {categories.map((category) => (
          <SwitchRow
            key={category}
            {...CATEGORY_STYLES[category]}
            title={t(`alerts.categories.${category}`)}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
