import {
  createDocument,
  EMPTY_PRODUCTION_DATA,
  type LanguageSettings,
  type Script,
  type ScriptBundle,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { deleteStoredScript } from '../../services/scripts/deleteScript';
import { listScripts } from '../../services/scripts/listScripts';
import { readScript } from '../../services/scripts/readScript';
import { writeNewScript } from '../../services/scripts/writeScript';
import { classifyStorageError } from '../../services/storage/storageErrors';
import { showToast } from '../../services/toast';
import { editScript } from '../openScript/editThunks';
import { getScriptSnapshot, selectScript } from '../openScript/openScriptSelectors';
import { openScript, saveWithRecoveryCopy, type OpenFailure } from '../openScript/openScriptThunks';
import { selectOpenInviteIds } from '../review/inviteSelectors';
import type { AppThunk } from '../store';
import {
  libraryLoaded,
  libraryLoadFailed,
  libraryLoadStarted,
  scriptDeleted,
  summarySaved,
} from './librarySlice';
import { getCopyTitle } from './scriptTitle';

export function showOpenFailure(failure: OpenFailure): void {
  showToast({ tone: 'error', message: i18n.t(`storage.${failure}`) });
}

export function showStorageError(error: unknown): void {
  showOpenFailure(classifyStorageError(error));
}

/** Reads everything that the app needs at start-up. It can be repeated after a failure. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    dispatch(libraryLoadStarted());
    try {
      const damagedCount = await context.autosaver.loadPersistedStates();
      dispatch(libraryLoaded(await context.autosaver.runExclusively(() => listScripts(context))));
      if (damagedCount > 0) showOpenFailure('unreadable');
    } catch (error) {
      dispatch(libraryLoadFailed(classifyStorageError(error)));
    }
  };
}

/** Adds a script with an unused id to the Library. Rejects, leaving nothing, when storage fails. */
export function addScript(
  bundle: ScriptBundle,
  sourceScriptId: string | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    // A listing that overlapped the write would act on the new script's tombstone.
    const summary = await context.autosaver.runExclusively(() =>
      writeNewScript(context, bundle, sourceScriptId),
    );
    dispatch(summarySaved(summary));
  };
}

/** Resolves to the new script's id. */
export function createBlankScript(
  fields: LanguageSettings & { title: string },
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { clock, createId }) => {
    const document = createDocument({ ...fields, createdAt: clock.getNow(), createId });
    await dispatch(addScript({ document, productionData: EMPTY_PRODUCTION_DATA }));
    return document.script.id;
  };
}

/** The title page follows the new title unless the writer has given it another. */
export function renameScript(scriptId: string, title: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const failure = await dispatch(openScript(scriptId));
    if (failure) return showOpenFailure(failure);
    const { title: oldTitle, titlePage } = selectScript(getState());
    const isTitleShared = titlePage.title === oldTitle;
    dispatch(editScript({ title, titlePage: isTitleShared ? { ...titlePage, title } : titlePage }));
    await dispatch(saveWithRecoveryCopy());
  };
}

export function duplicateScript(scriptId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const isOpen = getState().openScript?.id === scriptId;
    const source = isOpen
      ? getScriptSnapshot(getState())
      : (await readScript(context, scriptId))?.body;
    if (!source) return showOpenFailure('missing');
    const now = context.clock.getNow().toISOString();
    const script: Script = {
      ...source.document.script,
      id: context.createId(),
      title: getCopyTitle(source.document.script.title),
      createdAt: now,
      updatedAt: now,
    };
    await dispatch(addScript({ ...source, document: { ...source.document, script } }, scriptId));
  };
}

export function deleteScript(scriptId: string): AppThunk<Promise<void>> {
  // A save that overlapped the deletion would write the script again.
  return (dispatch, getState, context) =>
    context.autosaver.runExclusively(async () => {
      const openInviteIds = selectOpenInviteIds(getState(), scriptId);
      await deleteStoredScript(context, { scriptId, openInviteIds });
      dispatch(scriptDeleted(scriptId));
    });
}
