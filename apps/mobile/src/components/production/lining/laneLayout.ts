import { SIZES } from '@fanoos/design-tokens';

/** Holds a label that is turned on its side. */
const MIN_LANE_WIDTH = 20;
const MIN_LANE_COUNT = 3;
const MIN_TEXT_WIDTH = 220;
/** Lanes narrow to stay within the first share of the pane. The gutter never passes the second. */
const PREFERRED_GUTTER_SHARE = 0.28;
const MAX_GUTTER_SHARE = 0.46;

export interface LaneLayout {
  /** One for each line, and a spare one for the next. */
  laneCount: number;
  laneWidth: number;
  gutterWidth: number;
  /** True when the gutter must scroll sideways to show every line. */
  hasHiddenLines: boolean;
}

/** A lane is a full touch target wide for as long as there is room. */
export function computeLaneLayout(paneWidth: number, lineCount: number): LaneLayout {
  const laneCount = Math.max(MIN_LANE_COUNT, lineCount + 1);
  const maxGutterWidth = Math.max(
    SIZES.touchTarget,
    Math.min(paneWidth * MAX_GUTTER_SHARE, paneWidth - MIN_TEXT_WIDTH),
  );
  const fittingWidth = Math.floor((paneWidth * PREFERRED_GUTTER_SHARE) / laneCount);
  const laneWidth = Math.max(MIN_LANE_WIDTH, Math.min(SIZES.touchTarget, fittingWidth));
  const gutterWidth = Math.min(maxGutterWidth, laneCount * laneWidth);
  return { laneCount, laneWidth, gutterWidth, hasHiddenLines: lineCount * laneWidth > gutterWidth };
}
