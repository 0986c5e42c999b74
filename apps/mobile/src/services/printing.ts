import type { LoadPrintFont } from '@fanoos/screenplay';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { FONT_ASSETS } from '../theme/fontAssets';

export interface PrintJob {
  html: string;
  /** The paper size in points. */
  width: number;
  height: number;
}

export interface PrintService {
  loadFont: LoadPrintFont;
  /** Resolves to the URI of a temporary file. */
  printPdf: (job: PrintJob) => Promise<string>;
}

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
/** Without this, Android's system font size would enlarge the printed text. */
const TEXT_ZOOM_PERCENT = 100;

export const devicePrinting: PrintService = {
  // The WebView that prints cannot load local URLs, so fonts go into the HTML as base64.
  loadFont: async fontName => {
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fontName]).downloadAsync();
    if (!localUri) throw new Error(`font asset ${fontName} has no localUri`);
    return new File(localUri).base64();
  },
  printPdf: async job =>
    (await printToFileAsync({ ...job, margins: NO_MARGINS, textZoom: TEXT_ZOOM_PERCENT })).uri,
};
