import type { Page } from '@playwright/test';

import { test } from './capture';

async function setBillingFault(page: Page, fault: string) {
  await page.evaluate(name => (fanoosDev.services.billing.fault = name), fault);
}

test.beforeEach(async ({ app }) => {
  await app.openSample();
  await app.openTool('export:title');
});

test('Export', async ({ app, page, captureScreen }) => {
  await captureScreen('export');
  await app.press('export:nearby.title');
  await captureScreen('export-share-nearby');
  await app.getControl('actions.dismiss').click({ position: { x: 8, y: 8 } });
  await page.evaluate(() => {
    fanoosDev.services.printing.printPdf = () =>
      new Promise((_, reject) => setTimeout(reject, 3000));
  });
  await app.press('export:pdf.title');
  await captureScreen('export-progress');
  await app.getControl('actions.retry').waitFor();
  await captureScreen('export-failed');
});

test('content that an export leaves out', async ({ app, page, captureScreen }) => {
  await app.start();
  await app.openScript(
    await page.evaluate(() => fanoosDev.addFountainScript('INT. HALL - DAY\n\n= They meet.')),
  );
  await app.openTool('export:title');
  await app.press('export:fdx.title');
  await captureScreen('export-losses');
});

test('Preview', async ({ app, page, captureScreen }) => {
  await app.press('export:preview.open');
  await page
    .getByRole('img')
    .nth(1)
    .evaluate(sheet => sheet.scrollIntoView());
  await captureScreen('export-preview');
  const zoomButton = app.getControl('export:preview.zoomIn');
  if (!(await zoomButton.isVisible())) return;
  await zoomButton.click();
  await captureScreen('export-preview-zoomed');
});

test('title page and paper', async ({ app, captureScreen }) => {
  await app.press('export:setup.title');
  await captureScreen('export-title-page');
  await app.getControl('library:bilingual.title', 'switch').scrollIntoViewIfNeeded();
  await captureScreen('export-paper');
});

test('Pro', async ({ app, page, captureScreen }) => {
  await setBillingFault(page, 'unavailable');
  await app.press('export:fountain.title');
  await captureScreen('pro-unavailable');
  await setBillingFault(page, 'slow');
  await app.press('actions.retry');
  await captureScreen('pro-loading');
  await setBillingFault(page, 'none');
  await app.getControl('pro:buy', 'button', { price: '$29.99' }).waitFor();
  await captureScreen('pro');
  await app.press('pro:restore');
  await captureScreen('pro-nothing-to-restore');
});

test('owned Pro', async ({ app, captureScreen }) => {
  await app.start();
  await app.press('settings:title');
  await app.press('settings:pro');
  await app.press('pro:buy', 'button', { price: '$29.99' });
  await captureScreen('pro-owned');
  await app.start();
  await app.openSample('bilingual');
  await app.openTool('export:title');
  await captureScreen('export-pro');
});
