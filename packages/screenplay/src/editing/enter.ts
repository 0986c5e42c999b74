import type { ElementType, Position, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { createEmptyElement, spliceElements, splitElement } from './elementEdits';
import { addParentheses, isEmptyElement, removeParentheses, spliceText } from './elementText';
import { assignType } from './elementType';
import { getEndPosition, locateElement, type EditResult } from './positions';

const NEXT_TYPES: Record<ElementType, ElementType> = {
  heading: 'action',
  action: 'action',
  character: 'dialogue',
  parenthetical: 'dialogue',
  dialogue: 'action',
  transition: 'heading',
};

/**
 * Applies the Enter key. At the end of the text it opens the next default element, at the start
 * it inserts an empty element above, and elsewhere it splits the element.
 */
export function insertParagraphBreak(
  document: ScriptDocument,
  caret: Position,
  createId: () => string,
): EditResult {
  const { element, index } = locateElement(document, caret.elementId);
  const newId = createId();
  const newCaret = { elementId: newId, offset: 0 };

  if (isEmptyElement(element) || caret.offset >= getEndPosition(element).offset) {
    const nextElement = createEmptyElement(document.script, NEXT_TYPES[element.type], newId);
    return { document: spliceElements(document, index + 1, 0, [nextElement]), caret: newCaret };
  }
  if (isEmptyElement({ ...element, text: element.text.slice(0, caret.offset) })) {
    const followsCue = element.type === 'dialogue' || element.type === 'parenthetical';
    const emptyElement = createEmptyElement(
      document.script,
      followsCue ? 'dialogue' : 'action',
      newId,
    );
    return { document: spliceElements(document, index, 0, [emptyElement]), caret };
  }
  if (element.type === 'action' || element.type === 'dialogue') {
    return { document: splitElement(document, caret, newId), caret: newCaret };
  }
  const halves = splitIntoNextType(element, caret.offset, newId);
  return { document: spliceElements(document, index, 1, halves), caret: newCaret };
}

function splitIntoNextType(element: ScriptElement, offset: number, newId: string): ScriptElement[] {
  const firstHalf = spliceText(element, offset, element.text.length);
  const { startsNewPage, ...remainder } = spliceText(element, 0, offset);
  const secondHalf = assignType({ ...remainder, id: newId }, NEXT_TYPES[element.type]);
  const splitsBrackets = element.type === 'parenthetical' && !firstHalf.text.includes(')');
  if (!splitsBrackets) return [firstHalf, secondHalf];
  return [addParentheses(firstHalf), removeParentheses(secondHalf)];
}
