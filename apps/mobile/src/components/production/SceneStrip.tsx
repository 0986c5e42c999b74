import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { SceneEntry } from '@fanoos/screenplay';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectScenes } from '../../stores/openScript/openScriptSelectors';
import { openDeskScene } from '../../stores/production/deskThunks';
import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const TILE_WIDTH = 48;
/** Fits five tiles. Used until the strip is measured. */
const ESTIMATED_WIDTH = 340;

function listNearbyScenes(scenes: SceneEntry[], scene: SceneEntry, count: number): SceneEntry[] {
  const centeredStart = scenes.indexOf(scene) - Math.floor(count / 2);
  const start = Math.max(0, Math.min(centeredStart, scenes.length - count));
  return scenes.slice(start, start + count);
}

interface SceneStripProps {
  scene: SceneEntry;
  isEndAligned?: boolean;
}

/** As many scenes around `scene` as fit, and a search of all the others. */
export function SceneStrip({ scene, isEndAligned }: SceneStripProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['production', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scenes = useAppSelector(selectScenes);
  const [width, setWidth] = useState(ESTIMATED_WIDTH);
  const tileCount = Math.max(
    1,
    Math.floor((width - SIZES.touchTarget) / (TILE_WIDTH + SPACING.sm)),
  );

  return (
    <View
      style={[styles.strip, isEndAligned && styles.endAligned]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {listNearbyScenes(scenes, scene, tileCount).map(({ id, number }) => (
        <Touchable
          key={id}
          role="radio"
          aria-label={t('common:sceneNumber', { number })}
          aria-checked={id === scene.id}
          onPress={() => dispatch(openDeskScene(id))}
          style={[styles.tile, id === scene.id && styles.currentTile]}
        >
          <AppText
            variant="numeric"
            color={id === scene.id ? 'accentText' : 'secondaryText'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {number}
          </AppText>
        </Touchable>
      ))}
      <IconButton
        icon="search-outline"
        label={t('findScene')}
        onPress={() => navigation.navigate('DeskScenePicker')}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { flex: 4, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  endAligned: { justifyContent: 'flex-end' },
  tile: {
    width: TILE_WIDTH,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.controlBackground,
  },
  currentTile: { borderColor: colors.accentOutline, backgroundColor: colors.accentTint },
}));
