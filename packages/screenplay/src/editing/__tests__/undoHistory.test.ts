import { expect, it } from 'vitest';

import { buildAction } from '../../test-utils';
import { EMPTY_UNDO_HISTORY, MAX_UNDO_DEPTH, recordEdit, redoEdit, undoEdit } from '../undoHistory';

function buildSnapshot(text) {
  return {
    elements: [buildAction({ id: 'a', text })],
    caret: { elementId: 'a', offset: text.length },
  };
}

function recordKeystrokes(times, history = EMPTY_UNDO_HISTORY, elementId = 'a') {
  return times.reduce(
    (result, time) => recordEdit(result, buildSnapshot(`${time}`), { elementId, time }),
    history,
  );
}

it('groups unbroken typing into one step', () => {
  expect(recordKeystrokes([0, 200, 400]).undoStack).toEqual([buildSnapshot('0')]);
});

it('starts a step after a pause', () => {
  expect(recordKeystrokes([0, 200, 3_000]).undoStack).toHaveLength(2);
});

it('starts a step after ten seconds of unbroken typing', () => {
  const times = Array.from({ length: 12 }, (_, index) => index * 1_000);

  expect(recordKeystrokes(times).undoStack).toHaveLength(2);
});

it('starts a step in another element', () => {
  expect(recordKeystrokes([100], recordKeystrokes([0]), 'b').undoStack).toHaveLength(2);
});

it('redoes what was undone', () => {
  const undone = undoEdit(recordKeystrokes([0]), buildSnapshot('after'));

  expect(redoEdit(undone.history, undone.snapshot).snapshot).toEqual(buildSnapshot('after'));
});

it('discards the redo steps on a new edit', () => {
  const undone = undoEdit(recordKeystrokes([0]), buildSnapshot('after'));

  expect(recordKeystrokes([100], undone.history).redoStack).toEqual([]);
});

it('drops the oldest step at the maximum depth', () => {
  const times = Array.from({ length: MAX_UNDO_DEPTH + 1 }, (_, index) => index * 2_000);

  expect(recordKeystrokes(times).undoStack[0]).toEqual(buildSnapshot('2000'));
});
