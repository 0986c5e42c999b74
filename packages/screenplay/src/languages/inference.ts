import type { ScriptElement } from '../document/element';
import { isSpeechType, type LanguageSettings } from './defaultLanguage';
import type { Language } from './language';

type Paragraph = Pick<ScriptElement, 'type' | 'text'>;

const LATIN_LETTER = /[A-Za-zÀ-ÖØ-öø-ž]/;
const NON_LATIN_CHARACTER = /[\u0400-\u04FF\u0620-\u06FF]|[\u0900-\u097F]/;

/** Non-Latin alphabets come first, so that they win a tie against a borrowed Latin word. */
const NON_LATIN_WORD_PATTERNS: [Language, RegExp][] = [
  ['ar', /[\u0620-\u06FF]+/g],
  ['ru', /[\u0400-\u04FF]+/g],
  ['hi', /[\u0900-\u097F]+/g],
];

/** For each non-Latin alphabet, the letters of all the others. */
const OTHER_ALPHABET_PATTERNS: [Language, RegExp][] = [
  ['ar', /[A-Za-zÀ-ž\u0400-\u04FF\u0904-\u097F]/],
  ['ru', /[A-Za-zÀ-ž\u0620-\u06FF\u0904-\u097F]/],
  ['hi', /[A-Za-zÀ-ž\u0400-\u04FF\u0620-\u06FF]/],
];

const LATIN_WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ž]+/g;

/** Frequent words, times of day included, that belong to one Latin-script language only. */
const MARKER_WORDS: [Language, string][] = [
  ['en', 'the and is you with of she his her to it what day night'],
  ['es', 'el los las y con una ella del pero qué muy hay día noche'],
  ['fr', 'le les et est il elle une dans je vous pas avec du jour nuit'],
  ['pt-BR', 'não um uma com ela ele você é da em ao eu dia noite'],
];

const LANGUAGE_BY_MARKER_WORD = new Map(
  MARKER_WORDS.flatMap(([language, words]) => words.split(' ').map(word => [word, language])),
);

const LATIN_LANGUAGES = MARKER_WORDS.map(([language]) => language);

/** Counting stops after this many marker words, which is enough to tell four languages apart. */
const MARKER_SAMPLE_SIZE = 200;

/** The share of speech elements in Arabic from which an English script counts as bilingual. */
const MIN_BILINGUAL_SHARE = 0.3;

/**
 * Returns the language of the alphabet that has the most words in `text`. Latin text takes
 * `defaultLanguage` when that uses the Latin alphabet and English otherwise. Text without letters
 * takes `defaultLanguage`.
 */
export function inferElementLanguage(text: string, defaultLanguage: Language): Language {
  const latinLanguage = LATIN_LANGUAGES.includes(defaultLanguage) ? defaultLanguage : 'en';
  if (!NON_LATIN_CHARACTER.test(text)) {
    return LATIN_LETTER.test(text) ? latinLanguage : defaultLanguage;
  }
  // Most text is in one alphabet and needs no word count.
  for (const [language, pattern] of OTHER_ALPHABET_PATTERNS) {
    if (!pattern.test(text)) return language;
  }
  const wordCounts = new Map<Language, number>();
  for (const [language, pattern] of NON_LATIN_WORD_PATTERNS) {
    wordCounts.set(language, text.match(pattern)?.length ?? 0);
  }
  wordCounts.set(latinLanguage, text.match(LATIN_WORD_PATTERN)?.length ?? 0);
  return findMostFrequent(wordCounts);
}

/** Infers a script's language from its headings and action, and its bilingual setting. */
export function inferScriptLanguage(paragraphs: readonly Paragraph[]): LanguageSettings {
  const latinLanguage = inferLatinLanguage(paragraphs);
  const speechCounts = new Map<Language, number>();
  const narrativeCounts = new Map<Language, number>();
  let speechTotal = 0;
  for (const { type, text } of paragraphs) {
    if (!LATIN_LETTER.test(text) && !NON_LATIN_CHARACTER.test(text)) continue;
    const language = inferElementLanguage(text, latinLanguage);
    // Writers in every language use English headings and transitions, so those prove nothing.
    if (language === 'en' && (type === 'heading' || type === 'transition')) continue;
    incrementCount(isSpeechType(type) ? speechCounts : narrativeCounts, language);
    if (isSpeechType(type)) speechTotal += 1;
  }
  const language = findMostFrequent(narrativeCounts.size > 0 ? narrativeCounts : speechCounts);
  const hasArabicSpeeches = (speechCounts.get('ar') ?? 0) > speechTotal * MIN_BILINGUAL_SHARE;
  return { language, bilingual: language === 'en' && hasArabicSpeeches };
}

function inferLatinLanguage(paragraphs: readonly Paragraph[]): Language {
  const markerCounts = new Map<Language, number>();
  let markerTotal = 0;
  for (const { text } of paragraphs) {
    if (markerTotal >= MARKER_SAMPLE_SIZE) break;
    for (const word of text.match(LATIN_WORD_PATTERN) ?? []) {
      const language = LANGUAGE_BY_MARKER_WORD.get(word.toLowerCase());
      if (!language) continue;
      incrementCount(markerCounts, language);
      markerTotal += 1;
    }
  }
  return findMostFrequent(markerCounts);
}

function incrementCount(counts: Map<Language, number>, language: Language): void {
  counts.set(language, (counts.get(language) ?? 0) + 1);
}

/** The earliest entry wins a tie. Returns English when no count is positive. */
function findMostFrequent(counts: Map<Language, number>): Language {
  let mostFrequent: Language = 'en';
  let maxCount = 0;
  for (const [language, count] of counts) {
    if (count <= maxCount) continue;
    mostFrequent = language;
    maxCount = count;
  }
  return mostFrequent;
}
