const LATIN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the label at the zero-based `index` of the sequence A, B … Z, AA, AB. */
export function toLetterLabel(index: number, alphabet = LATIN_ALPHABET): string {
  const lastLetter = alphabet.charAt(index % alphabet.length);
  if (index < alphabet.length) return lastLetter;
  return toLetterLabel(Math.floor(index / alphabet.length) - 1, alphabet) + lastLetter;
}
