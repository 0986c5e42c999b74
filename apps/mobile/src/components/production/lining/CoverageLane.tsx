import { getTint, RADII, SIZES } from '@fanoos/design-tokens';
import type { CoverageSpan, ElementExtent } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppDispatch } from '../../../hooks/useAppStore';
import { scriptSelectionReplaced } from '../../../stores/production/deskViewSlice';
import { openShot } from '../../../stores/production/shotThunks';
import { createStyleHook } from '../../../theme/theme';
import { Touchable } from '../../ui/Touchable';
import { CoverageLabel } from './CoverageLabel';
import { CoverageStroke } from './CoverageStroke';
import type { LaneLayout } from './laneLayout';
import type { LiningDrag } from './useLiningDrag';

const KNOB_SIZE = 16;
/** How far the label reaches down over the start of its line. */
const LABEL_OVERLAP = 8;

interface CoverageLaneProps extends Pick<LiningDrag, 'createGesture'> {
  span: CoverageSpan;
  /** The extents of the elements that the line passes. */
  extents: readonly ElementExtent[];
  layout: LaneLayout;
  isSelected: boolean;
}

/** One line, with controls outside an overview. A selected line's label and knob drag its ends. */
export function CoverageLane({
  span: { line, shot },
  extents,
  layout: { laneWidth, isOverview },
  isSelected,
  createGesture,
}: CoverageLaneProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const top = extents[0]?.top;
  const bottom = extents.at(-1)?.bottom;
  if (top === undefined || bottom === undefined) return null;

  const labelTop = top + LABEL_OVERLAP - SIZES.touchTarget;
  const knobTop = bottom - KNOB_SIZE / 2;
  const label = <CoverageLabel code={shot.code} color={line.color} laneWidth={laneWidth} />;
  const bandStyle = [
    styles.target,
    { top, height: bottom - top },
    isSelected && { backgroundColor: getTint(line.color) },
  ];

  if (isOverview) {
    return (
      <>
        <View style={bandStyle} />
        <CoverageStroke line={line} extents={extents} />
        <View aria-hidden style={[styles.target, styles.label, { top: labelTop }]}>
          {label}
        </View>
      </>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('lining.edit', { code: shot.code })}
        onPress={() =>
          dispatch(scriptSelectionReplaced({ scriptMode: 'line', selectedLineId: line.id }))
        }
        style={bandStyle}
      />
      <CoverageStroke line={line} extents={extents} />
      <GestureDetector gesture={createGesture('moveStart', labelTop).enabled(isSelected)}>
        <View collapsable={false} style={[styles.target, { top: labelTop }]}>
          <Touchable
            aria-label={t('lining.openTakes', { code: shot.code })}
            onPress={() => dispatch(openShot(shot.id))}
            style={styles.label}
          >
            {label}
          </Touchable>
        </View>
      </GestureDetector>
      {isSelected && (
        <GestureDetector gesture={createGesture('moveEnd', knobTop)}>
          <View collapsable={false} style={[styles.target, { top: knobTop }]}>
            <View style={[styles.knob, { borderColor: line.color }]} />
          </View>
        </GestureDetector>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    position: 'absolute',
    width: '100%',
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.input / 2,
  },
  label: { height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'flex-end' },
  knob: {
    alignSelf: 'center',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    backgroundColor: colors.pageBackground,
  },
}));
