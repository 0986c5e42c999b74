import { computeCaretScrollOffset } from '../caretScroll';

const viewport = { scrollOffset: 1_000, viewportHeight: 400 };

it('leaves the list alone while the caret is clear of the edges', () => {
  expect(
    computeCaretScrollOffset({ ...viewport, row: { y: 1_200, height: 20 }, caretFraction: 1 }),
  ).toBe(1_000);
});

it('lifts a caret that the keyboard covers', () => {
  expect(
    computeCaretScrollOffset({ ...viewport, row: { y: 1_580, height: 20 }, caretFraction: 1 }),
  ).toBe(1_272);
});

it('follows the caret inside a row taller than the viewport', () => {
  expect(
    computeCaretScrollOffset({ ...viewport, row: { y: 500, height: 1_000 }, caretFraction: 0.1 }),
  ).toBe(552);
});
