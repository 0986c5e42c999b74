import { SPACING } from '@fanoos/design-tokens';
import type { SceneEntry } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { usePaneWidth, usePosture } from '../../hooks/usePosture';
import { BookSplit } from '../foldable/BookSplit';
import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { Screen } from '../ui/Screen';
import { DeskHeader } from './DeskHeader';
import { DeskTabs } from './DeskTabs';
import { ScriptPane } from './script/ScriptPane';
import { DayControls } from './shootDay/DayControls';
import { useSceneLockOffer } from './shots/useSceneLockOffer';

/** A narrower desk takes a two-row header and smaller gaps. */
const MIN_WIDE_DESK_WIDTH = 960;

/** The script beside the tabs. In book posture they divide at the hinge. */
export function Desk({ scene }: { scene: SceneEntry }): ReactElement {
  const isBook = usePosture().kind === 'book';
  const isCompact = usePaneWidth() < MIN_WIDE_DESK_WIDTH;
  const isScriptExpanded = useAppSelector(state => state.deskView.isScriptExpanded);
  const gap = isCompact ? SPACING.sm : SPACING.lg;
  useSceneLockOffer();

  const tabsPane = (
    <Screen isWide layout="fixed">
      <View style={[styles.fill, { gap, padding: gap }]}>
        <DayControls />
        <DeskTabs scene={scene} />
      </View>
    </Screen>
  );

  return (
    <BookSplit secondPane={tabsPane}>
      <Screen isWide layout="fixed">
        <View style={[styles.desk, { paddingHorizontal: gap, paddingBottom: gap }]}>
          <DeskHeader scene={scene} isCompact={isCompact} controls={!isBook && <DayControls />} />
          <SaveFailureBanner />
          <View style={[styles.panes, { gap }]}>
            <ScriptPane scene={scene} isExpandable={!isBook} />
            {!isBook && (
              <View style={[styles.tabs, isScriptExpanded && styles.hidden]}>
                <DeskTabs scene={scene} />
              </View>
            )}
          </View>
        </View>
      </Screen>
    </BookSplit>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
  panes: { flex: 1, flexDirection: 'row' },
  tabs: { width: '41%', minWidth: 276, maxWidth: 520 },
  hidden: { display: 'none' },
});
