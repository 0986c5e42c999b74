import type { ScriptElement } from '@fanoos/screenplay';
import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import {
  changeText,
  correctText,
  mergeAtCaret,
  typeAtSelection,
} from '../../stores/editor/typingThunks';
import { createBackspaceDetector } from './backspaceDetector';
import { findInsertedText } from './findInsertedText';

type TypingProps = Pick<TextInputProps, 'onChangeText' | 'onKeyPress' | 'onSubmitEditing'>;

/** Turns an input's key and text events into edits. */
export function useInputTyping(element: ScriptElement): TypingProps {
  const store = useAppStore();
  const lastNativeText = useRef(element.text);
  const lastCaretOffset = useRef(0);
  const [backspaceDetector] = useState(() =>
    createBackspaceDetector(() => store.dispatch(mergeAtCaret())),
  );

  const hasCaret = (): boolean => store.getState().editor.selection.elementId === element.id;

  const recordInputState = (): void => {
    lastNativeText.current = element.text;
    lastCaretOffset.current = store.getState().editor.selection.start;
  };

  /**
   * The caret has moved on, but the native focus has not followed yet. The input holds its last
   * reported text or the element's text, plus either the keys typed since or an autocorrection.
   */
  const handleLateChange = (text: string): void => {
    const minOffset = Math.min(lastCaretOffset.current, element.text.length);
    const typedText =
      findInsertedText(lastNativeText.current, text, minOffset) ??
      findInsertedText(element.text, text, minOffset);
    if (typedText !== null) store.dispatch(typeAtSelection(typedText));
    else store.dispatch(correctText(element.id, lastNativeText.current, text));
  };

  return {
    onChangeText: text => {
      if (text.length < element.text.length) backspaceDetector.handleDeletion();
      if (hasCaret()) {
        recordInputState();
        store.dispatch(changeText(text));
      } else {
        handleLateChange(text);
      }
      lastNativeText.current = text;
    },
    onKeyPress: ({ nativeEvent: { key } }) => {
      if (key !== 'Backspace' || !hasCaret()) return;
      recordInputState();
      backspaceDetector.handleBackspaceKey(store.getState().editor.selection.end === 0);
    },
    onSubmitEditing: () => {
      if (hasCaret()) recordInputState();
      store.dispatch(typeAtSelection('\n'));
    },
  };
}
