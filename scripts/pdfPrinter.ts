import { renderPrintHtml, type PrintDocument, type PrintFontName } from '@fanoos/screenplay';
import type { Browser, Page } from '@playwright/test';

import { findChromium } from './findChromium';
import { readFontFile } from './fontFiles';

interface PdfOptions {
  hasWatermark?: boolean;
}

export interface PdfPrinter {
  /** Resolves to the browser page, which shows `document` until the next call. */
  loadDocument: (document: PrintDocument, options?: PdfOptions) => Promise<Page>;
  printPdf: (document: PrintDocument, options?: PdfOptions) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

async function loadFont(fontName: PrintFontName): Promise<string> {
  return (await readFontFile(fontName)).toString('base64');
}

async function launchChromium(): Promise<Browser> {
  // Playwright is slow to load, and only PDF output needs it.
  const { chromium } = await import('@playwright/test');
  return chromium.launch({ executablePath: findChromium() });
}

/** Returns a printer for one document at a time. Chromium runs from first use until `close`. */
export function createPdfPrinter(): PdfPrinter {
  let browser: Browser | undefined;
  let page: Page | undefined;

  async function loadDocument(
    document: PrintDocument,
    { hasWatermark = false }: PdfOptions = {},
  ): Promise<Page> {
    browser ??= await launchChromium();
    // A crashed page is replaced, so that one oversized document does not fail the next.
    page ??= (await browser.newPage({ offline: true })).on('crash', () => (page = undefined));
    await page.setContent(await renderPrintHtml(document, { hasWatermark, loadFont }));
    return page;
  }

  return {
    loadDocument,
    async printPdf(document, options) {
      const loadedPage = await loadDocument(document, options);
      return new Uint8Array(await loadedPage.pdf({ preferCSSPageSize: true }));
    },
    async close() {
      await browser?.close();
    },
  };
}
