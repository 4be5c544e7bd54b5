import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import type { Action } from './banner';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Column } from './layout';
import { Text } from './text';

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: { flexGrow: 1, padding: SPACING.xl },
  fullWidth: { width: '100%', paddingHorizontal: 0 },
  tile: {
    padding: 28,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  action: { marginTop: SPACING.sm, minWidth: 210, maxWidth: '100%' },
}));

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

/** A centered notice that fills the space it is given. */
export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const widthStyle = useIsVeryNarrow() && styles.fullWidth;
  return (
    <Column align="center" justify="center" style={[styles.container, widthStyle]}>
      <View style={styles.tile}>
        <Icon icon={icon} color={tone} size={40} />
      </View>
      <Text role="heading" variant={message ? 'question' : 'section'} isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={[styles.action, widthStyle]}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}
