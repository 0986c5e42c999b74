import type { ScriptDocument } from '../document/scriptDocument';
import { createEmptyElement, replaceElement, spliceElements } from './elementEdits';
import { isEmptyElement, joinElements } from './elementText';
import { getEndPosition, locateElement, type EditResult } from './positions';

/** Whole elements from one id to the other, in either order, with both ends included. */
export interface ElementRange {
  anchorId: string;
  focusId: string;
}

interface IndexRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export function resolveElementRange(document: ScriptDocument, range: ElementRange): IndexRange {
  const anchorIndex = locateElement(document, range.anchorId).index;
  const focusIndex = locateElement(document, range.focusId).index;
  return {
    startIndex: Math.min(anchorIndex, focusIndex),
    endIndex: Math.max(anchorIndex, focusIndex) + 1,
  };
}

/**
 * Deletes a range and moves the caret to the adjacent element, which takes the revision star when
 * text was deleted. Deleting every element leaves one empty action.
 */
export function deleteElements(document: ScriptDocument, range: ElementRange): EditResult {
  const { startIndex, endIndex } = resolveElementRange(document, range);
  const shortened = spliceElements(document, startIndex, endIndex - startIndex);
  const adjacentIndex = Math.max(0, startIndex - 1);
  const adjacentElement = shortened.elements[adjacentIndex];
  if (!adjacentElement) {
    const emptyAction = createEmptyElement(document.script, 'action', range.anchorId);
    return {
      document: spliceElements(shortened, 0, 0, [emptyAction]),
      caret: getEndPosition(emptyAction),
    };
  }

  const deletesText = !document.elements.slice(startIndex, endIndex).every(isEmptyElement);
  return {
    document: deletesText ? replaceElement(shortened, adjacentIndex, adjacentElement) : shortened,
    caret:
      startIndex > 0
        ? getEndPosition(adjacentElement)
        : { elementId: adjacentElement.id, offset: 0 },
  };
}

export function deleteElement(document: ScriptDocument, elementId: string): EditResult {
  return deleteElements(document, { anchorId: elementId, focusId: elementId });
}

/**
 * Applies Backspace at the start of an element. If either element is empty, that one is removed
 * and the other keeps its id and type. Text never merges with an omitted heading.
 */
export function mergeWithPrevious(document: ScriptDocument, elementId: string): EditResult {
  const { element, index } = locateElement(document, elementId);
  const previous = document.elements[index - 1];
  const caret = { elementId, offset: 0 };

  if (isEmptyElement(element) && document.elements.length > 1)
    return deleteElement(document, elementId);
  if (!previous) return { document, caret };
  if (isEmptyElement(previous)) return { document: spliceElements(document, index - 1, 1), caret };
  if (element.isOmitted || previous.isOmitted) return { document, caret };
  return {
    document: spliceElements(document, index - 1, 2, [joinElements(previous, element)]),
    caret: { elementId: previous.id, offset: previous.text.length },
  };
}
