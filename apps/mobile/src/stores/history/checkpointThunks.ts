import { restoreElements, type ScriptElement } from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import {
  evictCheckpoints,
  listCheckpoints,
  readCheckpointElements,
  removeCheckpoint,
  writeCheckpoint,
  type Checkpoint,
  type CheckpointSummary,
} from '../../services/checkpoints/checkpointRecords';
import { classifyStorageError } from '../../services/storage/storageErrors';
import { editDocument, undoLastEdit } from '../openScript/editThunks';
import { selectDocument, selectPagination, selectScript } from '../openScript/openScriptSelectors';
import type { AppThunk } from '../store';
import { checkpointsLoaded, checkpointsLoadFailed } from './checkpointsSlice';

/** `checkpoints` is newest first. */
export function getNextCheckpointId(checkpoints: readonly Checkpoint[]): number {
  return (checkpoints[0]?.id ?? 0) + 1;
}

export function loadCheckpoints(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    try {
      dispatch(checkpointsLoaded(await listCheckpoints(records, selectScript(getState()).id)));
    } catch (error) {
      dispatch(checkpointsLoadFailed(classifyStorageError(error)));
    }
  };
}

export function loadCheckpointElements(checkpoint: Checkpoint): AppThunk<Promise<ScriptElement[]>> {
  return (_dispatch, _getState, { records }) => readCheckpointElements(records, checkpoint);
}

/** Runs exclusively, so that two checkpoints never take one id and none outlives a deleted script. */
function commitCheckpoint(
  fields: Pick<CheckpointSummary, 'name' | 'isAutomatic'>,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { autosaver, clock, records }) => {
    const { script, elements } = selectDocument(getState());
    const pageCount = selectPagination(getState()).pages.length;
    const summary = { ...fields, pageCount, createdAt: clock.getNow().toISOString() };
    return autosaver.runExclusively(async () => {
      const id = getNextCheckpointId(await listCheckpoints(records, script.id));
      await writeCheckpoint(records, { scriptId: script.id, id, summary }, elements);
    });
  };
}

function evictAndReload(scriptId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    // The new checkpoint is committed, so a failed eviction is no failure. The next one repeats it.
    await Promise.allSettled([evictCheckpoints(records, scriptId)]);
    await dispatch(loadCheckpoints());
  };
}

export function createCheckpoint(name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const scriptId = selectScript(getState()).id;
    await dispatch(commitCheckpoint({ name, isAutomatic: false }));
    await dispatch(evictAndReload(scriptId));
  };
}

/**
 * Reads the target, commits a checkpoint of the current draft, commits the document, and only then
 * evicts, so a kill at any point leaves both drafts in storage. A failed write rejects and leaves
 * the draft as it was.
 */
export function restoreCheckpoint(checkpoint: Checkpoint): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { autosaver, records }) => {
    const elements = await readCheckpointElements(records, checkpoint);
    const name = i18n.t('history:checkpoints.automaticName');
    await dispatch(commitCheckpoint({ name, isAutomatic: true }));
    dispatch(editDocument(document => restoreElements(document, elements)));
    if (await autosaver.saveNow()) return dispatch(evictAndReload(checkpoint.scriptId));

    dispatch(undoLastEdit());
    await dispatch(loadCheckpoints());
    throw new Error(`storage refused the document restored from checkpoint ${checkpoint.id}`);
  };
}

export function renameCheckpoint(checkpoint: Checkpoint, name: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    const summary = checkpoint.summary && { ...checkpoint.summary, name };
    const elements = await readCheckpointElements(records, checkpoint);
    await writeCheckpoint(records, { ...checkpoint, summary }, elements);
    await dispatch(loadCheckpoints());
  };
}

export function deleteCheckpoint(checkpoint: Checkpoint): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    await removeCheckpoint(records, checkpoint);
    await dispatch(loadCheckpoints());
  };
}
