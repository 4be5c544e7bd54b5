import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** False when large text needs the whole width of a card for its title. */
export function useIsCoverVisible(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SCALED_WIDTH;
}
