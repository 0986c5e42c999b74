/** Limits apply to imports and edits, never to stored data. Lengths count code points. */
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_ELEMENT_COUNT = 50_000;
export const MAX_ELEMENT_LENGTH = 20_000;
export const MAX_TITLE_LENGTH = 120;
/** The length of a review note, a capture or a Line Polish passage. */
export const MAX_PASSAGE_LENGTH = 2_000;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function exceedsLength(text: string, maxLength: number): boolean {
  // A string has no more code points than UTF-16 units, so short text needs no count.
  return text.length > maxLength && countCodePoints(text) > maxLength;
}

export function truncateToLength(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
