import { defineConfig } from '@playwright/test';

import { API_SERVER } from '../support/apiServer';
import { BROWSER_OPTIONS, createPreviewServer, OUTPUT_DIRECTORY } from '../support/previewServer';

/** Each size, colour scheme and writing system appears at least once. */
const VARIANTS = [
  ['phone', 390, 844, 'light', 'en'],
  ['phone', 390, 844, 'dark', 'ar'],
  ['small-phone', 360, 640, 'dark', 'ru'],
  ['small-phone', 360, 640, 'light', 'hi'],
  ['small-tablet', 600, 960, 'light', 'ru'],
  ['tablet', 1180, 820, 'light', 'en'],
  ['tablet', 1180, 820, 'dark', 'ar'],
] as const;

export default defineConfig({
  testMatch: '*.screens.ts',
  outputDir: OUTPUT_DIRECTORY,
  reporter: 'dot',
  fullyParallel: true,
  timeout: 120_000,
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  webServer: [createPreviewServer(), API_SERVER],
  projects: VARIANTS.map(([device, width, height, colorScheme, locale]) => ({
    name: `${device}-${colorScheme}-${locale}`,
    use: { viewport: { width, height }, colorScheme, locale },
  })),
});
