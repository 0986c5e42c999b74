/** The space kept between the caret and either edge of the viewport. */
const CARET_CLEARANCE = 48;

interface CaretScrollInput {
  row: { y: number; height: number };
  /** How far through its element's text the caret is, from 0 to 1. Inputs report no coordinates. */
  caretFraction: number;
  scrollOffset: number;
  viewportHeight: number;
}

/** Returns the nearest scroll offset at which the caret is clear of both edges of the viewport. */
export function computeCaretScrollOffset({
  row,
  caretFraction,
  scrollOffset,
  viewportHeight,
}: CaretScrollInput): number {
  const caretY = row.y + row.height * caretFraction;
  const clearance = Math.min(CARET_CLEARANCE, viewportHeight / 2);
  const minOffset = caretY + clearance - viewportHeight;
  const maxOffset = Math.max(0, caretY - clearance);
  if (scrollOffset < minOffset) return Math.min(minOffset + clearance / 2, maxOffset);
  return Math.min(scrollOffset, maxOffset);
}
