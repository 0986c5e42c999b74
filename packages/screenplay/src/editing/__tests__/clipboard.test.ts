import { expect, it } from 'vitest';

import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
} from '../../test-utils';
import { copyElements, cutElements, formatElementsAsText, pasteElements } from '../clipboard';
import { createId } from './editingTestUtils';

const document = buildDocument([
  buildHeading({ id: 'heading' }),
  buildCharacter({ id: 'cue', text: 'Maya' }),
  buildDialogue({ id: 'dialogue' }),
  buildAction({ id: 'action' }),
]);
const range = { anchorId: 'action', focusId: 'dialogue' };
const scriptStart = { elementId: 'heading', offset: 0 };

function listIds({ document: { elements } }) {
  return elements.map(element => element.id);
}

it('cuts a range selected backwards', () => {
  expect(listIds(cutElements(document, range))).toEqual(['heading', 'cue']);
});

it('keeps ids and types on the first paste after a cut', () => {
  const cut = cutElements(document, range);

  const pasted = pasteElements(cut.document, scriptStart, cut.clipboard, createId);

  expect(pasted.document.elements.slice(0, 2)).toEqual(document.elements.slice(2));
});

it('gives new ids once the clipboard no longer keeps them', () => {
  const cut = cutElements(document, range);
  const clipboard = { ...cut.clipboard, keepsIds: false };

  const pasted = pasteElements(cut.document, scriptStart, clipboard, createId);

  expect(listIds(pasted)).not.toContain('action');
});

it('does not duplicate ids when the cut was undone before the paste', () => {
  const pasted = pasteElements(
    document,
    scriptStart,
    cutElements(document, range).clipboard,
    createId,
  );

  expect(new Set(listIds(pasted)).size).toBe(6);
});

it('keeps every id when the whole script is cut and pasted', () => {
  const cut = cutElements(document, { anchorId: 'heading', focusId: 'action' });

  const pasted = pasteElements(cut.document, cut.caret, cut.clipboard, createId);

  expect(pasted.document.elements).toEqual(document.elements);
});

it('splits the text that a paste lands in', () => {
  const clipboard = copyElements(document, { anchorId: 'cue', focusId: 'cue' });

  const pasted = pasteElements(document, { elementId: 'action', offset: 3 }, clipboard, createId);

  expect(pasted.document.elements.slice(3).map(element => element.text)).toEqual([
    'He ',
    'Maya',
    'runs.',
  ]);
});

it('formats plain text with a blank line between blocks', () => {
  expect(formatElementsAsText(document.elements)).toBe(
    'INT. KITCHEN - NIGHT\n\nMAYA\nWait for me.\n\nHe runs.',
  );
});
