import { expect, it } from 'vitest';

import { buildAction, buildDocument, buildHeading, buildTransition } from '../../test-utils';
import { insertPassage } from '../insertPassage';
import { createId } from './editingTestUtils';

function insertInto(element, offset, text) {
  return insertPassage(buildDocument([element]), { elementId: element.id, offset }, text, createId)
    .document.elements;
}

it.each([2, 3])('inserts at offset %i of an action as words of its own', offset => {
  expect(insertInto(buildAction({ text: 'He runs.' }), offset, 'never')).toMatchObject([
    { text: 'He never runs.' },
  ]);
});

it.each([buildHeading(), buildTransition()])('adds an action after a $type', element => {
  expect(insertInto(element, 2, 'Rain.')).toMatchObject([
    element,
    { type: 'action', text: 'Rain.' },
  ]);
});

it('gives an empty element the language of the passage', () => {
  expect(insertInto(buildAction({ text: '' }), 0, 'مطر خفيف.')).toMatchObject([{ lang: 'ar' }]);
});
