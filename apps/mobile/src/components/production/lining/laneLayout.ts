import { SIZES } from '@fanoos/design-tokens';

/** Holds a label that is turned on its side. */
const MIN_LANE_WIDTH = 20;
const MIN_LANE_COUNT = 3;
/** Leaves two full lanes on the narrowest tablet. */
const MIN_TEXT_WIDTH = 210;
/** Empty lanes stay within the first share of the pane. The gutter never passes the second. */
const PREFERRED_GUTTER_SHARE = 0.28;
const MAX_GUTTER_SHARE = 0.47;

export interface LaneLayout {
  laneWidth: number;
  gutterWidth: number;
  /** True when the lanes are narrower than a touch target, and so cannot be controls. */
  isOverview: boolean;
  /** True when the gutter must scroll sideways to show every line. */
  hasHiddenLines: boolean;
}

function computeGutterWidth(paneWidth: number, lineCount: number): number {
  const maxWidth = Math.min(paneWidth * MAX_GUTTER_SHARE, paneWidth - MIN_TEXT_WIDTH);
  const widthWithEmptyLanes = Math.min(
    paneWidth * PREFERRED_GUTTER_SHARE,
    Math.max(MIN_LANE_COUNT, lineCount + 1) * SIZES.touchTarget,
  );
  const width = Math.max(widthWithEmptyLanes, lineCount * SIZES.touchTarget);
  return Math.max(SIZES.touchTarget, Math.min(maxWidth, width));
}

/**
 * Lanes are a touch target wide when they all fit or `isSpread` is set, and narrow into an overview
 * otherwise. `isSpread` does not change the gutter's width, so the text does not reflow.
 */
export function computeLaneLayout(
  paneWidth: number,
  lineCount: number,
  { isSpread = false } = {},
): LaneLayout {
  const gutterWidth = computeGutterWidth(paneWidth, lineCount);
  const isOverview = !isSpread && lineCount * SIZES.touchTarget > gutterWidth;
  const laneWidth = isOverview
    ? Math.max(MIN_LANE_WIDTH, Math.floor(gutterWidth / (lineCount + 1)))
    : SIZES.touchTarget;
  return {
    laneWidth,
    gutterWidth,
    isOverview,
    hasHiddenLines: lineCount * laneWidth > gutterWidth,
  };
}
