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

interface Glyph {
  offset: number;
  formAdvances: number[];
  pointsPerUnit: number;
}

const ADVANCE_TABLES: Record<
  ProportionalTypeface,
  Record<TextFont['weight'], AdvanceTable>
> = advanceTables;

/** Covers kerning and contextual forms, which the tables do not model. */
const SAFETY_FACTOR = 1.03;
const UNITS_PER_EM = 1000;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
/** East Asian characters. An emoji is as wide because it has two UTF-16 units. */
const DOUBLE_WIDTH_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/;
const SINGLE_CELL = [1];
const DOUBLE_CELL = [2];

function findProportionalGlyph(characters: string, offset: number, font: TextFont): Glyph | null {
  const typeface = selectTypeface(characters.charCodeAt(0), font.typeface);
  if (!isProportional(typeface)) return null;
  const formAdvances = ADVANCE_TABLES[typeface][font.weight][characters];
  if (!formAdvances) return null;
  const pointsPerUnit = (FONT_SIZES[typeface] * SAFETY_FACTOR) / UNITS_PER_EM;
  return { offset, formAdvances, pointsPerUnit };
}

function selectTypeface(codeUnit: number, primaryTypeface: Typeface): Typeface {
  if ((codeUnit >= 0x900 && codeUnit <= 0x97f) || codeUnit === 0x20b9) return 'devanagari';
  if ((codeUnit >= 0x600 && codeUnit <= 0x8ff) || codeUnit >= 0xfb50) return 'arabic';
  return primaryTypeface;
}

function listGlyphs(text: string, font: TextFont, cellWidth: number): Glyph[] {
  const glyphs: Glyph[] = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    const character = text.charAt(offset);
    const ligature =
      character === 'ل' && findProportionalGlyph(text.slice(offset, offset + 2), offset, font);
    if (ligature) {
      glyphs.push(ligature);
      offset += 1;
      continue;
    }
    const glyph = findProportionalGlyph(character, offset, font);
    if (glyph) {
      glyphs.push(glyph);
    } else if (!ZERO_WIDTH_PATTERN.test(character)) {
      const formAdvances = DOUBLE_WIDTH_PATTERN.test(character) ? DOUBLE_CELL : SINGLE_CELL;
      glyphs.push({ offset, formAdvances, pointsPerUnit: cellWidth });
    }
  }
  return glyphs;
}

/**
 * Returns the advance in points of each UTF-16 unit of `text`. A character outside the
 * proportional typefaces takes `cellWidth`, or twice that if it is an ideograph or emoji.
 */
export function measureAdvances(text: string, font: TextFont, cellWidth: number): number[] {
  const advances = new Array<number>(text.length).fill(0);
  const glyphs = listGlyphs(text, font, cellWidth);
  let joinsPrevious = false;
  glyphs.forEach(({ offset, formAdvances, pointsPerUnit }, index) => {
    const nextFormCount = glyphs[index + 1]?.formAdvances.length ?? 1;
    const joinsNext = formAdvances.length === 4 && nextFormCount > 1;
    const formIndex = Number(joinsPrevious) + 2 * Number(joinsNext);
    advances[offset] = (formAdvances[formIndex] ?? 0) * pointsPerUnit;
    joinsPrevious = joinsNext;
  });
  return advances;
}
