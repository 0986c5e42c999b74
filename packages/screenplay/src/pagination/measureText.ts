import advanceTables from './advanceTables.json';
import { FONT_SIZES, isProportional, type ProportionalTypeface, type Typeface } from './typefaces';

/**
 * Advances in thousandths of an em, by character or ligature: isolated, final, initial, medial.
 * A character that never joins has one value; one that joins only the previous letter has two.
 */
export type AdvanceTable = Record<string, number[] | undefined>;

export interface TextFont {
  typeface: Typeface;
  weight: 'regular' | 'bold';
}

export interface FontMetrics extends TextFont {
  /** The advance in points of a character outside the proportional typefaces. */
  cellWidth: number;
  /** The advances in points of each joining form, by UTF-16 unit, filled on first use. */
  cachedAdvances: (number[] | undefined)[];
  cachedLigatures: AdvanceTable;
}

const ADVANCE_TABLES: Record<
  ProportionalTypeface,
  Record<TextFont['weight'], AdvanceTable>
> = advanceTables;

/** Covers kerning and contextual forms, which the tables do not model. */
const SAFETY_FACTOR = 1.03;
const UNITS_PER_EM = 1000;
/** Latin, Cyrillic, Arabic and Devanagari all lie below this code unit. */
const CACHE_SIZE = 0x980;
const LAM_CODE_UNIT = 0x644;
const ALEF_CODE_UNITS = [0x622, 0x623, 0x625, 0x627];
const DUAL_JOINING_FORM_COUNT = 4;
/** The distance in a table entry from a form to the same form joined to the next letter. */
const JOINED_FORM_OFFSET = 2;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
/** East Asian characters. An emoji is as wide because it has two UTF-16 units. */
const DOUBLE_WIDTH_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/;

export function createFontMetrics({ typeface, weight }: TextFont, cellWidth: number): FontMetrics {
  return {
    typeface,
    weight,
    cellWidth,
    cachedAdvances: Array.from({ length: CACHE_SIZE }),
    cachedLigatures: {},
  };
}

function selectTypeface(codeUnit: number, primaryTypeface: Typeface): Typeface {
  if ((codeUnit >= 0x900 && codeUnit <= 0x97f) || codeUnit === 0x20b9) return 'devanagari';
  if ((codeUnit >= 0x600 && codeUnit <= 0x8ff) || codeUnit >= 0xfb50) return 'arabic';
  return primaryTypeface;
}

function findTableAdvances(characters: string, font: TextFont): number[] | undefined {
  const typeface = selectTypeface(characters.charCodeAt(0), font.typeface);
  if (!isProportional(typeface)) return undefined;
  const pointsPerUnit = (FONT_SIZES[typeface] * SAFETY_FACTOR) / UNITS_PER_EM;
  return ADVANCE_TABLES[typeface][font.weight][characters]?.map(units => units * pointsPerUnit);
}

/** Returns no form for a mark, which has no width and does not interrupt joining. */
function computeAdvances(codeUnit: number, metrics: FontMetrics): number[] {
  const character = String.fromCharCode(codeUnit);
  if (ZERO_WIDTH_PATTERN.test(character)) return [];
  const cellCount = DOUBLE_WIDTH_PATTERN.test(character) ? 2 : 1;
  return findTableAdvances(character, metrics) ?? [cellCount * metrics.cellWidth];
}

function getAdvances(codeUnit: number, metrics: FontMetrics): number[] {
  if (codeUnit >= CACHE_SIZE) return computeAdvances(codeUnit, metrics);
  return (metrics.cachedAdvances[codeUnit] ??= computeAdvances(codeUnit, metrics));
}

function getLigatureAdvances(ligature: string, metrics: FontMetrics): number[] {
  return (metrics.cachedLigatures[ligature] ??= findTableAdvances(ligature, metrics) ?? []);
}

/** Returns the end offset of the longest run of `text` from `start` that is under `width` points. */
export function findMeasuredFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  let remainingWidth = width;
  let canJoinPrevious = false;
  // How much the previous letter's advance changes if the current one joins it.
  let joiningAdjustment = 0;
  for (let offset = start; offset < text.length; offset += 1) {
    const codeUnit = text.charCodeAt(offset);
    const isLigature =
      codeUnit === LAM_CODE_UNIT && ALEF_CODE_UNITS.includes(text.charCodeAt(offset + 1));
    const advances = isLigature
      ? getLigatureAdvances(text.slice(offset, offset + 2), metrics)
      : getAdvances(codeUnit, metrics);
    if (advances.length === 0) continue;

    const formIndex = canJoinPrevious && advances.length > 1 ? 1 : 0;
    const advance = advances[formIndex] ?? 0;
    remainingWidth -= formIndex === 1 ? advance + joiningAdjustment : advance;
    if (remainingWidth <= 0) return offset;

    canJoinPrevious = advances.length === DUAL_JOINING_FORM_COUNT;
    if (canJoinPrevious)
      joiningAdjustment = (advances[formIndex + JOINED_FORM_OFFSET] ?? 0) - advance;
    if (isLigature) offset += 1;
  }
  return text.length;
}
