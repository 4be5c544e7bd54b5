import { canUseFeature, type Feature, TAB_FEATURES } from '@sonbit/contract/access';
import { type AlertCategory, alertCategorySchema } from '@sonbit/contract/alerts';
import { applyNotificationChanges, authApi } from '@sonbit/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/list-card';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/selection-rows';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount, useSessionStore } from '@/lib/session/session-store';
import { CATEGORY_STYLES } from './category-styles';
import { NotificationPermissionBanner } from './notification-permission-banner';

const CATEGORY_FEATURES: Record<AlertCategory, Feature[]> = {
  learning: TAB_FEATURES.learn,
  training: TAB_FEATURES.training,
  application: TAB_FEATURES.career,
  work: [...TAB_FEATURES.work, ...TAB_FEATURES.records],
};

/** Sends and stores only its own category, so that it cannot undo another switch or another device. */
function CategorySwitch({ category }: { category: AlertCategory }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { mutedCategories } = useAccount();
  const { mutate, isPending, variables } = useApiMutation(authApi.updateAccount, {
    onSuccess(_, { body: { notifications = {} } }) {
      const account = useSessionStore.getState().signedIn?.account;
      if (!account) return;
      setSessionAccount(session, {
        ...account,
        mutedCategories: applyNotificationChanges(account.mutedCategories, notifications),
      });
    },
  });
  const pendingValue = isPending ? variables.body.notifications?.[category] : undefined;
  return (
    <SwitchRow
      {...CATEGORY_STYLES[category]}
      title={t(`alerts.categories.${category}`)}
      value={pendingValue ?? !mutedCategories.includes(category)}
      onChange={(isEnabled) => mutate({ body: { notifications: { [category]: isEnabled } } })}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const categories = alertCategorySchema.options.filter((category) =>
    CATEGORY_FEATURES[category].some((feature) => canUseFeature(account, feature)),
  );

  if (categories.length === 0) return null;
  return (
    <Section variant="label" title={t('alerts.notifications')}>
      <NotificationPermissionBanner message={t('alerts.permission.deniedTitle')} />
      <ListCard>
        {categories.map((category) => (
          <CategorySwitch key={category} category={category} />
        ))}
      </ListCard>
    </Section>
  );
}
