import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_ZOOM, toggleZoom } from '@/lib/zoom';
import { CompactFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import type { PageChange } from './bridge-messages';

const useStyles = createStylesHook(({ colors }) => ({
  corner: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  // The border separates the pill from a white page in the dark theme.
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.ink,
  },
}));

function FloatingButton({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress(): void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} feedback="fade" onPress={onPress} style={styles.target}>
      <View style={styles.pill}>{children}</View>
    </Touchable>
  );
}

interface PageOverlayProps {
  currentPage: PageChange;
  zoom: number;
  onZoomChange(zoom: number): void;
  onPressPage(): void;
}

/** The zoom button and the page number, which float over the pages. */
export function PageOverlay({ currentPage, zoom, onZoomChange, onPressPage }: PageOverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pageIndex, pageCount } = currentPage;
  const isZoomed = zoom > MIN_ZOOM;
  return (
    <View style={styles.corner}>
      <FloatingButton
        label={t(isZoomed ? 'files.zoomOut' : 'files.zoomIn')}
        onPress={() => onZoomChange(toggleZoom(zoom))}
      >
        <Icon icon={isZoomed ? ZoomOut : ZoomIn} color="onSolid" size={18} />
      </FloatingButton>
      <FloatingButton label={t('files.pageStatus', { page: pageIndex + 1, pageCount })} onPress={onPressPage}>
        <CompactFontScale>
          <Text variant="label" color="onSolid">{`${pageIndex + 1} / ${pageCount}`}</Text>
        </CompactFontScale>
      </FloatingButton>
    </View>
  );
}
