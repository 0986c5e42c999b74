import { getLocales } from 'expo-localization';

export interface LocaleService {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
}

export const deviceLocale: LocaleService = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};
