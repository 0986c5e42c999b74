import { findMostFrequent, incrementCount, type LanguageCounts } from './languageCounts';
import type { Language } from './language';

export const LATIN_WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ž]+/g;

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

export const LATIN_LANGUAGES = MARKER_WORDS.map(([language]) => language);

const TEXTS_PER_SAMPLE = 8;
/** One language is certain once it has this many marker words and this share of all of them. */
const DECISIVE_MARKER_COUNT = 12;
const DECISIVE_MARKER_SHARE = 0.9;
/** In mixed text, the majority of this many marker words decides. */
const MAX_MARKER_COUNT = 200;

/** Infers a Latin-script language from evenly spaced samples of `texts`, until one is certain. */
export function inferLatinLanguage(texts: readonly string[]): Language {
  const markerCounts: LanguageCounts = new Map();
  const stride = Math.ceil(texts.length / TEXTS_PER_SAMPLE);
  let markerTotal = 0;
  for (let startIndex = 0; startIndex < stride && markerTotal < MAX_MARKER_COUNT; startIndex += 1) {
    for (let index = startIndex; index < texts.length; index += stride) {
      for (const word of texts[index]?.toLowerCase().match(LATIN_WORD_PATTERN) ?? []) {
        const language = LANGUAGE_BY_MARKER_WORD.get(word);
        if (!language) continue;
        incrementCount(markerCounts, language);
        markerTotal += 1;
      }
    }
    const maxCount = Math.max(...markerCounts.values());
    if (maxCount >= DECISIVE_MARKER_COUNT && maxCount >= markerTotal * DECISIVE_MARKER_SHARE) break;
  }
  return findMostFrequent(markerCounts);
}
