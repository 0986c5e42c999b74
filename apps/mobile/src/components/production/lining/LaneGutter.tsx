import type { CoverageSpan, Direction, ElementExtent } from '@fanoos/screenplay';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectCoverageSpans,
  selectNextLineColor,
  selectSelectedSpan,
} from '../../../stores/production/deskSelectors';
import { CoverageLane } from './CoverageLane';
import { CoverageStroke } from './CoverageStroke';
import type { LaneLayout } from './laneLayout';
import type { LiningDrag } from './useLiningDrag';

interface LaneGutterProps {
  layout: LaneLayout;
  /** The script's direction. Lanes run outwards from its text. */
  direction: Direction;
  extents: readonly ElementExtent[];
  drag: LiningDrag;
}

/** The margin that holds one lane for each coverage line of the scene. */
export function LaneGutter({ layout, direction, extents, drag }: LaneGutterProps): ReactElement {
  const { laneCount, laneWidth, gutterWidth } = layout;
  const { stroke } = drag;
  const scrollRef = useRef<ScrollView>(null);
  const spans = useAppSelector(selectCoverageSpans);
  const selectedSpan = useAppSelector(selectSelectedSpan);
  const nextColor = useAppSelector(selectNextLineColor);

  const getLaneLeft = (lane: number): number =>
    (direction === 'ltr' ? lane : laneCount - 1 - lane) * laneWidth;

  const sliceExtents = (anchorIndex: number, focusIndex: number): ElementExtent[] =>
    extents.slice(Math.min(anchorIndex, focusIndex), Math.max(anchorIndex, focusIndex) + 1);

  const getSpanExtents = (span: CoverageSpan): ElementExtent[] =>
    span === selectedSpan && (stroke?.tool === 'moveStart' || stroke?.tool === 'moveEnd')
      ? sliceExtents(stroke.anchorIndex, stroke.focusIndex)
      : sliceExtents(span.firstIndex, span.lastIndex);

  const activeLane = stroke?.tool === 'draw' ? spans.length : (selectedSpan?.lane ?? 0);
  const activeLaneOffset = Math.max(0, getLaneLeft(activeLane) + laneWidth - gutterWidth);
  const revealActiveLane = useCallback(() => {
    scrollRef.current?.scrollTo({ x: activeLaneOffset, animated: false });
  }, [activeLaneOffset]);
  useEffect(revealActiveLane, [revealActiveLane]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      onContentSizeChange={revealActiveLane}
      keyboardShouldPersistTaps="handled"
      alwaysBounceHorizontal={false}
      contentContainerStyle={{ width: laneCount * laneWidth }}
    >
      {spans.map(span => (
        <View
          key={span.line.id}
          style={[styles.lane, { left: getLaneLeft(span.lane), width: laneWidth }]}
        >
          <CoverageLane
            span={span}
            extents={getSpanExtents(span)}
            laneWidth={laneWidth}
            isSelected={span === selectedSpan}
            createGesture={drag.createGesture}
          />
        </View>
      ))}
      {stroke?.tool === 'draw' && (
        <View style={[styles.lane, { left: getLaneLeft(spans.length), width: laneWidth }]}>
          <CoverageStroke
            line={{ color: nextColor, offCameraElementIds: [] }}
            extents={sliceExtents(stroke.anchorIndex, stroke.focusIndex)}
          />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
});
