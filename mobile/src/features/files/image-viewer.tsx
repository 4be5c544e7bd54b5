import { type ReactNode, Suspense, useState } from 'react';
import { ZoomableImage } from '@/components/gestures';
import { MIN_ZOOM } from '@/lib/zoom';
import type { FileReference } from './file-cache';
import { ViewerFrame } from './viewer-frame';

export function ImageViewer({ file }: { file: FileReference }): ReactNode {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  return (
    <ViewerFrame file={file} zoom={zoom} onZoomChange={setZoom}>
      {({ uri }) => (
        <Suspense>
          <ZoomableImage uri={uri} label={file.name} zoom={zoom} onZoomChange={setZoom} />
        </Suspense>
      )}
    </ViewerFrame>
  );
}
