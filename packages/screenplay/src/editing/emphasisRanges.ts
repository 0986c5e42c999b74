import { EMPHASIS_STYLES, type EmphasisRange } from '../document/element';

/** Drops empty ranges, joins those of one style that overlap or touch, and sorts by style. */
export function normalizeEmphasisRanges(ranges: readonly EmphasisRange[]): EmphasisRange[] {
  const normalizedRanges: EmphasisRange[] = [];
  for (const style of EMPHASIS_STYLES) {
    const sortedRanges = ranges
      .filter(range => range.style === style && range.start < range.end)
      .sort((first, second) => first.start - second.start);
    for (const range of sortedRanges) {
      const lastRange = normalizedRanges.at(-1);
      if (lastRange?.style === style && range.start <= lastRange.end) {
        lastRange.end = Math.max(lastRange.end, range.end);
      } else {
        normalizedRanges.push({ ...range });
      }
    }
  }
  return normalizedRanges;
}

/**
 * Maps `ranges` over the replacement of offsets `start` to `end` by `insertedLength` units. New
 * text takes a style only when it lies inside a range or replaces text that had the style.
 */
export function shiftEmphasisRanges(
  ranges: readonly EmphasisRange[],
  start: number,
  end: number,
  insertedLength: number,
): EmphasisRange[] {
  const shift = insertedLength - (end - start);
  return ranges.map(range => {
    if (range.end <= start) return range;
    if (range.start >= end) return { ...range, start: range.start + shift, end: range.end + shift };
    return {
      style: range.style,
      start: range.start <= start ? range.start : start + insertedLength,
      end: range.end >= end ? range.end + shift : start,
    };
  });
}

export function coversEmphasisRange(
  ranges: readonly EmphasisRange[],
  target: EmphasisRange,
): boolean {
  return ranges.some(
    range => range.style === target.style && range.start <= target.start && range.end >= target.end,
  );
}

export function subtractEmphasisRange(
  ranges: readonly EmphasisRange[],
  target: EmphasisRange,
): EmphasisRange[] {
  return ranges.flatMap(range => {
    if (range.style !== target.style) return [range];
    return [
      { ...range, end: Math.min(range.end, target.start) },
      { ...range, start: Math.max(range.start, target.end) },
    ];
  });
}
