import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';
import { Icon, type IconComponent } from './icon';
import { ListCard, ListRow, type ListRowProps } from './list-card';

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  trackOff: { backgroundColor: colors.line, boxShadow: shadows.sunken },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onSolid },
}));

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'caption' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A row of a `ListCard` that toggles. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      selection={{ role: 'switch', isChecked: value }}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value ? styles.trackOn : styles.trackOff]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconComponent;
}

/** The props of every control that picks one option. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function RadioList<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            caption={option.caption}
            icon={option.icon}
            selection={{ role: 'radio', isChecked: option.value === value }}
            trailing={
              option.value === value ? (
                <Icon icon={CircleCheck} color="primary" size={22} />
              ) : (
                <Icon icon={Circle} size={22} />
              )
            }
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </View>
  );
}
