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

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    if (contentHeight > 0 && offset + 2 * viewportHeight > contentHeight) onNearEnd();
  }

  return {
    gesture,
    viewProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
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
