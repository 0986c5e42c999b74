import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePosture } from '../../hooks/usePosture';

/** The rest of the height shows the editor's header and the noted line. */
const MAX_HEIGHT_RATIO = 0.55;
/** The handle and padding that `Sheet` adds around its content. */
const SHEET_FRAME_HEIGHT = 40;
const MIN_REGULAR_HEIGHT = 600;

interface NoteSheetLayout {
  /** True when a row of buttons and a quote would leave no height for the note. */
  isCompact: boolean;
  maxHeight: number;
}

export function useNoteSheetLayout(): NoteSheetLayout {
  const posture = usePosture();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const height = posture.kind === 'tabletop' ? posture.hingeStart : window.height;
  return {
    isCompact: hasLargeText || height < MIN_REGULAR_HEIGHT,
    maxHeight: height * MAX_HEIGHT_RATIO - SHEET_FRAME_HEIGHT - insets.bottom,
  };
}
