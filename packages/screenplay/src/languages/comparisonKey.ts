const PRINTABLE_ASCII = /^[ -~]*$/;
const ALEF_FORMS = /[\u0622\u0623\u0625\u0671]/g;

/**
 * Latin accents, Arabic vowel marks and the nukta, then tatweel and bidi controls. U+0306 stays
 * because it distinguishes Й from И, and other Devanagari marks stay because they are vowels.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u0305]|[\u0307-\u036F]|[\u064B-\u0652]|\u0670|\u093C|[\u0640\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

/** Removes the differences of case and spelling that search ignores. Punctuation stays. */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .replace(ALEF_FORMS, '\u0627')
    .replaceAll('\u2019', "'")
    .replaceAll('\u00A0', ' ')
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC');
}

/** Returns the key on which terms, names and locations compare equal: folded and without dots. */
export function toComparisonKey(text: string): string {
  return foldText(text).replaceAll('.', '').replace(/\s+/g, ' ').trim();
}
