import { expect, it } from 'vitest';

import { buildProductionData, buildShot, buildTake } from '../../test-utils';
import { getShootDay, listShootDates, needsShootDayConfirmation, saveShootDay } from '../shootDays';

const data = saveShootDay(buildProductionData({ shots: [buildShot()], takes: [buildTake()] }), {
  date: '2027-01-07',
  dayNumber: 5,
  editorNotes: 'Rained off.',
});

it('numbers a new day after the day before it', () => {
  expect(getShootDay(data, '2027-01-09').dayNumber).toBe(6);
});

it('lists each shoot date once', () => {
  expect(listShootDates(data)).toEqual(['2027-01-07', '2027-01-08']);
});

it('does not list a day that was chosen and left empty', () => {
  const shootDays = [{ date: '2027-01-07', dayNumber: 1, editorNotes: '' }];

  expect(listShootDates(buildProductionData({ shootDays }))).toEqual([]);
});

it.each([
  ['2027-01-09T04:59:00Z', false],
  ['2027-01-09T05:00:00Z', true],
])('at %s, idle since 23:00, needs confirmation: %s', (now, expected) => {
  expect(needsShootDayConfirmation(new Date('2027-01-08T23:00:00Z'), new Date(now))).toBe(expected);
});
