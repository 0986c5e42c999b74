import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { act, fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createTextFile } from '../../../../dev/services/FakeFilePicker';
import { CAPTURE_LINK } from '../../../services/links';
import { selectScript } from '../../../stores/openScript/openScriptSelectors';
import { createTestServices } from '../../../test-utils/createTestServices';
import {
  advanceTime,
  fillField,
  openScriptRow,
  openTool,
  press,
  renderApp,
  renderEditor,
  restartApp,
} from '../../../test-utils/renderApp';

const ferry = buildDocument([buildHeading(), buildAction()], {
  title: 'The Last Ferry',
  currentRevision: 'revision-1',
  revisions: [{ id: 'revision-1', color: 'blue', label: '', date: '2027-01-04' }],
});
const tree = buildDocument([buildAction()], {
  title: 'Ёлка',
  language: 'ru',
  updatedAt: '2026-12-18T12:00:00.000Z',
});

function listRowTitles() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(button => button.props.accessibilityLabel.slice('Options for '.length));
}

async function importText(fileName, text) {
  const app = await renderApp();
  app.services.filePicker.nextFile = createTextFile(fileName, text);
  await press('Import');
  return app;
}

async function openUrl(services, url) {
  act(() => services.links.openUrl(url));
  await advanceTime();
}

it('offers New script and Import when it is empty', async () => {
  await renderApp();

  expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

it('shows the language, last edit, size and revision of a script', async () => {
  await renderApp({ scripts: [ferry] });

  expect(screen.getByLabelText('The Last Ferry')).toHaveTextContent(
    /BlueEnglish · Jan 41 page · 1 scene/,
  );
});

it('lists the most recently edited script first', async () => {
  await renderApp({ scripts: [tree, ferry] });

  expect(listRowTitles()).toEqual(['The Last Ferry', 'Ёлка']);
});

it('loads again after storage was unavailable', async () => {
  const services = createTestServices();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp({ services });
  expect(screen.getByText('Couldn’t open your Library')).toBeOnTheScreen();

  await press('Retry');

  expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
});

it('searches titles without regard to case or to Ё', async () => {
  await renderApp({ scripts: [tree, ferry] });

  await press('Search');
  await fillField('Search by title', 'елк');

  expect(listRowTitles()).toEqual(['Ёлка']);
});

it('requires a title for a new script', async () => {
  await renderApp();

  await press('New script');
  await press('Start writing');

  expect(screen.getByText('Give your script a title.')).toBeOnTheScreen();
});

it('keeps a new title after a restart', async () => {
  const { services } = await renderApp({ scripts: [ferry] });

  await press('Options for The Last Ferry');
  await press('Rename');
  await fillField('Title', 'Night Boat');
  await press('Save');
  await restartApp(services);

  expect(listRowTitles()).toEqual(['Night Boat']);
});

it('duplicates a script', async () => {
  await renderApp({ scripts: [ferry] });

  await press('Options for The Last Ferry');
  await press('Duplicate');

  expect(listRowTitles().sort()).toEqual(['The Last Ferry', 'The Last Ferry (copy)']);
});

it('closes a sheet when a link opens another screen', async () => {
  const { services } = await renderApp({ scripts: [ferry] });
  await press('Options for The Last Ferry');

  await openUrl(services, CAPTURE_LINK);

  expect(screen.getByLabelText('Your idea')).toBeOnTheScreen();
});

describe('swiping a row open', () => {
  beforeEach(async () => {
    await renderApp({ scripts: [ferry] });
    act(() => fireEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableOpen'));
    await advanceTime();
  });

  it('deletes the script after confirmation', async () => {
    await press('Delete');

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });

  it('keeps the script when the writer cancels', async () => {
    await press('Cancel');

    expect(listRowTitles()).toEqual(['The Last Ferry']);
  });
});

describe('an import', () => {
  it('opens in the editor', async () => {
    await importText('Draft.fountain', 'INT. HALL - DAY\n\nDust.');

    await press('Open script');

    expect(screen.getByLabelText('Action text')).toHaveDisplayValue('Dust.');
  });

  it('lists what was not kept', async () => {
    await importText('Draft.fountain', '# Act one\n\nINT. HALL - DAY');

    expect(screen.getByText(/Outline sections and beats \(1\)/)).toBeOnTheScreen();
  });

  it('offers to lock scenes that are numbered from 1 to n', async () => {
    const { store } = await importText(
      'Draft.fountain',
      'INT. HALL - DAY #1#\n\nEXT. YARD - DAY #2#',
    );

    await press('Lock scene numbers', 'switch');
    await press('Open script');

    expect(selectScript(store.getState()).sceneNumbersLocked).toBe(true);
  });
});

describe('a file that another app opens', () => {
  const file = createTextFile('Harbour.fountain', 'EXT. HARBOUR - DAY #1#\n\nINT. HALL - DAY #2#');

  function openFile(services) {
    services.filePicker.nextFile = file;
    return openUrl(services, 'file:///Inbox/Harbour.fountain');
  }

  it('is imported when it starts the app', async () => {
    const services = createTestServices();
    services.links.initialUrl = 'content://mail/attachments/7';
    services.filePicker.nextFile = file;

    await renderApp({ services });

    expect(screen.getByText('“Harbour” is in your Library.')).toBeOnTheScreen();
  });

  it('is imported and locked while another script stays open', async () => {
    const { services, store } = await renderEditor(ferry);
    await openFile(services);
    expect(screen.getByText('“Harbour” is in your Library.')).toBeOnTheScreen();

    await press('Lock scene numbers', 'switch');
    await press('Dismiss');

    expect(screen.getByLabelText('Action text')).toHaveDisplayValue('He runs.');
    await press('Back');
    await openScriptRow('Harbour');
    expect(selectScript(store.getState()).sceneNumbersLocked).toBe(true);
  });

  it('cancels a confirmation that belongs to the script it replaces', async () => {
    const { services } = await renderEditor(ferry);
    await openTool('Revision');
    await press('End revision');
    await openFile(services);

    await press('Open script');

    expect(screen.queryByText('End this revision?')).toBeNull();
  });

  it('is reported when it cannot be opened', async () => {
    const { services } = await renderApp();

    await openUrl(services, 'content://mail/attachments/expired');

    expect(screen.getByText(/Couldn.t read this file/)).toBeOnTheScreen();
  });
});
