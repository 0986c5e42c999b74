import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAction, buildHeading } from '../../test-utils';
import { getDisplayText, splitStyledRuns } from '../display';
import { EMPHASIS_STYLES } from '../element';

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

  it('gives each character the styles of the ranges that cover it', () => {
    const text = 'abcdefghijkl';
    const rangeArbitrary = fc.record({
      style: fc.constantFrom(...EMPHASIS_STYLES),
      start: fc.nat(15),
      end: fc.nat(15),
    });

    fc.assert(
      fc.property(
        fc.array(rangeArbitrary),
        fc.constantFrom(...EMPHASIS_STYLES),
        (ranges, style) => {
          const flags = splitStyledRuns(text, ranges).flatMap(run =>
            Array.from(run.text, () => run[style]),
          );

          const expectedFlags = Array.from(text, (_, offset) =>
            ranges.some(
              range => range.style === style && range.start <= offset && offset < range.end,
            ),
          );
          expect(flags).toEqual(expectedFlags);
        },
      ),
      { seed: 1 },
    );
  });

  it('reads each of 9,000 ranges a fixed number of times over all the lines of an element', () => {
    const text = 'a '.repeat(9_000);
    let readCount = 0;
    const ranges = Array.from({ length: 9_000 }, (_, index) => ({
      style: 'bold' as const,
      start: 2 * index,
      get end() {
        readCount += 1;
        return 2 * index + 1;
      },
    }));

    for (let start = 0; start < text.length; start += 60) {
      splitStyledRuns(text, ranges, start, start + 60);
    }

    expect(readCount).toBeLessThan(3 * ranges.length);
  });
});
