import {
  compareElements,
  revertElement,
  type ElementChange,
  type ScriptElement,
} from '@fanoos/screenplay';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useReturnToEditor } from '../../hooks/useReturnToEditor';
import type { Checkpoint } from '../../services/checkpoints/checkpointRecords';
import { classifyStorageError, type StorageFailure } from '../../services/storage/storageErrors';
import { getCheckpointName } from '../../stores/history/checkpointNames';
import { loadCheckpointElements, restoreCheckpoint } from '../../stores/history/checkpointThunks';
import { showStorageError } from '../../stores/library/libraryThunks';
import { editDocument, showUndoToast } from '../../stores/openScript/editThunks';
import { selectDocument } from '../../stores/openScript/openScriptSelectors';

interface CheckpointPreview {
  /** Null until the checkpoint is read. */
  elements: ScriptElement[] | null;
  failure: StorageFailure | null;
  /** From the checkpoint to the current draft. */
  changes: ElementChange[];
  isRestoring: boolean;
  loadElements: () => void;
  /** Reverts `revertedChanges` as one undo step. */
  revertChanges: (revertedChanges: ElementChange[]) => void;
  /** Asks for confirmation, restores, and returns to the editor. */
  requestRestore: () => Promise<void>;
}

export function useCheckpointPreview(checkpoint: Checkpoint): CheckpointPreview {
  const { t } = useTranslation('history');
  const dispatch = useAppDispatch();
  const returnToEditor = useReturnToEditor();
  const confirm = useConfirm();
  const draftElements = useAppSelector(state => selectDocument(state).elements);
  const [elements, setElements] = useState<ScriptElement[] | null>(null);
  const [failure, setFailure] = useState<StorageFailure | null>(null);
  const [isRestoring, setIsRestoring] = useState(false);

  // An omitted heading comes and goes with its scene, which has a change of its own.
  const changes = useMemo(
    () =>
      (elements ? compareElements(elements, draftElements) : []).filter(
        change => !change.element.isOmitted,
      ),
    [draftElements, elements],
  );

  const loadElements = useCallback(() => {
    setFailure(null);
    dispatch(loadCheckpointElements(checkpoint)).then(setElements, error =>
      setFailure(classifyStorageError(error)),
    );
  }, [checkpoint, dispatch]);

  useEffect(loadElements, [loadElements]);

  const revertChanges = (revertedChanges: ElementChange[]): void => {
    if (!elements) return;
    const wasReverted = dispatch(
      editDocument((document, caret) => {
        let result = { document, caret };
        for (const { element } of revertedChanges) {
          result = revertElement(result.document, elements, element.id);
        }
        return result;
      }),
    );
    if (wasReverted) dispatch(showUndoToast(t('preview.reverted')));
  };

  const requestRestore = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('restore.title', { name: getCheckpointName(checkpoint) }),
      message: t('restore.message'),
      confirmLabel: t('restore.confirm'),
    });
    if (!isConfirmed) return;
    setIsRestoring(true);
    try {
      await dispatch(restoreCheckpoint(checkpoint));
      dispatch(showUndoToast(t('restore.done')));
      returnToEditor();
    } catch (error) {
      showStorageError(error);
    }
    setIsRestoring(false);
  };

  return { elements, failure, changes, isRestoring, loadElements, revertChanges, requestRestore };
}
