import type { ElementExtent } from '@fanoos/screenplay';

const EDGE_ZONE_HEIGHT = 48;
/** In points a frame. */
const MAX_SCROLL_STEP = 14;

/** Returns the index of the element whose text is nearest to `y`. */
export function findNearestIndex(extents: readonly ElementExtent[], y: number): number {
  return extents.findIndex((extent, index) => {
    const nextExtent = extents[index + 1];
    return !nextExtent || y < (extent.bottom + nextExtent.top) / 2;
  });
}

/** Returns how far to scroll in one frame: more as `viewportY` nears an edge, and 0 between them. */
export function computeEdgeScrollStep(viewportY: number, viewportHeight: number): number {
  const topDepth = Math.max(0, EDGE_ZONE_HEIGHT - viewportY);
  const bottomDepth = Math.max(0, EDGE_ZONE_HEIGHT - (viewportHeight - viewportY));
  const depthRatio = (bottomDepth - topDepth) / EDGE_ZONE_HEIGHT;
  return Math.round(MAX_SCROLL_STEP * Math.max(-1, Math.min(1, depthRatio)));
}
