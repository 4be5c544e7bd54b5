import { useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { SIZE } from './tokens';

function useScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** Whether a line holds little text, on a small phone or at a large text size. Decoration gives way first. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < SIZE.narrowBreakpoint;
}

/** Whether text is so large that it needs a whole line, with nothing beside it. */
export function useIsVeryNarrow(): boolean {
  return useScaledWidth() < SIZE.veryNarrowBreakpoint;
}

/** Whether the window is that of a phone on its side, where height is scarce. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < SIZE.shortBreakpoint;
}
