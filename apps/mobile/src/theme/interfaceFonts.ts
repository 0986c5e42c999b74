import {
  METADATA_LETTER_SPACING,
  TYPE_SCALE,
  type TextVariant,
  type Typeface,
} from '@fanoos/design-tokens';
import type { TextStyle } from 'react-native';

import type { FontFamily } from './fontAssets';
import { detectWritingSystem, hasTallLines } from './writingSystem';

const TALL_LINE_RATIO = 1.6;
const MIN_TALL_FONT_SIZE = 12;

const LATIN_AND_CYRILLIC_FAMILIES: Record<Typeface, FontFamily> = {
  serif: 'SourceSerif4_700Bold',
  sans: 'IBMPlexSans_400Regular',
  sansSemibold: 'IBMPlexSans_600SemiBold',
  mono: 'JetBrainsMono_600SemiBold',
};

const TALL_FAMILIES = {
  arabic: { regular: 'IBMPlexSansArabic_400Regular', strong: 'IBMPlexSansArabic_600SemiBold' },
  devanagari: {
    regular: 'IBMPlexSansDevanagari_400Regular',
    strong: 'IBMPlexSansDevanagari_600SemiBold',
  },
} satisfies Record<string, Record<string, FontFamily>>;

/** The font follows the text, not the interface language: titles and names come in any script. */
export function getInterfaceFont(variant: TextVariant, text: string): TextStyle {
  const { typeface, fontSize, lineHeight } = TYPE_SCALE[variant];
  const system = detectWritingSystem(text);
  if (hasTallLines(system)) {
    return {
      fontFamily: TALL_FAMILIES[system][typeface === 'sans' ? 'regular' : 'strong'],
      fontSize: Math.max(fontSize, MIN_TALL_FONT_SIZE),
      lineHeight: Math.round(fontSize * TALL_LINE_RATIO),
    };
  }
  const font = { fontFamily: LATIN_AND_CYRILLIC_FAMILIES[typeface], fontSize, lineHeight };
  if (variant !== 'metadata') return font;
  return { ...font, letterSpacing: METADATA_LETTER_SPACING, textTransform: 'uppercase' };
}
