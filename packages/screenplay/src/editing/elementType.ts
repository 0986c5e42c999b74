import type { ElementType, Position, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { getDefaultLanguage } from '../languages/defaultLanguage';
import { startsWithHeadingPrefix } from '../languages/heading';
import { replaceElement } from './elementEdits';
import {
  addParentheses,
  isEmptyElement,
  isInitialHeading,
  removeParentheses,
  spliceText,
} from './elementText';
import { getEndPosition, locateElement, type EditResult } from './positions';

/** Returns `element` as `type`, without the fields that belong to its former type. */
export function assignType(element: ScriptElement, type: ElementType): ScriptElement {
  const { styleName, styleOverrides, alignment, isDualDialogue, ...fields } = element;
  return { ...fields, type };
}

/**
 * Changes the type of the caret's element and adds or removes its parentheses. In a bilingual
 * script an empty element takes the new type's default language. An omitted heading stays.
 */
export function setElementType(
  document: ScriptDocument,
  caret: Position,
  type: ElementType,
): EditResult {
  const { element, index } = locateElement(document, caret.elementId);
  const isUnchanged = element.type === type && element.styleName === undefined;
  if (isUnchanged || element.isOmitted) return { document, caret };

  let converted = assignType(element, type);
  if (isInitialHeading(element)) converted = spliceText(converted, 0, element.text.length);
  if (element.type === 'parenthetical') converted = removeParentheses(converted);
  if (type === 'parenthetical') converted = addParentheses(converted);
  if (document.script.bilingual && isEmptyElement(converted)) {
    converted = { ...converted, lang: getDefaultLanguage(document.script, type) };
  }

  const offsetInBrackets = Math.max(0, caret.offset - getOpeningBracketLength(element));
  const offset = Math.min(
    offsetInBrackets + getOpeningBracketLength(converted),
    getEndPosition(converted).offset,
  );
  return { document: replaceElement(document, index, converted), caret: { ...caret, offset } };
}

/**
 * Makes the caret's action a heading when the edit from `previousText` completed a heading prefix,
 * and returns null otherwise. Typing on after an undo therefore leaves the action as it is.
 */
export function convertActionToHeading(
  document: ScriptDocument,
  caret: Position,
  previousText: string,
): EditResult | null {
  const { element } = locateElement(document, caret.elementId);
  if (element.type !== 'action' || !startsWithHeadingPrefix(element.text)) return null;
  if (startsWithHeadingPrefix(previousText)) return null;
  return setElementType(document, caret, 'heading');
}

function getOpeningBracketLength(element: ScriptElement): number {
  return element.text.startsWith('(') ? 1 : 0;
}
