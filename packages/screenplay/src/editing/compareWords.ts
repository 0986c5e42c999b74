import { diffArrays } from 'diff';

/** A word in any alphabet with its marks and inner apostrophes, a run of spaces, or one sign. */
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}\p{Cf}]+(?:['’]\p{L}+)*|\s+|\S/gu;

/** The diff's cost is quadratic in this count. Texts that differ more count as fully replaced. */
const MAX_EDITED_TOKEN_COUNT = 600;

export interface DiffSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

/**
 * Compares two texts word by word. The segments that are not `added` spell `oldText`, and those
 * that are not `removed` spell `newText`. A rewritten phrase is one removal and one addition.
 */
export function compareWords(oldText: string, newText: string): DiffSegment[] {
  const changes = diffArrays(splitTokens(oldText), splitTokens(newText), {
    maxEditLength: MAX_EDITED_TOKEN_COUNT,
  });
  if (!changes) return createReplacement(oldText, newText);

  const segments: DiffSegment[] = [];
  let removedText = '';
  let addedText = '';
  changes.forEach(({ value, added, removed }, index) => {
    const text = value.join('');
    const isSpaceBetweenChanges = text === ' ' && index > 0 && index < changes.length - 1;
    if (added || removed || isSpaceBetweenChanges) {
      if (!added) removedText += text;
      if (!removed) addedText += text;
      return;
    }
    segments.push(...createReplacement(removedText, addedText), { kind: 'unchanged', text });
    removedText = '';
    addedText = '';
  });
  return [...segments, ...createReplacement(removedText, addedText)];
}

function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

function createReplacement(removedText: string, addedText: string): DiffSegment[] {
  const segments: DiffSegment[] = [
    { kind: 'removed', text: removedText },
    { kind: 'added', text: addedText },
  ];
  return segments.filter(segment => segment.text !== '');
}
