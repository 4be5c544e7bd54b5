import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '@/lib/error-message';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import { TextButton } from './button';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { useAnnouncement } from './live-text';
import { Text } from './text';

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACING.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
});

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** A status message, announced to screen readers when it appears or changes. */
export function Banner({ icon, message, tone = 'primary', action }: BannerProps): ReactNode {
  const backgroundColor = useTheme().tints[tone];
  const isStacked = useIsVeryNarrow();
  useAnnouncement(message);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, isStacked && styles.stacked, { backgroundColor }]}
    >
      <Row isFlexible={!isStacked}>
        <Icon icon={icon} color={tone} size={18} />
        {/* Beside an action the message has regular weight, so that the action stands out. */}
        <Text variant={action ? 'caption' : 'label'} color={tone} style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && <TextButton tone={tone} align="flex-end" {...action} />}
    </Row>
  );
}

/** Shows why a request failed, or nothing when `error` is null. */
export function ErrorBanner({ error, action }: { error: Error | null; action?: Action }): ReactNode {
  return (
    error && <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} action={action} />
  );
}
