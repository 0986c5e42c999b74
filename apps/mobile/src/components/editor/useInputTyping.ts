import type { ScriptElement } from '@fanoos/screenplay';
import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { changeText, mergeAtCaret, typeAtSelection } from '../../stores/editor/typingThunks';
import { createBackspaceDetector } from './backspaceDetector';
import { findInsertedText } from './findInsertedText';

type TypingProps = Pick<TextInputProps, 'onChangeText' | 'onKeyPress' | 'onSubmitEditing'>;

/** Turns an input's key and text events into edits. */
export function useInputTyping(element: ScriptElement): TypingProps {
  const store = useAppStore();
  const lastNativeText = useRef(element.text);
  const [backspaceDetector] = useState(() =>
    createBackspaceDetector(() => store.dispatch(mergeAtCaret())),
  );

  /**
   * The caret has moved on, but the native focus has not followed yet. The input holds either its
   * last reported text or the element's text, plus the keys typed meanwhile.
   */
  const forwardTypedText = (text: string): void => {
    const insertedText =
      findInsertedText(lastNativeText.current, text) ?? findInsertedText(element.text, text);
    if (insertedText !== null) store.dispatch(typeAtSelection(insertedText));
  };

  const hasCaret = (): boolean => store.getState().editor.selection.elementId === element.id;

  return {
    onChangeText: text => {
      if (text.length < element.text.length) backspaceDetector.handleDeletion();
      if (hasCaret()) store.dispatch(changeText(text));
      else forwardTypedText(text);
      lastNativeText.current = text;
    },
    onKeyPress: ({ nativeEvent: { key } }) => {
      if (key !== 'Backspace' || !hasCaret()) return;
      lastNativeText.current = element.text;
      backspaceDetector.handleBackspaceKey(store.getState().editor.selection.end === 0);
    },
    onSubmitEditing: () => {
      if (hasCaret()) lastNativeText.current = element.text;
      store.dispatch(typeAtSelection('\n'));
    },
  };
}
