import { describe, expect, it } from 'vitest';

import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
  buildTransition,
} from '../../test-utils';
import { applySuggestion } from '../applySuggestion';
import { buildSuggestionIndex, getSuggestions } from '../suggestions';
import { createId, describeElements } from './editingTestUtils';

function buildSpeeches(...names) {
  return names.flatMap(text => [buildCharacter({ text }), buildDialogue()]);
}

/** The suggestions are those of the last element. */
function suggest(elements) {
  return getSuggestions(
    buildDocument(elements),
    elements.at(-1).id,
    buildSuggestionIndex(elements),
  );
}

function listLabels(elements) {
  return suggest(elements).map(suggestion => suggestion.label);
}

function applyLabel(elements, label) {
  const suggestion = suggest(elements).find(candidate => candidate.label === label);
  const caret = { elementId: elements.at(-1).id, offset: elements.at(-1).text.length };
  return applySuggestion(buildDocument(elements), caret, suggestion, createId);
}

describe('headings', () => {
  it('offers the interior and exterior terms in the language of the element', () => {
    expect(listLabels([buildHeading({ text: '', lang: 'ar' })])).toEqual([
      'داخلي',
      'خارجي',
      'داخلي/خارجي',
    ]);
  });

  it('completes a known location and opens the time field', () => {
    const { document } = applyLabel([buildHeading(), buildHeading({ text: 'ext. ki' })], 'KITCHEN');

    expect(document.elements[1].text).toBe('ext. KITCHEN - ');
  });

  it.each([
    ['INT. BAR', 'en', 'NIGHT', 'INT. BAR - NIGHT'],
    ['INT. BAR - ni', 'en', 'NIGHT', 'INT. BAR - NIGHT'],
    ['داخلي - المطبخ', 'ar', 'ليل', 'داخلي - المطبخ - ليل'],
  ])('adds a time of day to %s', (text, lang, label, expected) => {
    expect(applyLabel([buildHeading({ text, lang })], label).document.elements[0].text).toBe(
      expected,
    );
  });

  it('offers nothing for a complete heading', () => {
    expect(listLabels([buildHeading()])).toEqual([]);
  });
});

describe('cues', () => {
  it('offers the speaker before last first', () => {
    const elements = [...buildSpeeches('ALI', 'ALI', 'SAM', 'MAYA'), buildCharacter({ text: '' })];

    expect(listLabels(elements)).toEqual(['SAM', 'ALI', 'MAYA']);
  });

  it('offers the most frequent speaker first in a new scene', () => {
    const elements = [
      ...buildSpeeches('SAM', 'ALI', 'ALI'),
      buildHeading(),
      buildCharacter({ text: '' }),
    ];

    expect(listLabels(elements)).toEqual(['ALI', 'SAM']);
  });

  it('offers matching names, then extensions', () => {
    const elements = [...buildSpeeches('MAYA', 'SAM'), buildCharacter({ text: 'ma' })];

    expect(listLabels(elements)).toEqual(['MAYA', '(V.O.)', '(O.S.)', "(CONT'D)"]);
  });

  it('does not offer an earlier spelling of the cue being typed', () => {
    const staleIndex = buildSuggestionIndex([buildCharacter({ id: 'cue', text: 'MAX' })]);
    const document = buildDocument([buildCharacter({ id: 'cue', text: '' })]);

    expect(getSuggestions(document, 'cue', staleIndex)).toEqual([]);
  });

  it('completes a begun extension', () => {
    expect(
      applyLabel([buildCharacter({ text: 'MAYA (v' })], '(V.O.)').document.elements[0].text,
    ).toBe('MAYA (V.O.)');
  });
});

describe('an empty action', () => {
  it('writes a cue and opens its dialogue after a speech', () => {
    const { document, caret } = applyLabel(
      [...buildSpeeches('SAM', 'MAYA'), buildAction({ text: '' })],
      'SAM',
    );

    expect(describeElements(document).slice(4)).toEqual(['character: SAM', 'dialogue: ']);
    expect(caret.elementId).toBe(document.elements[5].id);
  });

  it('becomes a heading through the exterior term', () => {
    expect(describeElements(applyLabel([buildAction({ text: '' })], 'EXT.').document)).toEqual([
      'heading: EXT. ',
    ]);
  });
});

it('offers the localized transitions that match the typed text', () => {
  expect(listLabels([buildTransition({ text: 'قطع', lang: 'ar' })])).toEqual([
    'قطع إلى:',
    'قطع مفاجئ إلى:',
  ]);
});
