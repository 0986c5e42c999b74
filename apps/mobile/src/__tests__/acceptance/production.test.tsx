import { parseLantern } from '@fanoos/screenplay';
import { buildShot, buildTake } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import {
  DESK_SCRIPT,
  logTake,
  renderDesk,
  renderTakeLogger,
  restartDesk,
} from '../../test-utils/deskSteps';
import { fillField, openTool, press, renderEditor } from '../../test-utils/renderApp';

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
