import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/lib/connectivity';
import { createStylesHook } from '@/theme/theme-provider';
import { SIZE, SPACING } from '@/theme/tokens';
import { Banner } from './banner';
import { useFocusedInputScroll } from './use-focused-input-scroll';
import { useRefreshControl } from './use-refresh-control';

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  padded: { gap: SPACING.md, paddingHorizontal: SIZE.gutter, paddingTop: SPACING.md },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl },
  fill: { flex: 1 },
}));

interface ScreenProps {
  /** A header from `header.tsx`. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `scroll` and `fixed` pad and space the children. `list` leaves that to a `VirtualList`. */
  layout?: 'scroll' | 'fixed' | 'list';
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?(): Promise<unknown>;
  /** Scrolls back to the top when this value changes. */
  scrollResetKey?: string | number;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  onRefresh,
  scrollResetKey,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <View style={[styles.column, safeArea]}>
        {header}
        {!isOnline && (
          <View style={styles.padded}>
            <Banner icon={WifiOff} tone="warning" message={t('common.offlineBanner')} />
          </View>
        )}
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollViewRef}
            {...inputScrollProps}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.padded, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, layout === 'fixed' && styles.padded]}>{children}</View>
        )}
        {footer ? <View style={[styles.padded, { paddingBottom: SPACING.md }]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
