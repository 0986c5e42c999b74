import { parseLantern } from '@fanoos/screenplay';
import {
  buildBreakdownItem,
  buildCoverageLine,
  buildShot,
  buildTake,
} from '@fanoos/screenplay/test-utils';
import { act, screen } from '@testing-library/react-native';

import { settingsChanged } from '../../stores/settings/settingsSlice';
import {
  DESK_SCRIPT,
  logTake,
  renderDesk,
  renderTakeLogger,
  restartDesk,
} from '../../test-utils/deskSteps';
import { advanceTime, fillField, openTool, press, renderEditor } from '../../test-utils/renderApp';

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

async function renderDailyLog() {
  const app = await renderDesk(TWO_DAYS);
  await press('Daily Log');
  return app;
}

async function requestDailyLogPdf() {
  const app = await renderDesk({
    shots: [buildShot()],
    takes: [buildTake({ comment: 'Boat horn' })],
  });
  await press('Daily Log');
  await press('Daily Editor’s Log PDF');
  return app;
}

describe('the Production button', () => {
  it.each([
    ['a phone', 390, 844, 0],
    ['a phone in landscape', 844, 390, 0],
    ['a small tablet in portrait', 600, 960, 1],
    ['a tablet in landscape', 1180, 820, 1],
  ])('on %s of %i by %i appears %i times', async (_device, width, height, expectedCount) => {
    await renderEditor(DESK_SCRIPT, { size: { width, height } });

    expect(screen.queryAllByRole('button', { name: 'Production' })).toHaveLength(expectedCount);
  });
});

describe('logging takes', () => {
  it('prefers only the take that was starred last', async () => {
    await renderTakeLogger();
    await logTake();
    await logTake();

    await press('Prefer take 2', 'checkbox');
    await press('Prefer take 1', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Prefer take 1' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Prefer take 2' })).not.toBeChecked();
  });

  it('blocks the save with an inline error when out is earlier than in', async () => {
    const { getData } = await renderTakeLogger();
    await fillField('Timecode in', '21:13:05:00');
    await fillField('Timecode out', '21:12:58:10');

    await logTake();

    expect(screen.getByRole('alert', { name: 'Out is earlier than in.' })).toBeOnTheScreen();
    expect(getData().takes).toEqual([]);
  });

  it('keeps a take when the app is killed right after the save', async () => {
    const { services } = await renderTakeLogger();
    await logTake();

    await restartDesk(services);

    expect(screen.getByRole('button', { name: 'Edit take 1' })).toBeOnTheScreen();
  });

  it('carries the takes in a .lantern file', async () => {
    const { services } = await renderTakeLogger();
    await logTake('No good');

    await press('Back');
    await openTool('Export');
    await press('Save .lantern');

    const { productionData } = parseLantern(services.sharing.savedFiles[0].content.text);
    expect(productionData.takes).toMatchObject([{ number: 1, status: 'nogood' }]);
  });
});

describe('the Daily Editor’s Log PDF', () => {
  it('opens the Pro screen for a free user', async () => {
    const { services } = await requestDailyLogPdf();

    expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
    expect(services.printing.jobs).toEqual([]);
  });

  it.each([
    ['a purchase', /^Buy/, false],
    ['a restore', /^Restore/, true],
  ])('is delivered without a watermark after %s', async (_event, buttonName, isOwned) => {
    const { services } = await requestDailyLogPdf();
    services.billing.isOwned = isOwned;

    await press(buttonName);

    expect(services.sharing.sharedFiles).toMatchObject([
      { name: '2027-01-08 Daily Editor’s Log - The Last Ferry.pdf' },
    ]);
    expect(services.printing.jobs[0].html).toContain('Boat horn');
    expect(services.printing.jobs[0].html).not.toContain('watermark');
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
