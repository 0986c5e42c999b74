import type { EmphasisRange, EmphasisStyle } from './element';

/** The styles that apply from `offset` to the next change. */
interface StyleChange extends Record<EmphasisStyle, boolean> {
  offset: number;
}

const UNSTYLED_START: StyleChange = { offset: 0, bold: false, italic: false, underline: false };

/** An element is split once for each of its lines, so its ranges are sorted only the first time. */
const changesByRanges = new WeakMap<readonly EmphasisRange[], StyleChange[]>();

function computeStyleChanges(ranges: readonly EmphasisRange[]): StyleChange[] {
  const boundaries = ranges
    .filter(({ start, end }) => start < end)
    .flatMap(({ style, start, end }) => [
      { offset: start, style, delta: 1 },
      { offset: end, style, delta: -1 },
    ])
    .sort((first, second) => first.offset - second.offset);
  const openCounts: Record<EmphasisStyle, number> = { bold: 0, italic: 0, underline: 0 };
  const changes = [UNSTYLED_START];
  for (const { offset, style, delta } of boundaries) {
    openCounts[style] += delta;
    const { bold, italic, underline } = openCounts;
    changes.push({ offset, bold: bold > 0, italic: italic > 0, underline: underline > 0 });
  }
  return changes;
}

/** Lists the changes in offset order, from offset 0. Of those at one offset, the last applies. */
export function listStyleChanges(ranges: readonly EmphasisRange[]): readonly StyleChange[] {
  if (ranges.length === 0) return [UNSTYLED_START];
  const changes = changesByRanges.get(ranges) ?? computeStyleChanges(ranges);
  changesByRanges.set(ranges, changes);
  return changes;
}

/** Returns the index of the change that applies at `offset`, by binary search. */
export function findStyleChangeIndex(changes: readonly StyleChange[], offset: number): number {
  let lowIndex = 0;
  let highIndex = changes.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((changes[middleIndex]?.offset ?? Infinity) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}
