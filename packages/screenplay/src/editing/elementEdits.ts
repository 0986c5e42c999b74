import type { ElementType, Position, ScriptElement } from '../document/element';
import { MAX_ELEMENT_COUNT } from '../document/limits';
import type { Script } from '../document/script';
import type { ScriptDocument } from '../document/scriptDocument';
import { getDefaultLanguage } from '../languages/defaultLanguage';
import { EditLimitError } from './editLimitError';
import { spliceText } from './elementText';
import { locateElement } from './positions';
import { stampRevision } from './revisions';

export function createEmptyElement(script: Script, type: ElementType, id: string): ScriptElement {
  return { id, type, text: '', lang: getDefaultLanguage(script, type), revisionMark: null };
}

/** Replaces `deleteCount` elements from `startIndex`, stamping new ones with the current revision. */
export function spliceElements(
  document: ScriptDocument,
  startIndex: number,
  deleteCount: number,
  insertedElements: readonly ScriptElement[] = [],
): ScriptDocument {
  const { script, elements } = document;
  const addedCount = insertedElements.length - deleteCount;
  if (addedCount > 0 && elements.length + addedCount > MAX_ELEMENT_COUNT) {
    throw new EditLimitError('elementCount', MAX_ELEMENT_COUNT);
  }
  const stampedElements = insertedElements.map(element => stampRevision(element, script));
  return {
    ...document,
    elements: elements
      .slice(0, startIndex)
      .concat(stampedElements, elements.slice(startIndex + deleteCount)),
  };
}

export function replaceElement(
  document: ScriptDocument,
  index: number,
  element: ScriptElement,
): ScriptDocument {
  const elements = [...document.elements];
  elements[index] = stampRevision(element, document.script);
  return { ...document, elements };
}

/** Splits an element into two of the same type. The first half keeps the id. */
export function splitElement(
  document: ScriptDocument,
  { elementId, offset }: Position,
  newId: string,
): ScriptDocument {
  const { element, index } = locateElement(document, elementId);
  const firstHalf = spliceText(element, offset, element.text.length);
  const { startsNewPage, isDualDialogue, ...secondHalf } = spliceText(element, 0, offset);
  return spliceElements(document, index, 1, [firstHalf, { ...secondHalf, id: newId }]);
}
