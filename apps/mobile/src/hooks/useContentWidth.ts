import { SPACING } from '@fanoos/design-tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePaneWidth } from './usePosture';

/** The width inside a wide screen's safe area and gutters. */
export function useContentWidth(): number {
  const insets = useSafeAreaInsets();
  return usePaneWidth() - 2 * (SPACING.lg + Math.max(insets.left, insets.right));
}
