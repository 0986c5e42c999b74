import type { Language } from './language';
import { findMostFrequent, type LanguageCounts } from './languageCounts';
import { LATIN_LANGUAGES, LATIN_WORD_PATTERN } from './latinLanguage';

/** An alphabet is named by its language, with `en` for Latin. Text without letters has null. */
export type Alphabet = Language | null;

interface AlphabetPatterns {
  language: Language;
  word: RegExp;
  /** Matches at least the other alphabets. A few wide ranges are fastest to test. */
  otherLetter: RegExp;
}

const ARABIC: AlphabetPatterns = {
  language: 'ar',
  word: /[\u0620-\u06FF]+/g,
  otherLetter: /[\u0900-\u097FA-\u04FF]/,
};
const CYRILLIC: AlphabetPatterns = {
  language: 'ru',
  word: /[\u0400-\u04FF]+/g,
  otherLetter: /[A-Za-zÀ-ž\u0620-\u097F]/,
};
const DEVANAGARI: AlphabetPatterns = {
  language: 'hi',
  word: /[\u0900-\u097F]+/g,
  otherLetter: /[A-\u06FF]/,
};
const LATIN: AlphabetPatterns = {
  language: 'en',
  word: LATIN_WORD_PATTERN,
  otherLetter: /[\u0400-\u097F]/,
};

/** Latin is last, so that a borrowed Latin word loses a tie. */
const ALPHABETS = [ARABIC, CYRILLIC, DEVANAGARI, LATIN];

/** Skips accented Latin letters, which the word count finds if `text` has no other. */
function findFirstAlphabet(text: string): AlphabetPatterns | null {
  for (let offset = 0; offset < text.length; offset += 1) {
    const unit = text.charCodeAt(offset);
    if ((unit >= 0x41 && unit <= 0x5a) || (unit >= 0x61 && unit <= 0x7a)) return LATIN;
    if (unit >= 0x400 && unit <= 0x4ff) return CYRILLIC;
    if (unit >= 0x620 && unit <= 0x6ff) return ARABIC;
    if (unit >= 0x900 && unit <= 0x97f) return DEVANAGARI;
  }
  return null;
}

/** Returns the alphabet that has the most words in `text`. */
export function detectAlphabet(text: string): Alphabet {
  // Most text is in one alphabet and needs no word count.
  const firstAlphabet = findFirstAlphabet(text);
  if (firstAlphabet && !firstAlphabet.otherLetter.test(text)) return firstAlphabet.language;

  const wordCounts: LanguageCounts = new Map();
  for (const { language, word } of ALPHABETS) {
    const words = text.match(word);
    if (words) wordCounts.set(language, words.length);
  }
  return wordCounts.size === 0 ? null : findMostFrequent(wordCounts);
}

/** Returns `defaultLanguage` unless `alphabet` rules it out. */
export function resolveLanguage(alphabet: Alphabet, defaultLanguage: Language): Language {
  if (alphabet === 'en' && LATIN_LANGUAGES.includes(defaultLanguage)) return defaultLanguage;
  return alphabet ?? defaultLanguage;
}
