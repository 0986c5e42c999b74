import { i18n } from '../../i18n/i18n';
import { showToast } from '../../services/toast';
import { sheetOpened } from '../editor/editorSlice';
import type { AppThunk } from '../store';
import { selectOrderedNotes } from './noteSelectors';
import { noteActivated, noteResolutionChanged, notesSeen } from './reviewSlice';

export function markNotesSeen(noteIds: string[]): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(notesSeen({ noteIds, seenAt: clock.getNow().toISOString() }));
  };
}

export function openNote(noteId: string): AppThunk {
  return dispatch => {
    dispatch(noteActivated(noteId));
    dispatch(markNotesSeen([noteId]));
    dispatch(sheetOpened('reviewNote'));
  };
}

/** Opens the line's first unread note, or else its first unresolved one. */
export function openPinnedNote(elementId: string): AppThunk {
  return (dispatch, getState) => {
    const notes = selectOrderedNotes(getState()).filter(
      note => note.elementId === elementId && note.resolvedAt === null,
    );
    const note = notes.find(({ seenAt }) => seenAt === null) ?? notes[0];
    if (note) dispatch(openNote(note.id));
  };
}

export function reopenNote(noteId: string): AppThunk {
  return dispatch => {
    dispatch(noteResolutionChanged({ noteId, resolvedAt: null }));
  };
}

export function resolveNote(noteId: string): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(noteResolutionChanged({ noteId, resolvedAt: clock.getNow().toISOString() }));
    showToast({
      tone: 'success',
      message: i18n.t('review:notes.resolvedToast'),
      action: { label: i18n.t('actions.undo'), onPress: () => dispatch(reopenNote(noteId)) },
    });
  };
}
