import {
  buildBreakdownItem,
  buildCoverageLine,
  buildShot,
  buildTake,
} from '@fanoos/screenplay/test-utils';
import { act, screen } from '@testing-library/react-native';

import { selectScript } from '../../../stores/openScript/openScriptSelectors';
import { settingsChanged } from '../../../stores/settings/settingsSlice';
import { logTake, renderDesk, renderTakeLogger, restartDesk } from '../../../test-utils/deskSteps';
import { advanceTime, fillField, press } from '../../../test-utils/renderApp';

const HOUR_MS = 3_600_000;
const CONFIRMATION_TITLE = 'Which day are you shooting?';

const TWO_DAYS = {
  shots: [buildShot({ preferredTakeId: 'pickup' })],
  takes: [
    buildTake({ shootDate: '2027-01-07', comment: 'First night' }),
    buildTake({
      id: 'pickup',
      number: 2,
      comment: 'Pickup',
      tcIn: '10:00:00:00',
      tcOut: '10:00:30:27',
    }),
    buildTake({ number: 3 }),
  ],
  coverageLines: [buildCoverageLine({ elementIds: ['action'] })],
  breakdownItems: [buildBreakdownItem()],
};

/** The tests' clock starts at 15:00 on 8 January. */
async function sleepDevice(services, hourCount) {
  act(() => services.lifecycle.setValue('background'));
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  act(() => services.lifecycle.setValue('foreground'));
  await advanceTime();
}

async function renderDailyLog() {
  const app = await renderDesk(TWO_DAYS);
  await press('Daily Log');
  return app;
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
    const { store } = await renderDesk(TWO_DAYS);
    await press(/^Shoot day/);

    await press(rate, 'radio');
    await press('Save');

    expect(selectScript(store.getState()).frameRate).toBe(expectedRate);
  });
});

describe('the Daily Log', () => {
  it('opens on the current day, with its preferred take marked', async () => {
    await renderDailyLog();

    expect(screen.getByLabelText('Takes: 2')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Preferred')).toHaveLength(1);
  });

  it('shows each take of a picked-up shot on its own day', async () => {
    await renderDailyLog();

    await press('Jan 7', 'radio');

    expect(screen.getByText('First night')).toBeOnTheScreen();
    expect(screen.queryByText('Pickup')).toBeNull();
  });

  it('opens a tapped take for correction in its own scene', async () => {
    const takes = [buildTake({ comment: 'Boat horn' })];
    await renderDesk({ shots: [buildShot({ sceneId: 'scene-2' })], takes });
    await press('Daily Log');

    await press(/Boat horn/);

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Boat horn');
  });

  it('opens any date from the calendar', async () => {
    await renderDailyLog();

    await press('Pick a date');
    await press('Next month');
    await press('February 20, 2027', 'radio');

    expect(screen.getByText('Nothing logged on this day')).toBeOnTheScreen();
  });

  it('keeps the notes to the editor with the day shown', async () => {
    const { getData } = await renderDailyLog();
    await press('Jan 7', 'radio');

    await fillField('Notes to the editor', 'Wild track on S006');

    expect(getData().shootDays).toMatchObject([
      { date: '2027-01-07', editorNotes: 'Wild track on S006' },
    ]);
  });
});

describe('reports', () => {
  it.each([
    ['Lined script PDF', 'Lined script - The Last Ferry.pdf'],
    ['Breakdown PDF', 'Breakdown - The Last Ferry.pdf'],
    ['Avid ALE', '2027-01-08 The Last Ferry.ale'],
    ['DaVinci Resolve CSV', '2027-01-08 The Last Ferry.csv'],
  ])('delivers the %s once Pro is bought', async (report, name) => {
    const { services } = await renderDailyLog();
    await press(report);

    await press(/^Buy/);

    expect(services.sharing.sharedFiles).toMatchObject([{ name }]);
  });

  it('says how many takes the ALE leaves out', async () => {
    await renderDailyLog();

    expect(screen.getByText('Leaves out 1 take without timecode')).toBeOnTheScreen();
  });

  it('prints its labels in the interface language', async () => {
    const { services, store } = await renderDailyLog();
    await press('Daily Editor’s Log PDF');
    await press(/^Buy/);
    act(() => void store.dispatch(settingsChanged({ interfaceLanguage: 'ru' })));
    await advanceTime();

    await press('Монтажный лист (PDF)');

    expect(services.printing.jobs[1].html).toContain('Комментарий');
  });
});
