import type { ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { foldText } from '../languages/comparisonKey';
import { spliceText } from './elementText';
import type { TextRange } from './positions';
import { stampRevision } from './revisions';

/** JavaScript's word boundary knows only ASCII. Marks and joiners are part of a word. */
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]|\u200C|\u200D/u;

export interface SearchMatch extends TextRange {
  elementIndex: number;
}

interface SearchOptions {
  matchesWholeWord?: boolean;
}

/** Finds `query` in script order, ignoring case, accents and Arabic vowel marks. */
export function findMatches(
  elements: readonly ScriptElement[],
  query: string,
  { matchesWholeWord = false }: SearchOptions = {},
): SearchMatch[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [];
  const matches: SearchMatch[] = [];
  const foldCache = new Map<string, string>();

  elements.forEach(({ id: elementId, text }, elementIndex) => {
    if (!foldText(text).includes(foldedQuery)) return;
    const { foldedText, sourceOffsets } = foldWithOffsets(text, foldCache);
    let index = foldedText.indexOf(foldedQuery);
    while (index !== -1) {
      const start = sourceOffsets[index] ?? text.length;
      const end = sourceOffsets[index + foldedQuery.length] ?? text.length;
      const isMatch =
        !matchesWholeWord || (isWordBoundary(text, start) && isWordBoundary(text, end));
      if (isMatch) matches.push({ elementId, elementIndex, start, end });
      index = foldedText.indexOf(foldedQuery, index + (isMatch ? foldedQuery.length : 1));
    }
  });
  return matches;
}

export function isWordBoundary(text: string, offset: number): boolean {
  return !WORD_CHARACTER.test(text.charAt(offset - 1)) || !WORD_CHARACTER.test(text.charAt(offset));
}

/** Replaces every one of `matches`, which must not overlap, with `replacement` as typed. */
export function replaceMatches(
  document: ScriptDocument,
  matches: readonly TextRange[],
  replacement: string,
): ScriptDocument {
  return replaceRanges(document, matches, () => replacement);
}

/** `getReplacement` receives the element's text before any replacement, and the range. */
export function replaceRanges(
  document: ScriptDocument,
  ranges: readonly TextRange[],
  getReplacement: (text: string, range: TextRange) => string,
): ScriptDocument {
  if (ranges.length === 0) return document;
  // Replacing from the end keeps the offsets of the earlier ranges valid.
  const rangesByElementId = new Map<string, TextRange[]>();
  for (const range of [...ranges].sort((first, second) => second.start - first.start)) {
    const elementRanges = rangesByElementId.get(range.elementId) ?? [];
    elementRanges.push(range);
    rangesByElementId.set(range.elementId, elementRanges);
  }

  const elements = document.elements.map(element => {
    let changed = element;
    for (const range of rangesByElementId.get(element.id) ?? []) {
      changed = spliceText(changed, range.start, range.end, getReplacement(element.text, range));
    }
    return changed.text === element.text ? element : stampRevision(changed, document.script);
  });
  return { ...document, elements };
}

/** `sourceOffsets` maps each offset of `foldedText` to its offset in `text`. */
function foldWithOffsets(
  text: string,
  foldCache: Map<string, string>,
): { foldedText: string; sourceOffsets: number[] } {
  let foldedText = '';
  const sourceOffsets: number[] = [];
  for (let offset = 0; offset < text.length; offset += 1) {
    const character = text.charAt(offset);
    let foldedCharacter = foldCache.get(character);
    if (foldedCharacter === undefined) {
      foldedCharacter = foldText(character);
      foldCache.set(character, foldedCharacter);
    }
    foldedText += foldedCharacter;
    while (sourceOffsets.length < foldedText.length) sourceOffsets.push(offset);
  }
  return { foldedText, sourceOffsets };
}
