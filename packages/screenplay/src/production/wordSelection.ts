import type { ScriptElement } from '../document/element';
import type { TextRange } from '../editing/positions';

/** An apostrophe ends a word, so that "Omar's" and "l'épée" offer the name or the noun alone. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:[\p{Cf}-][\p{L}\p{M}\p{N}]+)*/gu;

export function listWordRanges({ id, text }: ScriptElement): TextRange[] {
  return Array.from(text.matchAll(WORD_PATTERN), match => ({
    elementId: id,
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/**
 * Returns the selection after a tap on `word`. A word outside the selection extends it within one
 * element. A word inside it becomes the whole selection, or clears it when it already was.
 */
export function extendWordSelection(
  selection: TextRange | null,
  word: TextRange,
): TextRange | null {
  if (selection?.elementId !== word.elementId) return word;
  if (word.start < selection.start) return { ...selection, start: word.start };
  if (word.end > selection.end) return { ...selection, end: word.end };
  return word.start === selection.start && word.end === selection.end ? null : word;
}
