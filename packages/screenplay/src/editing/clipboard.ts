import { getDisplayText } from '../document/display';
import type { Position, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { isSpeechBody } from '../pagination/speeches';
import { deleteElements, resolveElementRange, type ElementRange } from './deletion';
import { isEmptyElement } from './elementText';
import { insertElements } from './insertion';
import type { EditResult } from './positions';

export interface ElementClipboard {
  elements: ScriptElement[];
  /** True from a cut until its first paste, which keeps the ids so that attached data follows. */
  keepsIds: boolean;
}

interface CutResult extends EditResult {
  clipboard: ElementClipboard;
}

/** Omitted headings are left out, because they only reserve a scene number. */
export function copyElements(document: ScriptDocument, range: ElementRange): ElementClipboard {
  const { startIndex, endIndex } = resolveElementRange(document, range);
  const elements = document.elements.slice(startIndex, endIndex);
  return { elements: elements.filter(element => !element.isOmitted), keepsIds: false };
}

export function cutElements(document: ScriptDocument, range: ElementRange): CutResult {
  const clipboard = { ...copyElements(document, range), keepsIds: true };
  return { ...deleteElements(document, range), clipboard };
}

/** An id that is in the script is never reused. */
export function pasteElements(
  document: ScriptDocument,
  caret: Position,
  clipboard: ElementClipboard,
  createId: () => string,
): EditResult {
  const remainingElements = document.elements.filter(
    element => element.id !== caret.elementId || !isEmptyElement(element),
  );
  const usedIds = new Set(remainingElements.map(element => element.id));
  const elements = clipboard.elements.map(element =>
    clipboard.keepsIds && !usedIds.has(element.id) ? element : { ...element, id: createId() },
  );
  return insertElements(document, caret, elements, createId);
}

/** Returns text for the system clipboard, spaced so that pasting it infers the same types. */
export function formatElementsAsText(elements: readonly ScriptElement[]): string {
  const paragraphs = elements.map(
    (element, index) =>
      (index === 0 || isSpeechBody(element) ? '' : '\n') + getDisplayText(element),
  );
  return paragraphs.join('\n');
}
