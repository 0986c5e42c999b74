import { z } from 'zod';

export const LANGUAGES = ['en', 'ar', 'ru', 'es', 'fr', 'hi', 'pt-BR'] as const;

export const languageSchema = z.enum(LANGUAGES);

export type Language = z.infer<typeof languageSchema>;

export type Direction = 'ltr' | 'rtl';

/** Each language's name in that language, so that it reads the same under any interface. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  ru: 'Русский',
  es: 'Español',
  fr: 'Français',
  hi: 'हिन्दी',
  'pt-BR': 'Português (Brasil)',
};

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
