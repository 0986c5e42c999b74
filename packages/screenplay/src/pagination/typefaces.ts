import type { Language } from '../languages/language';

/** Courier Prime, Cousine, Noto Naskh Arabic and Noto Sans Devanagari, in fallback order. */
export const TYPEFACES = ['latin', 'cyrillic', 'arabic', 'devanagari'] as const;

export type Typeface = (typeof TYPEFACES)[number];

export type ProportionalTypeface = 'arabic' | 'devanagari';

/** In points. */
export const FONT_SIZES: Record<Typeface, number> = {
  latin: 12,
  cyrillic: 12,
  arabic: 13,
  devanagari: 12,
};

type CodePointRange = readonly [first: number, last: number];

/** Spaces, digits, punctuation and joiners, which take the typeface of the element's language. */
const NEUTRAL_RANGES: CodePointRange[] = [
  [0x20, 0x3f],
  [0xa0, 0xa0],
  [0xab, 0xab],
  [0xbb, 0xbb],
  [0x200b, 0x200d],
  [0x2013, 0x2014],
  [0x2018, 0x201d],
  [0x2026, 0x2026],
];

/**
 * The characters that each proportional typeface may print. The print CSS and the advance tables
 * are both built from these ranges, so they choose the same font for every character.
 */
export const TYPEFACE_RANGES: Record<ProportionalTypeface, CodePointRange[]> = {
  arabic: [
    ...NEUTRAL_RANGES,
    [0x600, 0x6ff],
    [0x750, 0x77f],
    [0x8a0, 0x8ff],
    [0xfb50, 0xfdff],
    [0xfe70, 0xfefc],
  ],
  devanagari: [...NEUTRAL_RANGES, [0x900, 0x97f], [0x20b9, 0x20b9]],
};

const PRIMARY_TYPEFACES: Partial<Record<Language, Typeface>> = {
  ar: 'arabic',
  hi: 'devanagari',
  ru: 'cyrillic',
};

/** Returns the typeface that is tried first for text in `language`. */
export function getPrimaryTypeface(language: Language): Typeface {
  return PRIMARY_TYPEFACES[language] ?? 'latin';
}

export function isProportional(typeface: Typeface): typeface is ProportionalTypeface {
  return typeface === 'arabic' || typeface === 'devanagari';
}
