import { SPACING } from '@fanoos/design-tokens';
import type { SceneEntry } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { joinDetails } from '../../i18n/productionLabels';
import { selectSceneBreakdown, selectSceneShots } from '../../stores/production/deskSelectors';
import { deskViewChanged } from '../../stores/production/deskViewSlice';
import { ScenePanel } from '../scenes/ScenePanel';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BreakdownTab } from './breakdown/BreakdownTab';
import { ShotsTab } from './shots/ShotsTab';

function appendCount(label: string, count: number): string {
  return joinDetails([label, count > 0 && String(count)]);
}

export function DeskTabs({ scene }: { scene: SceneEntry }): ReactElement {
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const tab = useAppSelector(state => state.deskView.tab);
  const shotCount = useAppSelector(state => selectSceneShots(state).length);
  const entryCount = useAppSelector(
    state => selectSceneBreakdown(state).flatMap(group => group.entries).length,
  );
  return (
    <View style={styles.root}>
      <SegmentedControl
        role="tab"
        options={[
          { value: 'shots', label: appendCount(t('tabs.shots'), shotCount) },
          { value: 'breakdown', label: appendCount(t('tabs.breakdown'), entryCount) },
          { value: 'notes', label: t('tabs.notes') },
        ]}
        value={tab}
        onChange={newTab => dispatch(deskViewChanged({ tab: newTab }))}
      />
      {tab === 'shots' && <ShotsTab />}
      {tab === 'breakdown' && <BreakdownTab scene={scene} />}
      {tab === 'notes' && (
        <Card style={styles.notes}>
          <ScenePanel sceneId={scene.id} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, gap: SPACING.sm },
  notes: { flex: 1, overflow: 'hidden', padding: 0 },
});
