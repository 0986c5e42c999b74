import { lockSceneNumbers, unlockSceneNumbers } from '@fanoos/screenplay';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { showToast } from '../../services/toast';
import { editDocument } from '../../stores/openScript/editThunks';
import { selectScript } from '../../stores/openScript/openScriptSelectors';

interface SceneNumberLock {
  isLocked: boolean;
  /** Asks for confirmation before unlocking. */
  toggleLock: () => Promise<void>;
}

export function useSceneNumberLock(): SceneNumberLock {
  const { t } = useTranslation('scenes');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isLocked = useAppSelector(state => selectScript(state).sceneNumbersLocked);

  const toggleLock = async (): Promise<void> => {
    if (!isLocked) {
      dispatch(editDocument(lockSceneNumbers));
      return showToast({ tone: 'success', message: t('lock.done') });
    }
    const isConfirmed = await confirm({
      title: t('unlock.title'),
      message: t('unlock.message'),
      confirmLabel: t('unlock.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(editDocument(unlockSceneNumbers));
  };

  return { isLocked, toggleLock };
}
