import { replaceMatches, replaceTextRange } from '@fanoos/screenplay';

import { editDocument } from '../openScript/editThunks';
import type { AppThunk } from '../store';
import { selectCurrentMatchIndex, selectMatches } from './editorSelectors';
import { selectionChanged } from './editorSlice';

/** Selects the match `step` positions from the current one, wrapping at either end. */
export function moveToMatch(step: -1 | 0 | 1): AppThunk {
  return (dispatch, getState) => {
    const matches = selectMatches(getState());
    const match = matches.at((selectCurrentMatchIndex(getState()) + step) % matches.length);
    if (!match) return;
    dispatch(selectionChanged({ elementId: match.elementId, start: match.start, end: match.end }));
  };
}

export function replaceCurrentMatch(replacement: string): AppThunk {
  return (dispatch, getState) => {
    const match = selectMatches(getState())[selectCurrentMatchIndex(getState())];
    if (!match) return;
    if (!dispatch(editDocument(document => replaceTextRange(document, match, replacement)))) return;
    // A replacement that equals the match is no edit, and so has not moved the caret.
    const end = match.start + replacement.length;
    dispatch(selectionChanged({ elementId: match.elementId, start: end, end }));
    dispatch(moveToMatch(0));
  };
}

/** One undo step. Returns false when a limit refused the edit. */
export function replaceAllMatches(replacement: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const matches = selectMatches(getState());
    return dispatch(editDocument(document => replaceMatches(document, matches, replacement)));
  };
}
