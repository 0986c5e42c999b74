import type { EmphasisRange, ScriptElement } from '../document/element';
import { exceedsLength, MAX_ELEMENT_LENGTH } from '../document/limits';
import { getHeadingPrefix } from '../languages/terms';
import { EditLimitError } from './editLimitError';
import { normalizeEmphasisRanges, shiftEmphasisRanges } from './emphasisRanges';

export function setEmphasisRanges(
  element: ScriptElement,
  ranges: readonly EmphasisRange[],
): ScriptElement {
  const { emphasisRanges, ...plainElement } = element;
  const normalizedRanges = normalizeEmphasisRanges(ranges);
  if (normalizedRanges.length === 0) return plainElement;
  return { ...plainElement, emphasisRanges: normalizedRanges };
}

/** Replaces offsets `start` to `end` and shifts the emphasis. An omitted heading is revived. */
export function spliceText(
  element: ScriptElement,
  start: number,
  end: number,
  insertedText = '',
): ScriptElement {
  if (start > end || end > element.text.length) {
    throw new RangeError(`range ${start}-${end} is outside text length ${element.text.length}`);
  }
  const text = element.text.slice(0, start) + insertedText + element.text.slice(end);
  // Stored text may already exceed the limit, and must remain possible to shorten.
  if (text.length > element.text.length && exceedsLength(text, MAX_ELEMENT_LENGTH)) {
    throw new EditLimitError('elementLength', MAX_ELEMENT_LENGTH);
  }
  const { isOmitted, emphasisRanges = [], ...fields } = element;
  const ranges = shiftEmphasisRanges(emphasisRanges, start, end, insertedText.length);
  return setEmphasisRanges({ ...fields, text }, ranges);
}

function appendText(element: ScriptElement, text: string): ScriptElement {
  return spliceText(element, element.text.length, element.text.length, text);
}

/** Returns `first` with the text and the emphasis of `second` appended. */
export function joinElements(first: ScriptElement, second: ScriptElement): ScriptElement {
  return setEmphasisRanges(appendText(first, second.text), [
    ...(first.emphasisRanges ?? []),
    ...shiftEmphasisRanges(second.emphasisRanges ?? [], 0, 0, first.text.length),
  ]);
}

export function addParentheses(element: ScriptElement): ScriptElement {
  const openedElement = element.text.startsWith('(') ? element : spliceText(element, 0, 0, '(');
  return openedElement.text.endsWith(')') ? openedElement : appendText(openedElement, ')');
}

export function removeParentheses(element: ScriptElement): ScriptElement {
  const { text } = element;
  const unclosedElement = text.endsWith(')')
    ? spliceText(element, text.length - 1, text.length)
    : element;
  return text.startsWith('(') ? spliceText(unclosedElement, 0, 1) : unclosedElement;
}

/** A parenthetical that holds only its brackets is empty. An omitted heading is not. */
export function isEmptyElement({ type, text, isOmitted }: ScriptElement): boolean {
  if (type === 'parenthetical') return /^\(?\)?$/.test(text);
  return text === '' && !isOmitted;
}

/** Tells whether `element` holds only the interior term with which a new script begins. */
export function isInitialHeading({ type, text, lang }: ScriptElement): boolean {
  return type === 'heading' && text === getHeadingPrefix(lang, 'interior');
}
