import { Asset } from 'expo-asset';

import type { PrintService } from '../../src/services/printing';
import { FONT_ASSETS } from '../../src/theme/fontAssets';

/** A browser cannot write a PDF by itself, so the printed "file" is a page for its print dialog. */
export const browserPrinting: PrintService = {
  loadFont: async fontName => {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fontName]).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  printPdf: async ({ html }) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
