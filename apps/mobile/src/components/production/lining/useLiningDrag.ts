import type { ElementExtent } from '@fanoos/screenplay';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useAppSelector, useAppStore } from '../../../hooks/useAppStore';
import type { LiningTool } from '../../../stores/production/deskViewSlice';
import {
  applyLiningStroke,
  createLiningStroke,
  type LiningStroke,
} from '../../../stores/production/liningThunks';
import type { ScriptScroll } from '../script/useScriptScroll';
import { computeEdgeScrollStep, findNearestIndex } from './dragGeometry';

/** A finger that moves less than this is tapping. */
const ACTIVATION_DISTANCE = 8;
const FRAME_MS = 16;

/** A touch in progress. Coordinates are those of the window, which scrolling does not move. */
interface ActiveTouch {
  stroke: LiningStroke;
  viewportTop: number;
  fingerY: number;
}

export interface LiningDrag {
  /** What is being drawn: the drag in progress, or the first of two taps. */
  stroke: LiningStroke | null;
  /** `viewTop` is the position, in the scrolled content, of the view that takes the gesture. */
  createGesture: (tool: LiningTool, viewTop: number) => PanGesture;
}

/** Turns one-finger drags into strokes that snap to elements and scroll the script at its edges. */
export function useLiningDrag(extents: readonly ElementExtent[], scroll: ScriptScroll): LiningDrag {
  const store = useAppStore();
  const anchorIndex = useAppSelector(state => state.deskView.anchorIndex);
  const [draggedStroke, setDraggedStroke] = useState<LiningStroke | null>(null);
  const activeTouch = useRef<ActiveTouch | null>(null);
  const isDragging = draggedStroke !== null;

  function beginTouch(tool: LiningTool, contentY: number, fingerY: number): void {
    const stroke = createLiningStroke(store.getState(), tool, findNearestIndex(extents, contentY));
    const viewportTop = fingerY - (contentY - scroll.getMetrics().offset);
    activeTouch.current = { stroke, viewportTop, fingerY };
  }

  function followFinger(fingerY: number): void {
    const touch = activeTouch.current;
    if (!touch) return;
    const contentY = fingerY - touch.viewportTop + scroll.getMetrics().offset;
    const focusIndex = findNearestIndex(extents, contentY);
    touch.fingerY = fingerY;
    if (focusIndex !== touch.stroke.focusIndex) touch.stroke = { ...touch.stroke, focusIndex };
    setDraggedStroke(touch.stroke);
  }

  function endDrag(wasReleased: boolean): void {
    const stroke = activeTouch.current?.stroke;
    setDraggedStroke(null);
    if (stroke && wasReleased) store.dispatch(applyLiningStroke(stroke));
  }

  const scrollAtEdge = useEffectEvent(() => {
    if (!activeTouch.current) return;
    const { fingerY, viewportTop } = activeTouch.current;
    const step = computeEdgeScrollStep(fingerY - viewportTop, scroll.getMetrics().viewportHeight);
    if (step === 0) return;
    scroll.scrollBy(step);
    followFinger(fingerY);
  });

  useEffect(() => {
    if (!isDragging) return;
    const interval = setInterval(() => scrollAtEdge(), FRAME_MS);
    return () => clearInterval(interval);
  }, [isDragging]);

  const tappedStroke: LiningStroke | null =
    anchorIndex === null ? null : { tool: 'draw', anchorIndex, focusIndex: anchorIndex };

  return {
    stroke: draggedStroke ?? tappedStroke,
    createGesture: (tool, viewTop) =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .blocksExternalGesture(scroll.gesture)
        .onBegin(event => beginTouch(tool, viewTop + event.y, event.absoluteY))
        .onStart(event => followFinger(event.absoluteY))
        .onUpdate(event => followFinger(event.absoluteY))
        .onEnd((_event, wasReleased) => endDrag(wasReleased)),
  };
}
