import { clampPosition } from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { readScript } from '../../services/scripts/readScript';
import { writeRecoveryCopy } from '../../services/scripts/recoveryCopies';
import { classifyStorageError, type StorageFailure } from '../../services/storage/storageErrors';
import { showToast } from '../../services/toast';
import type { AppThunk } from '../store';
import { editScript } from './editThunks';
import { partsSaved, scriptOpened } from './openScriptActions';
import { getScriptSnapshot } from './openScriptSelectors';
import { hasUnsavedEdits } from './saveOpenScript';

/** "otherScriptUnsaved": opening would drop edits that storage has refused so far. */
export type OpenFailure = StorageFailure | 'missing' | 'otherScriptUnsaved';

/** Resolves to null once the script is open. */
export function openScript(scriptId: string): AppThunk<Promise<OpenFailure | null>> {
  return async (dispatch, getState, context) => {
    if (getState().openScript?.id === scriptId) return null;
    try {
      const record = await readScript(context, scriptId);
      if (!record) return 'missing';
      await dispatch(saveWithRecoveryCopy());
      if (hasUnsavedEdits(getState())) return 'otherScriptUnsaved';
      const { body: bundle, isFallback } = record;
      const position = clampPosition(bundle.document, bundle.document.script.lastPosition);
      dispatch(scriptOpened({ bundle, position, isFallback }));
      return null;
    } catch (error) {
      return classifyStorageError(error);
    }
  };
}

/** Saves every pending change. Resolves to false on failure, which the save status then shows. */
export function saveNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { autosaver }) => autosaver.saveNow();
}

/** For backgrounding and for leaving the editor or the desk. */
export function saveWithRecoveryCopy(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { autosaver, files }) => {
    const isSaved = await autosaver.saveNow();
    // The copy opens only if its `updatedAt` is later, and production edits do not advance that.
    if (!isSaved && hasUnsavedEdits(getState())) dispatch(editScript({}));
    await autosaver.runExclusively(async () => {
      const state = getState();
      if (!state.openScript) return;
      const { id: scriptId, bundle, saved } = state.openScript;
      if (bundle === saved.recoveryCopy) return;
      try {
        await writeRecoveryCopy(files, getScriptSnapshot(state));
        dispatch(partsSaved({ scriptId, parts: { recoveryCopy: bundle } }));
      } catch {
        showToast({ tone: 'error', message: i18n.t('storage.recoveryCopyFailed') });
      }
    });
  };
}
