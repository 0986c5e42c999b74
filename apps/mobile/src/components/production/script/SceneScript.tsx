import { SPACING } from '@fanoos/design-tokens';
import type { SceneEntry } from '@fanoos/screenplay';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSceneElements } from '../../../stores/production/deskSelectors';
import { selectLiningTool, type LiningStroke } from '../../../stores/production/liningThunks';
import { UNMIRRORED } from '../../../theme/theme';
import type { ScriptGeometry } from '../../script/scriptGeometry';
import { useScriptGeometry } from '../../script/useScriptGeometry';
import { LaneGutter } from '../lining/LaneGutter';
import type { LaneLayout } from '../lining/laneLayout';
import { useLiningDrag } from '../lining/useLiningDrag';
import { NextSceneRow } from './NextSceneRow';
import { ScriptRow } from './ScriptRow';
import { useElementExtents } from './useElementExtents';
import { useScriptScroll } from './useScriptScroll';

/** A very long scene mounts this many more rows each time that its end comes near. */
const ROW_BATCH_SIZE = 60;
/** Fits the label and the handle of a line that starts at the heading. */
const TOP_PADDING = 28;
const MIN_FULL_COLUMN_WIDTH = 340;
const NARROW_COLUMN_SCALE = 0.87;

interface SceneScriptProps {
  scene: SceneEntry;
  width: number;
  laneLayout: LaneLayout;
}

/** A narrow column gives its margins, with their marks, to slightly smaller text. */
function useColumnGeometry(width: number): ScriptGeometry {
  const geometry = useScriptGeometry(width);
  return useMemo(() => {
    if (width >= MIN_FULL_COLUMN_WIDTH) return geometry;
    const scale = geometry.scale * NARROW_COLUMN_SCALE;
    return { ...geometry, scale, margin: SPACING.sm, textWidth: width - 2 * SPACING.sm };
  }, [geometry, width]);
}

function isInStroke(index: number, { anchorIndex, focusIndex }: LiningStroke): boolean {
  return Math.min(anchorIndex, focusIndex) <= index && index <= Math.max(anchorIndex, focusIndex);
}

/** One scene's elements, with the lanes of its coverage lines in the outer margin. */
export function SceneScript({ scene, width, laneLayout }: SceneScriptProps): ReactElement {
  const elements = useAppSelector(selectSceneElements);
  const isLining = useAppSelector(state => state.deskView.scriptMode === 'line');
  const tool = useAppSelector(selectLiningTool);
  const columnWidth = width - laneLayout.gutterWidth;
  const geometry = useColumnGeometry(columnWidth);
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  const hasMoreRows = rowCount < elements.length;
  const mountedElements = useMemo(() => elements.slice(0, rowCount), [elements, rowCount]);
  const { extents, reportHeights } = useElementExtents(mountedElements, TOP_PADDING);
  const scroll = useScriptScroll(() => hasMoreRows && setRowCount(rowCount + ROW_BATCH_SIZE));
  const drag = useLiningDrag(extents, scroll);

  return (
    <GestureDetector gesture={scroll.gesture}>
      <ScrollView {...scroll.viewProps} keyboardShouldPersistTaps="handled">
        <View style={[UNMIRRORED, styles[geometry.direction]]}>
          <GestureDetector gesture={drag.createGesture(tool, 0).enabled(isLining)}>
            <View collapsable={false} style={styles.column}>
              {mountedElements.map((element, index) => (
                <ScriptRow
                  key={element.id}
                  element={element}
                  index={index}
                  geometry={geometry}
                  hasMarginMarks={columnWidth >= MIN_FULL_COLUMN_WIDTH}
                  isInStroke={drag.stroke !== null && isInStroke(index, drag.stroke)}
                  onMeasure={reportHeights}
                />
              ))}
            </View>
          </GestureDetector>
          <LaneGutter
            layout={laneLayout}
            direction={geometry.direction}
            extents={extents}
            drag={drag}
          />
        </View>
        {!hasMoreRows && <NextSceneRow scene={scene} />}
      </ScrollView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ltr: { flexDirection: 'row' },
  rtl: { flexDirection: 'row-reverse' },
  column: { paddingTop: TOP_PADDING, paddingBottom: SPACING.xxl + SPACING.md },
});
