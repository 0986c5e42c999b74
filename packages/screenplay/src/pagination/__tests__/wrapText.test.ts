import { describe, expect, it } from 'vitest';

import type { Typeface } from '../typefaces';
import { wrapText } from '../wrapText';

function wrapLines(text: string, width: number, typeface: Typeface = 'latin') {
  const lineEnds = wrapText(text, { typeface, weight: 'regular', width, firstLineWidth: width });
  return lineEnds.map((end, index) => text.slice(lineEnds[index - 1] ?? 0, end));
}

/** Returns the narrowest column, in whole points, that holds `text` on one line. */
function measureArabic(text: string) {
  let width = 1;
  while (wrapLines(text, width, 'arabic').length > 1) width += 1;
  return width;
}

const TEN_CHARACTER_WIDTH = 72;

describe('wrapText', () => {
  it('lets the space after a full line hang', () => {
    expect(wrapLines('He runs to the door', TEN_CHARACTER_WIDTH)).toEqual([
      'He runs to ',
      'the door',
    ]);
  });

  it('breaks after a hyphen', () => {
    expect(wrapLines('a half-empty', TEN_CHARACTER_WIDTH)).toEqual(['a half-', 'empty']);
  });

  it('breaks at a newline', () => {
    expect(wrapLines('One\n\nTwo', TEN_CHARACTER_WIDTH)).toEqual(['One\n', '\n', 'Two']);
  });

  it('keeps the newline after a full line on that line', () => {
    expect(wrapLines('He runs to\nit', TEN_CHARACTER_WIDTH)).toEqual(['He runs to\n', 'it']);
  });

  it('breaks Arabic at a newline', () => {
    expect(wrapLines('لا\nنعم', TEN_CHARACTER_WIDTH, 'arabic')).toEqual(['لا\n', 'نعم']);
  });

  it('gives empty text one line', () => {
    expect(wrapLines('', TEN_CHARACTER_WIDTH)).toEqual(['']);
  });

  it('holds 35 characters in a column that is exactly 36 wide', () => {
    expect(wrapLines('x'.repeat(36), 252)).toEqual(['x'.repeat(35), 'x']);
  });

  it('does not let a row of hyphens run off the page', () => {
    expect(wrapLines('-'.repeat(20), TEN_CHARACTER_WIDTH)).toEqual(['-'.repeat(12), '-'.repeat(8)]);
  });

  it('gives a decomposed accent no width', () => {
    expect(wrapLines('e\u0301'.repeat(10), TEN_CHARACTER_WIDTH)).toHaveLength(1);
  });

  it('never breaks inside a Devanagari conjunct', () => {
    const lines = wrapLines('स्त्री'.repeat(12), TEN_CHARACTER_WIDTH, 'devanagari');

    expect(lines.length).toBeGreaterThan(1);
    expect(lines.map(line => line.replaceAll('स्त्री', '')).join('')).toBe('');
  });

  it('never breaks inside a surrogate pair', () => {
    expect(wrapLines(`a${'😆'.repeat(6)}`, TEN_CHARACTER_WIDTH)).toEqual(['a😆😆😆😆', '😆😆']);
  });
});

describe('Arabic widths', () => {
  it('measures joined Arabic letters narrower than isolated ones', () => {
    expect(measureArabic('ببب')).toBeLessThan(measureArabic('ب ب'));
  });

  it('keeps Arabic letters joined across a vowel mark', () => {
    expect(measureArabic('بَبُب')).toBe(measureArabic('ببب'));
  });

  it('measures lam-alef as one ligature', () => {
    expect(measureArabic('لالالالالالالالالالا')).toBe(70);
  });
});
