import { SPACING } from '@fanoos/design-tokens';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { getPhotoUri } from '../../services/photos/scriptPhotos';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ScenePhotoProps {
  photoId: string;
  contentFit: 'cover' | 'contain';
}

/** Fills its parent. A script from another device refers to photos that are not on this one. */
export function ScenePhoto({ photoId, contentFit }: ScenePhotoProps): ReactElement | null {
  const { t } = useTranslation('scenes');
  const { photoFiles } = useServices();
  const scriptId = useAppSelector(state => selectScript(state).id);
  // Undefined while it loads, and null when the file is missing or unreadable.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    getPhotoUri(photoFiles, { scriptId, photoId }).then(setUri, () => setUri(null));
  }, [photoFiles, photoId, scriptId]);

  if (uri === undefined) return null;
  if (uri !== null) {
    return (
      <Image
        source={{ uri }}
        contentFit={contentFit}
        onError={() => setUri(null)}
        style={styles.image}
      />
    );
  }
  return (
    <View style={styles.missing}>
      <Icon name="image-outline" size={24} color="secondaryText" />
      <AppText variant="tabLabel" color="secondaryText" align="center">
        {t('photos.missing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
});
