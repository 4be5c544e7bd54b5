import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { ZoomableImage } from '@/components/gestures';
import { Column, Row } from '@/components/layout';
import { clampZoom, MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from '@/lib/zoom';
import { CompactFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { DownloadFallback } from './download-fallback';
import type { FileReference } from './file-download';
import { useDownloadedFile } from './queries';
import { ViewerFallback } from './viewer-fallback';

const useStyles = createStylesHook(({ shadows }) => ({
  padded: { paddingHorizontal: SIZE.gutter, paddingVertical: SPACING.md },
  frame: { flex: 1, padding: SPACING.sm, borderRadius: RADIUS.card, boxShadow: shadows.sunken },
  viewport: { flex: 1, overflow: 'hidden', borderRadius: SPACING.sm },
}));

export function ImageViewer({ file }: { file: FileReference }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const download = useDownloadedFile(file);
  const [zoom, setZoom] = useState(MIN_ZOOM);

  if (!download.data) {
    return (
      <ViewerFallback>
        <DownloadFallback fileId={file.id} download={download} />
      </ViewerFallback>
    );
  }
  return (
    <Column isFlexible style={styles.padded}>
      <View style={styles.frame}>
        <View style={styles.viewport}>
          <Suspense>
            <ZoomableImage uri={download.data.uri} label={file.name} zoom={zoom} onZoomChange={setZoom} />
          </Suspense>
        </View>
      </View>
      <CompactFontScale>
        <Row justify="space-between">
          <IconButton
            icon={ZoomOut}
            label={t('files.zoomOut')}
            isDisabled={zoom <= MIN_ZOOM}
            onPress={() => setZoom(clampZoom(zoom - ZOOM_STEP))}
          />
          <IconButton
            icon={ZoomIn}
            label={t('files.zoomIn')}
            isDisabled={zoom >= MAX_ZOOM}
            onPress={() => setZoom(clampZoom(zoom + ZOOM_STEP))}
          />
        </Row>
      </CompactFontScale>
    </Column>
  );
}
