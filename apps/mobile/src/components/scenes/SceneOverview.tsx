import { SPACING } from '@fanoos/design-tokens';
import { formatEighths, isolateText } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectElement,
  selectOpenScript,
  selectSceneNumber,
} from '../../stores/openScript/openScriptSelectors';
import { selectSceneCast } from '../../stores/scenes/sceneSelectors';
import { useTheme } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { SceneHeadingText } from './SceneHeadingText';

const HEADING_SCALE = 1.07;

/** A scene's number, length, heading and speaking cast. */
export function SceneOverview({ sceneId }: { sceneId: string }): ReactElement {
  const { t } = useTranslation(['scenes', 'common']);
  const { direction } = useTheme();
  const heading = useAppSelector(state => selectElement(state, sceneId));
  const number = useAppSelector(state => selectSceneNumber(state, sceneId));
  const cast = useAppSelector(state => selectSceneCast(state, sceneId), shallowEqual);
  const eighths = useAppSelector(
    state => selectOpenScript(state).analysis?.sceneExtents.get(sceneId)?.eighths,
  );
  const details = [
    t('common:sceneNumber', { number }),
    eighths && t('panel.length', { length: formatEighths(eighths) }),
  ];

  return (
    <View style={styles.root}>
      <AppText variant="metadata" color="accentText">
        {isolateText(details.filter(Boolean).join(' · '), direction)}
      </AppText>
      {heading && <SceneHeadingText heading={heading} scale={HEADING_SCALE} />}
      {cast.length > 0 && (
        <View style={styles.cast}>
          {cast.map(name => (
            <Badge key={name} label={name} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.sm },
  cast: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
