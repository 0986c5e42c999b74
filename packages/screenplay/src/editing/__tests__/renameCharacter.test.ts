import { expect, it } from 'vitest';

import { buildAction, buildCharacter, buildDocument } from '../../test-utils';
import { findNameMentions, renameCharacter } from '../renameCharacter';

function renameAll(elements, name, newName, mentions = findNameMentions(elements, name)) {
  return renameCharacter(buildDocument(elements), name, newName, mentions).elements.map(
    ({ text }) => text,
  );
}

it('renames the cues and keeps their extensions', () => {
  const elements = [buildCharacter({ text: 'AL (V.O.)' }), buildCharacter({ text: 'HAL' })];

  expect(renameAll(elements, 'AL', 'Sam')).toEqual(['SAM (V.O.)', 'HAL']);
});

it('leaves the mentions that were not chosen', () => {
  const elements = [buildCharacter({ text: 'WILL' }), buildAction({ text: 'It will rain.' })];

  expect(renameAll(elements, 'WILL', 'SAM', [])).toEqual(['SAM', 'It will rain.']);
});

it('renames whole words in the case that each had', () => {
  const elements = [buildAction({ text: "AL enters the HALL in Al's coat." })];

  expect(renameAll(elements, 'AL', 'MARY-JO')).toEqual([
    "MARY-JO enters the HALL in Mary-Jo's coat.",
  ]);
});

it('lists the name inside the cue of another character', () => {
  expect(findNameMentions([buildCharacter({ text: 'YOUNG AL' })], 'AL')).toMatchObject([
    { start: 6, end: 8 },
  ]);
});

it('renames behind attached Arabic prefixes only', () => {
  const elements = [buildAction({ text: 'وسلمى ولسلمى مسلمى' })];

  expect(renameAll(elements, 'سلمى', 'ليلى')).toEqual(['وليلى ولليلى مسلمى']);
});

it('renames an Arabic name whose article is elided after lam', () => {
  expect(renameAll([buildAction({ text: 'قال للطبيب' })], 'الطبيب', 'الممرض')).toEqual([
    'قال للممرض',
  ]);
});
