import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAction, buildDocument } from '../../test-utils';
import { compareElements } from '../compareElements';
import { compareWords } from '../compareWords';
import { restoreElements, revertElement } from '../restore';

function buildElements(ids) {
  return [...ids].map(id => buildAction({ id, text: id }));
}

function joinSegments(segments, excludedKind) {
  return segments.flatMap(({ kind, text }) => (kind === excludedKind ? [] : text)).join('');
}

describe('compareWords', () => {
  it.each([
    ['He runs home.', 'He walks home.', 'runs', 'walks'],
    ['لا تفتح الباب', 'لا تغلق الباب', 'تفتح', 'تغلق'],
    ['Он бежит домой', 'Он летит домой', 'бежит', 'летит'],
    ['वह घर गया।', 'वह घर गई।', 'गया', 'गई'],
    ['Il a été là', 'Il a ôté là', 'été', 'ôté'],
    ['A big red door', 'A small blue door', 'big red', 'small blue'],
  ])('marks whole words as changed in %s', (oldText, newText, removedText, addedText) => {
    expect(compareWords(oldText, newText).filter(segment => segment.kind !== 'unchanged')).toEqual([
      { kind: 'removed', text: removedText },
      { kind: 'added', text: addedText },
    ]);
  });

  it('returns segments that spell both texts', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'b', ' ', '\n', '.', 'ल', 'ि', '😀'),
      maxLength: 30,
    });
    fc.assert(
      fc.property(text, text, (oldText, newText) => {
        const segments = compareWords(oldText, newText);

        expect([joinSegments(segments, 'added'), joinSegments(segments, 'removed')]).toEqual([
          oldText,
          newText,
        ]);
      }),
      { seed: 1 },
    );
  });
});

describe('compareElements', () => {
  function describeChanges(oldElements, newElements) {
    return compareElements(oldElements, newElements).map(
      ({ kind, element }) => `${kind} ${element.id}`,
    );
  }

  it('lists additions and removals in script order', () => {
    expect(describeChanges(buildElements('abcd'), buildElements('bxd'))).toEqual([
      'removed a',
      'removed c',
      'added x',
    ]);
  });

  it('reports a moved passage once', () => {
    expect(describeChanges(buildElements('abcde'), buildElements('deabc'))).toEqual(['moved d']);
  });

  it('reports a change of type', () => {
    const [element] = buildElements('a');

    expect(describeChanges([element], [{ ...element, type: 'dialogue' }])).toEqual(['changed a']);
  });

  it('ignores a change of revision mark', () => {
    const [element] = buildElements('a');

    expect(describeChanges([element], [{ ...element, revisionMark: 'blue' }])).toEqual([]);
  });
});

describe('revertElement', () => {
  const checkpointElements = buildElements('abc');
  const document = buildDocument([...buildElements('ax'), buildAction({ id: 'c', text: 'C' })]);

  it.each([
    ['puts a removed element back after its predecessor', 'b', 'abxC'],
    ['reverts a changed element', 'c', 'axc'],
    ['deletes an added element', 'x', 'aC'],
  ])('%s', (_title, elementId, expectedText) => {
    const { elements } = revertElement(document, checkpointElements, elementId).document;

    expect(elements.map(element => element.text).join('')).toBe(expectedText);
  });
});

it('stars only the lines that a restore changes', () => {
  const document = buildDocument(buildElements('ac'), { currentRevision: 'blue' });

  const { elements } = restoreElements(document, buildElements('abc'));

  expect(elements.map(element => element.revisionMark)).toEqual([null, 'blue', null]);
});
