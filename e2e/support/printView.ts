import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** Prints the view that `startExport` opens to a PDF. */
export async function printExport(page: Page, startExport: () => Promise<void>) {
  const popupEvent = page.waitForEvent('popup');
  await startExport();
  const printView = await popupEvent;
  await printView.waitForURL(/^blob:/);
  const pdf = await printView.pdf({ preferCSSPageSize: true });
  await printView.close();
  return new Uint8Array(pdf);
}

/** Returns the text of each page that `startExport` prints. */
export async function readPrintedPages(page: Page, startExport: () => Promise<void>) {
  return (await extractText(await printExport(page, startExport))).text;
}

/** Returns whether each page uses translucent ink, which in a script only the watermark does. */
export function listWatermarks(pdfBytes: Uint8Array) {
  const objects = Buffer.from(pdfBytes).toString('latin1').split('endobj');
  // "/ca" is the fill opacity of a graphics state, which a page refers to by object number.
  const translucentReferences = objects
    .filter(object => /\/ca 0?\.\d/.test(object))
    .map(object => ` ${parseInt(object, 10)} 0 R`);
  return objects
    .filter(object => /\/Type \/Page\b/.test(object))
    .map(page => translucentReferences.some(reference => page.includes(reference)));
}
