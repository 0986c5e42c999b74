/** Regenerates the paginator's advance tables. Run it after changing a script font's version. */
import { writeFile } from 'node:fs/promises';

import {
  TYPEFACE_RANGES,
  type AdvanceTable,
  type PrintFontName,
  type ProportionalTypeface,
} from '@fanoos/screenplay';
import { create as openFont, type Font } from 'fontkit';

import { readFontFile } from './fontFiles';

const OUTPUT_URL = new URL(
  '../packages/screenplay/src/pagination/advanceTables.json',
  import.meta.url,
);
/** The tatweel joins on both sides, so it selects each joining form of its neighbour. */
const TATWEEL = '\u0640';
const LAM_ALEF_LIGATURES = ['لا', 'لأ', 'لإ', 'لآ'];
const ARABIC_LETTER_PATTERN = /^(?=\p{L})\p{Script=Arabic}/u;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;

function shapeForm(font: Font, text: string): { glyphIds: string; advance: number } {
  const glyphs = font.layout(text).glyphs.filter(glyph => !glyph.codePoints.includes(0x640));
  return {
    glyphIds: glyphs.map(glyph => glyph.id).join(),
    advance: glyphs.reduce((total, glyph) => total + glyph.advanceWidth, 0),
  };
}

function measureJoiningForms(font: Font, characters: string): number[] {
  if (characters === TATWEEL) return new Array<number>(4).fill(font.layout(TATWEEL).advanceWidth);
  if (!ARABIC_LETTER_PATTERN.test(characters)) {
    return [font.glyphForCodePoint(characters.charCodeAt(0)).advanceWidth];
  }
  const isolated = shapeForm(font, characters);
  const final = shapeForm(font, TATWEEL + characters);
  const initial = shapeForm(font, characters + TATWEEL);
  const medial = shapeForm(font, TATWEEL + characters + TATWEEL);
  if (initial.glyphIds !== isolated.glyphIds) {
    return [isolated, final, initial, medial].map(form => form.advance);
  }
  if (final.glyphIds !== isolated.glyphIds) return [isolated.advance, final.advance];
  return [isolated.advance];
}

async function buildAdvanceTable(
  typeface: ProportionalTypeface,
  fontName: PrintFontName,
): Promise<AdvanceTable> {
  const font = openFont(await readFontFile(fontName));
  if (!('layout' in font)) throw new Error(`${fontName} is a font collection, expected one font`);
  const keys = typeface === 'arabic' ? [...LAM_ALEF_LIGATURES] : [];
  for (const [first, last] of TYPEFACE_RANGES[typeface]) {
    for (let codePoint = first; codePoint <= last; codePoint += 1) {
      const character = String.fromCodePoint(codePoint);
      if (font.hasGlyphForCodePoint(codePoint) && !ZERO_WIDTH_PATTERN.test(character)) {
        keys.push(character);
      }
    }
  }
  return Object.fromEntries(keys.map(key => [key, measureJoiningForms(font, key)]));
}

async function writeAdvanceTables(): Promise<void> {
  const tables = {
    arabic: {
      regular: await buildAdvanceTable('arabic', 'NotoNaskhArabic_400Regular'),
      bold: await buildAdvanceTable('arabic', 'NotoNaskhArabic_700Bold'),
    },
    devanagari: {
      regular: await buildAdvanceTable('devanagari', 'NotoSansDevanagari_400Regular'),
      bold: await buildAdvanceTable('devanagari', 'NotoSansDevanagari_700Bold'),
    },
  };
  await writeFile(OUTPUT_URL, `${JSON.stringify(tables)}\n`);
}

void writeAdvanceTables();
