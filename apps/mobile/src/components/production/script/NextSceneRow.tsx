import { RADII, SPACING } from '@fanoos/design-tokens';
import { findSceneAtIndex, type SceneEntry } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectScenes } from '../../../stores/openScript/openScriptSelectors';
import { openDeskScene } from '../../../stores/production/deskThunks';
import { createStyleHook } from '../../../theme/theme';
import { SceneHeadingText } from '../../scenes/SceneHeadingText';
import { QUOTE_SCALE } from '../../script/ScriptQuote';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

/** Leads from the end of `scene` to the scene after it. */
export function NextSceneRow({ scene }: { scene: SceneEntry }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const nextScene = useAppSelector(state => findSceneAtIndex(selectScenes(state), scene.endIndex));
  if (!nextScene) return null;

  const label = t('nextScene', { number: nextScene.number });
  return (
    <Touchable
      aria-label={label}
      onPress={() => dispatch(openDeskScene(nextScene.id))}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="metadata" color="tertiaryText">
          {label}
        </AppText>
        <SceneHeadingText heading={nextScene.heading} scale={QUOTE_SCALE} />
      </View>
      <Icon name="arrow-down" color="accentText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  texts: { flex: 1, gap: 2 },
}));
