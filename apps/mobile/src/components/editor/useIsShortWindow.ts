import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** True where a keyboard leaves room for only a few lines, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > MIN_REGULAR_HEIGHT;
}
