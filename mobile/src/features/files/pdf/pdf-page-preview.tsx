import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';
import { type PdfSource, PdfWebView } from './pdf-web-view';

const A4_ASPECT_RATIO = 210 / 297;

const useStyles = createStylesHook(({ tints }) => ({
  frame: {
    aspectRatio: A4_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: tints.muted,
  },
}));

/** One page of `file`, as wide as its parent, with its own loading, offline and failed states. Key it by the file. */
export function PdfPagePreview({ file, pageIndex }: { file: PdfSource; pageIndex: number }): ReactNode {
  const [renderedPageIndex, setRenderedPageIndex] = useState<number>();
  return (
    <View style={useStyles().frame}>
      <PdfWebView
        mode="preview"
        file={file}
        pageIndex={pageIndex}
        isOpening={renderedPageIndex !== pageIndex}
        onPageRender={setRenderedPageIndex}
      />
    </View>
  );
}
