import { RADII, SPACING } from '@fanoos/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/photos/photoPicker';
import { showToast } from '../../services/toast';
import { importScenePhotos } from '../../stores/scenes/photoThunks';
import { createStyleHook } from '../../theme/theme';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MenuSheet } from '../ui/MenuSheet';
import { Touchable } from '../ui/Touchable';
import { PhotoGrid } from './PhotoGrid';

/** A scene's photos, with the control that adds more. */
export function ScenePhotos({ sceneId }: { sceneId: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('scenes');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { photoPicker } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const explainDenial = async (source: PhotoSource): Promise<void> => {
    const opensSettings = await confirm({
      title: t(`photos.denied.${source}`),
      message: t('photos.denied.message'),
      confirmLabel: t('photos.denied.openSettings'),
    });
    if (opensSettings) await photoPicker.openSystemSettings();
  };

  const addPhotos = async (source: PhotoSource): Promise<void> => {
    try {
      const result = await photoPicker.pickPhotos(source);
      if (result === 'denied') await explainDenial(source);
      else await dispatch(importScenePhotos(sceneId, result));
    } catch {
      showToast({ tone: 'error', message: t('photos.addFailed') });
    }
  };

  return (
    <>
      <PhotoGrid sceneId={sceneId}>
        <Touchable
          aria-label={t('photos.add')}
          onPress={() => setIsChoosingSource(true)}
          style={styles.addTile}
        >
          <Icon name="camera-outline" size={26} color="accentText" />
          <AppText
            variant="captionStrong"
            color="accentText"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('photos.add')}
          </AppText>
        </Touchable>
      </PhotoGrid>
      {isChoosingSource && (
        <MenuSheet
          title={t('photos.add')}
          onClose={() => setIsChoosingSource(false)}
          items={[
            {
              icon: 'camera-outline',
              title: t('photos.camera'),
              onPress: () => addPhotos('camera'),
            },
            {
              icon: 'images-outline',
              title: t('photos.gallery'),
              onPress: () => addPhotos('gallery'),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentOutline,
  },
}));
