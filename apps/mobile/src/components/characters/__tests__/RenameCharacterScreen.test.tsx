import { DURATIONS } from '@fanoos/design-tokens';
import {
  buildAction,
  buildCharacter,
  buildDialogue,
  buildDocument,
} from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { getElementPairs } from '../../../test-utils/elementQueries';
import {
  advanceTime,
  fillField,
  openTool,
  press,
  renderEditor,
} from '../../../test-utils/renderApp';
import { createMentionExcerpt } from '../mentionExcerpt';

const document = buildDocument([
  buildAction({ text: 'Will passes a WILLOW.' }),
  buildCharacter({ text: 'WILL (V.O.)' }),
  buildDialogue({ text: 'It will rain.' }),
  buildCharacter({ text: 'MAYA' }),
]);

async function renameWill(newName, checkboxName = 'Will passes a WILLOW.') {
  const { store } = await renderEditor(document);
  await openTool('Rename character');
  await press('WILL');
  await fillField('New name', newName);
  await press(checkboxName, 'checkbox');
  await press('Rename');
  return store;
}

function listTexts(store) {
  return getElementPairs(store).map(([, text]) => text);
}

it('renames the cues and only the ticked mentions', async () => {
  const store = await renameWill('Sam');

  expect(listTexts(store)).toEqual(['Sam passes a WILLOW.', 'SAM (V.O.)', 'It will rain.', 'MAYA']);
});

it('returns to the script after a rename', async () => {
  await renameWill('Sam');

  expect(screen.getByRole('button', { name: 'Tools' })).toBeOnTheScreen();
});

it('undoes a rename of every mention in one step', async () => {
  const store = await renameWill('Sam', 'Select all');
  await advanceTime(2 * DURATIONS.toastDisplay);

  await press('Undo');

  expect(listTexts(store)).toEqual(document.elements.map(element => element.text));
});

it('asks before giving a character the name of another', async () => {
  await renameWill('Maya');

  expect(screen.getByText('Merge with MAYA?')).toBeOnTheScreen();
});

it('shortens a long line to whole words around the mention', () => {
  const text = `${'before '.repeat(10)}Will${' after'.repeat(10)}`;

  expect(createMentionExcerpt(text, 70, 74)).toEqual({
    text: `…${'before '.repeat(5)}Will${' after'.repeat(5)}…`,
    start: 36,
    end: 40,
  });
});

it('puts no full stop or space before the ellipsis', () => {
  const excerpt = createMentionExcerpt(`Will waits.  ${'x'.repeat(40)}`, 0, 4);

  expect(excerpt.text).toBe('Will waits…');
});
