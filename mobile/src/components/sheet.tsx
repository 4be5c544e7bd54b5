import * as Dialog from '@rn-primitives/dialog';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CompactFontScale, useMaxFontScale } from '@/theme/font-scale';
import type { Tone } from '@/theme/palettes';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { useEntranceAnimation } from '@/theme/use-entrance-animation';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import { IconButton } from './button';
import { type IconComponent, IconTile } from './icon';
import { Column, Row } from './layout';
import { useSheetRegistration } from './sheet-host';
import { useFocusedInputScroll } from './use-focused-input-scroll';

const DIALOG_WIDTH = 440;
const ENTRANCE_OFFSET = 48;

const useStyles = createStylesHook(({ colors }) => ({
  root: { position: 'absolute' },
  scrim: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.scrim },
  atBottom: { flex: 1, justifyContent: 'flex-end' },
  atCenter: { flex: 1, justifyContent: 'center', alignItems: 'center' },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullScreenPanel: { flex: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  dialog: { width: DIALOG_WIDTH, borderRadius: RADIUS.sheet },
  heading: { paddingHorizontal: SIZE.gutter, paddingTop: SPACING.xl },
  title: { ...TYPOGRAPHY.question, flexShrink: 1, color: colors.ink },
  centeredTitle: { ...TYPOGRAPHY.question, textAlign: 'center', color: colors.ink },
  screenTitle: { ...TYPOGRAPHY.section, flexShrink: 1, color: colors.ink },
  body: { gap: SPACING.md, padding: SIZE.gutter, paddingTop: SPACING.md },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SIZE.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));

interface SheetProps {
  title: string;
  /** Centers the title under this icon, for a question. Without it the sheet has a close button. */
  icon?: IconComponent;
  tone?: Tone;
  /** Covers a phone's whole screen, for writing or reading at length. The screen below stays mounted. */
  isFullScreen?: boolean;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

function SheetTitle({
  text,
  variant,
}: {
  text: string;
  variant: 'title' | 'centeredTitle' | 'screenTitle';
}): ReactNode {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <Dialog.Title
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={styles[variant]}
    >
      {text}
    </Dialog.Title>
  );
}

function SheetHeading({ title, icon, tone, isFullScreen, onClose }: Omit<SheetProps, 'children'>): ReactNode {
  const { t } = useTranslation();
  const hasTile = !useIsVeryNarrow();
  if (icon)
    return (
      <Column align="center">
        {hasTile && <IconTile icon={icon} tone={tone} size={64} />}
        <SheetTitle text={title} variant="centeredTitle" />
      </Column>
    );
  const closeButton = <IconButton icon={X} label={t('common.close')} onPress={onClose} />;
  return isFullScreen ? (
    <Row>
      {closeButton}
      <SheetTitle text={title} variant="screenTitle" />
    </Row>
  ) : (
    <Row justify="space-between">
      <SheetTitle text={title} variant="title" />
      {closeButton}
    </Row>
  );
}

function SheetPanel({ footer, children, ...headingProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  const progress = useEntranceAnimation();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_OFFSET, 0] });
  const isWide = width >= SIZE.wideBreakpoint;
  const coversScreen = headingProps.isFullScreen && !isWide;
  const paddingTop = coversScreen ? 0 : insets.top + SPACING.xxxl;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[isWide ? styles.atCenter : styles.atBottom, { paddingTop }]}
    >
      <Dialog.Content
        aria-describedby={undefined}
        style={[
          styles.shrinkable,
          coversScreen ? { height, flexGrow: 1 } : { maxHeight: height - paddingTop },
        ]}
      >
        <Animated.View
          style={[
            styles.panel,
            isWide ? [styles.dialog, { marginBottom: insets.bottom }] : { paddingBottom: insets.bottom },
            coversScreen && [styles.fullScreenPanel, { paddingTop: insets.top }],
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.heading}>
            <CompactFontScale>
              <SheetHeading {...headingProps} />
            </CompactFontScale>
          </View>
          <ScrollView
            ref={scrollViewRef}
            {...inputScrollProps}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            tabIndex={footer ? 0 : undefined}
          >
            {/* Dialog.Content claims unhandled touches, which would stop a drag from scrolling. */}
            <View onStartShouldSetResponder={() => true} style={styles.body}>
              {children}
            </View>
          </ScrollView>
          {footer ? (
            <View style={styles.footer}>
              <CompactFontScale>{footer}</CompactFontScale>
            </View>
          ) : null}
        </Animated.View>
      </Dialog.Content>
    </KeyboardAvoidingView>
  );
}

/**
 * Open while it is mounted. Children render through a portal one commit late, so a text field in a sheet
 * must keep its value in a component inside the sheet; a late value breaks Korean and Japanese composition.
 */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles();
  const { isCovered } = useSheetRegistration();
  // A keyboard that is already open would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog.Root open onOpenChange={props.onClose} style={styles.root}>
      <Dialog.Portal>
        {/* VoiceOver skips only the siblings of a modal view, and the navigator is the overlay's sibling. */}
        <Dialog.Overlay
          accessibilityViewIsModal={!isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          tabIndex={-1}
          style={styles.scrim}
        >
          <SheetPanel {...props} />
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
