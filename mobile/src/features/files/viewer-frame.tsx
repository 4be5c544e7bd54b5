import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { QueryFallback } from '@/components/query-state';
import type { StoredFile } from '@/lib/device';
import { clampZoom, MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from '@/lib/zoom';
import { CompactFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import type { FileReference } from './file-cache';
import { useDownloadedFile, useDownloadProgress } from './queries';
import { ViewerFallback } from './viewer-fallback';

const useStyles = createStylesHook(({ shadows }) => ({
  frame: { flex: 1, padding: SPACING.sm, borderRadius: RADIUS.card, boxShadow: shadows.sunken },
  viewport: { flex: 1, overflow: 'hidden', borderRadius: SPACING.sm },
}));

interface ViewerFrameProps {
  file: FileReference;
  zoom: number;
  onZoomChange(zoom: number): void;
  /** Shown between the zoom buttons. */
  status?: ReactNode;
  children(storedFile: StoredFile): ReactNode;
}

/** Downloads `file` with progress, then shows it above the zoom controls. */
export function ViewerFrame({ file, zoom, onZoomChange, status, children }: ViewerFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const download = useDownloadedFile(file);
  const progress = useDownloadProgress(file.id);

  if (!download.data) {
    return (
      <ViewerFallback>
        {progress !== undefined && <ProgressBar label={t('files.downloading')} fraction={progress} />}
        <QueryFallback query={download} skeleton={['page']} />
      </ViewerFallback>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <View style={styles.viewport}>{children(download.data)}</View>
      </View>
      <CompactFontScale>
        <Row gap="none">
          <IconButton
            icon={ZoomOut}
            label={t('files.zoomOut')}
            isDisabled={zoom <= MIN_ZOOM}
            onPress={() => onZoomChange(clampZoom(zoom - ZOOM_STEP))}
          />
          <Row gap="xs" justify="space-evenly" isFlexible isWrapping>
            {status}
          </Row>
          <IconButton
            icon={ZoomIn}
            label={t('files.zoomIn')}
            isDisabled={zoom >= MAX_ZOOM}
            onPress={() => onZoomChange(clampZoom(zoom + ZOOM_STEP))}
          />
        </Row>
      </CompactFontScale>
    </>
  );
}
