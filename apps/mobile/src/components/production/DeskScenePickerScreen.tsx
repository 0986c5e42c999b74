import type { SceneEntry } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectScenes } from '../../stores/openScript/openScriptSelectors';
import { selectDeskScene } from '../../stores/production/deskSelectors';
import { openDeskScene } from '../../stores/production/deskThunks';
import { SceneList } from '../scenes/SceneList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export function DeskScenePickerScreen(): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scenes = useAppSelector(selectScenes);
  const currentSceneId = useAppSelector(state => selectDeskScene(state)?.id ?? null);

  const openScene = (scene: SceneEntry): void => {
    dispatch(openDeskScene(scene.id));
    navigation.goBack();
  };

  return (
    <Screen layout="fixed" header={<ScreenHeader isModal title={t('findScene')} />}>
      <SceneList scenes={scenes} currentSceneId={currentSceneId} onPressScene={openScene} />
    </Screen>
  );
}
