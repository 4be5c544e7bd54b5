import { memo, type ReactNode } from 'react';
import { Icon, type IconComponent } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CompactFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';
import { HealthDisclaimer } from '../health-disclaimer';

const useStyles = createStylesHook(({ colors }) => ({
  bar: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.line },
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

export interface ToolbarAction {
  icon: IconComponent;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

// Memoized, because the reader renders again for each page.
const ToolbarButton = memo(function ToolbarButton({
  icon,
  label,
  isDisabled,
  onPress,
}: ToolbarAction): ReactNode {
  const color = isDisabled ? 'muted' : 'primary';
  return (
    <Touchable feedback="fade" disabled={isDisabled} onPress={onPress} style={useStyles().action}>
      <Icon icon={icon} color={color} size={22} />
      <Text variant="tab" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
});

export function ReaderToolbar({
  leading,
  actions,
}: {
  leading: ReactNode;
  actions: ToolbarAction[];
}): ReactNode {
  return (
    <Column gap="xs" style={useStyles().bar}>
      <CompactFontScale>
        <Row gap="xs">
          {leading}
          {actions.map((action) => (
            <ToolbarButton key={action.label} {...action} />
          ))}
        </Row>
        <HealthDisclaimer />
      </CompactFontScale>
    </Column>
  );
}
