import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/lib/connectivity';
import { CompactFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { SIZE, SPACING } from '@/theme/tokens';
import { Banner } from './banner';
import { ScrollBody, type ScrollBodyProps } from './scroll-body';

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  padded: { gap: SPACING.md, paddingHorizontal: SIZE.gutter, paddingTop: SPACING.md },
  fill: { flex: 1 },
  footer: { paddingBottom: SPACING.md },
  scrollEdge: { borderTopWidth: 1, borderTopColor: colors.line },
}));

interface ScreenProps extends ScrollBodyProps {
  /** A header from `header.tsx`. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `scroll` and `fixed` pad and space the children. `list` leaves that to a `VirtualList`. */
  layout?: 'scroll' | 'fixed' | 'list';
  /** Replaces the text of the offline banner, to say what being offline means on this screen. */
  offlineMessage?: string;
  /** Uses the whole width of a tablet or a turned phone. */
  isFullWidth?: boolean;
  /** Gives the children the whole window, safe areas included, without remounting them. */
  isFullScreen?: boolean;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  offlineMessage,
  isFullWidth,
  isFullScreen,
  children,
  ...scrollProps
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <View style={isFullScreen ? styles.fill : [isFullWidth ? styles.fill : styles.column, safeArea]}>
        {!isFullScreen && (
          <CompactFontScale>
            {header}
            {!isOnline && (
              <View style={styles.padded}>
                <Banner icon={WifiOff} tone="warning" message={offlineMessage ?? t('common.offlineBanner')} />
              </View>
            )}
          </CompactFontScale>
        )}
        {layout === 'scroll' ? (
          <ScrollBody {...scrollProps} contentStyle={styles.padded}>
            {children}
          </ScrollBody>
        ) : (
          <View style={[styles.fill, layout === 'fixed' && styles.padded]}>{children}</View>
        )}
        {footer && !isFullScreen ? (
          <View style={[styles.padded, styles.footer, layout !== 'fixed' && styles.scrollEdge]}>
            <CompactFontScale>{footer}</CompactFontScale>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
