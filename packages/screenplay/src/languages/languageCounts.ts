import type { Language } from './language';

export type LanguageCounts = Map<Language, number>;

export function incrementCount(counts: LanguageCounts, language: Language): void {
  counts.set(language, (counts.get(language) ?? 0) + 1);
}

/** The earliest entry wins a tie. Returns English when no count is positive. */
export function findMostFrequent(counts: LanguageCounts): Language {
  let mostFrequent: Language = 'en';
  let maxCount = 0;
  for (const [language, count] of counts) {
    if (count <= maxCount) continue;
    mostFrequent = language;
    maxCount = count;
  }
  return mostFrequent;
}
