import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { jumpCompleted } from '../../stores/editor/editorSlice';
import { selectCaretIndex } from '../../stores/openScript/openScriptSelectors';

/** Shows the lines above a highlighted element, such as the cue of a noted speech. */
const HIGHLIGHT_CONTEXT_HEIGHT = 72;

/** Scrolls a requested element to the top of the list, once the editor is the visible screen. */
export function useJumpScrolling(listRef: RefObject<FlashListRef<string> | null>): void {
  const store = useAppStore();
  const isScreenFocused = useIsFocused();
  const isJumpPending = useAppSelector(state => state.editor.isJumpPending);

  useEffect(() => {
    if (!isJumpPending || !isScreenFocused) return;
    void listRef.current?.scrollToIndex({
      index: selectCaretIndex(store.getState()),
      viewOffset: store.getState().editor.highlightedElementId ? -HIGHLIGHT_CONTEXT_HEIGHT : 0,
      animated: false,
    });
    store.dispatch(jumpCompleted());
  }, [isJumpPending, isScreenFocused, listRef, store]);
}
