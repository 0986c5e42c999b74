import { expect, it } from 'vitest';

import {
  buildCharacter,
  buildCoverageLine,
  buildDialogue,
  buildHeading,
  buildProductionData,
  buildShot,
} from '../../test-utils';
import {
  findUncoveredCueIds,
  getNextCoverageColor,
  listCoverageSpans,
  resizeCoverageLine,
  restoreCoverageLine,
  sliceElementIds,
  sliceWholeSpeechIds,
  toggleOffCamera,
} from '../coverage';
import { listCoverageStretches } from '../coveragePath';

const sceneElements = [
  buildHeading({ id: 'scene' }),
  buildCharacter({ id: 'cue-1' }),
  buildDialogue({ id: 'dialogue-1' }),
  buildCharacter({ id: 'cue-2' }),
  buildDialogue({ id: 'dialogue-2' }),
];
const masterLine = buildCoverageLine({ elementIds: sliceElementIds(sceneElements, 4, 0) });

function layOutLines(...coverageLines) {
  return listCoverageSpans(
    buildProductionData({ shots: [buildShot()], coverageLines }),
    sceneElements,
  );
}

it('gives each line its own lane', () => {
  expect(layOutLines(masterLine, buildCoverageLine({ elementIds: ['cue-2'] }))).toMatchObject([
    { lane: 0, firstIndex: 0, lastIndex: 4 },
    { lane: 1, firstIndex: 3, lastIndex: 3 },
  ]);
});

it('shrinks a line whose end element was deleted', () => {
  const line = buildCoverageLine({ elementIds: ['cue-1', 'dialogue-1', 'deleted'] });

  expect(layOutLines(line)).toMatchObject([{ firstIndex: 1, lastIndex: 2 }]);
});

it('leaves out a line with no remaining element', () => {
  expect(layOutLines(buildCoverageLine({ elementIds: ['deleted'] }))).toEqual([]);
});

it('flags a speech that is covered only off camera', () => {
  const spans = layOutLines(toggleOffCamera(masterLine, ['cue-2', 'dialogue-2']));

  expect(findUncoveredCueIds(spans, sceneElements)).toEqual(new Set(['cue-2']));
});

it('drops off-camera stretches outside a resized line', () => {
  const line = toggleOffCamera(masterLine, ['dialogue-1', 'dialogue-2']);

  expect(resizeCoverageLine(line, ['cue-1', 'dialogue-1']).offCameraElementIds).toEqual([
    'dialogue-1',
  ]);
});

it('picks a colour that the scene does not use yet', () => {
  const data = buildProductionData({ coverageLines: [buildCoverageLine({ color: '#111111' })] });

  expect(getNextCoverageColor(data, 'scene', ['#111111', '#222222'])).toBe('#222222');
});

it.each([1, 2])('extends element %i to its whole speech', index => {
  expect(sliceWholeSpeechIds(sceneElements, index, index)).toEqual(['cue-1', 'dialogue-1']);
});

it('does not restore a line whose shot was deleted', () => {
  expect(restoreCoverageLine(buildProductionData(), masterLine, 0).coverageLines).toEqual([]);
});

it('draws one wave over a speech and gives the space before it to the straight stretch', () => {
  const line = { offCameraElementIds: ['cue', 'dialogue'] };
  const extents = [
    { elementId: 'action', top: 0, bottom: 20 },
    { elementId: 'cue', top: 30, bottom: 50 },
    { elementId: 'dialogue', top: 50, bottom: 70 },
    { elementId: 'transition', top: 80, bottom: 100 },
  ];

  expect(listCoverageStretches(line, extents)).toEqual([
    { top: 0, bottom: 30, isOffCamera: false },
    { top: 30, bottom: 70, isOffCamera: true },
    { top: 70, bottom: 100, isOffCamera: false },
  ]);
});
