import {
  copyElements,
  cutElements,
  deleteElements,
  formatElementsAsText,
  insertText,
  pasteElements,
  type ElementClipboard,
  type ElementRange,
  type Position,
} from '@fanoos/screenplay';

import { editDocument } from '../openScript/editThunks';
import { selectCaret, selectDocument } from '../openScript/openScriptSelectors';
import type { AppState, AppThunk } from '../store';
import { selectRangeIndexes } from './editorSelectors';
import { clipboardChanged, selectingStarted } from './editorSlice';

/** The elements stay in the store with their types; other apps get them as text. */
function fillClipboard(elementClipboard: ElementClipboard): AppThunk {
  return (dispatch, _getState, { clipboard }) => {
    dispatch(clipboardChanged(elementClipboard));
    void clipboard.writeText(formatElementsAsText(elementClipboard.elements));
  };
}

export function copyRange(range: ElementRange): AppThunk {
  return (dispatch, getState) => {
    dispatch(fillClipboard(copyElements(selectDocument(getState()), range)));
    dispatch(selectingStarted());
  };
}

export function cutRange(range: ElementRange): AppThunk {
  return (dispatch, getState) => {
    const result = cutElements(selectDocument(getState()), range);
    dispatch(fillClipboard(result.clipboard));
    dispatch(editDocument(() => result));
  };
}

export function deleteRange(range: ElementRange): AppThunk<boolean> {
  return editDocument(document => deleteElements(document, range));
}

function selectPastePosition(state: AppState): Position {
  const lastElement = selectDocument(state).elements[selectRangeIndexes(state)?.[1] ?? -1];
  return lastElement
    ? { elementId: lastElement.id, offset: lastElement.text.length }
    : selectCaret(state);
}

/** Pastes after the selected range, or else at the caret. Text copied since in another app wins. */
export function pasteClipboard(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clipboard }) => {
    const systemText = await clipboard.readText();
    const position = selectPastePosition(getState());
    const copied = getState().editor.clipboard;
    if (!copied || (systemText !== '' && systemText !== formatElementsAsText(copied.elements))) {
      dispatch(
        editDocument((document, _caret, createId) =>
          insertText(document, position, systemText, createId),
        ),
      );
      return;
    }
    const wasPasted = dispatch(
      editDocument((document, _caret, createId) =>
        pasteElements(document, position, copied, createId),
      ),
    );
    if (wasPasted) dispatch(clipboardChanged({ ...copied, keepsIds: false }));
  };
}
