import { expect, it } from 'vitest';

import { getSceneRecord } from '../../document/scenes';
import { EMPTY_PRODUCTION_DATA } from '../../production/productionData';
import { buildAction, buildDocument, buildHeading, buildScene } from '../../test-utils';
import { moveScene } from '../moveScene';
import {
  listUnattachedSceneData,
  moveSceneProductionData,
  moveSceneRecordData,
  removeScenePhoto,
} from '../sceneData';

const document = buildDocument([buildHeading({ id: 'kept' })], {}, [
  buildScene({ headingElementId: 'kept', notes: 'Rain.', photoIds: ['photo-1'] }),
  buildScene({ headingElementId: 'deleted', notes: 'Fog.', photoIds: ['photo-2'] }),
]);
const productionData = { ...EMPTY_PRODUCTION_DATA, shots: [{ id: 'shot', sceneId: 'shot-only' }] };

it('lists the notes, photos and shots of removed headings', () => {
  expect(listUnattachedSceneData(document, productionData)).toMatchObject([
    { sceneId: 'deleted', notes: 'Fog.', photoIds: ['photo-2'], shotCount: 0 },
    { sceneId: 'shot-only', notes: '', shotCount: 1 },
  ]);
});

it('moves unattached notes and photos after those of the scene', () => {
  const result = moveSceneRecordData(document, 'deleted', 'kept');

  expect(getSceneRecord(result, 'kept')).toMatchObject({
    notes: 'Rain.\n\nFog.',
    photoIds: ['photo-1', 'photo-2'],
  });
  expect(listUnattachedSceneData(result, EMPTY_PRODUCTION_DATA)).toEqual([]);
});

it('moves unattached shots to the scene', () => {
  expect(moveSceneProductionData(productionData, 'shot-only', 'kept').shots).toEqual([
    { id: 'shot', sceneId: 'kept' },
  ]);
});

it('keeps the notes when a photo is removed', () => {
  const result = removeScenePhoto(document, 'kept', 'photo-1');

  expect(getSceneRecord(result, 'kept')).toMatchObject({ notes: 'Rain.', photoIds: [] });
});

it.each([
  ['h2', 0, ['preface', 'h2', 'h1', 'a1']],
  ['h1', 1, ['preface', 'h2', 'h1', 'a1']],
])('moves scene %s with its elements to index %i', (sceneId, targetIndex, expectedIds) => {
  const elements = [
    buildAction({ id: 'preface' }),
    buildHeading({ id: 'h1' }),
    buildAction({ id: 'a1' }),
    buildHeading({ id: 'h2' }),
  ];

  const result = moveScene(buildDocument(elements), sceneId, targetIndex);

  expect(result.document.elements.map(element => element.id)).toEqual(expectedIds);
});
