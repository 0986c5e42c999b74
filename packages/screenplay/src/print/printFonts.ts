import { LANGUAGES, type Language } from '../languages/language';
import {
  FONT_SIZES,
  getPrimaryTypeface,
  isProportional,
  TYPEFACE_RANGES,
  TYPEFACES,
  type Typeface,
} from '../pagination/typefaces';

/** Each name is that of a font file in an `@expo-google-fonts` package. */
const PRINT_FONTS = [
  { name: 'CourierPrime_400Regular', typeface: 'latin', bold: false, italic: false },
  { name: 'CourierPrime_400Regular_Italic', typeface: 'latin', bold: false, italic: true },
  { name: 'CourierPrime_700Bold', typeface: 'latin', bold: true, italic: false },
  { name: 'CourierPrime_700Bold_Italic', typeface: 'latin', bold: true, italic: true },
  { name: 'Cousine_400Regular', typeface: 'cyrillic', bold: false, italic: false },
  { name: 'Cousine_400Regular_Italic', typeface: 'cyrillic', bold: false, italic: true },
  { name: 'Cousine_700Bold', typeface: 'cyrillic', bold: true, italic: false },
  { name: 'Cousine_700Bold_Italic', typeface: 'cyrillic', bold: true, italic: true },
  { name: 'NotoNaskhArabic_400Regular', typeface: 'arabic', bold: false, italic: false },
  { name: 'NotoNaskhArabic_700Bold', typeface: 'arabic', bold: true, italic: false },
  { name: 'NotoSansDevanagari_400Regular', typeface: 'devanagari', bold: false, italic: false },
  { name: 'NotoSansDevanagari_700Bold', typeface: 'devanagari', bold: true, italic: false },
] as const;

export type PrintFontName = (typeof PRINT_FONTS)[number]['name'];

/** Resolves to the font file in base64. */
export type LoadPrintFont = (fontName: PrintFontName) => Promise<string>;

/** A piece of text that a document prints. */
interface PrintedText {
  text: string;
  language: Language;
  bold?: boolean;
  italic?: boolean;
}

/** Characters that need each typeface when it is not the primary one. */
const FALLBACK_PATTERNS: Record<Typeface, RegExp> = {
  latin: /[@-\u017e\u2010-\u2122]/,
  // Cousine also has the Greek, the Latin extensions and the symbols that Courier Prime lacks.
  cyrillic: /(?![–—‘’“”…])[\u017f-\u05ff\u1d00-\u1fff\u2012-\u266f]/,
  arabic: /[\u0600-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
  devanagari: /[\u0900-\u097f]|\u20b9/,
};

/** Lists the fonts that `texts` need. Arabic and Devanagari have no italic; the browser slants them. */
export function listPrintFonts(texts: Iterable<PrintedText>): PrintFontName[] {
  const fontNames = new Set<PrintFontName>();
  for (const { text, language, bold = false, italic = false } of texts) {
    for (const font of PRINT_FONTS) {
      const { name, typeface } = font;
      const hasStyle = font.bold === bold && (font.italic === italic || isProportional(typeface));
      if (!hasStyle || fontNames.has(name)) continue;
      const isPrimary = typeface === getPrimaryTypeface(language);
      if (isPrimary || FALLBACK_PATTERNS[typeface].test(text)) fontNames.add(name);
    }
  }
  return [...fontNames];
}

function formatFontFace(font: (typeof PRINT_FONTS)[number], base64: string): string {
  const declarations = [
    `font-family:"script-${font.typeface}"`,
    `font-weight:${font.bold ? 700 : 400}`,
    `font-style:${font.italic ? 'italic' : 'normal'}`,
    `size-adjust:${((FONT_SIZES[font.typeface] / FONT_SIZES.latin) * 100).toFixed(2)}%`,
    `src:url(data:font/ttf;base64,${base64})`,
  ];
  if (isProportional(font.typeface)) {
    const ranges = TYPEFACE_RANGES[font.typeface].map(
      ([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`,
    );
    declarations.push(`unicode-range:${ranges.join()}`);
  }
  return `@font-face{${declarations.join(';')}}`;
}

function formatLanguageRule(language: Language): string {
  const typefaces = new Set([getPrimaryTypeface(language), ...TYPEFACES]);
  const families = Array.from(typefaces, typeface => `"script-${typeface}"`);
  return `[lang="${language}"]{font-family:${families.join()},monospace}`;
}

/** Returns CSS that embeds `fontNames` and gives each element the fonts of its `lang`. */
export async function buildFontCss(
  fontNames: readonly PrintFontName[],
  loadFont: LoadPrintFont,
): Promise<string> {
  const fontFaces = await Promise.all(
    PRINT_FONTS.filter(font => fontNames.includes(font.name)).map(async font =>
      formatFontFace(font, await loadFont(font.name)),
    ),
  );
  return [...fontFaces, ...LANGUAGES.map(formatLanguageRule)].join('\n');
}
