import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../core/routes';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectScenes } from '../../stores/openScript/openScriptSelectors';
import { moveSceneToIndex } from '../../stores/scenes/sceneThunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SceneList } from './SceneList';

export function MoveSceneScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'MoveScene'>): ReactElement {
  const { t } = useTranslation('scenes');
  const dispatch = useAppDispatch();
  const scenes = useAppSelector(selectScenes);
  const { sceneId } = route.params;
  const sceneIndex = scenes.findIndex(scene => scene.id === sceneId);

  const moveBeforeIndex = (followingIndex: number): void => {
    const targetIndex = followingIndex > sceneIndex ? followingIndex - 1 : followingIndex;
    navigation.goBack();
    if (targetIndex !== sceneIndex) dispatch(moveSceneToIndex(sceneId, targetIndex));
  };

  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader isModal title={t('move.title', { number: scenes[sceneIndex]?.number })} />
      }
      footer={
        sceneIndex < scenes.length - 1 && (
          <Button
            variant="secondary"
            label={t('move.toEnd')}
            onPress={() => moveBeforeIndex(scenes.length)}
          />
        )
      }
    >
      <SceneList
        scenes={scenes}
        currentSceneId={sceneId}
        onPressScene={scene => moveBeforeIndex(scenes.indexOf(scene))}
      >
        <Banner icon="swap-vertical-outline" message={t('move.hint')} />
      </SceneList>
    </Screen>
  );
}
