import { insertPassage } from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { showToast } from '../../services/toast';
import { focusRequested } from '../editor/editorSlice';
import { editDocument } from '../openScript/editThunks';
import { selectScript } from '../openScript/openScriptSelectors';
import type { AppThunk } from '../store';
import { captureChanged, draftSaved, isValidCaptureText, type Capture } from './capturesSlice';

/** Moves a valid draft to the inbox. Confirms it only once storage holds the capture. */
export function saveCaptureDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { autosaver, clock, createId }) => {
    if (!isValidCaptureText(getState().captures.draft)) return;
    dispatch(draftSaved({ id: createId(), createdAt: clock.getNow().toISOString() }));
    if (await autosaver.saveNow()) showToast({ tone: 'success', message: i18n.t('capture:saved') });
  };
}

export function insertCaptureAtCaret({ id, text }: Capture): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const wasInserted = dispatch(
      editDocument((document, caret, createId) => insertPassage(document, caret, text, createId)),
    );
    if (!wasInserted) return;
    dispatch(captureChanged({ id, usedAt: clock.getNow().toISOString() }));
    dispatch(focusRequested());
  };
}

export function attachCaptureToScene({ id }: Capture, sceneId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const scriptId = selectScript(getState()).id;
    dispatch(captureChanged({ id, scriptId, sceneId, usedAt: clock.getNow().toISOString() }));
  };
}
