import { useWindowDimensions } from 'react-native';

const NARROWEST_FOR_ORNAMENTS = 280;

/** Large text on a small screen: a row then drops its ornaments, so that no word is broken. */
export function useNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_ORNAMENTS;
}
