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
  /** The joining type of each UTF-16 unit; filled on first use. */
  joiningTypes: Uint8Array;
  /** `MAX_FORM_COUNT` advances in points for each glyph id. */
  advances: Float32Array;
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
/** An id that no glyph has, so its advances stay 0. */
const NO_GLYPH_ID = LIGATURE_ID_OFFSET;

const LAM_CODE_UNIT = 0x644;
const MAX_FORM_COUNT = 4;
/** The distance in a table entry from a form to the same form joined to the next letter. */
const JOINED_FORM_OFFSET = 2;

/** Joining types. Bit 0 is set if a letter joins the previous one, and bit 1 if it joins the next. */
const NON_JOINING = 0b00;
const RIGHT_JOINING = 0b01;
const DUAL_JOINING = 0b11;
const TRANSPARENT = 4;
const UNMEASURED = 8;

const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
/** East Asian characters. An emoji is as wide because it has two UTF-16 units. */
const DOUBLE_WIDTH_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/;

export function createFontMetrics({ typeface, weight }: TextFont, cellWidth: number): FontMetrics {
  return {
    typeface,
    weight,
    cellWidth,
    joiningTypes: new Uint8Array(LIGATURE_ID_OFFSET).fill(UNMEASURED),
    advances: new Float32Array(GLYPH_COUNT * MAX_FORM_COUNT),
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

function getJoiningType(formCount: number): number {
  if (formCount === 0) return TRANSPARENT;
  if (formCount === 1) return NON_JOINING;
  return formCount === MAX_FORM_COUNT ? DUAL_JOINING : RIGHT_JOINING;
}

function isAlef(codeUnit: number): boolean {
  return codeUnit === 0x622 || codeUnit === 0x623 || codeUnit === 0x625 || codeUnit === 0x627;
}

function measureGlyphs(text: string, metrics: FontMetrics): void {
  for (const character of text.split('')) {
    const codeUnit = character.charCodeAt(0);
    if (metrics.joiningTypes[codeUnit] !== UNMEASURED) continue;
    const advances = computeAdvances(character, metrics);
    metrics.advances.set(advances, codeUnit * MAX_FORM_COUNT);
    metrics.joiningTypes[codeUnit] = getJoiningType(advances.length);

    if (!isAlef(codeUnit)) continue;
    const ligatureAdvances = computeAdvances(String.fromCharCode(LAM_CODE_UNIT, codeUnit), metrics);
    metrics.advances.set(ligatureAdvances, (LIGATURE_ID_OFFSET + codeUnit) * MAX_FORM_COUNT);
  }
}

/** `findMeasuredFitEnd` for any text: it applies joining forms and measures new glyphs. */
function findShapedFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  const { advances, joiningTypes } = metrics;
  const { length } = text;
  let usedWidth = 0;
  // A glyph's form depends on the next letter, so the glyph is added once that letter is read.
  let glyphId = NO_GLYPH_ID;
  let glyphStart = start;
  // These flags are 0 or 1, because arithmetic on them is faster than unpredictable branches.
  let joinsPrevious = 0;
  let canJoinNext = 0;

  for (let offset = start; offset < length; offset += 1) {
    const nextUnit = text.charCodeAt(offset);
    const nextType = joiningTypes[nextUnit] ?? NON_JOINING;
    if (nextType >= TRANSPARENT) {
      if (nextType === TRANSPARENT) continue;
      measureGlyphs(text, metrics);
      return findShapedFitEnd(text, start, width, metrics);
    }
    if (glyphId === LAM_CODE_UNIT && isAlef(nextUnit)) {
      glyphId = LIGATURE_ID_OFFSET + nextUnit;
      canJoinNext = 0;
      continue;
    }

    const joinsNext = canJoinNext & nextType;
    const form = joinsPrevious + joinsNext * JOINED_FORM_OFFSET;
    usedWidth += advances[glyphId * MAX_FORM_COUNT + form] ?? 0;
    if (usedWidth >= width) return glyphStart;

    glyphId = nextUnit;
    glyphStart = offset;
    joinsPrevious = joinsNext;
    canJoinNext = nextType >> 1;
  }
  usedWidth += advances[glyphId * MAX_FORM_COUNT + joinsPrevious] ?? 0;
  return usedWidth >= width ? glyphStart : length;
}

/** Returns the end offset of the longest run of `text` from `start` that is under `width` points. */
export function findMeasuredFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  const { advances, joiningTypes } = metrics;
  const { length } = text;
  let usedWidth = 0;
  for (let offset = start; offset < length; offset += 1) {
    const codeUnit = text.charCodeAt(offset);
    // Adding up advances is enough while every glyph has a single form.
    if (joiningTypes[codeUnit] !== NON_JOINING)
      return findShapedFitEnd(text, start, width, metrics);
    usedWidth += advances[codeUnit * MAX_FORM_COUNT] ?? 0;
    if (usedWidth >= width) return offset;
  }
  return length;
}
