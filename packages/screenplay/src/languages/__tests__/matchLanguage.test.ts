import { expect, it } from 'vitest';

import { matchLanguage } from '../matchLanguage';

it.each([
  [['ar-EG'], 'ar'],
  [['pt-PT'], 'pt-BR'],
  [['de-DE', 'fr-CH', 'en-US'], 'fr'],
  [['ja-JP'], 'en'],
])('matches %j to %s', (preferredTags, expected) => {
  expect(matchLanguage(preferredTags)).toBe(expected);
});
