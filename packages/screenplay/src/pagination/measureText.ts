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
  /** The number of joining forms of each glyph, by glyph id; filled on first use. */
  formCounts: Int8Array;
  /** `MAX_FORM_COUNT` advances in points for each glyph id. */
  advances: Float32Array;
  /** By glyph id: 1 if the glyph can join the letter on that side, else 0. */
  joinsPrevious: Uint8Array;
  joinsNext: Uint8Array;
}

const ADVANCE_TABLES: Record<
  ProportionalTypeface,
  Record<TextFont['weight'], AdvanceTable>
> = advanceTables;

/** Covers kerning and contextual forms, which the tables do not model. */
const SAFETY_FACTOR = 1.03;
const UNITS_PER_EM = 1000;
/** A glyph's id is its UTF-16 unit. A lam-alef ligature's is that of its alef plus this offset. */
const LIGATURE_ID_OFFSET = 0x10000;
const ARABIC_BLOCK_END = 0x700;
const GLYPH_COUNT = LIGATURE_ID_OFFSET + ARABIC_BLOCK_END;
const UNMEASURED = -1;
const LAM_CODE_UNIT = 0x644;
const MAX_FORM_COUNT = 4;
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
    formCounts: new Int8Array(GLYPH_COUNT).fill(UNMEASURED),
    advances: new Float32Array(GLYPH_COUNT * MAX_FORM_COUNT),
    joinsPrevious: new Uint8Array(GLYPH_COUNT),
    joinsNext: new Uint8Array(GLYPH_COUNT),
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

/** A mark has no width. Outside Devanagari it also has no form, so that letters join across it. */
function computeAdvances(character: string, metrics: FontMetrics): number[] {
  if (ZERO_WIDTH_PATTERN.test(character)) {
    return selectTypeface(character.charCodeAt(0), 'latin') === 'devanagari' ? [0] : [];
  }
  const cellCount = DOUBLE_WIDTH_PATTERN.test(character) ? 2 : 1;
  return findTableAdvances(character, metrics) ?? [cellCount * metrics.cellWidth];
}

function measureGlyph(glyphId: number, characters: string, metrics: FontMetrics): void {
  const advances = computeAdvances(characters, metrics);
  metrics.advances.set(advances, glyphId * MAX_FORM_COUNT);
  metrics.formCounts[glyphId] = advances.length;
  metrics.joinsPrevious[glyphId] = Number(advances.length > 1);
  metrics.joinsNext[glyphId] = Number(advances.length === MAX_FORM_COUNT);
}

function isAlef(codeUnit: number): boolean {
  return codeUnit === 0x622 || codeUnit === 0x623 || codeUnit === 0x625 || codeUnit === 0x627;
}

/** `findMeasuredFitEnd` for any text: it applies joining forms and measures new glyphs. */
function findShapedFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  const { advances, formCounts, joinsPrevious, joinsNext } = metrics;
  let usedWidth = 0;
  // Joining flags are 0 or 1, because arithmetic on them is faster than unpredictable branches.
  let canJoinPrevious = 0;
  // How much the previous letter's advance changes if the current one joins it.
  let joiningAdjustment = 0;
  for (let offset = start; offset < text.length; offset += 1) {
    const glyphStart = offset;
    let glyphId = text.charCodeAt(offset);
    if (
      glyphId === LAM_CODE_UNIT &&
      offset + 1 < text.length &&
      isAlef(text.charCodeAt(offset + 1))
    ) {
      offset += 1;
      glyphId = LIGATURE_ID_OFFSET + text.charCodeAt(offset);
    }
    if (formCounts[glyphId] === UNMEASURED) {
      measureGlyph(glyphId, text.slice(glyphStart, offset + 1), metrics);
    }
    if (formCounts[glyphId] === 0) continue;

    const isJoined = canJoinPrevious & (joinsPrevious[glyphId] ?? 0);
    const advanceIndex = glyphId * MAX_FORM_COUNT + isJoined;
    const advance = advances[advanceIndex] ?? 0;
    usedWidth += advance + isJoined * joiningAdjustment;
    if (usedWidth >= width) return glyphStart;

    canJoinPrevious = joinsNext[glyphId] ?? 0;
    joiningAdjustment = (advances[advanceIndex + JOINED_FORM_OFFSET] ?? 0) - advance;
  }
  return text.length;
}

/** Returns the end offset of the longest run of `text` from `start` that is under `width` points. */
export function findMeasuredFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  const { advances, formCounts } = metrics;
  let usedWidth = 0;
  for (let offset = start; offset < text.length; offset += 1) {
    const glyphId = text.charCodeAt(offset);
    // Adding up advances is enough while every glyph has a single form.
    if (formCounts[glyphId] !== 1) return findShapedFitEnd(text, start, width, metrics);
    usedWidth += advances[glyphId * MAX_FORM_COUNT] ?? 0;
    if (usedWidth >= width) return offset;
  }
  return text.length;
}
