import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { showStorageError } from '../../stores/library/libraryThunks';
import { deleteScenePhoto } from '../../stores/scenes/photoThunks';

/** Returns a function that deletes one of the scene's photos after confirmation. */
export function usePhotoDeletion(sceneId: string): (photoId: string) => Promise<void> {
  const { t } = useTranslation(['scenes', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async photoId => {
    const isConfirmed = await confirm({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteScenePhoto(sceneId, photoId)).catch(showStorageError);
  };
}
