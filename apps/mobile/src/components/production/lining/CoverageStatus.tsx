import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectSceneElements,
  selectUncoveredCueIds,
} from '../../../stores/production/deskSelectors';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

/** Counts the scene's flagged speeches, and so also explains the flag beside their cues. */
export function CoverageStatus(): ReactElement | null {
  const { t } = useTranslation('production');
  const count = useAppSelector(state => selectUncoveredCueIds(state).size);
  const hasDialogue = useAppSelector(state =>
    selectSceneElements(state).some(element => element.type === 'dialogue'),
  );
  if (!hasDialogue) return null;

  const color = count > 0 ? 'errorText' : 'successText';
  return (
    <View style={styles.status}>
      <Icon name={count > 0 ? 'videocam-off' : 'checkmark-circle'} size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {count > 0 ? t('lining.uncoveredCount', { count }) : t('lining.covered')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
