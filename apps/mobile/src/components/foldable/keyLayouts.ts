import type { Language } from '@fanoos/screenplay';

/** Three rows. Each code point is one key. */
type KeyRows = [string, string, string];

export type KeyLayer = 'letters' | 'accents' | 'symbols';

interface KeyLayout extends Record<KeyLayer, KeyRows> {
  /** What Shift shows in a writing system without capitals. */
  shiftedLetters?: KeyRows;
  /** The two keys beside the space bar. */
  punctuation: [string, string];
  /** The caption of the key that returns to the letters. */
  lettersCaption: string;
}

const QWERTY: KeyLayout = {
  letters: ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  accents: ['éèêëáàâäãå', 'íïóôöøúüñ', 'çæœ£€“”'],
  symbols: ['1234567890', '-/:;()$&@"', "?!'—…#%"],
  punctuation: [',', '.'],
  lettersCaption: 'ABC',
};

const KEY_LAYOUTS: Record<Language, KeyLayout> = {
  en: QWERTY,
  es: {
    ...QWERTY,
    letters: ['qwertyuiop', 'asdfghjklñ', 'zxcvbnm'],
    accents: ['áéíóúü', '¿¡«»“”', 'ºª€ç'],
  },
  fr: {
    ...QWERTY,
    letters: ['azertyuiop', 'qsdfghjklm', "wxcvbn'"],
    accents: ['éèêëàâçù', 'îïôûüÿœæ', '«»’€'],
  },
  'pt-BR': {
    ...QWERTY,
    letters: ['qwertyuiop', 'asdfghjklç', 'zxcvbnm'],
    accents: ['áãâàéê', 'íóõôúü', 'ºª“”'],
  },
  ru: {
    ...QWERTY,
    letters: ['йцукенгшщзх', 'фывапролджэ', 'ячсмитьбю'],
    accents: ['ёъ', '«»„“', '№₽'],
    lettersCaption: 'АБВ',
  },
  ar: {
    letters: ['ضصثقفغعهخحج', 'شسيبلاتنمكة', 'ءظطذدزروى'],
    shiftedLetters: ['أإآ', 'ؤئـ', 'پچڤگ'],
    accents: ['\u064E\u064F\u0650', '\u064B\u064C\u064D', '\u0651\u0652\u0670'],
    symbols: ['1234567890', '-/:؛()«»@"', "؟!'—…#%"],
    punctuation: ['،', '.'],
    lettersCaption: 'أبج',
  },
  // The InScript arrangement: vowel signs on the left, and their full vowels under Shift.
  hi: {
    letters: ['ौैाीूबहगदजड', 'ोे्िुपरकतचट', 'ंमनवलसयृ़'],
    shiftedLetters: ['औऐआईऊभङघधझढ', 'ओएअइउफऱखथछठ', 'ँणञळशषऋःऑ'],
    accents: ['ऑऍॉॅ', 'ॠॄऽॐ', '॥॰₹'],
    symbols: ['1234567890', '-/:;()₹&@"', "?!'—….%"],
    punctuation: [',', '।'],
    lettersCaption: 'कखग',
  },
};

export function getKeyLayout(language: Language): KeyLayout {
  return KEY_LAYOUTS[language];
}

export function getKeyRows(language: Language, layer: KeyLayer, isShifted: boolean): string[][] {
  const layout = KEY_LAYOUTS[language];
  const rows = (isShifted && layer === 'letters' && layout.shiftedLetters) || layout[layer];
  return rows.map(row => Array.from(isShifted ? row.toUpperCase() : row));
}

/** A combining mark is drawn on a dotted circle. */
export function getKeyCaption(character: string): string {
  return /\p{M}/u.test(character) ? `◌${character}` : character;
}
