import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { PrintFontName } from '@fanoos/screenplay';

const FONT_PATHS: Record<PrintFontName, string> = {
  CourierPrime_400Regular: 'courier-prime/400Regular',
  CourierPrime_400Regular_Italic: 'courier-prime/400Regular_Italic',
  CourierPrime_700Bold: 'courier-prime/700Bold',
  CourierPrime_700Bold_Italic: 'courier-prime/700Bold_Italic',
  Cousine_400Regular: 'cousine/400Regular',
  Cousine_400Regular_Italic: 'cousine/400Regular_Italic',
  Cousine_700Bold: 'cousine/700Bold',
  Cousine_700Bold_Italic: 'cousine/700Bold_Italic',
  NotoNaskhArabic_400Regular: 'noto-naskh-arabic',
  NotoNaskhArabic_700Bold: 'noto-naskh-arabic',
  NotoSansDevanagari_400Regular: 'noto-sans-devanagari/400Regular',
  NotoSansDevanagari_700Bold: 'noto-sans-devanagari/700Bold',
};

const appRequire = createRequire(new URL('../apps/mobile/package.json', import.meta.url));

/** Reads a font from the packages that the app bundles. */
export function readFontFile(fontName: PrintFontName): Promise<Buffer> {
  return readFile(appRequire.resolve(`@expo-google-fonts/${FONT_PATHS[fontName]}/${fontName}.ttf`));
}
