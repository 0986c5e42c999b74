import {
  buildAction,
  buildDocument,
  buildHeading,
  buildScene,
} from '@fanoos/screenplay/test-utils';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CAPTURE_LINK, getScriptLink } from '../../services/links';
import { settingsChanged } from '../../stores/settings/settingsSlice';
import { createTestServices } from '../../test-utils/createTestServices';
import { getElementPairs } from '../../test-utils/elementQueries';
import { getFocusedInputProps, tapText, typeKeys } from '../../test-utils/fakeKeyboard';
import { advanceTime, fillField, press, renderApp, renderEditor } from '../../test-utils/renderApp';

const FLAT = { kind: 'flat' };
const COVER = { kind: 'cover' };
const BOOK = { kind: 'book', hingeStart: 191, hingeEnd: 199 };
const TABLETOP = { kind: 'tabletop', hingeStart: 418, hingeEnd: 426 };

const document = buildDocument(
  [
    buildHeading({ id: 'heading-1' }),
    buildAction({ text: 'He runs.' }),
    buildHeading({ id: 'heading-2', text: 'EXT. YARD - DAY' }),
    buildAction({ id: 'action-2', text: 'वह', lang: 'hi' }),
  ],
  { title: 'The Last Ferry', lastPosition: { elementId: 'action-2', offset: 1 } },
  [
    buildScene({ headingElementId: 'heading-1', notes: 'Kitchen note' }),
    buildScene({ headingElementId: 'heading-2', notes: 'Yard note' }),
  ],
);

async function setPosture(services, posture) {
  act(() => services.posture.setValue(posture));
  await advanceTime();
}

async function renderInPosture(posture, caretOffset) {
  const app = await renderEditor(document);
  await tapText('He runs.', caretOffset);
  await setPosture(app.services, posture);
  return app;
}

async function pressButtons(...labels) {
  for (const label of labels) await press(label);
}

describe('the cover display', () => {
  it('shows Quick Capture and nothing else', async () => {
    await renderInPosture(COVER);

    expect(screen.getByLabelText('Your idea')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tools' })).toBeNull();
  });

  it('keeps what was typed on unfolding', async () => {
    const { services, store } = await renderInPosture(COVER);
    await fillField('Your idea', 'The coat is his daughter’s.');

    await setPosture(services, FLAT);

    expect(store.getState().captures.items).toMatchObject([
      { text: 'The coat is his daughter’s.' },
    ]);
  });
});

describe('tabletop posture', () => {
  it('types with the on-screen keys in place of the system keyboard', async () => {
    await renderInPosture(TABLETOP);

    await pressButtons('Space', 'G', 'o', 'Digits and punctuation', '4', '!');

    expect(getFocusedInputProps()).toMatchObject({
      value: 'He runs. Go4!',
      showSoftInputOnFocus: false,
    });
  });

  it('applies Shift and an accent to one key', async () => {
    await renderInPosture(TABLETOP);

    await pressButtons('Shift', 'Accents and more letters', 'É', 't');

    expect(getFocusedInputProps().value).toBe('He runs.Ét');
  });

  it('follows the language of the element', async () => {
    await renderInPosture(TABLETOP);
    await tapText('वह');

    await pressButtons('ी', 'ं');

    expect(getFocusedInputProps().value).toBe('वहीं');
  });

  it('opens the next element with Enter', async () => {
    const { store } = await renderInPosture(TABLETOP);

    await pressButtons('Enter', 'A');

    expect(getElementPairs(store)[2]).toEqual(['action', 'A']);
  });

  it('repeats Backspace while it is held', async () => {
    await renderInPosture(TABLETOP);
    const backspaceKey = screen.getByRole('button', { name: 'Backspace' });

    fireEvent(backspaceKey, 'longPress');
    await advanceTime(450);
    fireEvent(backspaceKey, 'pressOut');
    await advanceTime(450);

    expect(getFocusedInputProps().value).toBe('He');
  });

  it('switches to the system keyboard', async () => {
    await renderInPosture(TABLETOP);

    await press('Use the system keyboard');

    expect(getFocusedInputProps().showSoftInputOnFocus).toBe(true);
    expect(screen.queryByRole('button', { name: 'Space' })).toBeNull();
  });
});

describe('book posture', () => {
  it('shows the scene under the caret beside the editor', async () => {
    await renderInPosture(BOOK);
    expect(screen.getByDisplayValue('Kitchen note')).toBeOnTheScreen();

    await tapText('वह');

    expect(screen.getByDisplayValue('Yard note')).toBeOnTheScreen();
  });
});

describe.each([COVER, TABLETOP, BOOK])('a change to $kind posture and back', posture => {
  it('keeps the text and the caret', async () => {
    const { services } = await renderInPosture(posture, 2);
    await setPosture(services, FLAT);

    await typeKeys(' never');

    expect(getFocusedInputProps().value).toBe('He never runs.');
  });

  it('keeps undo', async () => {
    const { services, store } = await renderInPosture(FLAT);
    await typeKeys(' Fast.');
    await setPosture(services, posture);
    await setPosture(services, FLAT);

    await press('Undo');

    expect(getElementPairs(store)[1]).toEqual(['action', 'He runs.']);
  });
});

describe('the widget', () => {
  it('shows the title and scene of the last draft', async () => {
    const { services } = await renderApp({ scripts: [document] });

    expect(services.widget.content).toMatchObject({
      caption: 'Continue writing · Scene 2',
      title: 'The Last Ferry',
      detail: 'EXT. YARD - DAY',
      scriptLink: `fanoos://script/${document.script.id}`,
    });
  });

  it('follows the interface language', async () => {
    const { services, store } = await renderApp();

    act(() => void store.dispatch(settingsChanged({ interfaceLanguage: 'ar' })));
    await advanceTime();

    expect(services.widget.content).toMatchObject({ direction: 'rtl', captureLabel: 'دوّن فكرة' });
  });

  it('follows a change that is reverted during its update', async () => {
    const { services, store } = await renderApp();

    act(() => {
      store.dispatch(settingsChanged({ interfaceLanguage: 'ar' }));
      store.dispatch(settingsChanged({ interfaceLanguage: 'en' }));
    });
    await advanceTime();

    expect(services.widget.content.captureLabel).toBe('Capture');
  });

  it('forgets a deleted script', async () => {
    const { services } = await renderApp({ scripts: [document] });

    await pressButtons('Options for The Last Ferry', 'Delete', 'Delete');

    expect(services.widget.content).toMatchObject({ title: 'No scripts yet', scriptLink: null });
  });
});

describe.each(['at a cold start', 'while the app runs'])('a link that arrives %s', moment => {
  async function openLink(url) {
    const services = createTestServices();
    if (moment === 'at a cold start') services.links.initialUrl = url;
    const app = await renderApp({ services, scripts: [document] });
    if (moment === 'while the app runs') act(() => services.links.openUrl(url));
    await advanceTime();
    return app;
  }

  it('opens the editor at the saved position', async () => {
    await openLink(getScriptLink(document.script.id));

    await press('Write');
    await typeKeys('ा');

    expect(getFocusedInputProps().value).toBe('वाह');
  });

  it('opens Quick Capture', async () => {
    await openLink(CAPTURE_LINK);

    expect(screen.getByLabelText('Your idea')).toBeOnTheScreen();
  });

  it('says so when its script is gone', async () => {
    await openLink(getScriptLink('00000000-0000-4000-8000-000000000000'));

    expect(screen.getByText('This script is no longer in your Library.')).toBeOnTheScreen();
  });
});
