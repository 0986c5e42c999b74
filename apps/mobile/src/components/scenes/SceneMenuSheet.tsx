import type { SceneEntry } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectScenes } from '../../stores/openScript/openScriptSelectors';
import { deleteScene, moveSceneToIndex } from '../../stores/scenes/sceneThunks';
import { MenuSheet } from '../ui/MenuSheet';

interface SceneMenuSheetProps {
  scene: SceneEntry;
  onClose: () => void;
}

export function SceneMenuSheet({ scene, onClose }: SceneMenuSheetProps): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scenes = useAppSelector(selectScenes);
  const sceneId = scene.id;
  const index = scenes.findIndex(({ id }) => id === sceneId);

  return (
    <MenuSheet
      title={t('common:sceneNumber', { number: scene.number })}
      onClose={onClose}
      items={[
        {
          icon: 'images-outline',
          title: t('panel.title'),
          onPress: () => navigation.navigate('ScenePanel', { sceneId }),
        },
        {
          icon: 'arrow-up-outline',
          title: t('move.up'),
          isDisabled: index === 0,
          onPress: () => dispatch(moveSceneToIndex(sceneId, index - 1)),
        },
        {
          icon: 'arrow-down-outline',
          title: t('move.down'),
          isDisabled: index === scenes.length - 1,
          onPress: () => dispatch(moveSceneToIndex(sceneId, index + 1)),
        },
        {
          icon: 'swap-vertical-outline',
          title: t('move.elsewhere'),
          isDisabled: scenes.length === 1,
          onPress: () => navigation.navigate('MoveScene', { sceneId }),
        },
        {
          icon: 'trash-outline',
          title: t('delete.action'),
          isDestructive: true,
          isDisabled: scene.heading.isOmitted,
          onPress: () => dispatch(deleteScene(scene)),
        },
      ]}
    />
  );
}
