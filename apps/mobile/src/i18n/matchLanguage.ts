import { LANGUAGES, type Language } from '@fanoos/screenplay';

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Returns the first supported language among the device's preferred tags, or English. */
export function matchLanguage(preferredTags: string[]): Language {
  for (const tag of preferredTags) {
    const match = LANGUAGES.find(language => getPrimarySubtag(language) === getPrimarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}
