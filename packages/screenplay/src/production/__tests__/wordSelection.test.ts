import { describe, expect, it } from 'vitest';

import { buildAction } from '../../test-utils';
import { extendWordSelection, listWordRanges } from '../wordSelection';

describe('listWordRanges', () => {
  it.each([
    ["Omar's walkie-talkie.", ['Omar', 's', 'walkie-talkie']],
    ['فانوسٌ، أحمر؟', ['فانوسٌ', 'أحمر']],
    ['आख़िरी चिट्ठी।', ['आख़िरी', 'चिट्ठी']],
  ])('splits "%s" into %j', (text, expectedWords) => {
    const ranges = listWordRanges(buildAction({ text }));

    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedWords);
  });
});

describe('extendWordSelection', () => {
  const text = 'a small brass key';
  const words = listWordRanges(buildAction({ text }));

  it.each([
    [[1, 3], 'small brass key'],
    [[3, 2], 'brass key'],
    [[1, 3, 2], 'brass'],
    [[1, 1], null],
  ])('after taps on words %j selects %j', (wordIndexes, expectedText) => {
    const selection = wordIndexes.map(index => words[index]).reduce(extendWordSelection, null);

    expect(selection && text.slice(selection.start, selection.end)).toBe(expectedText);
  });

  it('starts again in another element', () => {
    const otherWord = { elementId: 'other', start: 0, end: 3 };

    expect(extendWordSelection(words[1], otherWord)).toEqual(otherWord);
  });
});
