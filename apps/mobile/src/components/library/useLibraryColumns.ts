import { SPACING } from '@fanoos/design-tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePaneWidth } from '../../hooks/usePosture';

export const COLUMN_GAP = SPACING.md;
const MIN_COLUMN_WIDTH = 340;

export function useLibraryColumns(): { columnCount: number; columnWidth: number } {
  const insets = useSafeAreaInsets();
  const margin = SPACING.lg + Math.max(insets.left, insets.right);
  const gridWidth = usePaneWidth() - 2 * margin + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH + COLUMN_GAP)));
  return { columnCount, columnWidth: Math.floor(gridWidth / columnCount) - COLUMN_GAP };
}
