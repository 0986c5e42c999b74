import { RADII, SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectSceneRecord } from '../../stores/scenes/sceneSelectors';
import { createStyleHook } from '../../theme/theme';
import { Touchable } from '../ui/Touchable';
import { ScenePhoto } from './ScenePhoto';
import { usePhotoDeletion } from './usePhotoDeletion';

const MAX_CELL_SIZE = 154;

interface PhotoGridProps {
  sceneId: string;
  /** Fills one more square after the photos. */
  children?: ReactNode;
}

export function PhotoGrid({ sceneId, children }: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const requestDeletion = usePhotoDeletion(sceneId);
  const photoIds = useAppSelector(state => selectSceneRecord(state, sceneId)?.photoIds) ?? [];

  return (
    <View style={styles.grid}>
      {photoIds.map((photoId, photoIndex) => (
        <View key={photoId} style={styles.cell}>
          <Touchable
            aria-label={t('photos.position', { number: photoIndex + 1, total: photoIds.length })}
            onPress={() => navigation.navigate('PhotoViewer', { sceneId, photoIndex })}
            onLongPress={() => requestDeletion(photoId)}
            style={styles.thumbnail}
          >
            <ScenePhoto photoId={photoId} contentFit="cover" />
          </Touchable>
        </View>
      ))}
      {children && <View style={styles.cell}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', maxWidth: MAX_CELL_SIZE, padding: SPACING.xs },
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.row,
    backgroundColor: colors.controlBackground,
  },
}));
