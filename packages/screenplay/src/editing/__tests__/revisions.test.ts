import { expect, it } from 'vitest';

import { buildAction, buildDocument } from '../../test-utils';
import { endRevision, getNextRevisionColor, hasRevisionStar, markRevision } from '../revisions';

const blueAction = buildAction({ revisionMark: 'blue' });

function markColors(...colors) {
  return colors.reduce(
    (document, color) =>
      markRevision(document, { id: color, color, label: '', date: '2027-01-08' }),
    buildDocument([blueAction]),
  );
}

it.each([
  [[], 'blue'],
  [['blue'], 'pink'],
  [['cherry'], 'blue'],
])('offers the colour that follows %j', (colors, expectedColor) => {
  expect(getNextRevisionColor(markColors(...colors).script)).toBe(expectedColor);
});

it('shows the stars of the current revision', () => {
  expect(hasRevisionStar(blueAction, markColors('blue').script)).toBe(true);
});

it('hides the stars of an earlier revision', () => {
  expect(hasRevisionStar(blueAction, markColors('blue', 'pink').script)).toBe(false);
});

it('hides the stars of an ended revision', () => {
  expect(hasRevisionStar(blueAction, endRevision(markColors('blue')).script)).toBe(false);
});
