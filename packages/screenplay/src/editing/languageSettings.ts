import type { ScriptDocument } from '../document/scriptDocument';
import type { LanguageSettings } from '../languages/defaultLanguage';
import { inferParagraphLanguage } from '../languages/paragraphLanguage';

/**
 * Changes the script's language and bilingual setting. Elements follow as far as their text
 * allows, except those whose language the writer has overridden.
 */
export function changeLanguageSettings(
  document: ScriptDocument,
  settings: LanguageSettings,
): ScriptDocument {
  const elements = document.elements.map(element => {
    const lang = inferParagraphLanguage(element, settings);
    const isOverridden = element.lang !== inferParagraphLanguage(element, document.script);
    return isOverridden || lang === element.lang ? element : { ...element, lang };
  });
  const hasChanges = elements.some((element, index) => element !== document.elements[index]);
  return {
    ...document,
    script: { ...document.script, ...settings },
    elements: hasChanges ? elements : document.elements,
  };
}
