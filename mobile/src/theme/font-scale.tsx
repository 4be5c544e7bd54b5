import { createContext, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.3;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits text enlargement in a grid or a pinned bar, which would otherwise leave no room for the content. */
export function CompactFontScale({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function useMaxFontScale(): number {
  return use(MaxFontScaleContext);
}

/** The factor by which text is enlarged at this point of the tree. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale());
}
