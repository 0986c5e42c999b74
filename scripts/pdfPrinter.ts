import { renderPrintHtml, type PrintDocument, type PrintFontName } from '@fanoos/screenplay';
import type { Browser } from '@playwright/test';

import { findChromium } from './findChromium';
import { readFontFile } from './fontFiles';

export interface PdfPrinter {
  printPdf: (document: PrintDocument, options: { hasWatermark: boolean }) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export async function loadFont(fontName: PrintFontName): Promise<string> {
  return (await readFontFile(fontName)).toString('base64');
}

export async function launchChromium(): Promise<Browser> {
  // Playwright is slow to load, and only PDF output needs it.
  const { chromium } = await import('@playwright/test');
  return chromium.launch({ executablePath: findChromium() });
}

/** Returns a printer that starts Chromium on first use and keeps it until `close`. */
export function createPdfPrinter(): PdfPrinter {
  let browser: Browser | undefined;
  return {
    async printPdf(document, { hasWatermark }) {
      browser ??= await launchChromium();
      const page = await browser.newPage({ offline: true });
      try {
        await page.setContent(await renderPrintHtml(document, { hasWatermark, loadFont }));
        return new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
      } finally {
        await page.close();
      }
    },
    async close() {
      await browser?.close();
    },
  };
}
