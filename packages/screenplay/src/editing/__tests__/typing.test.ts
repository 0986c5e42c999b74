import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
} from '../../test-utils';
import { changeElementText } from '../typing';
import { createId, describeElements } from './editingTestUtils';

function changeText(element, offset, text, scriptFields = {}) {
  const document = buildDocument([element], scriptFields);
  return changeElementText(document, { elementId: element.id, offset }, text, createId);
}

describe('typing', () => {
  it('echoes any single line unchanged, wherever the caret was', () => {
    const line = fc.string({ unit: fc.constantFrom('a', 'b', ' ', 'ل', '😀', '😁') });
    fc.assert(
      fc.property(line, line, fc.nat(30), (oldText, newText, offset) => {
        const { document } = changeText(buildCharacter({ text: oldText }), offset, newText);

        expect(document.elements[0].text).toBe(newText);
      }),
      { seed: 1 },
    );
  });

  it('puts the caret after a letter that repeats its neighbour', () => {
    expect(changeText(buildAction({ text: 'hello' }), 2, 'helllo').caret.offset).toBe(3);
  });

  it.each([
    ['shifts emphasis that follows the change', 0, 'Oh, a big dog', { start: 6, end: 9 }],
    ['extends emphasis around the change', 3, 'a biig dog', { start: 2, end: 6 }],
    ['does not extend emphasis that ends at the change', 5, 'a big! dog', { start: 2, end: 5 }],
    ['keeps the emphasis of an autocorrected word', 5, 'a vast dog', { start: 2, end: 6 }],
  ])('%s', (_title, offset, text, expectedRange) => {
    const action = buildAction({
      text: 'a big dog',
      emphasisRanges: [{ style: 'bold', start: 2, end: 5 }],
    });

    const { document } = changeText(action, offset, text);

    expect(document.elements[0].emphasisRanges).toEqual([{ style: 'bold', ...expectedRange }]);
  });

  it('stamps the current revision', () => {
    const { document } = changeText(buildAction(), 0, 'New', { currentRevision: 'blue' });

    expect(document.elements[0].revisionMark).toBe('blue');
  });

  it('refuses text past the length limit and names the limit', () => {
    expect(() => changeText(buildAction(), 0, 'a'.repeat(20_001))).toThrow(
      expect.objectContaining({ limit: 'elementLength', maximum: 20_000 }),
    );
  });

  it('shortens stored text that is past the limit', () => {
    const { document } = changeText(
      buildAction({ text: 'a'.repeat(20_005) }),
      0,
      'a'.repeat(20_004),
    );

    expect(document.elements[0].text).toHaveLength(20_004);
  });
});

describe('newlines', () => {
  it('treats an inserted newline as Enter', () => {
    const { document } = changeText(buildCharacter({ text: 'MAY' }), 3, 'MAYA\n');

    expect(describeElements(document)).toEqual(['character: MAYA', 'dialogue: ']);
  });

  it('keeps a newline that the element already held', () => {
    const { document } = changeText(buildAction({ text: 'One\nTwo' }), 0, 'One\nTwo!');

    expect(describeElements(document)).toEqual(['action: One\nTwo!']);
  });
});

describe('pasting lines', () => {
  it('infers the type of each line', () => {
    const text =
      'EXT. ROOF - DAY\r\n\r\nWind.\r\n\r\n  MAYA (V.O.)\r\n(low)\r\nJump.\r\n\r\nCUT TO:';

    const { document } = changeText(buildAction({ text: '' }), 0, text);

    expect(describeElements(document)).toEqual([
      'heading: EXT. ROOF - DAY',
      'action: Wind.',
      'character: MAYA (V.O.)',
      'parenthetical: (low)',
      'dialogue: Jump.',
      'transition: CUT TO:',
    ]);
  });

  it('infers Arabic types and their language', () => {
    const text = 'داخلي - المطبخ - ليل\nتدخل سلمى.\nسلمى\nلا تفتح الباب.';

    const { document } = changeText(buildAction({ text: '' }), 0, text);

    expect(document.elements.map(({ type, lang }) => `${type} ${lang}`)).toEqual([
      'heading ar',
      'action ar',
      'character ar',
      'dialogue ar',
    ]);
  });

  it('joins the first and last lines to the text around the caret', () => {
    const { document, caret } = changeText(
      buildAction({ text: 'He runs.' }),
      3,
      'He waits.\nThen she outruns.',
    );

    expect(describeElements(document)).toEqual(['action: He waits.', 'action: Then she outruns.']);
    expect(caret).toEqual({ elementId: document.elements[1].id, offset: 12 });
  });

  it('keeps the space between the last line and the text after the caret', () => {
    const { document } = changeText(buildAction({ text: 'He runs.' }), 3, 'He waits.\nShe runs.');

    expect(describeElements(document)).toEqual(['action: He waits.', 'action: She runs.']);
  });

  it('keeps the type of an empty element for a plain first line', () => {
    const { document } = changeText(buildDialogue({ text: '' }), 0, 'Go.\nShe leaves.');

    expect(describeElements(document)).toEqual(['dialogue: Go.', 'action: She leaves.']);
  });

  it('replaces the begun heading of a new script with a pasted heading', () => {
    const { document } = changeText(buildHeading({ text: 'INT. ' }), 5, 'INT. EXT. ROOF\nWind.');

    expect(describeElements(document)).toEqual(['heading: EXT. ROOF', 'action: Wind.']);
  });

  it('refuses more lines than a script can hold', () => {
    expect(() => changeText(buildAction({ text: '' }), 0, 'a.\n'.repeat(50_001))).toThrow(
      expect.objectContaining({ limit: 'elementCount', maximum: 50_000 }),
    );
  });
});
