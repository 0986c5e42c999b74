import { buildScene } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { storePhoto } from '../../../services/photos/scriptPhotos';
import { tapText, typeKeys } from '../../../test-utils/fakeKeyboard';
import {
  advanceTime,
  fillField,
  openScriptRow,
  openTool,
  press,
  renderEditor,
  restartApp,
} from '../../../test-utils/renderApp';
import {
  addReaderNote,
  completeSignInForm,
  READER_EMAIL,
  renderEditorWithInvite,
  renderSignedInEditor,
  REVIEW_DOCUMENT,
  runAction,
  signInWriter,
} from '../../../test-utils/reviewSteps';

const PHOTO_ID = '00000005-0000-4000-8000-000000000001';

async function submitInvite(email = READER_EMAIL) {
  await fillField('Reader’s email', email);
  await press('Send review');
}

async function renderManager(renderStart = renderEditorWithInvite) {
  const app = await renderStart();
  await openTool('Send review');
  return app;
}

it('shows that the reader has verified, with their note count and the expiry', async () => {
  const { services } = await renderManager();

  await addReaderNote(services, 'line-2', 'Lovely.');

  expect(screen.getByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('1 note · ends in 30 days')).toBeOnTheScreen();
});

it('marks an edited draft until the latest one is sent', async () => {
  const { services } = await renderEditorWithInvite();
  await tapText('Leila counts coins.');
  await typeKeys('!');
  await openTool('Send review');
  expect(screen.getByText('Edited since sent')).toBeOnTheScreen();

  await press('Send latest draft');

  expect(screen.queryByText('Edited since sent')).toBeNull();
  expect(services.api.reviews[0].snapshot.elements[2].text).toBe('Leila counts coins.!');
});

it('does not mark an unchanged draft as edited after a restart', async () => {
  const { services } = await renderEditorWithInvite();

  await restartApp(services);
  await openScriptRow('Test');
  await openTool('Send review');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText('Edited since sent')).toBeNull();
});

it('sends photos only when they are turned on', async () => {
  const scenes = [buildScene({ headingElementId: 'line-1', photoIds: [PHOTO_ID] })];
  const { services } = await renderManager(() =>
    renderSignedInEditor({ ...REVIEW_DOCUMENT, scenes }),
  );
  await storePhoto(
    services.photoFiles,
    { scriptId: REVIEW_DOCUMENT.script.id, photoId: PHOTO_ID },
    'dock.jpg',
  );

  await submitInvite('first@example.com');
  await press('Include reference photos', 'switch');
  await submitInvite('second@example.com');

  expect(services.api.reviews.map(review => [...review.photoUris.values()])).toEqual([
    [],
    ['dock.jpg'],
  ]);
});

it('offers to send an undelivered invitation again', async () => {
  await renderManager(renderSignedInEditor);

  await submitInvite('reader@bounce.test');

  expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
});

it('lets a long address wrap between its parts', async () => {
  await renderManager(renderSignedInEditor);

  await submitInvite('executive.producer@example.com');

  expect(screen.getByText('executive\u200B.producer\u200B@example.com')).toBeOnTheScreen();
});

it.each([
  ['Close review', 'closed'],
  ['Cancel', 'pending'],
])('asks before closing, and "%s" leaves the invite %s', async (answer, expectedStatus) => {
  const { services } = await renderManager();

  await press('Close');
  await press(answer);

  expect(services.api.reviews[0].invite.status).toBe(expectedStatus);
});

it('creates a new invite for a reader who is invited again', async () => {
  await renderManager();
  await press('Close');
  await press('Close review');

  await press('Invite again');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite again' })).toBeNull();
});

it('shows an invite as expired after 30 days', async () => {
  await renderEditorWithInvite();

  jest.setSystemTime(Date.now() + 30 * 86_400_000);
  await openTool('Send review');

  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

it('changes nothing on a timeout, and sends on Retry', async () => {
  const { services } = await renderManager(renderSignedInEditor);
  services.api.fault = 'timeout';
  await submitInvite();
  await advanceTime(10_000);
  expect(screen.queryByText('Pending')).toBeNull();

  services.api.fault = 'none';
  await press('Retry');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('goes to Account on a 401, and then finishes the send', async () => {
  const { services } = await renderManager(renderSignedInEditor);
  services.api.fault = '401';
  await submitInvite();

  services.api.fault = 'none';
  await completeSignInForm();

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('goes to Account when the refresh on opening gets a 401', async () => {
  const { services } = await renderEditorWithInvite();
  services.api.fault = '401';

  await openTool('Send review');

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});

it('says that the review has ended on a 410', async () => {
  const { services } = await renderManager();
  services.api.fault = '410';

  await press('Send latest draft');

  expect(screen.getByText('This review has ended')).toBeOnTheScreen();
});

it('sends nothing and keeps the address when sign-in is abandoned', async () => {
  const { services } = await renderManager(() => renderEditor(REVIEW_DOCUMENT));
  await submitInvite();

  await press('Back');

  expect(services.api.reviews).toEqual([]);
  expect(screen.getByLabelText('Reader’s email')).toHaveDisplayValue(READER_EMAIL);
});

it('disables sending and closing while offline', async () => {
  const { services } = await renderManager();

  await runAction(() => services.connectivity.setValue('offline'));

  const disabledButtons = screen.getAllByRole('button', { name: /^(Send|Close)/, disabled: true });
  expect(disabledButtons).toHaveLength(3);
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it("names the account that can manage another account's invite", async () => {
  const { store } = await renderManager();

  await signInWriter(store, 'other@example.com');

  expect(
    screen.getByText('Sign in as writer@example.com to manage this invite.'),
  ).toBeOnTheScreen();
});
