import type { Language } from '@fanoos/screenplay';

export type WritingSystem = 'latin' | 'cyrillic' | 'arabic' | 'devanagari';

export const LANGUAGE_WRITING_SYSTEMS: Record<Language, WritingSystem> = {
  en: 'latin',
  ar: 'arabic',
  ru: 'cyrillic',
  es: 'latin',
  fr: 'latin',
  hi: 'devanagari',
  'pt-BR': 'latin',
};

// Unicode blocks, not script properties, so that vowel marks and punctuation such as । count too.
export const ARABIC_WORD = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]+/u;
export const DEVANAGARI_WORD = /[\u0900-\u097F]+/u;

/** Returns the writing system whose font the text needs. Latin is the default. */
export function detectWritingSystem(text: string): WritingSystem {
  if (ARABIC_WORD.test(text)) return 'arabic';
  if (DEVANAGARI_WORD.test(text)) return 'devanagari';
  if (/\p{Script=Cyrillic}/u.test(text)) return 'cyrillic';
  return 'latin';
}

/** Marks above and below the letters of these systems need a taller line. */
export function hasTallLines(system: WritingSystem): system is 'arabic' | 'devanagari' {
  return system === 'arabic' || system === 'devanagari';
}

/**
 * Android takes a paragraph's direction from its first letter. Returns U+200F for Arabic text
 * that starts with a letter of another writing system, and null for any other text.
 */
export function getRightToLeftPrefix(text: string): string | null {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  const needsMark =
    detectWritingSystem(text) === 'arabic' && detectWritingSystem(firstLetter) !== 'arabic';
  return needsMark ? '\u200F' : null;
}
