import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
  buildHeading,
} from '@fanoos/screenplay/test-utils';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getElementPairs } from '../../../test-utils/elementQueries';
import {
  delayFocusTransfer,
  getFocusedInputProps,
  getKeyboardHideCount,
  pasteText,
  tapText,
  typeKeys,
} from '../../../test-utils/fakeKeyboard';
import { advanceTime, press, renderEditor, setScreenSize } from '../../../test-utils/renderApp';

async function renderAction(caretOffset) {
  const app = await renderEditor(
    buildDocument([buildAction({ id: 'action-1', text: 'He runs.' })]),
  );
  await tapText('He runs.', caretOffset);
  return app;
}

describe('Enter', () => {
  it('splits the text at the caret and moves the keys to the second half', async () => {
    const { store } = await renderAction(3);

    await typeKeys('\nShe ');

    expect(getElementPairs(store)).toEqual([
      ['action', 'He '],
      ['action', 'She runs.'],
    ]);
  });

  it('splits when a keyboard inserts the newline as text', async () => {
    const { store } = await renderAction(3);

    await pasteText('\n');

    expect(getElementPairs(store)).toEqual([
      ['action', 'He '],
      ['action', 'runs.'],
    ]);
  });

  it('applies a late autocorrection to the element that it left', async () => {
    const { store } = await renderAction();
    delayFocusTransfer(100);
    await typeKeys('\n');

    fireEvent.changeText(screen.getByDisplayValue('He runs.'), 'He ruins.');

    expect(getElementPairs(store)).toEqual([
      ['action', 'He ruins.'],
      ['action', ''],
    ]);
  });

  it('forwards the keys that arrive before the focus has moved', async () => {
    const { store } = await renderAction();
    delayFocusTransfer(100);

    await typeKeys('\nShe waits.');

    expect(getElementPairs(store)).toEqual([
      ['action', 'He runs.'],
      ['action', 'She waits.'],
    ]);
  });
});

describe('Backspace', () => {
  it('merges at the start of an element with the keyboard up', async () => {
    const { store } = await renderAction(3);

    await typeKeys('\n\bnever ');

    expect(getElementPairs(store)).toEqual([['action', 'He never runs.']]);
    expect(getKeyboardHideCount()).toBe(0);
  });

  it('does not merge when it deletes the first character', async () => {
    const { store } = await renderAction();

    await typeKeys('\nS\b');

    expect(getElementPairs(store)).toEqual([
      ['action', 'He runs.'],
      ['action', ''],
    ]);
  });
});

it('turns pasted lines into elements', async () => {
  const { store } = await renderAction();
  await typeKeys('\n');

  await pasteText('EXT. YARD - DAY\n\nMAYA\nWait.');

  expect(getElementPairs(store).slice(1)).toEqual([
    ['heading', 'EXT. YARD - DAY'],
    ['character', 'MAYA'],
    ['dialogue', 'Wait.'],
  ]);
});

it('refuses text past the element limit and names the limit', async () => {
  const { store } = await renderAction();

  await pasteText('a'.repeat(20_000));

  expect(screen.getByText('A paragraph can hold up to 20000 characters.')).toBeOnTheScreen();
  expect(getElementPairs(store)).toEqual([['action', 'He runs.']]);
});

it('writes a speech and removes its parenthetical by touch with the keyboard up', async () => {
  const { store } = await renderAction();

  await typeKeys('\n');
  await press('Character', 'radio');
  await typeKeys('MAYA\n');
  await press('Parenthetical', 'radio');
  await typeKeys('softly\nWait.');
  await tapText('(softly)');
  await press('Delete line');
  await advanceTime();

  expect(getElementPairs(store).slice(1)).toEqual([
    ['character', 'MAYA'],
    ['dialogue', 'Wait.'],
  ]);
  expect(getKeyboardHideCount()).toBe(0);
});

describe('a cue typed in lowercase', () => {
  beforeEach(async () => {
    await renderEditor(buildDocument([buildCharacter({ text: '' })]));
    await tapText('');
    await typeKeys('maya\ba');
  });

  it('is echoed unchanged while the keyboard composes it', () => {
    expect(getFocusedInputProps()).toMatchObject({ value: 'maya', autoCapitalize: 'characters' });
  });

  it('shows in capitals once the caret has left', async () => {
    await typeKeys('\n');

    expect(screen.getByText('MAYA', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('undo', () => {
  it('takes back a run of typing in one step', async () => {
    const { store } = await renderAction();
    await typeKeys(' Fast.');

    await press('Undo');

    expect(getElementPairs(store)).toEqual([['action', 'He runs.']]);
  });

  it('is reversed by redo', async () => {
    const { store } = await renderAction();
    await typeKeys(' Fast.');
    await press('Undo');

    await press('Redo');

    expect(getElementPairs(store)).toEqual([['action', 'He runs. Fast.']]);
  });

  it('reverts the conversion of a typed heading prefix and keeps the text', async () => {
    const { store } = await renderAction();
    await typeKeys('\next.');
    expect(getElementPairs(store)[1]).toEqual(['heading', 'ext.']);

    await press('Undo');

    expect(getElementPairs(store)[1]).toEqual(['action', 'ext.']);
  });
});

it('writes a cue and opens its dialogue with one tap after a speech', async () => {
  const speeches = [
    buildCharacter({ text: 'OMAR' }),
    buildDialogue(),
    buildCharacter(),
    buildDialogue({ text: 'Why?' }),
  ];
  const { store } = await renderEditor(buildDocument([buildHeading(), ...speeches]));
  await advanceTime(200);
  await tapText('Why?');
  await typeKeys('\n');

  await press('OMAR');
  await typeKeys('Fog.');

  expect(getElementPairs(store).slice(5)).toEqual([
    ['character', 'OMAR'],
    ['dialogue', 'Fog.'],
  ]);
});

it('keeps the caret through switching apps and rotating', async () => {
  const { services, store } = await renderAction(2);

  act(() => services.lifecycle.setValue('background'));
  await advanceTime();
  act(() => services.lifecycle.setValue('foreground'));
  setScreenSize({ width: 844, height: 390 });
  await typeKeys(' never');

  expect(getElementPairs(store)).toEqual([['action', 'He never runs.']]);
});

it('ignores a layout event that was queued before an element was removed', async () => {
  await renderAction();
  await typeKeys('\n');
  const queuedHandlers = screen.root
    .findAll(node => node.type === 'View' && node.props.index === 2)
    .map(cell => cell.props.onLayout);

  await typeKeys('\b');
  await advanceTime();

  expect(queuedHandlers).toHaveLength(1);
  expect(() =>
    act(() => queuedHandlers[0]({ nativeEvent: { layout: { width: 390, height: 60 } } })),
  ).not.toThrow();
});

describe('on a phone in landscape', () => {
  beforeEach(async () => {
    await renderAction();
    setScreenSize({ width: 844, height: 390 });
  });

  it('the header is hidden during writing', () => {
    expect(screen.queryByRole('button', { name: 'Tools' })).toBeNull();
  });

  it('Done shows the header again', async () => {
    await press('Done');
    await advanceTime(200);

    expect(screen.getByRole('button', { name: 'Tools' })).toBeOnTheScreen();
  });
});

it('gives the focused row an item type that no other row has', async () => {
  await renderAction();

  const { getItemType } = screen.UNSAFE_getAllByType(FlashList.type).at(-1).props;

  expect(['action-1', 'other-1', 'other-2'].map(getItemType)).toEqual([
    'focused-action-1',
    'row',
    'row',
  ]);
});
