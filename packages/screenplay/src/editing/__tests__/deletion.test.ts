import { describe, expect, it } from 'vitest';

import {
  buildAction,
  buildCharacter,
  buildDocument,
  buildHeading,
  buildParenthetical,
} from '../../test-utils';
import { deleteElement, mergeWithPrevious } from '../deletion';
import { describeElements } from './editingTestUtils';

describe('mergeWithPrevious', () => {
  it('appends the text and its emphasis to the previous element', () => {
    const emphasisRanges = [{ style: 'bold', start: 0, end: 4 }];
    const elements = [
      buildAction({ id: 'a', text: 'He ' }),
      buildAction({ id: 'b', text: 'runs.', emphasisRanges }),
    ];

    const { document, caret } = mergeWithPrevious(buildDocument(elements), 'b');

    expect(document.elements).toMatchObject([
      { id: 'a', text: 'He runs.', emphasisRanges: [{ start: 3, end: 7 }] },
    ]);
    expect(caret).toEqual({ elementId: 'a', offset: 3 });
  });

  it('removes an empty previous element and keeps the id and type', () => {
    const heading = buildHeading();

    const { document } = mergeWithPrevious(
      buildDocument([buildAction({ text: '' }), heading]),
      heading.id,
    );

    expect(document.elements).toEqual([heading]);
  });

  it('removes a parenthetical that holds only its brackets', () => {
    const elements = [buildCharacter(), buildParenthetical({ id: 'p', text: '()' })];

    expect(describeElements(mergeWithPrevious(buildDocument(elements), 'p').document)).toEqual([
      'character: MAYA',
    ]);
  });

  it('changes nothing at the start of the script', () => {
    const document = buildDocument([buildAction({ id: 'a' }), buildAction()]);

    expect(mergeWithPrevious(document, 'a').document).toBe(document);
  });

  it('does not merge text into an omitted heading', () => {
    const document = buildDocument([
      buildHeading({ text: '', isOmitted: true }),
      buildHeading({ id: 'h' }),
    ]);

    expect(mergeWithPrevious(document, 'h').document).toBe(document);
  });
});

describe('deleteElement', () => {
  it('leaves an empty action in place of the only element', () => {
    const { document } = deleteElement(buildDocument([buildHeading({ id: 'h' })]), 'h');

    expect(describeElements(document)).toEqual(['action: ']);
  });

  it('stars the adjacent line during a revision', () => {
    const document = buildDocument([buildAction(), buildAction({ id: 'b' })], {
      currentRevision: 'blue',
    });

    expect(deleteElement(document, 'b').document.elements).toMatchObject([
      { revisionMark: 'blue' },
    ]);
  });

  it('stars nothing when the deleted element was empty', () => {
    const document = buildDocument([buildAction(), buildAction({ id: 'b', text: '' })], {
      currentRevision: 'blue',
    });

    expect(deleteElement(document, 'b').document.elements).toMatchObject([{ revisionMark: null }]);
  });
});
