import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test-utils/createTestServices';
import {
  advanceTime,
  fillField,
  press,
  renderApp,
  restartApp,
} from '../../../test-utils/renderApp';
import {
  completeSignInForm,
  inviteReader,
  REVIEW_DOCUMENT,
  runAction,
  WRITER_EMAIL,
} from '../../../test-utils/reviewSteps';

async function openAccount() {
  await press('Settings');
  await press('Account');
}

async function renderAccount(services = createTestServices()) {
  const app = await renderApp({ services, scripts: [REVIEW_DOCUMENT] });
  await openAccount();
  return app;
}

it('explains an invalid email beside its field', async () => {
  await renderAccount();

  await fillField('Your email', 'writer@');
  await press('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email like/);
});

it('explains a wrong code beside its field', async () => {
  await renderAccount();

  await completeSignInForm('000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

it('accepts a code typed in Arabic digits', async () => {
  await renderAccount();

  await completeSignInForm('١٢٣ ٤٥٦');

  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

it('stays signed in after a restart', async () => {
  const { services } = await renderAccount();
  await completeSignInForm();

  await restartApp(services);
  await openAccount();

  expect(screen.getByText(WRITER_EMAIL)).toBeOnTheScreen();
});

it('keeps the token in secure storage only', async () => {
  const { services, store } = await renderAccount();
  await completeSignInForm();
  await inviteReader(store);

  const { token } = store.getState().account.session!;

  expect([...services.secureStorage.values.values()].join()).toContain(token);
  expect([...services.storage.values.values()].join()).not.toContain(token);
});

it('revokes and forgets the token on sign-out', async () => {
  const { services, store } = await renderAccount();
  await completeSignInForm();
  const { token } = store.getState().account.session!;

  await press('Sign out');

  await expect(services.api.listInvites(token)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(services.secureStorage.values.size).toBe(0);
});

it('stays signed in when sign-out times out', async () => {
  const { services } = await renderAccount();
  await completeSignInForm();
  services.api.fault = 'timeout';

  await press('Sign out');
  await advanceTime(10_000);

  expect(screen.getByText('Couldn’t reach the server.')).toBeOnTheScreen();
  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});

it('ends the reviews of a deleted account', async () => {
  const { services, store } = await renderAccount();
  await completeSignInForm();
  await inviteReader(store);

  await press('Delete account');
  await press('Delete');

  expect(services.api.reviews).toEqual([]);
  expect(store.getState().review.records.invites).toMatchObject([{ status: 'closed' }]);
});

it('disables sign-in with a message while offline', async () => {
  const { services } = await renderAccount();

  await runAction(() => services.connectivity.setValue('offline'));

  expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

it('disables sign-in with a message in a build without a server', async () => {
  await renderAccount({ ...createTestServices(), api: null });

  expect(screen.getByRole('alert')).toHaveTextContent(/aren’t available in this version/);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});
