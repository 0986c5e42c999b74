import {
  createFontMetrics,
  findMeasuredFitEnd,
  type FontMetrics,
  type TextFont,
} from './measureText';
import { isProportional, type Typeface } from './typefaces';

export interface WrapOptions extends TextFont {
  width: number;
  firstLineWidth: number;
}

/** Final Draft wraps at 7 pt a character, although the printed glyph is 7.2 pt wide. */
const FINAL_DRAFT_CELL_WIDTH = 7;
const PRINTED_CELL_WIDTH = 7.2;
const MAX_HANGING_HYPHEN_COUNT = 2;

/** Compared as UTF-16 units, because indexing non-Latin text allocates a string each time. */
const NEWLINE = 0x0a;
const SPACE = 0x20;
const HYPHEN = 0x2d;

/** Matches anything but Latin, Cyrillic and punctuation, each of which fills exactly one cell. */
const IRREGULAR_WIDTH_PATTERN = /[^\t -\u02ff\u0400-\u0482\u2010-\u2027]/;
const PROPORTIONAL_SCRIPT_PATTERN = /[\u0600-\u097f\ufb50-\ufdff\ufe70-\ufefc]/;
/** Marks, joiners, emoji skin tones and the second half of a surrogate pair. */
const CLUSTER_EXTENDER_PATTERN = /^(?:[\p{M}\p{Emoji_Modifier}\p{Cs}]|\u200c|\u200d)/u;
/** The Devanagari virama and the zero-width joiner bind the character after them. */
const CLUSTER_JOINERS = ['\u094d', '\u200d'];

const MONOSPACE_METRICS = createFontMetrics(
  { typeface: 'latin', weight: 'regular' },
  FINAL_DRAFT_CELL_WIDTH,
);
const regularMetrics = new Map<Typeface, FontMetrics>();
const boldMetrics = new Map<Typeface, FontMetrics>();

function getPrintedMetrics(font: TextFont): FontMetrics {
  const metricsByTypeface = font.weight === 'bold' ? boldMetrics : regularMetrics;
  const knownMetrics = metricsByTypeface.get(font.typeface);
  if (knownMetrics) return knownMetrics;
  const metrics = createFontMetrics(font, PRINTED_CELL_WIDTH);
  metricsByTypeface.set(font.typeface, metrics);
  return metrics;
}

/** Whether any of `text` prints in the Arabic or Devanagari typeface. */
export function usesProportionalTypeface(text: string, primaryTypeface: Typeface): boolean {
  return isProportional(primaryTypeface) || PROPORTIONAL_SCRIPT_PATTERN.test(text);
}

/** Returns null when every character of `text` fills one cell, so that counting is enough. */
function getFontMetrics(text: string, font: TextFont): FontMetrics | null {
  if (!isProportional(font.typeface) && !IRREGULAR_WIDTH_PATTERN.test(text)) return null;
  return usesProportionalTypeface(text, font.typeface)
    ? getPrintedMetrics(font)
    : MONOSPACE_METRICS;
}

function skipHangingCharacters(text: string, fitEnd: number): number {
  let end = fitEnd;
  while (text.charCodeAt(end) === HYPHEN && end < fitEnd + MAX_HANGING_HYPHEN_COUNT) end += 1;
  while (text.charCodeAt(end) === SPACE) end += 1;
  return text.charCodeAt(end) === NEWLINE ? end + 1 : end;
}

function isInsideCluster(text: string, offset: number): boolean {
  return (
    CLUSTER_JOINERS.includes(text.charAt(offset - 1)) ||
    CLUSTER_EXTENDER_PATTERN.test(text.slice(offset, offset + 2))
  );
}

function findLineEnd(text: string, start: number, fitEnd: number): number {
  const hangingEnd = skipHangingCharacters(text, fitEnd);
  if (hangingEnd > fitEnd) return hangingEnd;
  for (let offset = fitEnd; offset > start; offset -= 1) {
    const previousUnit = text.charCodeAt(offset - 1);
    if (previousUnit === SPACE || previousUnit === HYPHEN) return offset;
  }
  // A word wider than the column breaks between grapheme clusters.
  for (let offset = fitEnd; offset > start; offset -= 1) {
    if (!isInsideCluster(text, offset)) return offset;
  }
  return Math.max(fitEnd, start + 1);
}

/**
 * Wraps `text` from `startOffset` and returns each line's end offset, which is also the start of
 * the next. A line includes its trailing spaces and newline. Empty text has one line.
 */
export function wrapText(text: string, options: WrapOptions, startOffset = 0): number[] {
  const metrics = getFontMetrics(text, options);
  const { length } = text;
  const lineEnds: number[] = [];
  let start = startOffset;
  do {
    const width = start === 0 ? options.firstLineWidth : options.width;
    const fitEnd = metrics
      ? findMeasuredFitEnd(text, start, width, metrics)
      : start + Math.ceil(width / FINAL_DRAFT_CELL_WIDTH) - 1;
    start = fitEnd >= length ? length : findLineEnd(text, start, fitEnd);
    // Most elements have one line and need no growing array.
    if (start === length && lineEnds.length === 0) return [start];
    lineEnds.push(start);
  } while (start < length);
  // The result is cached for each element, and a copy has no spare capacity.
  return lineEnds.slice();
}
