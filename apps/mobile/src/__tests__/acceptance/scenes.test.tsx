import {
  buildAction,
  buildDocument,
  buildHeading,
  buildProductionData,
  buildScene,
  buildShot,
} from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { selectProductionData } from '../../stores/openScript/openScriptSelectors';
import { getElementPairs } from '../../test-utils/elementQueries';
import { getFocusedInputProps, tapText } from '../../test-utils/fakeKeyboard';
import { fillField, openTool, press, renderEditor } from '../../test-utils/renderApp';

const script = {
  document: buildDocument(
    [
      buildHeading({ id: 'room', text: 'INT. ROOM 3' }),
      buildAction({ text: 'Dust.' }),
      buildHeading({ id: 'yard', text: 'нат. двор - ночь', lang: 'ru' }),
      buildHeading({ id: 'roof', text: 'EXT. ROOF' }),
    ],
    {},
    [buildScene({ headingElementId: 'room', notes: 'One window.' })],
  ),
  productionData: buildProductionData({ shots: [buildShot({ sceneId: 'room' })] }),
};

async function openNavigator() {
  const app = await renderEditor(script);
  await press('Scenes');
  return app;
}

async function runSceneCommand(number, command) {
  await press(`Options for scene ${number}`);
  await press(command);
}

function listSceneLabels() {
  return screen
    .getAllByRole('button', { name: /^Scene \w+:/ })
    .map(row => row.props.accessibilityLabel);
}

async function deleteFirstOfTwoHeadings() {
  await renderEditor(
    buildDocument([
      buildHeading({ text: 'INT. KITCHEN - NIGHT' }),
      buildAction({ text: 'A kettle sings.' }),
      buildHeading({ text: 'EXT. ROOF - DAY' }),
      buildAction({ text: 'Wind.' }),
    ]),
  );
  await tapText('INT. KITCHEN - NIGHT');
  await openTool('Format');
  await press('Delete line');
  await press('Scenes');
}

describe('after the first of two headings is deleted', () => {
  it('numbers the remaining scene 1', async () => {
    await deleteFirstOfTwoHeadings();

    expect(screen.getByRole('button', { name: /^Scene \d/ })).toHaveAccessibleName(
      'Scene 1: EXT. ROOF - DAY',
    );
  });

  it('jumps from the Navigator to the remaining heading', async () => {
    await deleteFirstOfTwoHeadings();

    await press('Scene 1: EXT. ROOF - DAY');
    await press('Write');

    expect(getFocusedInputProps()).toMatchObject({ value: 'EXT. ROOF - DAY' });
  });
});

describe('the Navigator', () => {
  it('numbers the headings and shows them in capitals', async () => {
    await openNavigator();

    expect(listSceneLabels()).toEqual([
      'Scene 1: INT. ROOM 3',
      'Scene 2: НАТ. ДВОР - НОЧЬ',
      'Scene 3: EXT. ROOF',
    ]);
  });

  it('gives each scene its page and its length in eighths', async () => {
    await openNavigator();

    expect(screen.getAllByText('P 1 · 1/8')).toHaveLength(3);
  });

  it('puts the scene with the typed number before headings that contain it', async () => {
    await openNavigator();

    await fillField('Scene number or heading', '٣');

    expect(listSceneLabels()).toEqual(['Scene 3: EXT. ROOF', 'Scene 1: INT. ROOM 3']);
  });

  it('searches the headings without regard to case or dots', async () => {
    await openNavigator();

    await fillField('Scene number or heading', 'нат двор');

    expect(listSceneLabels()).toEqual(['Scene 2: НАТ. ДВОР - НОЧЬ']);
  });

  it('leads back to a script that has no heading', async () => {
    await renderEditor(buildDocument([buildAction()]));

    await press('Scenes');

    expect(screen.getByText('No scenes yet')).toBeOnTheScreen();

    await press('Back to the script');

    expect(screen.getByRole('button', { name: 'Tools' })).toBeOnTheScreen();
  });
});

describe('moving a scene', () => {
  it('puts it with its text before the chosen scene', async () => {
    const { store } = await openNavigator();

    await runSceneCommand(1, 'Move to…');
    await press('Scene 3: EXT. ROOF');

    expect(getElementPairs(store).map(([, text]) => text)).toEqual([
      'нат. двор - ночь',
      'INT. ROOM 3',
      'Dust.',
      'EXT. ROOF',
    ]);
  });

  it('takes its notes along', async () => {
    await openNavigator();

    await runSceneCommand(1, 'Move down');
    await runSceneCommand(2, 'Scene panel');

    expect(screen.getByLabelText('Working notes')).toHaveDisplayValue('One window.');
  });

  it('is undone from the toast that names the new page', async () => {
    const { store } = await openNavigator();
    await runSceneCommand(1, 'Move down');
    expect(screen.getByText('Scene moved to page 1')).toBeOnTheScreen();

    await press('Undo');

    expect(getElementPairs(store)[0]).toEqual(['heading', 'INT. ROOM 3']);
  });
});

describe('locked numbers', () => {
  async function lockAndDeleteSecondScene() {
    await openNavigator();
    await press('Lock scene numbers');
    await runSceneCommand(2, 'Delete scene');
  }

  it('keep a deleted scene as omitted', async () => {
    await lockAndDeleteSecondScene();

    expect(listSceneLabels().sort()).toEqual([
      'Scene 1: INT. ROOM 3',
      'Scene 2: ИСКЛЮЧЕНА',
      'Scene 3: EXT. ROOF',
    ]);
  });

  it('stay when unlocking is cancelled', async () => {
    await lockAndDeleteSecondScene();

    await press('Unlock scene numbers');
    await press('Cancel');

    expect(listSceneLabels()).toContain('Scene 3: EXT. ROOF');
  });

  it('return to heading order when unlocking is confirmed', async () => {
    await lockAndDeleteSecondScene();

    await press('Unlock scene numbers');
    await press('Unlock');

    expect(listSceneLabels()).toEqual(['Scene 1: INT. ROOM 3', 'Scene 2: EXT. ROOF']);
  });
});

describe('the data of a deleted scene', () => {
  async function openUnattachedData() {
    const app = await openNavigator();
    await runSceneCommand(1, 'Delete scene');
    await press('View');
    return app;
  }

  it('is listed as unattached', async () => {
    await openUnattachedData();

    expect(screen.getByText('One window.')).toBeOnTheScreen();
    expect(screen.getByText('Shots: 1 · Breakdown items: 0')).toBeOnTheScreen();
  });

  it('keeps its shots when its notes are deleted', async () => {
    await openUnattachedData();

    await press('Delete notes');
    await press('Delete');

    expect(screen.queryByText('One window.')).toBeNull();
    expect(screen.getByText(/^Shots: 1/)).toBeOnTheScreen();
  });

  it('can be moved to another scene', async () => {
    const { store } = await openUnattachedData();

    await press('Move to a scene');
    await press('Scene 2: EXT. ROOF');

    expect(screen.getByText('Everything has a scene')).toBeOnTheScreen();
    expect(selectProductionData(store.getState()).shots).toMatchObject([{ sceneId: 'roof' }]);
  });
});
