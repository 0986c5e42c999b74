import { describe, expect, it } from 'vitest';

import { parseHeading, startsWithHeadingPrefix } from '../heading';

describe('parseHeading', () => {
  it.each([
    ['INT. KITCHEN - NIGHT', 'interior', 'KITCHEN', 'night'],
    ['INT./EXT. CAR -- DAY', 'interiorExterior', 'CAR', 'day'],
    ['EXT. ST. MARY - CAR-PARK - DAWN (1973)', 'exterior', 'ST. MARY - CAR-PARK', 'dawn'],
    ['INT. HOUSE - NIGHT - FLASHBACK', 'interior', 'HOUSE', 'night'],
    ['INT. FLAT - (PRESENT) DAY', 'interior', 'FLAT', 'day'],
    ['INT. SUITE - NIGHT', 'interior', 'SUITE', 'night'],
    ['нат. двор - ночь', 'exterior', 'двор', 'night'],
    ['ИНТ. КУХНЯ. УТРО', 'interior', 'КУХНЯ', 'morning'],
    ['داخلي - المطبخ - ليل', 'interior', 'المطبخ', 'night'],
    ['المطبخ - ليل / داخلي', 'interior', 'المطبخ', 'night'],
    ['خارجي / داخلي - سيارة - نهاراً', 'interiorExterior', 'سيارة', 'day'],
    ['अंदर - रसोई - रात', 'interior', 'रसोई', 'night'],
    ['INT. COZINHA – MANHA', 'interior', 'COZINHA', 'morning'],
    ['THE VOID', null, 'THE VOID', null],
    ['INT. ', 'interior', '', null],
  ])('reads the fields of %s', (text, setting, location, timeOfDay) => {
    expect(parseHeading(text)).toEqual({ setting, location, timeOfDay });
  });
});

describe('startsWithHeadingPrefix', () => {
  it.each(['int.', 'EXT. ROOF', 'I/E - CAR', 'داخلي -', 'बाहर - सड़क', 'НАТ. ДВОР'])(
    'accepts %s',
    text => {
      expect(startsWithHeadingPrefix(text)).toBe(true);
    },
  );

  it.each(['Interior walls crack.', 'Interior-design books.', 'अंदर आओ।', 'Into. The', 'INT'])(
    'rejects %s',
    text => {
      expect(startsWithHeadingPrefix(text)).toBe(false);
    },
  );
});
