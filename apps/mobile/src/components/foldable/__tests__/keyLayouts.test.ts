import { getKeyLayout, getKeyRows } from '../keyLayouts';

const LATIN = 'abcdefghijklmnopqrstuvwxyz';

const REQUIRED_CHARACTERS = {
  en: `${LATIN},.?`,
  es: `${LATIN}áéíóúüñ¿¡,.?`,
  fr: `${LATIN}àâæçéèêëîïôœùûüÿ«»,.?`,
  'pt-BR': `${LATIN}áâãàçéêíóôõúü,.?`,
  ru: 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя«»№,.?',
  ar: 'ابتثجحخدذرزسشصضطظعغفقكلمنهويءآأؤإئةى\u064B\u064C\u064D\u064E\u064F\u0650\u0651\u0652،؛؟.',
  hi: 'अआइईउऊऋएऐओऔऑकखगघङचछजझञटठडढणतथदधनपफबभमयरलवशषसहािीुूृेैोौॉंँः़्।,?',
};

it.each(Object.entries(REQUIRED_CHARACTERS))(
  'has a key for every character of %s',
  (language, letters) => {
    const layerKeys = ['letters', 'accents', 'symbols'].flatMap(layer =>
      [false, true].flatMap(isShifted => getKeyRows(language, layer, isShifted).flat()),
    );
    const keys = new Set([...layerKeys, ...getKeyLayout(language).punctuation]);

    const requiredCharacters = [...`${letters}${letters.toUpperCase()}0123456789!-:()'"/`];

    expect(requiredCharacters.filter(character => !keys.has(character))).toEqual([]);
  },
);
