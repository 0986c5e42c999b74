import { describe, expect, it } from 'vitest';

import { buildAction, buildHeading } from '../../test-utils';
import { getDisplayText, splitStyledRuns } from '../display';

describe('getDisplayText', () => {
  it('shows a heading in capitals', () => {
    expect(getDisplayText(buildHeading({ text: 'нат. двор - ночь' }))).toBe('НАТ. ДВОР - НОЧЬ');
  });

  it('shows action as typed', () => {
    expect(getDisplayText(buildAction({ text: 'He runs.' }))).toBe('He runs.');
  });

  it('keeps a letter whose capital would shift the offsets', () => {
    expect(getDisplayText(buildHeading({ text: 'ext. straße' }))).toBe('EXT. STRAßE');
  });

  it('shows an omitted heading in its language', () => {
    expect(getDisplayText(buildHeading({ lang: 'ar', isOmitted: true }))).toBe('محذوف');
  });
});

describe('splitStyledRuns', () => {
  it('splits at each boundary of overlapping styles', () => {
    const runs = splitStyledRuns('abcd', [
      { style: 'bold', start: 1, end: 3 },
      { style: 'italic', start: 2, end: 4 },
    ]);

    expect(runs).toMatchObject([
      { text: 'a', bold: false, italic: false },
      { text: 'b', bold: true, italic: false },
      { text: 'c', bold: true, italic: true },
      { text: 'd', bold: false, italic: true },
    ]);
  });

  it('returns only the runs between start and end', () => {
    const runs = splitStyledRuns('abcd', [{ style: 'bold', start: 0, end: 4 }], 1, 3);

    expect(runs).toEqual([{ text: 'bc', start: 1, bold: true, italic: false, underline: false }]);
  });
});
