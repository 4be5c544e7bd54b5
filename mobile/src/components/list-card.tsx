import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '@/theme/font-scale';
import type { Tone } from '@/theme/palettes';
import { SPACING } from '@/theme/tokens';
import { useIsNarrow, useIsVeryNarrow } from '@/theme/use-is-narrow';
import { Card } from './card';
import { Icon, type IconComponent, IconTile } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MAX_TITLE_LINES = 3;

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
  stackedPill: { marginTop: SPACING.xs },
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
  /** Replaces the chevron, or follows the caption where a narrow screen or large text leaves no room. */
  pill?: ReactNode;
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
  pill,
  action,
  onPress,
  selection,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const hasTile = !useIsVeryNarrow();
  const maxTitleLines = Math.ceil(MAX_TITLE_LINES * useFontScale());
  const trailingContent = trailing ?? (!isNarrow && pill);
  const hasChevron = onPress && !trailingContent && !action;
  const content = (
    <>
      {leading ?? (hasTile && icon && <IconTile icon={icon} tone={tone} size={caption ? 40 : 32} />)}
      <Column gap="none" isFlexible>
        <Text variant={titleVariant} numberOfLines={selection ? undefined : maxTitleLines}>
          {title}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {isNarrow && pill ? <Row style={styles.stackedPill}>{pill}</Row> : null}
      </Column>
      {trailingContent ? <View style={styles.trailing}>{trailingContent}</View> : null}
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
