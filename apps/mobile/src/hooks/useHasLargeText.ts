import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.2;

/** True when the system's text size calls for stacking what otherwise stands side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
