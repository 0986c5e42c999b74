import type { CoverageSpan, Direction, ElementExtent } from '@fanoos/screenplay';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import {
  selectCoverageSpans,
  selectNextLineColor,
  selectSelectedSpan,
} from '../../../stores/production/deskSelectors';
import { deskViewChanged } from '../../../stores/production/deskViewSlice';
import { Touchable } from '../../ui/Touchable';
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

/** One lane for each coverage line of the scene. An overview is one button, which spreads them. */
export function LaneGutter({ layout, direction, extents, drag }: LaneGutterProps): ReactElement {
  const { laneWidth, gutterWidth, isOverview } = layout;
  const { stroke } = drag;
  const { t } = useTranslation('production');
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const touchedLane = useRef(0);
  const spans = useAppSelector(selectCoverageSpans);
  const selectedSpan = useAppSelector(selectSelectedSpan);
  const nextColor = useAppSelector(selectNextLineColor);
  const spreadLane = useAppSelector(state => state.deskView.spreadLane);
  const isDrawing = stroke?.tool === 'draw';
  const contentWidth = Math.max(gutterWidth, (spans.length + (isDrawing ? 1 : 0)) * laneWidth);

  const getLaneLeft = (lane: number): number =>
    direction === 'ltr' ? lane * laneWidth : contentWidth - (lane + 1) * laneWidth;

  const getLaneAt = (x: number): number =>
    Math.floor((direction === 'ltr' ? x : contentWidth - x) / laneWidth);

  const sliceExtents = (anchorIndex: number, focusIndex: number): ElementExtent[] =>
    extents.slice(Math.min(anchorIndex, focusIndex), Math.max(anchorIndex, focusIndex) + 1);

  const getSpanExtents = (span: CoverageSpan): ElementExtent[] =>
    span === selectedSpan && (stroke?.tool === 'moveStart' || stroke?.tool === 'moveEnd')
      ? sliceExtents(stroke.anchorIndex, stroke.focusIndex)
      : sliceExtents(span.firstIndex, span.lastIndex);

  const activeLane = isDrawing ? spans.length : (selectedSpan?.lane ?? spreadLane ?? 0);
  // Centres the active lane as nearly as whole lanes allow.
  const leadingLaneCount = Math.floor(gutterWidth / laneWidth / 2);
  const activeLaneOffset = Math.max(0, getLaneLeft(activeLane) - leadingLaneCount * laneWidth);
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
      style={{ maxWidth: gutterWidth }}
      contentContainerStyle={{ width: contentWidth }}
    >
      {spans.map(span => (
        <View
          key={span.line.id}
          style={[styles.lane, { left: getLaneLeft(span.lane), width: laneWidth }]}
        >
          <CoverageLane
            span={span}
            extents={getSpanExtents(span)}
            layout={layout}
            isSelected={span === selectedSpan}
            createGesture={drag.createGesture}
          />
        </View>
      ))}
      {isDrawing && (
        <View style={[styles.lane, { left: getLaneLeft(spans.length), width: laneWidth }]}>
          <CoverageStroke
            line={{ color: nextColor, offCameraElementIds: [] }}
            extents={sliceExtents(stroke.anchorIndex, stroke.focusIndex)}
          />
        </View>
      )}
      {isOverview && (
        <Touchable
          aria-label={t('script.spreadLines')}
          onPressIn={event => (touchedLane.current = getLaneAt(event.nativeEvent.locationX))}
          onPress={() => dispatch(deskViewChanged({ spreadLane: touchedLane.current }))}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
});
