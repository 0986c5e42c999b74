import { ApiError } from '@fanoos/api-types';
import { screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, it } from 'vitest';

import { ACTION_TEXT } from '../test-utils/builders';
import { createFakeApi, renderScriptPage } from '../test-utils/renderApp';

function getLine(text: string) {
  return screen.getByRole('button', { name: new RegExp(text) });
}

function getNoteField() {
  return screen.getByRole<HTMLTextAreaElement>('textbox', { name: 'Your note' });
}

function getSendButton() {
  return screen.getByRole<HTMLButtonElement>('button', { name: 'Send note' });
}

async function writeNote(body: string) {
  await userEvent.click(getLine(ACTION_TEXT));
  await userEvent.paste(body);
}

it('sends a note with its line and quote', async () => {
  const api = await renderScriptPage();
  await writeNote('Lovely.');

  await userEvent.click(getSendButton());

  expect(api.addNote.mock.lastCall?.[1]).toMatchObject({
    elementId: 'element-2',
    quote: ACTION_TEXT,
    body: 'Lovely.',
  });
});

it('replaces a pasted character that the server refuses', async () => {
  const api = await renderScriptPage();
  await writeNote('De\0ne it.');

  await userEvent.click(getSendButton());

  expect(api.addNote.mock.lastCall?.[1].body).toBe('De\uFFFDne it.');
});

it('pins a sent note to its line', async () => {
  await renderScriptPage();
  await writeNote('Lovely.');

  await userEvent.click(getSendButton());

  expect(await within(getLine(ACTION_TEXT)).findByRole('img', { name: 'Notes: 1' })).toBeTruthy();
});

it('takes a note by keyboard alone and returns the focus to its line', async () => {
  await renderScriptPage();

  await userEvent.keyboard('{Tab}{Tab}{Tab}{ArrowDown}{Enter}Lovely.{Control>}{Enter}{/Control}');

  expect((await screen.findByRole('note')).textContent).toContain('Lovely.');
  expect(document.activeElement).toBe(getLine(ACTION_TEXT));
});

it('keeps an unsent note across a reload', async () => {
  await renderScriptPage();
  await writeNote('Half a thought');

  await renderScriptPage();

  expect(getNoteField().value).toBe('Half a thought');
});

it('keeps an unsent note when another line is selected', async () => {
  await renderScriptPage();
  await writeNote('Half a thought');

  await userEvent.click(getLine('Leila'));
  await userEvent.click(screen.getByRole('button', { name: 'Continue' }));

  expect(getNoteField().value).toBe('Half a thought');
});

it('keeps the text and explains a failed send', async () => {
  const api = await renderScriptPage();
  api.addNote.mockRejectedValueOnce(new ApiError('unreachable'));
  await writeNote('Lovely.');

  await userEvent.click(getSendButton());

  expect((await screen.findByRole('alert')).textContent).toContain('No connection');
  expect(getNoteField().value).toBe('Lovely.');
});

it('retries a failed note under the same id, also after a reload', async () => {
  const api = await renderScriptPage();
  api.addNote.mockRejectedValueOnce(new ApiError('unreachable'));
  await writeNote('Lovely.');
  await userEvent.click(getSendButton());

  await renderScriptPage(api);
  await userEvent.click(getSendButton());

  expect(api.addNote.mock.calls[1]).toEqual(api.addNote.mock.calls[0]);
});

it.each([
  ['2,000 emoji', '🎬'.repeat(2000), false],
  ['2,001 letters', 'a'.repeat(2001), true],
  ['spaces', '  ', true],
])('sets the send button for a note of %s', async (_name, body, isDisabled) => {
  await renderScriptPage();

  await writeNote(body);

  expect(getSendButton().disabled).toBe(isDisabled);
});

it('replaces the script and shows the unsent note when the review ends', async () => {
  const api = await renderScriptPage();
  await writeNote('Too late.');
  api.addNote.mockRejectedValue(new ApiError('review_ended'));
  api.getScript.mockRejectedValue(new ApiError('review_ended'));

  await userEvent.click(getSendButton());

  await screen.findByRole('heading', { name: 'This review has ended' });
  expect(document.body.textContent).not.toContain(ACTION_TEXT);
  expect(screen.getByRole('note').textContent).toContain('Too late.');
});

it('lists a note whose line is gone from the latest draft', async () => {
  const api = createFakeApi();
  await api.addNote('', { id: 'note-1', elementId: 'deleted', quote: 'Fog.', body: 'Cut this.' });

  await renderScriptPage(api);

  expect((await screen.findByRole('region', { name: /earlier draft/ })).textContent).toContain(
    'Fog.Cut this.',
  );
});
