import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState, type RefObject } from 'react';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { jumpCompleted } from '../../stores/editor/editorSlice';
import { selectCaretIndex } from '../../stores/openScript/openScriptSelectors';

/** Shows the lines above a highlighted element, such as the cue of a noted speech. */
const HIGHLIGHT_CONTEXT_HEIGHT = 72;

/** Rows shown above the saved position when the editor opens. */
const CONTEXT_ROW_COUNT = 3;

interface ListMount {
  listKey: number;
  initialIndex: number;
}

/** Brings a requested element to the top of the list, once the editor is the visible screen. */
export function useJumpScrolling(listRef: RefObject<FlashListRef<string> | null>): ListMount {
  const store = useAppStore();
  const isScreenFocused = useIsFocused();
  const isJumpPending = useAppSelector(state => state.editor.isJumpPending);
  const [listMount, setListMount] = useState(() => ({
    listKey: 0,
    initialIndex: Math.max(0, selectCaretIndex(store.getState()) - CONTEXT_ROW_COUNT),
  }));

  useLayoutEffect(() => {
    if (!isJumpPending || !isScreenFocused) return;
    const { focusedElementId, highlightedElementId } = store.getState().editor;
    const index = selectCaretIndex(store.getState());
    if (focusedElementId || highlightedElementId) {
      // A new list would drop the focused input, and cannot start at an offset.
      const viewOffset = highlightedElementId ? -HIGHLIGHT_CONTEXT_HEIGHT : 0;
      void listRef.current?.scrollToIndex({ index, viewOffset, animated: false });
    } else {
      // A new list renders one screen of rows, whereas `scrollToIndex` renders three.
      setListMount(({ listKey }) => ({ listKey: listKey + 1, initialIndex: index }));
    }
    store.dispatch(jumpCompleted());
  }, [isJumpPending, isScreenFocused, listRef, store]);

  return listMount;
}
