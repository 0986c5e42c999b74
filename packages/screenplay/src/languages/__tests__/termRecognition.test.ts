import { expect, it } from 'vitest';

import { LANGUAGES } from '../language';
import { recognizeTerm } from '../termRecognition';
import { getTerm, SETTING_TERMS, TIME_TERMS, TRANSITION_TERMS } from '../terms';

const HEADING_AND_TRANSITION_TERMS = [...SETTING_TERMS, ...TIME_TERMS, ...TRANSITION_TERMS];

it.each(LANGUAGES)('recognizes every heading and transition term written in %s', language => {
  const keys = HEADING_AND_TRANSITION_TERMS.map(key =>
    recognizeTerm(getTerm(language, key), HEADING_AND_TRANSITION_TERMS),
  );

  expect(keys).toEqual(HEADING_AND_TRANSITION_TERMS);
});

it('recognizes an accepted variant', () => {
  expect(recognizeTerm('Fade to black.', TRANSITION_TERMS)).toBe('fadeOut');
});

it('resolves a form with two meanings by the candidates', () => {
  expect(recognizeTerm('(SUITE)', ['continuedMarker'])).toBe('continuedMarker');
});

it('rejects text that only contains a term', () => {
  expect(recognizeTerm('Cut to the chase', TRANSITION_TERMS)).toBeNull();
});
