import type { Position } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { replaceElement } from './elementEdits';
import { spliceText } from './elementText';
import { hasLineBreak, insertText, replaceTextRange } from './insertion';
import { locateElement, type EditResult } from './positions';

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

interface TextChange {
  start: number;
  end: number;
  insertedText: string;
}

/**
 * Sets the caret's element to `text`, the input's new value, unchanged. Only a newly inserted
 * newline alters it, by splitting the element. `caret` is the position before the change; a stale
 * offset affects no text.
 */
export function changeElementText(
  document: ScriptDocument,
  caret: Position,
  text: string,
  createId: () => string,
): EditResult {
  const { elementId } = caret;
  const { element, index } = locateElement(document, elementId);
  if (text === element.text) return { document, caret };

  const { start, end, insertedText } = findTextChange(element.text, text, caret.offset);
  if (hasLineBreak(insertedText)) {
    const cleared = replaceTextRange(document, { elementId, start, end }, '');
    return insertText(cleared.document, cleared.caret, insertedText, createId);
  }
  return {
    document: replaceElement(document, index, spliceText(element, start, end, insertedText)),
    caret: { elementId, offset: start + insertedText.length },
  };
}

/**
 * Finds the smallest replacement that turns `oldText` into `newText`. Where repeated letters allow
 * several, it returns the one nearest to `caretOffset`.
 */
function findTextChange(oldText: string, newText: string, caretOffset: number): TextChange {
  let start = 0;
  let end = oldText.length;
  let newEnd = newText.length;

  function trimCommonSuffix(minEnd: number): void {
    while (end > minEnd && newEnd > start && oldText[end - 1] === newText[newEnd - 1]) {
      end -= 1;
      newEnd -= 1;
    }
  }

  trimCommonSuffix(caretOffset);
  while (start < end && start < newEnd && oldText[start] === newText[start]) start += 1;
  trimCommonSuffix(start);
  // Two emoji can share their high surrogate, and an emphasis boundary must not divide the pair.
  if (start > 0 && LOW_SURROGATE.test(oldText.charAt(start))) start -= 1;
  return { start, end, insertedText: newText.slice(start, newEnd) };
}
