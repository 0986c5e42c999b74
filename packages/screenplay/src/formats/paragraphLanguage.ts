import type { ScriptElement } from '../document/element';
import { parseCue } from '../languages/cue';
import { getDefaultLanguage, type LanguageSettings } from '../languages/defaultLanguage';
import { inferElementLanguage } from '../languages/inference';
import type { Language } from '../languages/language';

/** A cue takes the language of its name, because its extension is often English. */
export function inferParagraphLanguage(
  { type, text }: Pick<ScriptElement, 'type' | 'text'>,
  settings: LanguageSettings,
): Language {
  const sample = type === 'character' && text.includes('(') ? parseCue(text).name : text;
  return inferElementLanguage(sample, getDefaultLanguage(settings, type));
}
