import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { act, screen } from '@testing-library/react-native';

import { getElementPairs } from '../../../test-utils/elementQueries';
import { tapText } from '../../../test-utils/fakeKeyboard';
import {
  advanceTime,
  fillField,
  openScriptRow,
  openTool,
  press,
  renderApp,
  restartApp,
} from '../../../test-utils/renderApp';

async function typeIdea(text) {
  const app = await renderApp({
    scripts: [buildDocument([buildHeading(), buildAction({ text: 'He runs.' })])],
  });
  await press('Capture');
  await fillField('Your idea', text);
  return app;
}

async function saveIdeaAndOpenInbox(text) {
  await typeIdea(text);
  await press('Save');
  await press(/^Captures/, 'tab');
}

describe('Quick Capture', () => {
  it('opens with its field focused and nothing to save', async () => {
    await typeIdea(' ');

    expect(screen.getByLabelText('Your idea')).toHaveProp('autoFocus', true);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('counts 2,000 emoji as within the limit', async () => {
    await typeIdea('😀'.repeat(2_000));

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('saves the idea when the writer leaves without saving', async () => {
    const { services } = await typeIdea('A red coat.');

    await press('Close');
    await restartApp(services);
    await press('Captures · 1', 'tab');

    expect(screen.getByText('A red coat.')).toBeOnTheScreen();
  });

  it('keeps an idea that is too long for the next visit, and names the limit', async () => {
    await typeIdea('a'.repeat(2_001));

    await press('Close');
    await press('Continue');

    expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('a'.repeat(2_001));
    expect(screen.getByText('Keep it to 2000 characters.')).toBeOnTheScreen();
  });

  it('keeps a half-typed idea when the app is backgrounded and killed', async () => {
    const { services } = await typeIdea('A red');
    act(() => services.lifecycle.setValue('background'));
    await advanceTime();

    await restartApp(services);
    await press('Continue');

    expect(screen.getByLabelText('Your idea')).toHaveDisplayValue('A red');
  });

  it('shows "Not saved" instead of a confirmation when storage is full', async () => {
    const { services } = await typeIdea('A red coat.');
    services.writeFaults.isFull = true;

    await press('Save');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved to Captures')).toBeNull();
  });
});

describe('the inbox', () => {
  it('keeps an edit when its sheet is dismissed', async () => {
    await saveIdeaAndOpenInbox('A red coat.');

    await press(/A red coat/);
    await fillField('Your idea', 'A blue coat.');
    await press('Dismiss');

    expect(screen.getByText('A blue coat.')).toBeOnTheScreen();
  });

  it('deletes a capture after confirmation', async () => {
    await saveIdeaAndOpenInbox('A red coat.');

    await press('Delete capture');
    await press('Delete');

    expect(screen.getByText('No captures yet')).toBeOnTheScreen();
  });

  it('says when a search matches no capture', async () => {
    await saveIdeaAndOpenInbox('A red coat.');

    await press('Search');
    await fillField('Search captures', 'hat');

    expect(screen.getByText('No matching captures')).toBeOnTheScreen();
  });
});

describe('in the editor', () => {
  async function applyCapture(command) {
    const app = await typeIdea('never');
    await press('Save');
    await openScriptRow('Test');
    await tapText('He runs.', 3);
    await openTool('Captures');
    await press(command);
    return app;
  }

  it('inserts a capture at the cursor', async () => {
    const { store } = await applyCapture('Insert at cursor');

    expect(getElementPairs(store)[1]).toEqual(['action', 'He never runs.']);
  });

  it('shows an attached capture in the scene panel', async () => {
    await applyCapture('Attach to scene 1');

    await openTool('Scene panel');

    expect(screen.getByText('never')).toBeOnTheScreen();
  });

  it.each(['Insert at cursor', 'Attach to scene 1'])('marks it used after "%s"', async command => {
    await applyCapture(command);

    await openTool('Captures');

    expect(screen.getByText('Used')).toBeOnTheScreen();
  });
});
