import type { SceneEntry } from '@fanoos/screenplay';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../core/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { showToast } from '../../services/toast';
import { selectCaretSceneId, selectScenes } from '../../stores/openScript/openScriptSelectors';
import { moveUnattachedData } from '../../stores/scenes/sceneThunks';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SceneList } from './SceneList';

export function MoveSceneDataScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'MoveSceneData'>): ReactElement {
  const { t } = useTranslation('scenes');
  const dispatch = useAppDispatch();
  const scenes = useAppSelector(selectScenes).filter(scene => !scene.heading.isOmitted);
  const currentSceneId = useAppSelector(selectCaretSceneId);

  const moveDataToScene = ({ id, number }: SceneEntry): void => {
    dispatch(moveUnattachedData(route.params.sourceSceneId, id));
    showToast({ tone: 'success', message: t('unattached.moved', { number }) });
    navigation.goBack();
  };

  return (
    <Screen layout="fixed" header={<ScreenHeader isModal title={t('unattached.move')} />}>
      <SceneList scenes={scenes} currentSceneId={currentSceneId} onPressScene={moveDataToScene} />
    </Screen>
  );
}
