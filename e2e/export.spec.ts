import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/app';
import { listWatermarks, printExport } from './support/printView';

test('a PDF loses its watermark once Pro is bought', async ({ app, page }) => {
  await app.openSample('bilingual');
  await app.openTool('export:title');

  const freePdf = await printExport(page, () => app.press('export:pdf.title'));
  await app.press('export:pdf.cleanTitle');
  const proPdf = await printExport(page, () => app.press('pro:buy', 'button', { price: '$29.99' }));

  expect(listWatermarks(freePdf)).toEqual([true, true]);
  expect(listWatermarks(proPdf)).toEqual([false, false]);
});

test('a saved .lantern file opens as a second script', async ({ app, page }) => {
  await app.openSample('ru');
  await app.openTool('export:title');
  const downloadEvent = page.waitForEvent('download');
  await app.press('export:lantern.title');
  const content = await readFile(await (await downloadEvent).path());

  await app.start();
  await app.importFile('Ёлка.lantern', content);
  await app.getControl('library:import.openScript').waitFor();
  await app.start();

  await expect(page.getByRole('button', { name: 'Ёлка', exact: true })).toHaveCount(2);
});
