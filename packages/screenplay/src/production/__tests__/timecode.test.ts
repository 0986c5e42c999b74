import fc from 'fast-check';
import { expect, it } from 'vitest';

import { FRAME_RATES } from '../../document/script';
import { buildTake } from '../../test-utils';
import { toAsciiDigits } from '../digits';
import {
  countTakesAboveFrameRate,
  formatTimecode,
  getTakeFrameCount,
  parseTimecode,
} from '../timecode';

it('parses any timecode that it formats', () => {
  fc.assert(
    fc.property(
      fc.nat(24 * 86_400 - 1),
      fc.constantFrom(...FRAME_RATES),
      (frameCount, frameRate) => {
        expect(parseTimecode(formatTimecode(frameCount, frameRate), frameRate)).toBe(frameCount);
      },
    ),
    { seed: 1 },
  );
});

it.each(['24:00:00:00', '00:60:00:00', '00:00:60:00', '00:00:00:24', '1:00:00:00'])(
  'rejects %s at 23.976',
  text => {
    expect(parseTimecode(text, 23.976)).toBeNull();
  },
);

it('measures a take across midnight', () => {
  expect(
    getTakeFrameCount({ tcIn: '23:59:50:00', tcOut: '00:00:10:00', crossesMidnight: true }, 24),
  ).toBe(480);
});

it('converts Arabic-Indic and Devanagari digits', () => {
  expect(toAsciiDigits('٠٩:۱۸:२७:36')).toBe('09:18:27:36');
});

it('counts the takes whose frames do not exist at a lower rate', () => {
  expect(countTakesAboveFrameRate([buildTake({ tcOut: '10:00:00:27' }), buildTake()], 24)).toBe(1);
});
