import { expect, it } from 'vitest';

import { listScenes } from '../../document/scenes';
import { buildAction, buildDocument, buildHeading, buildScene } from '../../test-utils';
import { cutElements, pasteElements } from '../clipboard';
import { deleteElement } from '../deletion';
import { setElementType } from '../elementType';
import { moveScene } from '../moveScene';
import { reconcileSceneNumbers } from '../reconcileSceneNumbers';
import { restoreElements } from '../restore';
import { assignLockedNumbers, lockSceneNumbers, unlockSceneNumbers } from '../sceneNumbers';
import { changeElementText } from '../typing';
import { createId } from './editingTestUtils';

const lockedDocument = lockSceneNumbers(
  buildDocument([
    buildHeading({ id: 'h1' }),
    buildAction({ id: 'a1' }),
    buildAction({ id: 'b1' }),
    buildAction({ id: 'empty', text: '' }),
    buildHeading({ id: 'h2' }),
    buildAction({ id: 'a2' }),
    buildHeading({ id: 'h3' }),
    buildAction({ id: 'a3' }),
  ]),
);

function applyEdits(...edits) {
  return edits.reduce(
    (document, edit) => reconcileSceneNumbers(document, edit(document).document, { createId }),
    lockedDocument,
  );
}

const changeType = (elementId, type) => document =>
  setElementType(document, { elementId, offset: 0 }, type);
const removeElement = elementId => document => deleteElement(document, elementId);

function listNumbers(document) {
  return listScenes(document).map(({ number, heading }) =>
    heading.isOmitted ? `${number} omitted` : number,
  );
}

it('prefixes added scenes with a letter before the next number', () => {
  const document = applyEdits(changeType('a1', 'heading'), changeType('b1', 'heading'));

  expect(listNumbers(document)).toEqual(['1', 'A2', 'B2', '2', '3']);
});

it('gives a scene added at the end the next integer', () => {
  expect(listNumbers(applyEdits(changeType('a3', 'heading')))).toEqual(['1', '2', '3', '4']);
});

it('numbers an empty heading at its first letter', () => {
  const typeLetter = document =>
    changeElementText(document, { elementId: 'empty', offset: 0 }, 'I', createId);

  expect(listNumbers(applyEdits(changeType('empty', 'heading'), typeLetter))).toEqual([
    '1',
    'A2',
    '2',
    '3',
  ]);
});

it('leaves no omitted heading for a heading that never had text', () => {
  const document = applyEdits(changeType('empty', 'heading'), changeType('empty', 'action'));

  expect(listNumbers(document)).toEqual(['1', '2', '3']);
});

it('keeps a deleted scene as omitted', () => {
  expect(listNumbers(applyEdits(removeElement('h2')))).toEqual(['1', '2 omitted', '3']);
});

it('leaves the text of a deleted heading in the previous scene', () => {
  const omittedScene = listScenes(applyEdits(removeElement('h2')))[1];

  expect(omittedScene.endIndex - omittedScene.startIndex).toBe(1);
});

it('replaces the omitted heading when the heading returns', () => {
  const document = applyEdits(changeType('h2', 'action'), changeType('h2', 'heading'));

  expect(document.elements).toEqual(lockedDocument.elements);
});

it('never reuses the number of an undone scene', () => {
  const added = applyEdits(changeType('a1', 'heading'));
  const undone = reconcileSceneNumbers(
    added,
    { ...added, elements: lockedDocument.elements },
    { createId, isUndoOrRedo: true },
  );

  const document = reconcileSceneNumbers(undone, changeType('b1', 'heading')(undone).document, {
    createId,
  });

  expect(listNumbers(document)).toEqual(['1', 'B2', '2', '3']);
});

it('keeps the number of a moved scene', () => {
  expect(listNumbers(applyEdits(document => moveScene(document, 'h1', 1)))).toEqual([
    '2',
    '1',
    '3',
  ]);
});

it('keeps the number of a scene that is cut and pasted', () => {
  const cut = cutElements(lockedDocument, { anchorId: 'h2', focusId: 'a2' });
  const paste = document =>
    pasteElements(document, { elementId: 'h1', offset: 0 }, cut.clipboard, createId);

  expect(listNumbers(applyEdits(() => cut, paste))).toEqual(['2', '1', '3']);
});

it('omits the scenes that a restored checkpoint lacks', () => {
  const restore = document => ({
    document: restoreElements(document, lockedDocument.elements.slice(0, 2)),
  });

  expect(listNumbers(applyEdits(removeElement('h2'), restore))).toEqual([
    '1',
    '2 omitted',
    '3 omitted',
  ]);
});

it('renumbers and drops omitted headings on unlocking', () => {
  expect(listNumbers(unlockSceneNumbers(applyEdits(removeElement('h2'))))).toEqual(['1', '2']);
});

it('gives a new number to a heading that repeats one', () => {
  const scenes = ['h1', 'h2', 'h3'].map((headingElementId, index) =>
    buildScene({ headingElementId, lockedNumber: ['7', '7', '9'][index] }),
  );

  expect(listNumbers(assignLockedNumbers({ ...lockedDocument, scenes }))).toEqual(['7', 'A9', '9']);
});
