import { classifyPosture } from '../posture';

const OPEN_WINDOW = { width: 840, height: 700 };
const COVER_WINDOW = { width: 340, height: 340 };
const CLOSED = { fold: null, hingeAngle: 0, isMultiWindow: false };
const VERTICAL_FOLD = {
  state: 'halfOpened',
  orientation: 'vertical',
  left: 416,
  right: 424,
  top: 0,
  bottom: 700,
};
const HORIZONTAL_FOLD = {
  state: 'halfOpened',
  orientation: 'horizontal',
  left: 0,
  right: 840,
  top: 350,
  bottom: 350,
};

it('reports a half-opened vertical fold as a book', () => {
  const reading = { ...CLOSED, fold: VERTICAL_FOLD, hingeAngle: 120 };

  expect(classifyPosture(reading, OPEN_WINDOW)).toEqual({
    kind: 'book',
    hingeStart: 416,
    hingeEnd: 424,
  });
});

it('reports a half-opened horizontal fold as a tabletop', () => {
  const reading = { ...CLOSED, fold: HORIZONTAL_FOLD, hingeAngle: 100 };

  expect(classifyPosture(reading, OPEN_WINDOW)).toEqual({
    kind: 'tabletop',
    hingeStart: 350,
    hingeEnd: 350,
  });
});

it('reports a closed device with a small window as the cover', () => {
  expect(classifyPosture(CLOSED, COVER_WINDOW)).toEqual({ kind: 'cover' });
});

it.each([
  [
    'a fully opened fold',
    { ...CLOSED, fold: { ...VERTICAL_FOLD, state: 'flat' }, hingeAngle: 180 },
    OPEN_WINDOW,
  ],
  ['the tall outer display of a closed book-style phone', CLOSED, { width: 344, height: 882 }],
  ['a small window in multi-window mode', { ...CLOSED, isMultiWindow: true }, COVER_WINDOW],
  ['a small device without a hinge', { ...CLOSED, hingeAngle: null }, COVER_WINDOW],
])('reports %s as flat', (_description, reading, window) => {
  expect(classifyPosture(reading, window)).toEqual({ kind: 'flat' });
});
