import type { Language } from './language';
import { findMostFrequent, type LanguageCounts } from './languageCounts';
import { LATIN_LANGUAGES, LATIN_WORD_PATTERN } from './latinLanguage';

/** An alphabet is named by its language, with `en` for Latin. Text without letters has null. */
export type Alphabet = Language | null;

const LATIN_LETTER = /[A-Za-zÀ-ÖØ-öø-ž]/;
const NON_LATIN_CHARACTER = /[\u0900-\u097F\u0400-\u04FF\u0620-\u06FF]/;

/** `otherLetter` matches at least the other alphabets. A few wide ranges are fastest to test. */
const NON_LATIN_ALPHABETS: { language: Language; word: RegExp; otherLetter: RegExp }[] = [
  { language: 'ar', word: /[\u0620-\u06FF]+/g, otherLetter: /[\u0900-\u097FA-\u04FF]/ },
  { language: 'ru', word: /[\u0400-\u04FF]+/g, otherLetter: /[A-Za-zÀ-ž\u0620-\u097F]/ },
  { language: 'hi', word: /[\u0900-\u097F]+/g, otherLetter: /[A-\u06FF]/ },
];

/** Returns the alphabet that has the most words in `text`. */
export function detectAlphabet(text: string): Alphabet {
  if (!NON_LATIN_CHARACTER.test(text)) return LATIN_LETTER.test(text) ? 'en' : null;
  // Most text is in one alphabet and needs no word count.
  for (const { language, otherLetter } of NON_LATIN_ALPHABETS) {
    if (!otherLetter.test(text)) return language;
  }
  // Latin is counted last, so that a borrowed Latin word loses a tie.
  const wordCounts: LanguageCounts = new Map();
  for (const { language, word } of NON_LATIN_ALPHABETS) {
    wordCounts.set(language, text.match(word)?.length ?? 0);
  }
  wordCounts.set('en', text.match(LATIN_WORD_PATTERN)?.length ?? 0);
  return findMostFrequent(wordCounts);
}

/** Returns `defaultLanguage` unless `alphabet` rules it out. */
export function resolveLanguage(alphabet: Alphabet, defaultLanguage: Language): Language {
  if (alphabet === 'en' && LATIN_LANGUAGES.includes(defaultLanguage)) return defaultLanguage;
  return alphabet ?? defaultLanguage;
}
