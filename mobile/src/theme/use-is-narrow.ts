import { useWindowDimensions } from 'react-native';
import { SIZE } from './tokens';

/** Whether a line holds little text, on a small phone or at a large text size. Decoration gives way first. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIZE.narrowBreakpoint;
}
