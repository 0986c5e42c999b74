import { buildShot, buildTake } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { selectScript } from '../../../stores/openScript/openScriptSelectors';
import { renderDesk, renderTakeLogger } from '../../../test-utils/deskSteps';
import { fillField, press } from '../../../test-utils/renderApp';

describe('shots', () => {
  it('adds a shot with the next code and the typed details', async () => {
    const { getData } = await renderDesk({ shots: [buildShot()] });

    await press('Add shot');
    await fillField('Lens', '50 mm');
    await fillField('Description', 'Close on Leila');
    await press('Shoot date');
    await press('January 11, 2027', 'radio');

    expect(getData().shots[1]).toMatchObject({
      code: '1A',
      camera: 'A',
      lens: '50 mm',
      description: 'Close on Leila',
      shootDate: '2027-01-11',
    });
  });

  it('keeps the code of a shot while its field is empty', async () => {
    const { getData } = await renderTakeLogger();
    await press('Edit shot');

    await fillField('Code', ' ');

    expect(screen.getByText('A shot needs a code.')).toBeOnTheScreen();
    expect(getData().shots[0].code).toBe('1');
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after %s in the deletion dialog leaves %i shot and take', async (answer, expectedCount) => {
    const { getData } = await renderTakeLogger({ takes: [buildTake()] });
    await press('Edit shot');

    await press('Delete shot');
    await press(answer);

    expect(getData().shots).toHaveLength(expectedCount);
    expect(getData().takes).toHaveLength(expectedCount);
  });

  it('offers to lock the scene numbers at the first shot', async () => {
    const { store } = await renderDesk();

    await press('Add shot');
    await press('Lock scene numbers');

    expect(selectScript(store.getState()).sceneNumbersLocked).toBe(true);
  });
});
