import type { ScriptElement } from '../document/element';
import { parseCue } from './cue';
import { getDefaultLanguage, type LanguageSettings } from './defaultLanguage';
import { inferElementLanguage, inferScriptLanguage } from './inference';
import type { Language } from './language';

type Paragraph = Pick<ScriptElement, 'type' | 'text'>;

/** Samples are runs of paragraphs, so that they hold speeches and action in their true shares. */
const SAMPLE_RUN_COUNT = 20;
const SAMPLE_RUN_LENGTH = 20;

/** Infers the language settings from samples spread over the whole script. */
export function inferLanguageSettings(paragraphs: readonly Paragraph[]): LanguageSettings {
  const interval = Math.ceil(paragraphs.length / SAMPLE_RUN_COUNT);
  return inferScriptLanguage(paragraphs.filter((_, index) => index % interval < SAMPLE_RUN_LENGTH));
}

/** A cue takes the language of its name, because its extension is often English. */
export function inferParagraphLanguage(
  { type, text }: Paragraph,
  settings: LanguageSettings,
): Language {
  const sample = type === 'character' && text.includes('(') ? parseCue(text).name : text;
  return inferElementLanguage(sample, getDefaultLanguage(settings, type));
}
