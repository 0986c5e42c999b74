import type { ScriptElement } from '@fanoos/screenplay';
import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { inputFocused, selectionChanged } from '../../stores/editor/editorSlice';
import { reportBlur } from '../../stores/editor/typingThunks';

interface FocusProps extends Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onSelectionChange'> {
  ref: RefObject<TextInput | null>;
}

/** Keeps an input's native focus and selection in step with the editor's, in both directions. */
export function useInputFocus(
  { id: elementId, text }: ScriptElement,
  isFocused: boolean,
): FocusProps {
  const store = useAppStore();
  const inputRef = useRef<TextInput>(null);
  const hasCalledFocus = useRef(false);
  // Android reports the selection of a tap before the focus.
  const nativeSelection = useRef({ elementId: '', start: 0, end: 0 });
  const focusRequest = useAppSelector(({ editor }) =>
    editor.focusRequest?.elementId === elementId ? editor.focusRequest : null,
  );

  // autoFocus does not fire in a recycled cell. The request stands until onFocus confirms it.
  useLayoutEffect(() => {
    if (!focusRequest) return;
    hasCalledFocus.current = !isFocused;
    inputRef.current?.focus();
    inputRef.current?.setSelection(focusRequest.start, focusRequest.end);
    nativeSelection.current = focusRequest;
    if (isFocused) store.dispatch(selectionChanged(focusRequest));
  }, [focusRequest, isFocused, store]);

  // An input that unmounts sends no blur event.
  useEffect(
    () => () => {
      if (store.getState().editor.focusedElementId === elementId)
        store.dispatch(reportBlur(elementId));
    },
    [elementId, store],
  );

  return {
    ref: inputRef,
    onFocus: () => {
      const isUserFocus = !hasCalledFocus.current;
      hasCalledFocus.current = false;
      store.dispatch(inputFocused(elementId));
      if (!isUserFocus) return;
      const endOfText = { elementId, start: text.length, end: text.length };
      const isSelectionKnown = nativeSelection.current.elementId === elementId;
      store.dispatch(selectionChanged(isSelectionKnown ? nativeSelection.current : endOfText));
    },
    onBlur: () => store.dispatch(reportBlur(elementId)),
    onSelectionChange: ({ nativeEvent: { selection } }) => {
      nativeSelection.current = { elementId, start: selection.start, end: selection.end };
      const { editor } = store.getState();
      const ownsCaret =
        editor.focusedElementId === elementId &&
        editor.selection.elementId === elementId &&
        !editor.focusRequest;
      if (ownsCaret && !shallowEqual(editor.selection, nativeSelection.current)) {
        store.dispatch(selectionChanged(nativeSelection.current));
      }
    },
  };
}
