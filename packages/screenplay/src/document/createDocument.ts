import { getDefaultLanguage, type LanguageSettings } from '../languages/defaultLanguage';
import { getHeadingPrefix, getTerm } from '../languages/terms';
import { createScript } from './createScript';
import type { ScriptElement } from './element';
import type { ScriptDocument } from './scriptDocument';

interface DocumentOptions extends LanguageSettings {
  title: string;
  createdAt: Date;
  createId: () => string;
}

/** Returns a new script whose first heading is begun, with `lastPosition` at the end of it. */
export function createDocument({ createId, ...fields }: DocumentOptions): ScriptDocument {
  const script = createScript({ id: createId(), ...fields });
  const lang = getDefaultLanguage(script, 'heading');
  const heading: ScriptElement = {
    id: createId(),
    type: 'heading',
    text: getHeadingPrefix(lang, 'interior'),
    lang,
    revisionMark: null,
  };
  return {
    script: {
      ...script,
      titlePage: { ...script.titlePage, title: script.title, credit: getTerm(lang, 'writtenBy') },
      lastPosition: { elementId: heading.id, offset: heading.text.length },
    },
    elements: [heading],
    scenes: [],
  };
}
