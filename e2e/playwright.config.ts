import { defineConfig } from '@playwright/test';

import { API_SERVER } from './support/apiServer';
import { BROWSER_OPTIONS, OUTPUT_DIRECTORY, PREVIEW_SERVER } from './support/previewServer';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: OUTPUT_DIRECTORY,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...BROWSER_OPTIONS, locale: 'en', viewport: { width: 390, height: 844 } },
  webServer: [PREVIEW_SERVER, API_SERVER],
});
