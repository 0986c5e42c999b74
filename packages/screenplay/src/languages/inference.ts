import { detectAlphabet, resolveLanguage, type Alphabet } from './alphabet';
import { isSpeechType, type LanguageSettings } from './defaultLanguage';
import type { Language } from './language';
import { findMostFrequent, incrementCount, type LanguageCounts } from './languageCounts';
import { inferLatinLanguage } from './latinLanguage';
import { detectParagraphAlphabet, type Paragraph } from './paragraphLanguage';

/** The share of speech elements in Arabic from which an English script counts as bilingual. */
const MIN_BILINGUAL_SHARE = 0.3;

/**
 * Returns the language of the alphabet that has the most words in `text`. Latin text takes
 * `defaultLanguage` when that uses the Latin alphabet and English otherwise. Text without letters
 * takes `defaultLanguage`.
 */
export function inferElementLanguage(text: string, defaultLanguage: Language): Language {
  return resolveLanguage(detectAlphabet(text), defaultLanguage);
}

/**
 * Infers a script's language from its headings and action, and its bilingual setting. `alphabets`
 * holds the alphabet of each paragraph.
 */
export function inferScriptLanguage(
  paragraphs: readonly Paragraph[],
  alphabets: readonly Alphabet[] = paragraphs.map(detectParagraphAlphabet),
): LanguageSettings {
  const latinLanguage = inferLatinLanguage(
    paragraphs.filter((_, index) => alphabets[index] === 'en').map(({ text }) => text),
  );
  const speechCounts: LanguageCounts = new Map();
  const narrativeCounts: LanguageCounts = new Map();
  let speechTotal = 0;
  paragraphs.forEach(({ type }, index) => {
    const alphabet = alphabets[index];
    if (!alphabet) return;
    const language = resolveLanguage(alphabet, latinLanguage);
    // Writers in every language use English headings and transitions, so those prove nothing.
    if (language === 'en' && (type === 'heading' || type === 'transition')) return;
    incrementCount(isSpeechType(type) ? speechCounts : narrativeCounts, language);
    if (isSpeechType(type)) speechTotal += 1;
  });
  const language = findMostFrequent(narrativeCounts.size > 0 ? narrativeCounts : speechCounts);
  const hasArabicSpeeches = (speechCounts.get('ar') ?? 0) > speechTotal * MIN_BILINGUAL_SHARE;
  return { language, bilingual: language === 'en' && hasArabicSpeeches };
}
