import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Toast, useToastStore } from '@/lib/toast';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { useEntranceAnimation } from '@/theme/use-entrance-animation';
import { Banner } from './banner';

const TOAST_DURATION_MS = 3000;
const ICONS = { success: CircleCheck, danger: CircleAlert, primary: Info };

const useStyles = createStylesHook(({ shadows }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: SIZE.wideBreakpoint,
    borderRadius: RADIUS.control,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));

function ToastBanner({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const top = Math.max(useSafeAreaInsets().top, SPACING.md) + SPACING.xs;
  const translateY = useEntranceAnimation().interpolate({ inputRange: [0, 1], outputRange: [-top, 0] });

  useEffect(() => {
    const timer = setTimeout(
      () => useToastStore.setState((state) => (state.toast === toast ? { toast: null } : state)),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View style={[styles.toast, { top, transform: [{ translateY }] }]}>
      <Banner icon={ICONS[toast.tone]} {...toast} />
    </Animated.View>
  );
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastBanner toast={toast} />;
}
