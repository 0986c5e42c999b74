import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import {
  deleteScript,
  duplicateScript,
  renameScript,
  showStorageError,
} from '../../stores/library/libraryThunks';

interface ScriptActions {
  openEditor: (summary: ScriptSummary) => void;
  requestRename: (summary: ScriptSummary, title: string) => Promise<void>;
  requestDuplicate: (summary: ScriptSummary) => Promise<void>;
  /** Asks for confirmation first. */
  requestDelete: (summary: ScriptSummary) => Promise<void>;
}

export function useScriptActions(): ScriptActions {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  return {
    openEditor: ({ id }) => navigation.navigate('Editor', { scriptId: id }),
    requestRename: ({ id }, title) => dispatch(renameScript(id, title)),
    requestDuplicate: ({ id }) => dispatch(duplicateScript(id)).catch(showStorageError),
    requestDelete: async ({ id, title }) => {
      const isConfirmed = await confirm({
        title: t('delete.title', { title }),
        message: t('delete.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(deleteScript(id)).catch(showStorageError);
    },
  };
}
