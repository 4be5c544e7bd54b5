import { canUseFeature, type Feature, TAB_FEATURES } from '@sonbit/contract/access';
import { type AlertCategory, alertCategorySchema } from '@sonbit/contract/alerts';
import { authApi } from '@sonbit/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/list-card';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/selection-rows';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { CATEGORY_STYLES } from './category-styles';
import { NotificationPermissionBanner } from './notification-permission-banner';

const CATEGORY_FEATURES: Record<AlertCategory, Feature[]> = {
  learning: TAB_FEATURES.learn,
  training: TAB_FEATURES.training,
  application: TAB_FEATURES.career,
  work: [...TAB_FEATURES.work, ...TAB_FEATURES.records],
};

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
