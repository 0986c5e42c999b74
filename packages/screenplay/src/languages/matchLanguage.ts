import { LANGUAGES, type Language } from './language';

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Returns the first supported language among `preferredTags`, in any region, or English. */
export function matchLanguage(preferredTags: readonly string[]): Language {
  for (const tag of preferredTags) {
    const match = LANGUAGES.find(language => getPrimarySubtag(language) === getPrimarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}
