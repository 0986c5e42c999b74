import type { Language } from '@fanoos/screenplay';

import type { FontFamily } from './fontAssets';
import { detectWritingSystem, LANGUAGE_WRITING_SYSTEMS, type WritingSystem } from './writingSystem';

interface ScriptTypeface {
  regular: FontFamily;
  bold: FontFamily;
  italic?: FontFamily;
  boldItalic?: FontFamily;
  fontSize: number;
  lineHeight: number;
}

const SCRIPT_TYPEFACES: Record<WritingSystem, ScriptTypeface> = {
  latin: {
    regular: 'CourierPrime_400Regular',
    bold: 'CourierPrime_700Bold',
    italic: 'CourierPrime_400Regular_Italic',
    boldItalic: 'CourierPrime_700Bold_Italic',
    fontSize: 15,
    lineHeight: 20,
  },
  cyrillic: {
    regular: 'Cousine_400Regular',
    bold: 'Cousine_700Bold',
    italic: 'Cousine_400Regular_Italic',
    boldItalic: 'Cousine_700Bold_Italic',
    fontSize: 15,
    lineHeight: 20,
  },
  arabic: {
    regular: 'NotoNaskhArabic_400Regular',
    bold: 'NotoNaskhArabic_700Bold',
    fontSize: 17,
    lineHeight: 28,
  },
  devanagari: {
    regular: 'NotoSansDevanagari_400Regular',
    bold: 'NotoSansDevanagari_700Bold',
    fontSize: 15,
    lineHeight: 26,
  },
};

interface FaceOptions {
  isBold?: boolean;
  isItalic?: boolean;
}

interface ScriptFace {
  fontFamily: FontFamily;
  fontStyle?: 'italic';
}

interface ScriptFont extends ScriptFace {
  fontSize: number;
  lineHeight: number;
}

export function getScriptFace(system: WritingSystem, options: FaceOptions): ScriptFace {
  const typeface = SCRIPT_TYPEFACES[system];
  const upright = options.isBold ? typeface.bold : typeface.regular;
  if (!options.isItalic) return { fontFamily: upright };
  const italic = options.isBold ? typeface.boldItalic : typeface.italic;
  return italic ? { fontFamily: italic } : { fontFamily: upright, fontStyle: 'italic' };
}

/** The face follows `language`. The line grows when `text` holds a taller writing system. */
export function getScriptFont(
  language: Language,
  text: string,
  { scale = 1, isBold }: { scale?: number; isBold?: boolean } = {},
): ScriptFont {
  const system = LANGUAGE_WRITING_SYSTEMS[language];
  const { fontSize, lineHeight } = SCRIPT_TYPEFACES[system];
  const textLineHeight = SCRIPT_TYPEFACES[detectWritingSystem(text)].lineHeight;
  return {
    ...getScriptFace(system, { isBold }),
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(Math.max(lineHeight, textLineHeight) * scale),
  };
}
