import { describe, expect, it } from 'vitest';

import type { ScriptElement } from '../../document/element';
import type { Language } from '../../languages/language';
import { buildAction, buildDocument } from '../../test-utils';
import { changeLanguageSettings } from '../languageSettings';

function getLanguageAfterChange(element: ScriptElement, language: Language) {
  return changeLanguageSettings(buildDocument([element]), { language, bilingual: false })
    .elements[0]?.lang;
}

describe('changeLanguageSettings', () => {
  it('moves text to a new language of the same alphabet', () => {
    expect(getLanguageAfterChange(buildAction(), 'fr')).toBe('fr');
  });

  it('leaves Latin text left to right when the script becomes Arabic', () => {
    expect(getLanguageAfterChange(buildAction(), 'ar')).toBe('en');
  });

  it('keeps a language that the writer has overridden', () => {
    expect(getLanguageAfterChange(buildAction({ lang: 'es' }), 'fr')).toBe('es');
  });
});
