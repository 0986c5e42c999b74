import type { ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { compareElements, hasSameContent } from './compareElements';
import { deleteElement } from './deletion';
import { replaceElement, spliceElements } from './elementEdits';
import { getEndPosition, type EditResult } from './positions';
import { stampRevision } from './revisions';

/**
 * Replaces the elements with those of a checkpoint. Lines that this changes take the revision
 * star, and the others keep the mark that they have now.
 */
export function restoreElements(
  document: ScriptDocument,
  checkpointElements: readonly ScriptElement[],
): ScriptDocument {
  const currentElements = new Map(document.elements.map(element => [element.id, element]));
  const changes = compareElements(document.elements, checkpointElements);
  const changedIndexes = new Set(changes.map(change => Math.max(0, change.newIndex)));
  const elements = checkpointElements.map((element, index) => {
    const current = currentElements.get(element.id);
    const restored =
      current && hasSameContent(current, element)
        ? { ...element, revisionMark: current.revisionMark }
        : element;
    return changedIndexes.has(index) ? stampRevision(restored, document.script) : restored;
  });
  return { ...document, elements };
}

/** Returns one element to its state in a checkpoint: reverted, put back, or deleted if newer. */
export function revertElement(
  document: ScriptDocument,
  checkpointElements: readonly ScriptElement[],
  elementId: string,
): EditResult {
  const checkpointIndex = checkpointElements.findIndex(element => element.id === elementId);
  const element = checkpointElements[checkpointIndex];
  if (!element) return deleteElement(document, elementId);

  const caret = getEndPosition(element);
  const currentIndexes = new Map(document.elements.map(({ id }, index) => [id, index]));
  const currentIndex = currentIndexes.get(elementId);
  if (currentIndex !== undefined)
    return { document: replaceElement(document, currentIndex, element), caret };

  const precedingIndexes = checkpointElements
    .slice(0, checkpointIndex)
    .flatMap(({ id }) => currentIndexes.get(id) ?? []);
  const insertionIndex = (precedingIndexes.at(-1) ?? -1) + 1;
  return { document: spliceElements(document, insertionIndex, 0, [element]), caret };
}
