import { buildAction, buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { fireEvent, screen } from '@testing-library/react-native';

import { tapText } from '../../../test-utils/fakeKeyboard';
import {
  advanceTime,
  fillField,
  openScriptRow,
  openTool,
  press,
  renderEditor,
  restartApp,
} from '../../../test-utils/renderApp';

const document = buildDocument([
  buildHeading(),
  buildHeading({ text: 'EXT. ROOF' }),
  buildAction({ text: 'Wind.' }),
]);

async function openPanel() {
  const app = await renderEditor(document);
  await openTool('Scene panel');
  return app;
}

async function reopenPanelAfterKill(services) {
  await restartApp(services);
  await openScriptRow('Test');
  await openTool('Scene panel');
}

async function addPhotos(services, pickerResult, source = 'Choose from gallery') {
  services.photoPicker.nextResult = pickerResult;
  await press('Add photo');
  await press(source);
}

it('opens on the scene of the caret', async () => {
  await renderEditor(document);
  await tapText('Wind.');

  await openTool('Scene panel');

  expect(screen.getByText(/^Scene 2/)).toBeOnTheScreen();
});

it('autosaves the working notes', async () => {
  const { services } = await openPanel();
  await fillField('Working notes', 'Play it as a test.');
  await advanceTime(1_000);

  await reopenPanelAfterKill(services);

  expect(screen.getByLabelText('Working notes')).toHaveDisplayValue('Play it as a test.');
});

it('keeps added photos after the app is killed', async () => {
  const { services } = await openPanel();
  await addPhotos(services, ['file:///cache/1.jpg', 'file:///cache/2.jpg']);

  await reopenPanelAfterKill(services);

  expect(screen.getAllByRole('button', { name: /^Photo \d of 2/ })).toHaveLength(2);
});

it('steps through the photos in full screen', async () => {
  const { services } = await openPanel();
  await addPhotos(services, ['file:///cache/1.jpg', 'file:///cache/2.jpg']);

  await press('Photo 1 of 2');
  await press('Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('deletes a photo and its file after a long press and confirmation', async () => {
  const { services } = await openPanel();
  await addPhotos(services, ['file:///cache/1.jpg']);

  fireEvent(screen.getByRole('button', { name: 'Photo 1 of 1' }), 'longPress');
  await advanceTime();
  await press('Delete');

  expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
  expect(services.photoFiles.urisByPath.size).toBe(0);
});

it('leaves the viewer when its last photo is deleted', async () => {
  const { services } = await openPanel();
  await addPhotos(services, ['file:///cache/1.jpg']);
  await press('Photo 1 of 1');

  await press('Delete photo');
  await press('Delete');

  expect(screen.getByLabelText('Working notes')).toBeOnTheScreen();
});

it('explains a denied permission and links to the settings', async () => {
  const { services } = await openPanel();

  await addPhotos(services, 'denied', 'Take a photo');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(services.photoPicker.settingsOpenCount).toBe(1);
});

it('reports a photo that a full device cannot store', async () => {
  const { services } = await openPanel();
  services.writeFaults.isFull = true;

  await addPhotos(services, ['file:///cache/1.jpg']);

  expect(screen.getByText(/Couldn’t add the photo/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
});

it('marks a photo whose file is not on this device', async () => {
  const { services } = await openPanel();
  await addPhotos(services, ['file:///cache/1.jpg']);
  services.photoFiles.urisByPath.clear();

  await reopenPanelAfterKill(services);

  expect(screen.getByText('Not on this device')).toBeOnTheScreen();
});
