import { describe, expect, it } from 'vitest';

import { buildAction, buildCharacter, buildDialogue, buildDocument } from '../../test-utils';
import { getDualDialogueState, toggleDualDialogue } from '../dualDialogue';
import { setElementLanguage, toggleEmphasis } from '../formatting';

it('changes the language of the current element only', () => {
  const document = buildDocument([buildAction({ id: 'a' }), buildAction()]);

  const result = setElementLanguage(document, { elementId: 'a', offset: 0 }, 'ru');

  expect(result.document.elements.map(element => element.lang)).toEqual(['ru', 'en']);
});

describe('toggleEmphasis', () => {
  const document = buildDocument([
    buildAction({ id: 'a', emphasisRanges: [{ style: 'bold', start: 0, end: 4 }] }),
  ]);

  it('extends a style over a partly styled range', () => {
    const result = toggleEmphasis(document, { elementId: 'a', start: 2, end: 6 }, 'bold');

    expect(result.document.elements[0].emphasisRanges).toEqual([
      { style: 'bold', start: 0, end: 6 },
    ]);
  });

  it('removes a style from a fully styled range', () => {
    const result = toggleEmphasis(document, { elementId: 'a', start: 1, end: 3 }, 'bold');

    expect(result.document.elements[0].emphasisRanges).toMatchObject([
      { start: 0, end: 1 },
      { start: 3, end: 4 },
    ]);
  });
});

describe('dual dialogue', () => {
  const document = buildDocument([
    buildCharacter({ id: 'cue-1' }),
    buildDialogue(),
    buildCharacter({ id: 'cue-2' }),
    buildDialogue({ id: 'dialogue-2' }),
  ]);

  it.each(['cue-1', 'cue-2', 'dialogue-2'])('marks the second cue from %s', elementId => {
    const result = toggleDualDialogue(document, { elementId, offset: 0 });

    expect(result.document.elements.filter(element => element.isDualDialogue)).toMatchObject([
      { id: 'cue-2' },
    ]);
  });

  it('ends a pair from its first speech', () => {
    const caret = { elementId: 'cue-1', offset: 0 };
    const paired = toggleDualDialogue(document, caret).document;

    expect(toggleDualDialogue(paired, caret).document.elements).toEqual(document.elements);
  });

  it('is unavailable for a speech without a neighbour', () => {
    const elements = [buildAction(), buildCharacter({ id: 'cue' }), buildDialogue(), buildAction()];

    expect(getDualDialogueState(buildDocument(elements), 'cue')).toBe('unavailable');
  });
});
