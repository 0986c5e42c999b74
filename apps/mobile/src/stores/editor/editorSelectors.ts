import {
  findMatches,
  getCurrentRevision,
  getSuggestions,
  hasRevisionStar,
  type RevisionColor,
  type SearchMatch,
  type Suggestion,
  type SuggestionIndex,
  type TextRange,
} from '@fanoos/screenplay';
import { lruMemoize } from '@reduxjs/toolkit';

import {
  selectCaretElement,
  selectCaretIndex,
  selectDocument,
  selectElement,
  selectOpenScript,
  selectScript,
} from '../openScript/openScriptSelectors';
import type { AppState } from '../store';

const EMPTY_SUGGESTION_INDEX: SuggestionIndex = { characters: [], locations: [] };
const NO_MATCHES: SearchMatch[] = [];

const getMatches = lruMemoize(findMatches);

/** Limited to the text: iOS can report a selection before the change that makes it valid. */
export function selectSelection(state: AppState): TextRange {
  const { id: elementId, text } = selectCaretElement(state);
  const { start, end } = state.editor.selection;
  return { elementId, start: Math.min(start, text.length), end: Math.min(end, text.length) };
}

/** The selected text, or the caret's whole element when nothing is selected. */
export function selectPassageRange(state: AppState): TextRange {
  const selection = selectSelection(state);
  if (selection.start < selection.end) return selection;
  return { ...selection, start: 0, end: selectCaretElement(state).text.length };
}

export function selectSuggestions(state: AppState): Suggestion[] {
  const index = selectOpenScript(state).analysis?.suggestionIndex ?? EMPTY_SUGGESTION_INDEX;
  return getSuggestions(selectDocument(state), selectCaretElement(state).id, index);
}

/** Undefined until the first analysis. */
export function selectCaretPageNumber(state: AppState): number | undefined {
  const { analysis } = selectOpenScript(state);
  return analysis?.elementPageNumbers[selectCaretIndex(state)] ?? analysis?.pageCount;
}

export function selectStarColor(state: AppState, elementId: string): RevisionColor | undefined {
  const script = selectScript(state);
  const element = selectElement(state, elementId);
  return element && hasRevisionStar(element, script)
    ? getCurrentRevision(script)?.color
    : undefined;
}

export function selectMatches(state: AppState): SearchMatch[] {
  const { mode, search } = state.editor;
  return mode === 'finding'
    ? getMatches(selectDocument(state).elements, search.query, search)
    : NO_MATCHES;
}

/** The index of the first match that starts at or after the selection, wrapping to the first. */
export function selectCurrentMatchIndex(state: AppState): number {
  const caretIndex = selectCaretIndex(state);
  const { start } = state.editor.selection;
  const index = selectMatches(state).findIndex(
    match =>
      match.elementIndex > caretIndex ||
      (match.elementIndex === caretIndex && match.start >= start),
  );
  return Math.max(index, 0);
}

/** The first and last element index of the selected range, or null when none is selected. */
export function selectRangeIndexes(state: AppState): [number, number] | null {
  const { elementRange } = state.editor;
  if (!elementRange) return null;
  const { elementIndexes } = selectOpenScript(state).outline;
  const indexes = [elementRange.anchorId, elementRange.focusId].map(
    id => elementIndexes.get(id) ?? 0,
  );
  return [Math.min(...indexes), Math.max(...indexes)];
}

export function selectIsInRange(state: AppState, elementId: string): boolean {
  const range = selectRangeIndexes(state);
  const index = selectOpenScript(state).outline.elementIndexes.get(elementId) ?? -1;
  return range !== null && range[0] <= index && index <= range[1];
}
