import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/lib/navigation';
import { SIZE, SPACING } from '@/theme/tokens';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { IconButton } from './button';
import { Cover, type CoverProps } from './cover';
import { Column, Row } from './layout';
import { Text } from './text';

const COVER_HEIGHT = 150;
const NARROW_COVER_HEIGHT = 96;

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SIZE.gutter, paddingBottom: SPACING.xs },
  trailing: { maxWidth: '50%' },
  cover: { marginBottom: SPACING.xs },
});

interface HeaderProps {
  title: string;
  /** Icon buttons or a status pill. */
  trailing?: ReactNode;
}

export function HeaderBar({ children, trailing }: { children: ReactNode; trailing?: ReactNode }): ReactNode {
  const paddingTop = Math.max(useSafeAreaInsets().top, SPACING.md) + SPACING.xs;
  return (
    <Row style={[styles.bar, { paddingTop }]}>
      {children}
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </Row>
  );
}

export function TabHeader({ overline, title, trailing }: HeaderProps & { overline: string }): ReactNode {
  return (
    <HeaderBar trailing={trailing}>
      <Column gap="none" isFlexible>
        <Text variant="caption" numberOfLines={1}>
          {overline}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </Column>
    </HeaderBar>
  );
}

interface BackButtonProps {
  /** Where Back leads when there is no history. */
  parentHref: Href;
  /** Shows a close button, for a task such as a form or an exam. */
  isModal?: boolean;
}

export const BackButton = memo(function BackButton({ parentHref, isModal }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isModal ? X : ArrowLeft}
      label={t(isModal ? 'common.close' : 'common.back')}
      onPress={() => navigateBack(parentHref)}
    />
  );
});

export const DetailHeader = memo(function DetailHeader({
  title,
  trailing,
  ...backButtonProps
}: HeaderProps & BackButtonProps): ReactNode {
  return (
    <HeaderBar trailing={trailing}>
      <BackButton {...backButtonProps} />
      <Column isFlexible>
        <Text role="heading" variant="section" numberOfLines={2}>
          {title}
        </Text>
      </Column>
    </HeaderBar>
  );
});

/** A back button over a cover. A picture starts below the status bar, whose icons it could make unreadable. */
export function CoverHeader({
  parentHref,
  ...coverProps
}: Omit<CoverProps, 'style'> & { parentHref: Href }): ReactNode {
  const { top } = useSafeAreaInsets();
  const height = (useIsNarrow() ? NARROW_COVER_HEIGHT : COVER_HEIGHT) + top;
  return (
    <View style={[styles.cover, { height }]}>
      <Cover
        iconSize={48}
        {...coverProps}
        style={[StyleSheet.absoluteFill, coverProps.uri !== undefined && { top }]}
      />
      <HeaderBar>
        <BackButton parentHref={parentHref} />
      </HeaderBar>
    </View>
  );
}
