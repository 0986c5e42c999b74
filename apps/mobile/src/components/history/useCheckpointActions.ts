import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import type { Checkpoint } from '../../services/checkpoints/checkpointRecords';
import { showToast } from '../../services/toast';
import { getCheckpointName } from '../../stores/history/checkpointNames';
import {
  createCheckpoint,
  deleteCheckpoint,
  renameCheckpoint,
} from '../../stores/history/checkpointThunks';
import { showStorageError } from '../../stores/library/libraryThunks';

interface CheckpointActions {
  requestCreate: (name: string) => Promise<void>;
  requestRename: (checkpoint: Checkpoint, name: string) => Promise<void>;
  /** Asks for confirmation first. */
  requestDelete: (checkpoint: Checkpoint) => Promise<void>;
}

export function useCheckpointActions(): CheckpointActions {
  const { t } = useTranslation(['history', 'common', 'library']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return {
    requestCreate: name =>
      dispatch(createCheckpoint(name)).then(
        () => showToast({ tone: 'success', message: t('checkpoints.created') }),
        showStorageError,
      ),
    requestRename: (checkpoint, name) =>
      dispatch(renameCheckpoint(checkpoint, name)).catch(showStorageError),
    requestDelete: async checkpoint => {
      const isConfirmed = await confirm({
        title: t('library:delete.title', { title: getCheckpointName(checkpoint) }),
        message: t('checkpoints.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(deleteCheckpoint(checkpoint)).catch(showStorageError);
    },
  };
}
