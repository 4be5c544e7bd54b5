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
  dialog: { width: DIALOG_WIDTH, borderRadius: RADIUS.sheet },
  heading: { paddingHorizontal: SIZE.gutter, paddingTop: SPACING.xl },
  title: { ...TYPOGRAPHY.question, flexShrink: 1, color: colors.ink },
  centeredTitle: { ...TYPOGRAPHY.question, textAlign: 'center', color: colors.ink },
  body: { gap: SPACING.md, padding: SIZE.gutter, paddingTop: SPACING.md },
}));

interface SheetProps {
  title: string;
  /** Centers the title under this icon, for a question. Without it the sheet has a close button. */
  icon?: IconComponent;
  tone?: Tone;
  onClose(): void;
  children: ReactNode;
}

function SheetTitle({ text, isCentered }: { text: string; isCentered?: boolean }): ReactNode {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <Dialog.Title
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={isCentered ? styles.centeredTitle : styles.title}
    >
      {text}
    </Dialog.Title>
  );
}

function SheetPanel({ title, icon, tone, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  const progress = useEntranceAnimation();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_OFFSET, 0] });
  const isWide = width >= SIZE.wideBreakpoint;
  const paddingTop = insets.top + SPACING.xxxl;
  const hasTile = !useIsVeryNarrow();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[isWide ? styles.atCenter : styles.atBottom, { paddingTop }]}
    >
      <Dialog.Content
        aria-describedby={undefined}
        style={[styles.shrinkable, { maxHeight: height - paddingTop }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isWide ? [styles.dialog, { marginBottom: insets.bottom }] : { paddingBottom: insets.bottom },
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.heading}>
            <CompactFontScale>
              {icon ? (
                <Column align="center">
                  {hasTile && <IconTile icon={icon} tone={tone} size={64} />}
                  <SheetTitle text={title} isCentered />
                </Column>
              ) : (
                <Row justify="space-between">
                  <SheetTitle text={title} />
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </Row>
              )}
            </CompactFontScale>
          </View>
          <ScrollView
            ref={scrollViewRef}
            {...inputScrollProps}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {/* Dialog.Content claims unhandled touches, which would stop a drag from scrolling. */}
            <View onStartShouldSetResponder={() => true} style={styles.body}>
              {children}
            </View>
          </ScrollView>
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
  useSheetRegistration();
  // A keyboard that is already open would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog.Root open onOpenChange={props.onClose} style={styles.root}>
      <Dialog.Portal>
        {/* VoiceOver skips only the siblings of a modal view, and the navigator is the overlay's sibling. */}
        <Dialog.Overlay accessibilityViewIsModal tabIndex={-1} style={styles.scrim}>
          <SheetPanel {...props} />
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
