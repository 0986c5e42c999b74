import { createBackspaceDetector } from '../backspaceDetector';

const EVENTS = {
  keyAtStart: detector => detector.handleBackspaceKey(true),
  keyInText: detector => detector.handleBackspaceKey(false),
  deletion: detector => detector.handleDeletion(),
};

it.each([
  ['a key that deletes nothing', ['keyAtStart'], 1],
  ['a key that is followed by its deletion', ['keyAtStart', 'deletion'], 0],
  ['a key that follows its deletion', ['deletion', 'keyAtStart'], 0],
  [
    'a quick second key after the first character is deleted',
    ['keyInText', 'deletion', 'keyAtStart'],
    1,
  ],
])('counts the merges for %s', (_description, eventNames, expectedMergeCount) => {
  const merge = jest.fn();
  const detector = createBackspaceDetector(merge);

  for (const name of eventNames) EVENTS[name](detector);
  jest.runAllTimers();

  expect(merge).toHaveBeenCalledTimes(expectedMergeCount);
});
