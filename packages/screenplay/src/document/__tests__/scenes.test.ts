import { expect, it } from 'vitest';

import { buildAction, buildDocument, buildHeading, buildScene } from '../../test-utils';
import { findSceneAtIndex, listScenes, listUnattachedSceneRecords } from '../scenes';

const elements = [
  buildAction(),
  buildHeading({ id: 'h1' }),
  buildAction(),
  buildHeading({ id: 'h2' }),
];

it('numbers scenes in heading order with their element ranges', () => {
  expect(listScenes(buildDocument(elements))).toMatchObject([
    { id: 'h1', number: '1', startIndex: 1, endIndex: 3 },
    { id: 'h2', number: '2', startIndex: 3, endIndex: 4 },
  ]);
});

it('uses the stored numbers while they are locked', () => {
  const document = buildDocument(elements, { sceneNumbersLocked: true }, [
    buildScene({ headingElementId: 'h1', lockedNumber: '12' }),
    buildScene({ headingElementId: 'h2', lockedNumber: '12A' }),
  ]);

  expect(listScenes(document).map(scene => scene.number)).toEqual(['12', '12A']);
});

it('finds the scene that holds an element', () => {
  expect(findSceneAtIndex(listScenes(buildDocument(elements)), 2)?.id).toBe('h1');
});

it('finds no scene before the first heading', () => {
  expect(findSceneAtIndex(listScenes(buildDocument(elements)), 0)).toBeUndefined();
});

it('lists as unattached only records with data and no heading', () => {
  const unattachedRecord = buildScene({ headingElementId: 'deleted', notes: 'Rain' });
  const document = buildDocument(elements, {}, [
    buildScene({ headingElementId: 'h1', notes: 'Attached' }),
    buildScene({ headingElementId: 'empty' }),
    unattachedRecord,
  ]);

  expect(listUnattachedSceneRecords(document)).toEqual([unattachedRecord]);
});
