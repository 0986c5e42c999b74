import { buildBreakdownItem, buildCoverageLine, buildShot } from '@fanoos/screenplay/test-utils';
import { renderHook, screen } from '@testing-library/react-native';

import { renderDesk } from '../../../test-utils/deskSteps';
import { fillField, press } from '../../../test-utils/renderApp';
import { useScriptScroll } from '../script/useScriptScroll';

const LINE = buildCoverageLine({
  elementIds: ['action', 'cue-1', 'dialogue-1', 'cue-2', 'dialogue-2'],
});
const LINED_SCENE = { shots: [buildShot()], coverageLines: [LINE] };

async function tapFirstAndLastLines() {
  await press('She finds a brass key.');
  await press('Last boat left.');
}

describe('choosing a scene', () => {
  it('finds a scene by its heading', async () => {
    await renderDesk();
    await press('Find a scene');
    await fillField('Scene number or heading', 'wheel');

    await press(/^Scene 2:/);

    expect(screen.getByText('The shore slides away.')).toBeOnTheScreen();
  });

  it('leads from the end of a scene to the next', async () => {
    await renderDesk();

    await press('Next: scene 2');

    expect(screen.getByRole('radio', { name: 'Scene 2' })).toBeChecked();
  });
});

it('asks for more rows of a scene when the mounted ones are too few to scroll', () => {
  const onNearEnd = jest.fn();
  const { viewProps } = renderHook(() => useScriptScroll(onNearEnd)).result.current;

  viewProps.onLayout({ nativeEvent: { layout: { height: 1_300 } } });
  viewProps.onContentSizeChange(600, 1_200);

  expect(onNearEnd).toHaveBeenCalledTimes(1);
});

describe('lining', () => {
  it('draws a line with two taps, and creates its shot with the next code', async () => {
    const { getData } = await renderDesk(LINED_SCENE);
    await press('Line', 'radio');

    await tapFirstAndLastLines();

    const { shots, coverageLines } = getData();
    expect(shots[1].code).toBe('1A');
    expect(coverageLines[1]).toMatchObject({
      shotId: shots[1].id,
      elementIds: ['action', 'cue-1', 'dialogue-1'],
    });
  });

  it('links a line to an existing shot', async () => {
    const { getData } = await renderDesk({ shots: [buildShot()] });
    await press('Line', 'radio');
    await press('Draw the line of shot 1', 'radio');

    await tapFirstAndLastLines();

    expect(getData()).toMatchObject({
      shots: [{ id: 'shot' }],
      coverageLines: [{ shotId: 'shot' }],
    });
  });

  it('removes a new line with its new shot on Undo', async () => {
    const { getData } = await renderDesk(LINED_SCENE);
    await press('Line', 'radio');
    await tapFirstAndLastLines();

    await press('Undo');

    expect(getData()).toMatchObject(LINED_SCENE);
  });

  it('opens the takes from the label of a line', async () => {
    await renderDesk(LINED_SCENE);

    await press('Takes of shot 1');

    expect(screen.getByRole('button', { name: 'Save take 1' })).toBeOnTheScreen();
  });

  it.each([
    ['Move start', ['dialogue-1', 'cue-2', 'dialogue-2']],
    ['Move end', ['action', 'cue-1', 'dialogue-1']],
  ])('applies %s to the tapped element', async (tool, expectedIds) => {
    const { getData } = await renderDesk(LINED_SCENE);
    await press('Edit the line of shot 1');
    await press(tool, 'checkbox');

    await press('Last boat left.');

    expect(getData().coverageLines[0].elementIds).toEqual(expectedIds);
  });

  it('flags a speech once its only coverage is off camera', async () => {
    await renderDesk(LINED_SCENE);
    await press('Edit the line of shot 1');
    await press('Off camera', 'checkbox');

    await press('OMAR');
    await press('Read', 'radio');

    expect(screen.getAllByLabelText('No on-camera coverage')).toHaveLength(1);
  });

  it('returns a deleted line to its lane on Undo', async () => {
    const coverageLines = [LINE, { ...LINE, id: 'line-2', shotId: 'shot-2' }];
    const shots = [buildShot(), buildShot({ id: 'shot-2', code: '1A' })];
    const { getData } = await renderDesk({ shots, coverageLines });
    await press('Edit the line of shot 1');
    await press('Delete line');
    expect(getData().coverageLines).toHaveLength(1);

    await press('Undo');

    expect(getData().coverageLines).toEqual(coverageLines);
  });

  it('offers to redraw a line whose elements are all gone', async () => {
    const coverageLines = [buildCoverageLine({ elementIds: ['deleted'] })];
    const { getData } = await renderDesk({ shots: [buildShot()], coverageLines });

    await press('Draw it again');
    await tapFirstAndLastLines();

    expect(getData().coverageLines).toMatchObject([
      { shotId: 'shot', elementIds: ['action', 'cue-1', 'dialogue-1'] },
    ]);
  });
});

describe('more lines than fit at the width of a finger', () => {
  const shots = Array.from('ABCDEFGH', letter => buildShot({ id: letter, code: `1${letter}` }));
  const coverageLines = shots.map(({ id }) => ({ ...LINE, id, shotId: id }));

  it('become controls once they are spread', async () => {
    await renderDesk({ shots, coverageLines });

    await press('Spread the lines apart');

    expect(screen.getByLabelText('Edit the line of shot 1H')).toBeOnTheScreen();
  });

  it('return to an overview without narrow controls', async () => {
    await renderDesk({ shots, coverageLines });
    await press('Spread the lines apart');

    await press('Show all lines (8)');

    expect(screen.queryByLabelText('Edit the line of shot 1H')).toBeNull();
  });
});

describe('the breakdown', () => {
  it.each([
    ['brass', 'key', 'action'],
    ['الفانوس', 'الأحمر', 'dialogue-2'],
  ])('tags the words from %s to %s', async (firstWord, lastWord, elementId) => {
    const { getData } = await renderDesk();
    await press('Tag', 'radio');
    await press(firstWord, 'link');
    await press(lastWord, 'link');

    await press('Props');

    expect(getData().breakdownItems).toMatchObject([
      { sceneId: 'scene', elementId, category: 'prop', label: `${firstWord} ${lastWord}` },
    ]);
  });

  it('highlights a tag in the script', async () => {
    await renderDesk({
      breakdownItems: [buildBreakdownItem({ elementId: 'action', label: 'brass key' })],
    });

    expect(screen.getByText('brass key')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('offers the cast and the location of the scene', async () => {
    const { getData } = await renderDesk();
    await press('Breakdown', 'tab');

    await press('Add all');

    expect(getData().breakdownItems).toMatchObject([
      { category: 'cast', label: 'OMAR' },
      { category: 'cast', label: 'ليلى' },
      { category: 'location', label: 'FERRY DOCK' },
    ]);
  });

  it.each([
    [' Rain tower ', [{ category: 'sfx', label: 'Rain tower', elementId: null }]],
    [' ', []],
  ])('adds "%s" by hand as %j', async (text, expectedItems) => {
    const { getData } = await renderDesk();
    await press('Breakdown', 'tab');
    await press('Add item');
    await fillField('Item', text);

    await press('Special effects');

    expect(getData().breakdownItems).toMatchObject(expectedItems);
  });

  it('lists the scenes of an item for the whole script', async () => {
    await renderDesk({
      breakdownItems: [buildBreakdownItem(), buildBreakdownItem({ sceneId: 'scene-2' })],
    });
    await press(/^Breakdown/, 'tab');

    await press('Whole script', 'radio');

    expect(screen.getByText('Scenes: 1, 2')).toBeOnTheScreen();
  });

  it('removes an item from this scene only', async () => {
    const { getData } = await renderDesk({
      breakdownItems: [buildBreakdownItem(), buildBreakdownItem({ sceneId: 'scene-2' })],
    });
    await press(/^Breakdown/, 'tab');

    await press('Remove key');

    expect(getData().breakdownItems).toMatchObject([{ sceneId: 'scene-2' }]);
  });
});
