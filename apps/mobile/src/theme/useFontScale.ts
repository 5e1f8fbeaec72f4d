import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './typography';

/** The system's text size, for dimensions that React Native does not scale. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
