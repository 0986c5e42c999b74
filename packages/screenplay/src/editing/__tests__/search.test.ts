import { expect, it } from 'vitest';

import { buildAction, buildDocument } from '../../test-utils';
import { findMatches, replaceMatches } from '../search';

function replaceAll(text, query, options) {
  const document = buildDocument([buildAction({ text })]);
  return replaceMatches(document, findMatches(document.elements, query, options), '#').elements[0]
    .text;
}

it.each([
  ['Al is in the hall, AL.', 'al', '# is in the hall, #.'],
  ['علي في المنزل وعليه معطف', 'علي', '# في المنزل وعليه معطف'],
  ['Кот и котёл', 'кот', '# и котёл'],
  ['El sol, solía', 'sol', 'El #, solía'],
  ['Un thé, le théâtre', 'thé', 'Un #, le théâtre'],
  ['राम और रामू', 'राम', '# और रामू'],
  ['A mão do irmão', 'mão', 'A # do irmão'],
])('matches whole words only in %s', (text, query, expected) => {
  expect(replaceAll(text, query, { matchesWholeWord: true })).toBe(expected);
});

it('matches inside words by default', () => {
  expect(replaceAll('Al, hall', 'al')).toBe('#, h#l');
});

it('includes the vowel marks of an Arabic match in its range', () => {
  expect(replaceAll('جَاءَ أَحْمَدُ الآن', 'احمد')).toBe('جَاءَ # الآن');
});

it('matches punctuation literally', () => {
  expect(replaceAll('a.m. am (a*)', 'a.m.')).toBe('# am (a*)');
});

it('finds nothing for an empty query', () => {
  expect(findMatches([buildAction()], '')).toEqual([]);
});
