import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** Prints the view that `startExport` opens to a PDF, and returns the text of each page. */
export async function readPrintedPages(page: Page, startExport: () => Promise<void>) {
  const popupEvent = page.waitForEvent('popup');
  await startExport();
  const printView = await popupEvent;
  await printView.waitForURL(/^blob:/);
  const pdf = await printView.pdf({ preferCSSPageSize: true });
  await printView.close();
  return (await extractText(new Uint8Array(pdf))).text;
}
