import { usePaneWidth } from '../../hooks/usePosture';

export const MIN_COLUMN_WIDTH = 360;

export function useColumnCount(): number {
  return Math.max(1, Math.floor(usePaneWidth() / MIN_COLUMN_WIDTH));
}
