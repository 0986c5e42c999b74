import { buildShot, buildTake } from '@fanoos/screenplay/test-utils';
import { act, screen } from '@testing-library/react-native';

import { logTake, renderTakeLogger, restartDesk } from '../../../test-utils/deskSteps';
import {
  advanceTime,
  fillField,
  PHONE,
  press,
  setScreenSize,
  TABLET,
} from '../../../test-utils/renderApp';

const AUTOSAVE_MS = 1_000;
const TWO_SHOTS = [buildShot(), buildShot({ id: 'shot-2', code: '1A' })];

describe('the take form', () => {
  it('starts each take with the next number and no status', async () => {
    await renderTakeLogger();

    await logTake();

    expect(screen.getByRole('button', { name: 'Save take 2' })).toBeDisabled();
  });

  it('masks timecode typed in Arabic-Indic digits', async () => {
    await renderTakeLogger();

    await fillField('Timecode in', '٢١٠٦٠٢٠٨');

    expect(screen.getByLabelText('Timecode in')).toHaveDisplayValue('21:06:02:08');
  });

  it('refuses a frame that the frame rate does not have', async () => {
    await renderTakeLogger();

    await fillField('Timecode in', '10000030');

    expect(screen.getByText('Frames run from 00 to 29.')).toBeOnTheScreen();
  });

  it('reports an incomplete timecode only on saving', async () => {
    await renderTakeLogger();
    await fillField('Timecode in', '1000');
    expect(screen.queryByRole('alert')).toBeNull();

    await logTake();

    expect(screen.getByText(/^Enter all eight digits/)).toBeOnTheScreen();
  });

  it('accepts out before in once midnight is crossed', async () => {
    const { getData } = await renderTakeLogger();
    await fillField('Timecode in', '23595000');
    await fillField('Timecode out', '00001000');

    await press('Crossed midnight', 'switch');
    await logTake();

    expect(getData().takes).toMatchObject([{ tcOut: '00:00:10:00', crossesMidnight: true }]);
  });

  it('refuses a number that the shot already has', async () => {
    const { getData } = await renderTakeLogger({ takes: [buildTake()] });
    await press('Change the take number');
    await fillField('Take number', '1');

    await logTake();

    expect(screen.getByText('This shot already has that take.')).toBeOnTheScreen();
    expect(getData().takes).toHaveLength(1);
  });

  it('copies a roll, but not a clip name, to the next take', async () => {
    const { getData } = await renderTakeLogger();
    await press('Camera roll');
    await fillField('Camera roll', 'A004');
    await fillField('Clip name', 'C001');
    await logTake();

    await logTake();

    expect(getData().takes[1]).toMatchObject({ cameraRoll: 'A004', clipName: '' });
  });

  it('edits a take without moving it to the current day', async () => {
    const take = buildTake({ shootDate: '2027-01-07' });
    const { getData } = await renderTakeLogger({ takes: [take] });

    await press('Edit take 1');
    await logTake('False start');

    expect(getData().takes).toEqual([{ ...take, status: 'falsestart' }]);
  });

  it('returns to a discarded edit on Undo', async () => {
    await renderTakeLogger({ takes: [buildTake()] });
    await press('Edit take 1');
    await fillField('Comment', 'Boat horn');
    await press('Discard what I entered');

    await press('Undo');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Boat horn');
  });

  it('deletes a take after confirmation', async () => {
    const { getData } = await renderTakeLogger({ takes: [buildTake()] });
    await press('Edit take 1');

    await press('Delete take');
    await press('Delete');

    expect(getData().takes).toEqual([]);
  });

  it('shows a failed save, and stores the take on Retry', async () => {
    const { services } = await renderTakeLogger();
    services.writeFaults.isFull = true;
    await logTake();
    services.writeFaults.isFull = false;

    await press('Retry');

    await restartDesk(services);
    expect(screen.getByRole('button', { name: 'Edit take 1' })).toBeOnTheScreen();
  });
});

describe('a half-entered take', () => {
  async function switchToShot(name) {
    await press('All shots');
    await press(name);
  }

  const interruptions = {
    'a take on another shot': async () => {
      await switchToShot('Shot 1A');
      await logTake();
      await switchToShot('Shot 1');
    },
    'an edit of an earlier take': async () => {
      await press('Edit take 1');
      await logTake('No good');
    },
    'a narrow window': async () => {
      setScreenSize(PHONE);
      expect(screen.getByText('The desk needs more room')).toBeOnTheScreen();
      setScreenSize(TABLET);
    },
    'folding into book posture': async services =>
      act(() => services.posture.setValue({ kind: 'book', hingeStart: 586, hingeEnd: 594 })),
    'a restart': async services => {
      await advanceTime(AUTOSAVE_MS);
      await restartDesk(services);
    },
    'a discard that is undone': async () => {
      await press('Discard what I entered');
      await press('Undo');
    },
  };

  it.each(Object.entries(interruptions))('survives %s', async (_title, interruptEntry) => {
    const { services } = await renderTakeLogger({ shots: TWO_SHOTS, takes: [buildTake()] });
    await fillField('Timecode in', '2113');

    await interruptEntry(services);

    expect(screen.getByLabelText('Timecode in')).toHaveDisplayValue('21:13');
  });
});
