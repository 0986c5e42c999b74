import type { ScriptElement } from '../document/element';
import { detectAlphabet, resolveLanguage, type Alphabet } from './alphabet';
import { parseCue } from './cue';
import { getDefaultLanguage, type LanguageSettings } from './defaultLanguage';
import type { Language } from './language';

export type Paragraph = Pick<ScriptElement, 'type' | 'text'>;

/** A cue takes the alphabet of its name, because its extension is often English. */
export function detectParagraphAlphabet({ type, text }: Paragraph): Alphabet {
  return detectAlphabet(type === 'character' && text.includes('(') ? parseCue(text).name : text);
}

export function inferParagraphLanguage(
  paragraph: Paragraph,
  settings: LanguageSettings,
  alphabet = detectParagraphAlphabet(paragraph),
): Language {
  return resolveLanguage(alphabet, getDefaultLanguage(settings, paragraph.type));
}
