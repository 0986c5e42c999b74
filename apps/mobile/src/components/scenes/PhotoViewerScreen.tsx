import { SPACING } from '@fanoos/design-tokens';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootStackParamList } from '../../core/routes';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSceneRecord } from '../../stores/scenes/sceneSelectors';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScenePhoto } from './ScenePhoto';
import { usePhotoDeletion } from './usePhotoDeletion';

export function PhotoViewerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'PhotoViewer'>): ReactElement | null {
  const { t } = useTranslation('scenes');
  const { sceneId } = route.params;
  const requestDeletion = usePhotoDeletion(sceneId);
  const photoIds = useAppSelector(state => selectSceneRecord(state, sceneId)?.photoIds) ?? [];
  const lastIndex = photoIds.length - 1;
  const photoIndex = Math.min(route.params.photoIndex, lastIndex);
  const photoId = photoIds[photoIndex];

  useEffect(() => {
    if (photoId === undefined) navigation.goBack();
  }, [navigation, photoId]);

  if (photoId === undefined) return null;

  const header = (
    <ScreenHeader
      isModal
      title={t('photos.position', { number: photoIndex + 1, total: photoIds.length })}
      action={
        <IconButton
          icon="trash-outline"
          label={t('photos.delete')}
          onPress={() => requestDeletion(photoId)}
        />
      }
    />
  );
  const pager = (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('photos.previous')}
        isDisabled={photoIndex === 0}
        onPress={() => navigation.setParams({ photoIndex: photoIndex - 1 })}
      />
      <IconButton
        icon="chevron-forward"
        label={t('photos.next')}
        isDisabled={photoIndex === lastIndex}
        onPress={() => navigation.setParams({ photoIndex: photoIndex + 1 })}
      />
    </View>
  );

  return (
    <Screen isWide layout="fixed" header={header} footer={lastIndex > 0 && pager}>
      <ScenePhoto key={photoId} photoId={photoId} contentFit="contain" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
});
