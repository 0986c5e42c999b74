import { expect, it } from 'vitest';

import { toComparisonKey } from '../comparisonKey';

it.each([
  ['case and dots', 'V.O.', 'vo'],
  ['Latin accents', 'CRÉPUSCULE', 'crepuscule'],
  ['the dots of Ё', 'ДНЁМ', 'днем'],
  ['alef forms', 'إلى أحمد', 'الى احمد'],
  ['Arabic vowel marks and tatweel', 'لَيـــْل', 'ليل'],
  ['the nukta', 'फ़ेड', 'फेड'],
  ['bidi controls', '\u200Fليل\u2069', 'ليل'],
  ['the form of the apostrophe', 'CONT’D', "cont'd"],
  ['repeated spaces', ' LIVING   ROOM ', 'living room'],
])('ignores %s', (_difference, text, expected) => {
  expect(toComparisonKey(text)).toBe(expected);
});

it('keeps Hindi vowel signs', () => {
  expect(toComparisonKey('दिन')).toBe('दिन');
});

it('keeps Й distinct from И', () => {
  expect(toComparisonKey('МОЙ')).toBe('мой');
});
