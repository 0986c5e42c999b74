import { useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { Gesture, type NativeGesture } from 'react-native-gesture-handler';

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

export interface ScriptScroll {
  /** The scroll view's own gesture, which a drag on the script can hold back. */
  gesture: NativeGesture;
  viewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  getMetrics: () => ScrollMetrics;
  scrollBy: (distance: number) => void;
}

/** Tracks a scroll view. Calls `onNearEnd` while less than a screen of content lies below it. */
export function useScriptScroll(onNearEnd: () => void): ScriptScroll {
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });
  const gesture = useMemo(() => Gesture.Native(), []);

  return {
    gesture,
    viewProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: event => (metrics.current.viewportHeight = event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => (metrics.current.contentHeight = height),
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        metrics.current.offset = contentOffset.y;
        if (contentOffset.y + 2 * layoutMeasurement.height > contentSize.height) onNearEnd();
      },
    },
    getMetrics: () => metrics.current,
    scrollBy: distance => {
      const { offset, viewportHeight, contentHeight } = metrics.current;
      const y = Math.max(0, Math.min(offset + distance, contentHeight - viewportHeight));
      metrics.current.offset = y;
      scrollRef.current?.scrollTo({ y, animated: false });
    },
  };
}
