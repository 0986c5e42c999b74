import { SPACING } from '@fanoos/design-tokens';

import { useContentWidth } from '../../hooks/useContentWidth';

export const COLUMN_GAP = SPACING.md;
const MIN_COLUMN_WIDTH = 340;

export function useLibraryColumns(): { columnCount: number; columnWidth: number } {
  const gridWidth = useContentWidth() + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_COLUMN_WIDTH + COLUMN_GAP)));
  return { columnCount, columnWidth: Math.floor(gridWidth / columnCount) - COLUMN_GAP };
}
