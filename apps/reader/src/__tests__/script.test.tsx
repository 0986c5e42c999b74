import { screen } from '@testing-library/react';
import { expect, it } from 'vitest';

import { buildSnapshot } from '../test-utils/builders';
import { createFakeApi, renderScriptPage } from '../test-utils/renderApp';

function renderSnapshot(...options: Parameters<typeof buildSnapshot>) {
  return renderScriptPage(createFakeApi(buildSnapshot(...options)));
}

it('shows a heading in capitals with its scene number', async () => {
  await renderSnapshot();

  expect(screen.getByRole('button', { name: '12A EXT. DOCK - NIGHT' })).toBeTruthy();
});

it('shows emphasis', async () => {
  await renderSnapshot([
    { text: 'Run now', emphasisRanges: [{ style: 'italic', start: 4, end: 7 }] },
  ]);

  expect(screen.getByText('now').style.fontStyle).toBe('italic');
});

it('shows markup in a line as text', async () => {
  await renderSnapshot([{ text: '<b>Locker</b> &amp; key' }]);

  expect(screen.getByRole('article').textContent).toBe('<b>Locker</b> &amp; key');
});

it('keeps an Arabic line right to left when it starts with a Latin word', async () => {
  await renderSnapshot([{ text: 'OK يلا', lang: 'ar' }]);

  expect(screen.getByText('OK يلا').closest('[dir]')?.getAttribute('dir')).toBe('rtl');
});

it('draws a page rule before a line that starts a page', async () => {
  await renderSnapshot([{ text: 'One.' }, { text: 'Two.', startsNewPage: true }]);

  expect(screen.getByRole('article').textContent).toBe('One.Page 2Two.');
});

it('keeps all the text of a line that a page break divides', async () => {
  const text = 'The ferry does not come. '.repeat(200);

  await renderSnapshot([{ text }]);

  const parts = screen.getByRole('article').textContent.split('Page 2');
  expect(parts).toHaveLength(2);
  expect(parts.join('')).toBe(text);
});
