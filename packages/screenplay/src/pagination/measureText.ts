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
  /** By UTF-16 unit, the closest link that it allows on each side; filled on first use. */
  previousLinks: Uint8Array;
  nextLinks: Uint8Array;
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

const LAM = '\u0644';
const ALEF_PATTERN = /[\u0622\u0623\u0625\u0627]/;
const MAX_FORM_COUNT = 4;
/** The distance in a table entry from a form to the same form joined to the next letter. */
const JOINED_FORM_OFFSET = 2;

/** Links between letters. The bitwise AND of two is the looser one, and needs no branch. */
const UNLINKED = 0b00;
const JOINED = 0b01;
const LIGATED = 0b11;
/** Further values of `previousLinks`. Letters link across a transparent character. */
const TRANSPARENT = 4;
const UNMEASURED = 5;

const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
/** East Asian characters. An emoji is as wide because it has two UTF-16 units. */
const DOUBLE_WIDTH_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/;

export function createFontMetrics({ typeface, weight }: TextFont, cellWidth: number): FontMetrics {
  return {
    typeface,
    weight,
    cellWidth,
    previousLinks: new Uint8Array(LIGATURE_ID_OFFSET).fill(UNMEASURED),
    nextLinks: new Uint8Array(LIGATURE_ID_OFFSET),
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
  // A newline fits on no line, and so ends its own.
  if (character === '\n') return [Infinity];
  if (ZERO_WIDTH_PATTERN.test(character)) {
    return selectTypeface(character.charCodeAt(0), 'latin') === 'devanagari' ? [0] : [];
  }
  const cellCount = DOUBLE_WIDTH_PATTERN.test(character) ? 2 : 1;
  return findTableAdvances(character, metrics) ?? [cellCount * metrics.cellWidth];
}

function measureGlyphs(text: string, metrics: FontMetrics): void {
  const { previousLinks, nextLinks } = metrics;
  for (const character of text.split('')) {
    const codeUnit = character.charCodeAt(0);
    if (previousLinks[codeUnit] !== UNMEASURED) continue;

    const advances = computeAdvances(character, metrics);
    metrics.advances.set(advances, codeUnit * MAX_FORM_COUNT);
    previousLinks[codeUnit] = advances.length > 1 ? JOINED : UNLINKED;
    nextLinks[codeUnit] = advances.length === MAX_FORM_COUNT ? JOINED : UNLINKED;

    if (advances.length === 0) {
      previousLinks[codeUnit] = TRANSPARENT;
    } else if (character === LAM) {
      nextLinks[codeUnit] = LIGATED;
    } else if (ALEF_PATTERN.test(character)) {
      previousLinks[codeUnit] = LIGATED;
      const ligatureIndex = (LIGATURE_ID_OFFSET + codeUnit) * MAX_FORM_COUNT;
      metrics.advances.set(computeAdvances(LAM + character, metrics), ligatureIndex);
    }
  }
}

/** `findMeasuredFitEnd` for any text: it applies joining forms and measures new glyphs. */
function findShapedFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  const { advances, previousLinks, nextLinks } = metrics;
  const { length } = text;
  let usedWidth = 0;
  // A glyph's form depends on the next letter, so the glyph is added once that letter is read.
  let glyphStart = start;
  let advanceIndex = NO_GLYPH_ID * MAX_FORM_COUNT;
  let offeredLink = UNLINKED;

  for (let offset = start; offset < length; offset += 1) {
    const nextUnit = text.charCodeAt(offset);
    const acceptedLink = previousLinks[nextUnit] ?? UNLINKED;
    if (acceptedLink >= TRANSPARENT) {
      if (acceptedLink === TRANSPARENT) continue;
      measureGlyphs(text, metrics);
      return findShapedFitEnd(text, start, width, metrics);
    }

    const link = offeredLink & acceptedLink;
    offeredLink = nextLinks[nextUnit] ?? UNLINKED;
    if (link === LIGATED) {
      const lamForm = advanceIndex % MAX_FORM_COUNT;
      advanceIndex = (LIGATURE_ID_OFFSET + nextUnit) * MAX_FORM_COUNT + lamForm;
      continue;
    }

    usedWidth += advances[advanceIndex + link * JOINED_FORM_OFFSET] ?? 0;
    if (usedWidth >= width) return glyphStart;
    glyphStart = offset;
    advanceIndex = nextUnit * MAX_FORM_COUNT + link;
  }
  return usedWidth + (advances[advanceIndex] ?? 0) >= width ? glyphStart : length;
}

/** Returns the end offset of the longest run of `text` from `start` that is under `width` points. */
export function findMeasuredFitEnd(
  text: string,
  start: number,
  width: number,
  metrics: FontMetrics,
): number {
  const { advances, previousLinks } = metrics;
  const { length } = text;
  let usedWidth = 0;
  for (let offset = start; offset < length; offset += 1) {
    const codeUnit = text.charCodeAt(offset);
    // Adding up advances is enough while every glyph has a single form.
    if (previousLinks[codeUnit] !== UNLINKED) return findShapedFitEnd(text, start, width, metrics);
    usedWidth += advances[codeUnit * MAX_FORM_COUNT] ?? 0;
    if (usedWidth >= width) return offset;
  }
  return length;
}
