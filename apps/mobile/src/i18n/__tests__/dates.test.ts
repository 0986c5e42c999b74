import { formatRelativeTime, parseIsoDate } from '../dates';
import { i18n } from '../i18n';

const now = new Date(2027, 0, 8, 15, 0);

afterEach(() => i18n.changeLanguage('en'));

it.each([
  [new Date(2027, 0, 8, 14, 59, 30), 'Just now'],
  [new Date(2027, 0, 8, 14, 58), '2 min ago'],
  [new Date(2027, 0, 8, 9, 30), '5 hours ago'],
  [new Date(2027, 0, 7, 23, 0), 'Yesterday'],
  [new Date(2027, 0, 4), 'Jan 4'],
  [new Date(2026, 11, 18), 'Dec 18, 2026'],
])('describes %s as "%s"', (date, expected) => {
  expect(formatRelativeTime(date, now)).toBe(expected);
});

it('writes Arabic dates with ASCII digits', async () => {
  await i18n.changeLanguage('ar');

  expect(formatRelativeTime(new Date(2027, 0, 4), now)).toBe('4 يناير');
});

it('uses the Arabic dual for two minutes', async () => {
  await i18n.changeLanguage('ar');

  expect(formatRelativeTime(new Date(2027, 0, 8, 14, 58), now)).toBe('قبل دقيقتين');
});

it('reads a calendar date as local midnight', () => {
  expect(parseIsoDate('2027-01-08')).toEqual(new Date(2027, 0, 8));
});
