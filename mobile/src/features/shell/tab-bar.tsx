import { getVisibleTabs, type Tab } from '@sonbit/contract/access';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useUnreadAlertCount } from '@/features/alerts/queries';
import { useAccount } from '@/lib/session/session-provider';
import { useMaxFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';

const TAB_ICONS: Record<Tab, IconComponent> = {
  learn: BookOpen,
  training: CalendarDays,
  career: Briefcase,
  work: Hospital,
  records: ClipboardList,
  alerts: Bell,
  me: CircleUser,
};

const MAX_BADGE_COUNT = 99;
// The width at which five tabs fit the longest label, unscaled.
const MIN_BAR_WIDTH = 300;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: { backgroundColor: colors.surface, boxShadow: shadows.bar },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: SIZE.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '54%',
    minWidth: 16,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
}));

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleTabs = getVisibleTabs(useAccount());
  const unreadCount = useUnreadAlertCount();
  const { width } = useWindowDimensions();
  const maxLabelScale = Math.min(Math.max(width / MIN_BAR_WIDTH, 1), useMaxFontScale());

  function renderTab(tab: Tab): ReactNode {
    const isSelected = state.routes[state.index]?.name === tab;
    const color = isSelected ? 'primary' : 'muted';
    const label = t(`common.tabs.${tab}`);
    const hasBadge = tab === 'alerts' && unreadCount > 0;
    return (
      <Touchable
        key={tab}
        role="tab"
        aria-selected={isSelected}
        aria-label={hasBadge ? `${label}, ${t('alerts.unreadCount', { count: unreadCount })}` : label}
        feedback="fade"
        onPress={() => navigation.navigate(tab)}
        style={styles.tab}
      >
        <Icon icon={TAB_ICONS[tab]} color={color} size={23} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={maxLabelScale}>
          {label}
        </Text>
        {hasBadge && (
          <View style={styles.badge}>
            <Text variant="tab" color="onSolid" allowFontScaling={false} isCentered>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {visibleTabs.map(renderTab)}
      </View>
    </View>
  );
}
