import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** True where a keyboard leaves only a few lines visible, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > MIN_REGULAR_HEIGHT;
}
