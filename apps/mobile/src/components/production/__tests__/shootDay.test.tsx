import { buildShot, buildTake } from '@fanoos/screenplay/test-utils';
import { act, screen } from '@testing-library/react-native';

import { selectScript } from '../../../stores/openScript/openScriptSelectors';
import { logTake, renderDesk, renderTakeLogger, restartDesk } from '../../../test-utils/deskSteps';
import { advanceTime, fillField, press } from '../../../test-utils/renderApp';

const HOUR_MS = 3_600_000;
const CONFIRMATION_TITLE = 'Which day are you shooting?';

/** The tests' clock starts at 15:00 on 8 January. */
async function sleepDevice(services, hourCount) {
  act(() => services.lifecycle.setValue('background'));
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  act(() => services.lifecycle.setValue('foreground'));
  await advanceTime();
}

describe('the shoot day', () => {
  it('holds past midnight', async () => {
    const { services, getData } = await renderTakeLogger();
    await sleepDevice(services, 5);
    await logTake();
    await sleepDevice(services, 5);

    await logTake();

    expect(getData().takes[1].shootDate).toBe('2027-01-08');
  });

  it.each([
    ['Start Day 2 · Jan 9', '2027-01-09'],
    ['Continue Day 1 · Jan 8', '2027-01-08'],
  ])('after an idle night, "%s" logs takes on %s', async (answer, expectedDate) => {
    const { services, getData } = await renderTakeLogger();
    await logTake();
    await sleepDevice(services, 12);

    await press(answer);
    await logTake();

    expect(getData().takes[1].shootDate).toBe(expectedDate);
  });

  it('asks again after six hours across a restart', async () => {
    const { services } = await renderTakeLogger();
    await logTake();
    const restartTime = new Date(Date.now() + 6 * HOUR_MS);
    services.clock = { getNow: () => restartTime };

    await restartDesk(services);

    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  it('keeps asking when the choice of another day is cancelled', async () => {
    const { services } = await renderDesk();
    await sleepDevice(services, 6);

    await press('Choose another day');
    await press('Cancel');

    expect(screen.getByText(CONFIRMATION_TITLE)).toBeOnTheScreen();
  });

  it('keeps a chosen date and number across a restart', async () => {
    const { services } = await renderDesk();
    await press(/^Shoot day/);
    await press('Shoot date');
    await press('January 7, 2027', 'radio');
    await fillField('Day number', '6');
    await press('Save');

    await restartDesk(services);

    expect(screen.getByRole('button', { name: 'Shoot day: Day 6 · Jan 7' })).toBeOnTheScreen();
  });

  it.each([
    ['29.97', 29.97],
    ['24', 30],
  ])('with a take on frame 27, a change to %s fps results in %d', async (rate, expectedRate) => {
    const takes = [buildTake({ tcOut: '10:00:30:27' })];
    const { store } = await renderDesk({ shots: [buildShot()], takes });
    await press(/^Shoot day/);

    await press(rate, 'radio');
    await press('Save');

    expect(selectScript(store.getState()).frameRate).toBe(expectedRate);
  });
});
