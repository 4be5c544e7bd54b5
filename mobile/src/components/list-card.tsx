import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { SPACING } from '@/theme/tokens';
import { Card } from './card';
import { Icon, type IconComponent, IconTile } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  trailing: { maxWidth: '45%' },
  action: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});

/** A card whose children are separated by hairlines. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card variant="flush">
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

export interface ListRowProps {
  title: string;
  titleVariant?: 'strong' | 'body';
  caption?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be interactive. */
  trailing?: ReactNode;
  /** A control beside the row, outside its touch target. */
  action?: ReactNode;
  onPress?(): void;
  /** Makes the whole row a switch or a radio button. */
  selection?: { role: 'switch' | 'radio'; isChecked: boolean };
}

export function ListRow({
  title,
  titleVariant = 'strong',
  caption,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  selection,
}: ListRowProps): ReactNode {
  const hasChevron = onPress && !trailing && !action;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={caption ? 40 : 32} />)}
      <Column gap="none" isFlexible>
        <Text variant={titleVariant} numberOfLines={3}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          feedback="highlight"
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isChecked}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}
