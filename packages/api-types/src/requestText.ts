/** An address copied from right-to-left text can carry invisible direction marks. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** The server refuses U+0000 and unpaired surrogates. One unit replaces one, so offsets hold. */
export function replaceInvalidCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '\uFFFD');
}
