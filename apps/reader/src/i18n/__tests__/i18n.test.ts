import { LANGUAGES, type Language, matchLanguage } from '@fanoos/screenplay';
import { expect, it } from 'vitest';

import { formatRelativeTime } from '../dates';
import { RESOURCES } from '../i18n';

function listPlaceholders(language: Language) {
  return Object.entries(RESOURCES[language].translation).flatMap(([group, strings]) =>
    Object.entries(strings).map(([key, text]) => [group, key, text.match(/{{\w+}}/g)?.sort()]),
  );
}

it.each(LANGUAGES.slice(1))('has the English keys and placeholders in %s', language => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

it.each([
  [['de', 'fr-CA'], 'fr'],
  [['pt-PT'], 'pt-BR'],
  [['', 'ja'], 'en'],
])('matches %j to %s', (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});

it.each([
  ['2027-01-05T12:00:20Z', 'now'],
  ['2027-01-05T11:48:00Z', '12 minutes ago'],
  ['2027-02-04T11:59:00Z', 'in 30 days'],
])('formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatRelativeTime(timestamp, 'en', Date.parse('2027-01-05T12:00:00Z'))).toBe(
    expectedText,
  );
});
