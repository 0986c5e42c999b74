import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, type RefObject } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { selectCaretElement, selectCaretIndex } from '../../stores/openScript/openScriptSelectors';
import type { AppState } from '../../stores/store';
import { computeCaretScrollOffset } from './caretScroll';

/** Where in the viewport a distant caret lands, from 0 at the top to 1 at the foot. */
const DISTANT_VIEW_POSITION = 0.3;

function scrollToCaret(list: FlashListRef<string>, state: AppState): void {
  const index = selectCaretIndex(state);
  const row = list.getLayout(index);
  if (!row) return;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex - 1 || index > endIndex + 1) {
    void list.scrollToIndex({ index, viewPosition: DISTANT_VIEW_POSITION, animated: false });
    return;
  }
  const textLength = selectCaretElement(state).text.length;
  const scrollOffset = list.getAbsoluteLastScrollOffset();
  const offset = computeCaretScrollOffset({
    row,
    caretFraction: textLength === 0 ? 1 : Math.min(state.editor.selection.end / textLength, 1),
    scrollOffset,
    viewportHeight: list.getWindowSize().height,
  });
  if (offset !== scrollOffset) list.scrollToOffset({ offset, animated: false });
}

/**
 * Scrolls the list as the caret moves, without rendering it. Returns a function that reveals the
 * caret again, for when the viewport has changed.
 */
export function useCaretScrolling(listRef: RefObject<FlashListRef<string> | null>): () => void {
  const store = useAppStore();

  // Rows are measured after they render, so scrolling waits for the next frame.
  const revealCaret = useCallback(() => {
    requestAnimationFrame(() => {
      if (listRef.current) scrollToCaret(listRef.current, store.getState());
    });
  }, [listRef, store]);

  useEffect(() => {
    let lastEditorState = store.getState().editor;
    return store.subscribe(() => {
      const { editor } = store.getState();
      const hasMoved =
        editor.selection !== lastEditorState.selection ||
        editor.focusRequest !== lastEditorState.focusRequest;
      lastEditorState = editor;
      if (hasMoved && !editor.isJumpPending) revealCaret();
    });
  }, [revealCaret, store]);

  return revealCaret;
}
