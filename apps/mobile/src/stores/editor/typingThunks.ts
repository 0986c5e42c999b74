import {
  changeElementText,
  convertActionToHeading,
  insertText,
  mergeWithPrevious,
  replaceTextRange,
  toggleEmphasis,
  type EmphasisStyle,
} from '@fanoos/screenplay';

import { editDocument, type Edit } from '../openScript/editThunks';
import { selectCaretElement, selectElement } from '../openScript/openScriptSelectors';
import type { AppThunk } from '../store';
import { selectPassageRange, selectSelection } from './editorSelectors';
import { focusRequested, focusSettled, inputBlurred, selectionChanged } from './editorSlice';

/** One input blurs before the next one focuses; writing ends only when none follows. */
const FOCUS_TRANSFER_TIMEOUT_MS = 150;

/** Applies an edit from an editor control, and keeps or raises the keyboard at the caret. */
export function runCommand(edit: Edit): AppThunk {
  return dispatch => {
    dispatch(editDocument(edit));
    dispatch(focusRequested());
  };
}

/** A heading prefix that `typeText` completes converts the action in an undo step of its own. */
function applyTyping(typeText: Edit): AppThunk {
  return (dispatch, getState) => {
    const { id, text: previousText } = selectCaretElement(getState());
    dispatch(editDocument(typeText, { isTyping: true }));
    const element = selectCaretElement(getState());
    if (element.id !== id || element.type !== 'action') return;
    dispatch(
      editDocument(
        (document, caret) => convertActionToHeading(document, caret, previousText) ?? document,
      ),
    );
  };
}

/** Sets the caret's element to the text that its input now holds. */
export function changeText(text: string): AppThunk {
  return applyTyping((document, caret, createId) =>
    changeElementText(document, caret, text, createId),
  );
}

/** Changes an element that the caret has left, unless it no longer holds `oldText`. */
export function correctText(elementId: string, oldText: string, text: string): AppThunk {
  return (dispatch, getState) => {
    if (selectElement(getState(), elementId)?.text !== oldText) return;
    const position = { elementId, offset: 0 };
    dispatch(
      editDocument(
        (document, _caret, createId) =>
          changeElementText(document, position, text, createId).document,
      ),
    );
  };
}

/** Replaces the selection as a keyboard would, for keys that the selected input did not receive. */
export function typeAtSelection(text: string): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    dispatch(
      applyTyping((document, _caret, createId) => {
        const cleared = replaceTextRange(document, selection, '');
        return insertText(cleared.document, cleared.caret, text, createId);
      }),
    );
    dispatch(focusRequested());
  };
}

export function mergeAtCaret(): AppThunk {
  return runCommand((document, caret) => mergeWithPrevious(document, caret.elementId));
}

/** Deletes the selection, or else the code point before the caret, or else merges. */
export function deleteBackward(): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    if (selection.end === 0) return dispatch(mergeAtCaret());
    const precedingText = selectCaretElement(getState()).text.slice(0, selection.end);
    const lastCodePoint = Array.from(precedingText.slice(-2)).at(-1) ?? '';
    const start = Math.min(selection.start, selection.end - lastCodePoint.length);
    dispatch(applyTyping(document => replaceTextRange(document, { ...selection, start }, '')));
    dispatch(focusRequested());
  };
}

export function reportBlur(elementId: string): AppThunk {
  return dispatch => {
    dispatch(inputBlurred(elementId));
    setTimeout(() => dispatch(focusSettled()), FOCUS_TRANSFER_TIMEOUT_MS);
  };
}

/** Keeps the selection, so that a second style can follow. */
export function toggleEmphasisAtSelection(style: EmphasisStyle): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState());
    const range = selectPassageRange(getState());
    dispatch(editDocument(document => toggleEmphasis(document, range, style)));
    dispatch(selectionChanged(selection));
    dispatch(focusRequested());
  };
}
