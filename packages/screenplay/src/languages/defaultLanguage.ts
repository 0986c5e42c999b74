import type { ElementType } from '../document/element';
import type { Language } from './language';

export interface LanguageSettings {
  language: Language;
  bilingual: boolean;
}

/** Tells whether elements of `type` are part of a speech: a cue, a parenthetical or dialogue. */
export function isSpeechType(type: ElementType): boolean {
  return type === 'character' || type === 'parenthetical' || type === 'dialogue';
}

/** Returns the language of a new element. A bilingual script has Arabic speeches in English action. */
export function getDefaultLanguage(settings: LanguageSettings, type: ElementType): Language {
  if (!settings.bilingual) return settings.language;
  return isSpeechType(type) ? 'ar' : 'en';
}
