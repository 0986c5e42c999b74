import { Dimensions, useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 600;

/** True in a wide window on a tablet or an unfolded foldable. A phone in landscape is no tablet. */
export function useIsTablet(): boolean {
  const window = useWindowDimensions();
  const screen = Dimensions.get('screen');
  return Math.min(window.width, screen.width, screen.height) >= MIN_TABLET_WIDTH;
}
