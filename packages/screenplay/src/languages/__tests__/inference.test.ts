import { describe, expect, it } from 'vitest';

import { buildAction, buildCharacter, buildDialogue, buildHeading } from '../../test-utils';
import { inferElementLanguage, inferScriptLanguage } from '../inference';

describe('inferElementLanguage', () => {
  it.each([
    ['OK يلا', 'ar'],
    ['The sign reads مخرج in red.', 'en'],
    ['क्षमा कीजिए, ट्रेन late है।', 'hi'],
    ['Ещё чаю?', 'ru'],
  ])('takes the dominant alphabet of %s', (text, expected) => {
    expect(inferElementLanguage(text, 'en')).toBe(expected);
  });

  it('gives Latin text the default language when that uses the Latin alphabet', () => {
    expect(inferElementLanguage('Elle court.', 'fr')).toBe('fr');
  });

  it('reads Latin text in an Arabic script as English', () => {
    expect(inferElementLanguage('He runs.', 'ar')).toBe('en');
  });

  it('reads an accented letter alone as Latin', () => {
    expect(inferElementLanguage('É.', 'ar')).toBe('en');
  });

  it('gives text without letters the default language', () => {
    expect(inferElementLanguage('...', 'ar')).toBe('ar');
  });
});

describe('inferScriptLanguage', () => {
  it.each([
    ['She opens the door and waits.', 'en'],
    ['Ella abre la puerta y espera.', 'es'],
    ['Elle ouvre la porte et attend.', 'fr'],
    ['Ela abre a porta com uma chave.', 'pt-BR'],
    ['वह दरवाज़ा खोलती है।', 'hi'],
  ])('reads the language of the action %s', (text, language) => {
    const elements = [buildHeading({ text: 'INT. HOTEL' }), buildAction({ text })];

    expect(inferScriptLanguage(elements)).toEqual({ language, bilingual: false });
  });

  it('reads a Spanish script that opens with English paragraphs as Spanish', () => {
    const elements = Array.from({ length: 200 }, (_, index) =>
      buildAction({
        text: index < 20 ? 'She opens the door and waits.' : 'Ella abre la puerta y espera.',
      }),
    );

    expect(inferScriptLanguage(elements).language).toBe('es');
  });

  it('marks Arabic speeches in English action as bilingual', () => {
    const elements = [
      buildAction(),
      buildCharacter({ text: 'سلمى' }),
      buildDialogue({ text: 'لا تفتح الباب.' }),
    ];

    expect(inferScriptLanguage(elements)).toEqual({ language: 'en', bilingual: true });
  });
});
