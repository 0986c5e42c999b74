import { RADII, SPACING } from '@fanoos/design-tokens';
import type { SceneEntry } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectCoverageSpans } from '../../../stores/production/deskSelectors';
import {
  deskViewChanged,
  SCRIPT_MODES,
  scriptSelectionReplaced,
} from '../../../stores/production/deskViewSlice';
import { createStyleHook } from '../../../theme/theme';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextLink } from '../../ui/TextLink';
import { TagBar } from '../breakdown/TagBar';
import { CoverageStatus } from '../lining/CoverageStatus';
import { computeLaneLayout } from '../lining/laneLayout';
import { LiningBar } from '../lining/LiningBar';
import { SceneScript } from './SceneScript';

/** Used until the pane is measured. */
const ESTIMATED_WIDTH = 600;

interface ScriptPaneProps {
  scene: SceneEntry;
  /** Whether the pane can take the width of the tabs. */
  isExpandable: boolean;
}

/** The scene's text, between its mode switch and the tools of that mode. */
export function ScriptPane({ scene, isExpandable }: ScriptPaneProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => state.deskView.scriptMode);
  const isExpanded = useAppSelector(state => state.deskView.isScriptExpanded);
  const lineCount = useAppSelector(state => selectCoverageSpans(state).length);
  const isSpread = useAppSelector(state => state.deskView.spreadLane !== null);
  const [width, setWidth] = useState(ESTIMATED_WIDTH);
  const laneLayout = computeLaneLayout(width, lineCount, { isSpread });
  const canExpand = isExpandable && !isExpanded;

  const toggleExpansion = (): void =>
    void dispatch(deskViewChanged({ isScriptExpanded: !isExpanded }));
  const showAllLines = (): void => {
    dispatch(deskViewChanged({ spreadLane: null }));
    if (canExpand && computeLaneLayout(width, lineCount).hasHiddenLines) toggleExpansion();
  };
  const measureWidth = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A covered screen can report no width.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };

  return (
    <View style={styles.pane}>
      <View style={styles.toolbar} onLayout={measureWidth}>
        <View style={styles.modesAndStatus}>
          <View style={styles.modes}>
            <SegmentedControl
              options={SCRIPT_MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
              value={mode}
              onChange={scriptMode => dispatch(scriptSelectionReplaced({ scriptMode }))}
            />
          </View>
          <CoverageStatus />
        </View>
        {isExpandable && (
          <IconButton
            icon={isExpanded ? 'contract-outline' : 'expand-outline'}
            label={isExpanded ? t('script.collapse') : t('script.expand')}
            onPress={toggleExpansion}
          />
        )}
      </View>
      <SceneScript key={scene.id} scene={scene} width={width} laneLayout={laneLayout} />
      {laneLayout.hasHiddenLines && (isSpread || canExpand) && (
        <View style={styles.link}>
          <TextLink label={t('script.showAllLines', { total: lineCount })} onPress={showAllLines} />
        </View>
      )}
      {mode !== 'read' && (
        <View style={styles.tools}>
          {mode === 'line' ? <LiningBar scene={scene} /> : <TagBar />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.pageBackground,
  },
  toolbar: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  modesAndStatus: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: 2,
  },
  modes: { width: '100%', maxWidth: 280 },
  link: { borderTopWidth: 1, borderTopColor: colors.outline },
  tools: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
}));
