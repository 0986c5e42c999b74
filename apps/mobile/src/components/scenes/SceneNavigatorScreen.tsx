import type { SceneEntry } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { jumpRequested } from '../../stores/editor/editorSlice';
import {
  selectCaretSceneId,
  selectPagination,
  selectScenes,
} from '../../stores/openScript/openScriptSelectors';
import { selectUnattachedSceneData } from '../../stores/scenes/sceneSelectors';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SceneList } from './SceneList';
import { SceneMenuSheet } from './SceneMenuSheet';
import { useSceneNumberLock } from './useSceneNumberLock';

export function SceneNavigatorScreen(): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isLocked, toggleLock } = useSceneNumberLock();
  const scenes = useAppSelector(selectScenes);
  const currentSceneId = useAppSelector(selectCaretSceneId);
  const pageCount = useAppSelector(state => selectPagination(state).pages.length);
  const hasUnattachedData = useAppSelector(state => selectUnattachedSceneData(state).length > 0);
  const [menuScene, setMenuScene] = useState<SceneEntry | null>(null);

  const summary = [
    t('common:sceneCount', { count: scenes.filter(scene => !scene.heading.isOmitted).length }),
    t('common:pageCount', { count: pageCount }),
    isLocked && t('lock.status'),
  ];
  const lockButton = (isLocked || scenes.length > 0) && (
    <IconButton
      icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
      color={isLocked ? 'accentText' : 'primaryText'}
      label={isLocked ? t('unlock.action') : t('lock.action')}
      onPress={toggleLock}
    />
  );

  const jumpToScene = (scene: SceneEntry): void => {
    dispatch(jumpRequested(scene.id));
    navigation.goBack();
  };

  return (
    <Screen layout="fixed" header={<ScreenHeader title={t('title')} action={lockButton} />}>
      <SceneList
        scenes={scenes}
        currentSceneId={currentSceneId}
        onPressScene={jumpToScene}
        onShowMenu={setMenuScene}
      >
        <SaveFailureBanner />
        {hasUnattachedData && (
          <Banner
            icon="unlink-outline"
            message={t('unattached.notice')}
            action={{
              label: t('unattached.view'),
              onPress: () => navigation.navigate('UnattachedData'),
            }}
          />
        )}
        {scenes.length > 0 && (
          <AppText variant="metadata" color="accentText">
            {summary.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </SceneList>
      {menuScene && <SceneMenuSheet scene={menuScene} onClose={() => setMenuScene(null)} />}
    </Screen>
  );
}
