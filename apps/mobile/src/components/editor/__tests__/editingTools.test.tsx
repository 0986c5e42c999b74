import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
} from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { selectDocument } from '../../../stores/openScript/openScriptSelectors';
import { getElementPairs } from '../../../test-utils/elementQueries';
import { getFocusedInputProps, tapText } from '../../../test-utils/fakeKeyboard';
import { fillField, openTool, press, renderEditor } from '../../../test-utils/renderApp';

const CUE = ['character', 'AL'];
const DIALOGUE = ['dialogue', 'Call me Al.'];
const ACTION = ['action', 'Al crosses the hall.'];

const document = buildDocument([
  buildCharacter({ text: CUE[1] }),
  buildDialogue({ text: DIALOGUE[1] }),
  buildAction({ text: ACTION[1] }),
]);

describe('a range from a speech into the next action', () => {
  async function selectRange() {
    const app = await renderEditor(document);
    await openTool('Select');
    await press(DIALOGUE[1], 'checkbox');
    await press(ACTION[1], 'checkbox');
    return app;
  }

  it('returns with its types when a cut is undone', async () => {
    const { store } = await selectRange();
    await press('Cut');
    expect(getElementPairs(store)).toEqual([CUE]);

    await press('Undo');

    expect(getElementPairs(store)).toEqual([CUE, DIALOGUE, ACTION]);
  });

  it('is pasted with its types after the tapped element', async () => {
    const { store } = await selectRange();
    await press('Copy');

    await press(ACTION[1], 'checkbox');
    await press('Paste');

    expect(getElementPairs(store)).toEqual([CUE, DIALOGUE, ACTION, DIALOGUE, ACTION]);
  });

  it('gives way to text that another app has copied since', async () => {
    const { services, store } = await selectRange();
    await press('Copy');
    services.clipboard.text = ' Slowly.';

    await press(ACTION[1], 'checkbox');
    await press('Paste');

    expect(getElementPairs(store).at(-1)).toEqual(['action', 'Al crosses the hall. Slowly.']);
  });

  it('is deleted', async () => {
    const { store } = await selectRange();

    await press('Delete');

    expect(getElementPairs(store)).toEqual([CUE]);
  });
});

describe('finding a whole word', () => {
  async function findWord() {
    const app = await renderEditor(document);
    await openTool('Find');
    await fillField('Find', 'al');
    await press('Whole word', 'checkbox');
    await fillField('Replace with', 'Jo');
    return app;
  }

  it('wraps from the first match to the last', async () => {
    await findWord();

    await press('Previous match');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  });

  it('replaces the current match alone', async () => {
    const { store } = await findWord();
    await press('Next match');

    await press('Replace');

    expect(getElementPairs(store)).toEqual([CUE, ['dialogue', 'Call me Jo.'], ACTION]);
  });

  it('moves past a match that already equals the replacement', async () => {
    await findWord();
    await fillField('Replace with', 'AL');

    await press('Replace');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('replaces every match and no part of a longer word', async () => {
    const { store } = await findWord();

    await press('Replace all');

    expect(getElementPairs(store).map(([, text]) => text)).toEqual([
      'Jo',
      'Call me Jo.',
      'Jo crosses the hall.',
    ]);
  });
});

it('applies two styles to one selection', async () => {
  const { store } = await renderEditor(document);
  await tapText(ACTION[1], 3, 10);

  await press('Bold', 'switch');
  await press('Underline', 'switch');

  expect(selectDocument(store.getState()).elements[2].emphasisRanges).toEqual([
    { style: 'bold', start: 3, end: 10 },
    { style: 'underline', start: 3, end: 10 },
  ]);
});

it('pairs a speech with the one before it from the Format sheet', async () => {
  const speeches = [
    buildCharacter(),
    buildDialogue(),
    buildCharacter({ text: 'OMAR' }),
    buildDialogue(),
  ];
  const { store } = await renderEditor(buildDocument(speeches));
  await tapText('OMAR');

  await openTool('Format');
  await press('Dual dialogue', 'switch');

  expect(selectDocument(store.getState()).elements[2].isDualDialogue).toBe(true);
});

it('sets the language of one element from the list and returns to it', async () => {
  const { store } = await renderEditor(document);
  await tapText(DIALOGUE[1]);

  await press('Line language: English');
  await press('Русский', 'radio');

  expect(selectDocument(store.getState()).elements.map(element => element.lang)).toEqual([
    'en',
    'ru',
    'en',
  ]);
  expect(getFocusedInputProps().value).toBe(DIALOGUE[1]);
});
