import type { Position } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { inferElementLanguage } from '../languages/inference';
import { isEmptyElement } from './elementText';
import { setElementType } from './elementType';
import { insertParagraphBreak } from './enter';
import { setElementLanguage } from './formatting';
import { insertText } from './insertion';
import { getEndPosition, locateElement, type EditResult } from './positions';

/**
 * Inserts prose that was written elsewhere. It goes at the caret in action or dialogue, and in a
 * new paragraph after any other type, so that it never becomes part of a heading or a name.
 */
export function insertPassage(
  document: ScriptDocument,
  caret: Position,
  text: string,
  createId: () => string,
): EditResult {
  let target = openProseElement(document, caret, createId);
  const { element } = locateElement(target.document, target.caret.elementId);
  if (isEmptyElement(element)) {
    target = setElementLanguage(
      target.document,
      target.caret,
      inferElementLanguage(text, element.lang),
    );
  }
  const spacedText = addWordSpacing(text, element.text, target.caret.offset);
  return insertText(target.document, target.caret, spacedText, createId);
}

/** Keeps `text` from joining the words on either side of `offset` in `elementText`. */
function addWordSpacing(text: string, elementText: string, offset: number): string {
  const leadingSpace = /\S/.test(elementText.charAt(offset - 1)) ? ' ' : '';
  const trailingSpace = /[\p{L}\p{N}]/u.test(elementText.charAt(offset)) ? ' ' : '';
  return leadingSpace + text + trailingSpace;
}

function openProseElement(
  document: ScriptDocument,
  caret: Position,
  createId: () => string,
): EditResult {
  const { element } = locateElement(document, caret.elementId);
  if (element.type === 'action' || element.type === 'dialogue') return { document, caret };
  const opened = insertParagraphBreak(document, getEndPosition(element), createId);
  return element.type === 'transition'
    ? setElementType(opened.document, opened.caret, 'action')
    : opened;
}
