import { lockSceneNumbers } from '@fanoos/screenplay';
import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectDocument, selectScenes } from '../../../stores/openScript/openScriptSelectors';
import { deleteScene } from '../../../stores/scenes/sceneThunks';
import { getElementPairs } from '../../../test-utils/elementQueries';
import { pasteText, tapText } from '../../../test-utils/fakeKeyboard';
import {
  advanceTime,
  fillField,
  openTool,
  press,
  renderEditor,
} from '../../../test-utils/renderApp';

const document = buildDocument([
  buildHeading(),
  buildAction({ text: 'He runs home.' }),
  buildAction({ text: 'Rain.' }),
]);

async function createCheckpoint(name) {
  await openTool('Checkpoint');
  await press('New checkpoint');
  await fillField('Name', name);
  await press('Save');
}

async function replaceText(elementText, start, end, text) {
  await tapText(elementText, start, end);
  await pasteText(text);
}

function listActionTexts(store) {
  return getElementPairs(store)
    .slice(1)
    .map(([, text]) => text);
}

describe('checkpoints', () => {
  it('lists a new checkpoint with its name and date', async () => {
    await renderEditor(document);

    await createCheckpoint('First draft');

    expect(screen.getByRole('button', { name: 'First draft' })).toHaveTextContent(/Jan 8/);
  });

  it('asks for a name', async () => {
    await renderEditor(document);

    await createCheckpoint(' ');

    expect(screen.getByText('Give this checkpoint a name.')).toBeOnTheScreen();
  });

  it('says so when storage refuses a checkpoint', async () => {
    const { services } = await renderEditor(document);
    services.writeFaults.isFull = true;

    await createCheckpoint('First draft');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText('No checkpoints yet')).toBeOnTheScreen();
  });

  it('renames a checkpoint', async () => {
    await renderEditor(document);
    await createCheckpoint('First draft');

    await press('Options for First draft');
    await press('Rename');
    await fillField('Name', 'Table read');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Table read' })).toBeOnTheScreen();
  });

  it('deletes a checkpoint after confirmation', async () => {
    await renderEditor(document);
    await createCheckpoint('First draft');

    await press('Options for First draft');
    await press('Delete');
    await press('Delete');

    expect(screen.getByText('No checkpoints yet')).toBeOnTheScreen();
  });
});

describe('the preview after a rewrite', () => {
  async function rewriteAndOpenPreview() {
    const app = await renderEditor(document);
    await createCheckpoint('First draft');
    await press('Back');
    await replaceText('He runs home.', 3, 7, 'limps');
    await replaceText('Rain.', 0, 4, 'Snow');
    await openTool('Checkpoint');
    await press('First draft');
    return app;
  }

  it('strikes out removed words and underlines added ones', async () => {
    await rewriteAndOpenPreview();

    expect(screen.getByText('runs')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('limps')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('keeps a removed word apart from its replacement', async () => {
    await rewriteAndOpenPreview();

    expect(screen.getByText('He runs limps home.')).toBeOnTheScreen();
  });

  it('shows the full text of the checkpoint', async () => {
    await rewriteAndOpenPreview();

    await press('Full text', 'tab');

    expect(screen.getByText('He runs home.')).toBeOnTheScreen();
  });

  it('takes back one element and leaves the other', async () => {
    const { store } = await rewriteAndOpenPreview();

    fireEvent.press(screen.getAllByRole('button', { name: 'Take back' })[0]);
    await advanceTime();

    expect(listActionTexts(store)).toEqual(['He runs home.', 'Snow.']);
  });

  it('restores every element and returns to the editor', async () => {
    const { store } = await rewriteAndOpenPreview();

    await press('Restore this checkpoint');
    await press('Restore');

    expect(listActionTexts(store)).toEqual(['He runs home.', 'Rain.']);
    expect(screen.getByRole('button', { name: 'Tools' })).toBeOnTheScreen();
  });
});

it.each([
  ['unlocked', unchanged => unchanged],
  ['locked', lockSceneNumbers],
])('takes back one of two deleted scenes with %s numbers', async (_numbering, applyNumbering) => {
  const secondScene = [buildHeading({ text: 'EXT. ROOF' }), buildAction({ text: 'Wind.' })];
  const { store } = await renderEditor(
    applyNumbering(buildDocument([buildAction(), ...document.elements, ...secondScene])),
  );
  await createCheckpoint('First draft');
  act(() => {
    store.dispatch(deleteScene(selectScenes(store.getState())[1]));
    store.dispatch(deleteScene(selectScenes(store.getState())[0]));
  });
  await press('First draft');

  fireEvent.press(screen.getAllByRole('button', { name: 'Take back the whole scene' })[0]);
  await advanceTime();

  const elements = selectDocument(store.getState()).elements.filter(({ isOmitted }) => !isOmitted);
  expect(elements.map(({ text }) => text)).toEqual([
    'He runs.',
    'INT. KITCHEN - NIGHT',
    'He runs home.',
    'Rain.',
  ]);
});

describe('revisions', () => {
  async function markRevisionAndEdit() {
    await renderEditor(document);
    await openTool('Revision');
    await press('Mark revision');
    await press('Start revision');
    await press('Back');
    await replaceText('Rain.', 0, 4, 'Snow');
  }

  it('stars the line changed after marking', async () => {
    await markRevisionAndEdit();

    expect(screen.getAllByLabelText('Changed in this revision')).toHaveLength(1);
  });

  it('shows the colour in the Library', async () => {
    await markRevisionAndEdit();

    await press('Back');

    expect(screen.getByText('Blue')).toBeOnTheScreen();
  });

  it('offers the next standard colour', async () => {
    await markRevisionAndEdit();

    await openTool('Revision');
    await press('Mark revision');

    expect(screen.getByRole('radio', { name: 'Pink' })).toBeChecked();
  });

  it('hides the stars when the revision is ended', async () => {
    await markRevisionAndEdit();

    await openTool('Revision');
    await press('End revision');
    await press('End revision');
    await press('Back');

    expect(screen.queryByLabelText('Changed in this revision')).toBeNull();
  });
});
