import { ApiError } from '@fanoos/api-types';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it, vi } from 'vitest';

import { createFakeApi, renderApp, VALID_CODE } from '../test-utils/renderApp';

async function submitEmail(email = 'reader@example.com') {
  await screen.findByLabelText('Your email');
  await userEvent.paste(email);
  await userEvent.keyboard('{Enter}');
}

async function submitCode(code: string) {
  await userEvent.type(await screen.findByLabelText('6-digit code'), code);
}

it.each([VALID_CODE, '123 456', '١٢٣٤٥٦'])(
  'opens the script with the code typed as %s',
  async code => {
    renderApp();

    await submitEmail();
    await submitCode(code);

    expect(await screen.findByRole('heading', { name: 'The Last Ferry' })).toBeTruthy();
  },
);

it('explains a wrong code', async () => {
  renderApp();

  await submitEmail();
  await submitCode('000000');

  expect((await screen.findByRole('alert')).textContent).toBe('That code is wrong or has expired.');
});

it('checks the same code again after a failed connection', async () => {
  renderApp().verifyCode.mockRejectedValueOnce(new ApiError('unreachable'));
  await submitEmail();
  await submitCode(VALID_CODE);
  await screen.findByRole('alert');

  await userEvent.keyboard('{Enter}');

  expect(await screen.findByRole('heading', { name: 'The Last Ferry' })).toBeTruthy();
});

it('removes the direction marks of a pasted address', async () => {
  const api = renderApp();

  await submitEmail('\u202Areader@example.com\u202C');

  expect(api.requestCode).toHaveBeenCalledWith({ email: 'reader@example.com' });
});

it('explains an invalid email', async () => {
  renderApp().requestCode.mockRejectedValue(new ApiError('invalid_email'));

  await submitEmail();

  expect((await screen.findByRole('alert')).textContent).toBe(
    'Enter an email like name@example.com.',
  );
});

it('resends the code to the same address', async () => {
  const api = renderApp();
  await submitEmail();

  await userEvent.click(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(api.requestCode).toHaveBeenNthCalledWith(2, { email: 'reader@example.com' });
});

it('stays on the code step when the reader returns from their inbox', async () => {
  const api = renderApp();
  await submitEmail();
  api.getScript.mockReturnValue(new Promise(() => {}));

  await act(async () => dispatchEvent(new Event('visibilitychange')));

  expect(api.getScript).toHaveBeenCalledOnce();
  expect(await screen.findByLabelText('6-digit code')).toBeTruthy();
});

it.each([
  ['review_ended', 'This review has ended'],
  ['not_found', 'This link is incomplete'],
  ['unreachable', 'Couldn’t open the script'],
] as const)('shows %s as "%s"', async (code, title) => {
  const api = createFakeApi();
  api.getScript.mockRejectedValue(new ApiError(code));

  renderApp(api);

  expect(await screen.findByRole('heading', { name: title })).toBeTruthy();
});

it('explains a browser that blocks site data', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  vi.spyOn(window, 'localStorage', 'get').mockImplementation(() => {
    throw new DOMException('Access is denied', 'SecurityError');
  });

  renderApp();

  expect(await screen.findByText(/Allow cookies and site data/)).toBeTruthy();
});

it('recovers from a failed load with Try again', async () => {
  const api = createFakeApi();
  api.getScript.mockRejectedValueOnce(new ApiError('service_unavailable'));
  renderApp(api);

  await userEvent.click(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Your email')).toBeTruthy();
});

it('keeps the chosen language and its direction after a reload', async () => {
  renderApp();
  await userEvent.selectOptions(await screen.findByLabelText('Language'), 'العربية');

  renderApp();

  expect(await screen.findByRole('heading', { name: 'دعوة للقراءة' })).toBeTruthy();
  expect(document.documentElement.dir).toBe('rtl');
});
