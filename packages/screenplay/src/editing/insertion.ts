import type { Position, ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { getDefaultLanguage } from '../languages/defaultLanguage';
import { inferElementLanguage } from '../languages/inference';
import { mergeWithPrevious } from './deletion';
import { replaceElement, spliceElements } from './elementEdits';
import { isEmptyElement, isInitialHeading, spliceText } from './elementText';
import { insertParagraphBreak } from './enter';
import { listCharacters } from './nameIndex';
import { inferParagraphs } from './pastedLines';
import { getEndPosition, locateElement, type EditResult, type TextRange } from './positions';

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/** Replaces a range with `text` as it is: a newline in `text` stays inside the element. */
export function replaceTextRange(
  document: ScriptDocument,
  { elementId, start, end }: TextRange,
  text: string,
): EditResult {
  const { element, index } = locateElement(document, elementId);
  const caret = { elementId, offset: start + text.length };
  const changedElement = spliceText(element, start, end, text);
  if (changedElement.text === element.text) return { document, caret };
  return { document: replaceElement(document, index, changedElement), caret };
}

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK.test(text);
}

/**
 * Inserts plain text. One trailing newline acts as Enter, and several lines become elements of
 * inferred types and languages.
 */
export function insertText(
  document: ScriptDocument,
  position: Position,
  text: string,
  createId: () => string,
): EditResult {
  const lines = text.split(LINE_BREAK);
  const [firstLine = '', ...otherLines] = lines;
  if (otherLines.some(line => line.trim() !== ''))
    return insertLines(document, position, lines, createId);
  const result = insertInline(document, position, firstLine);
  return otherLines.length > 0
    ? insertParagraphBreak(result.document, result.caret, createId)
    : result;
}

/**
 * Inserts whole elements at `position`. They replace an empty element, and split one whose text
 * continues on both sides. The caret ends after the last of them.
 */
export function insertElements(
  document: ScriptDocument,
  position: Position,
  elements: readonly ScriptElement[],
  createId: () => string,
): EditResult {
  const lastElement = elements.at(-1);
  if (!lastElement) return { document, caret: position };
  const caret = getEndPosition(lastElement);
  const { element, index } = locateElement(document, position.elementId);

  if (isEmptyElement(element) || (isInitialHeading(element) && elements[0]?.type === 'heading')) {
    return { document: spliceElements(document, index, 1, elements), caret };
  }
  if (position.offset === 0)
    return { document: spliceElements(document, index, 0, elements), caret };
  const splitDocument = isInsideText(element, position.offset)
    ? insertParagraphBreak(document, position, createId).document
    : document;
  return { document: spliceElements(splitDocument, index + 1, 0, elements), caret };
}

function insertInline(
  document: ScriptDocument,
  { elementId, offset }: Position,
  text: string,
): EditResult {
  return replaceTextRange(document, { elementId, start: offset, end: offset }, text);
}

/** A plain first line continues the text before `position`; the text after it follows the last. */
function insertLines(
  document: ScriptDocument,
  position: Position,
  lines: readonly string[],
  createId: () => string,
): EditResult {
  const { element } = locateElement(document, position.elementId);
  const elements = createElementsFromLines(document, lines, createId);
  const firstLine = lines[0] ?? '';
  const lastLine = lines.at(-1) ?? '';
  const continuesElement =
    firstLine.trim() !== '' &&
    elements[0]?.type === 'action' &&
    (position.offset > 0 || isEmptyElement(element));

  const start = insertInline(document, position, continuesElement ? firstLine : '');
  const remainingElements = continuesElement ? elements.slice(1) : elements;
  const result = insertElements(start.document, start.caret, remainingElements, createId);
  if (!isInsideText(element, position.offset) || lastLine === '') return result;

  const lastInserted = locateElement(result.document, result.caret.elementId);
  const remainder = result.document.elements[lastInserted.index + 1];
  if (remainder?.type !== lastInserted.element.type) return result;
  const trailingSpaces = lastLine.slice(lastLine.trimEnd().length);
  const spaced = insertInline(result.document, result.caret, trailingSpaces);
  return mergeWithPrevious(spaced.document, remainder.id);
}

function createElementsFromLines(
  { script, elements }: ScriptDocument,
  lines: readonly string[],
  createId: () => string,
): ScriptElement[] {
  const knownNameKeys = new Set(listCharacters(elements).map(character => character.key));
  return inferParagraphs(lines, knownNameKeys).map(({ type, text }) => ({
    id: createId(),
    type,
    text,
    lang: inferElementLanguage(text, getDefaultLanguage(script, type)),
    revisionMark: null,
  }));
}

function isInsideText(element: ScriptElement, offset: number): boolean {
  return offset > 0 && offset < getEndPosition(element).offset;
}
