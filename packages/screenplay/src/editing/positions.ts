import type { Position, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';

/** What a command returns. A command that changes nothing returns the same document object. */
export interface EditResult {
  document: ScriptDocument;
  caret: Position;
}

/** A half-open range of UTF-16 offsets in one element. */
export interface TextRange {
  elementId: string;
  start: number;
  end: number;
}

interface LocatedElement {
  element: ScriptElement;
  index: number;
}

export function locateElement(document: ScriptDocument, elementId: string): LocatedElement {
  const index = document.elements.findIndex(element => element.id === elementId);
  const element = document.elements[index];
  if (!element) throw new RangeError(`elementId ${elementId} is absent from elements`);
  return { element, index };
}

/** Returns the position after the element's text, inside a parenthetical's closing bracket. */
export function getEndPosition({ id, type, text }: ScriptElement): Position {
  const hasClosingBracket = type === 'parenthetical' && text.endsWith(')');
  return { elementId: id, offset: hasClosingBracket ? text.length - 1 : text.length };
}

/** Returns `position` limited to its element's text, or the script's start if that is absent. */
export function clampPosition({ elements }: ScriptDocument, position: Position | null): Position {
  const element = elements.find(({ id }) => id === position?.elementId) ?? elements[0];
  if (!element) throw new RangeError('elements is empty');
  const offset = position?.elementId === element.id ? position.offset : 0;
  return { elementId: element.id, offset: Math.min(offset, element.text.length) };
}
