import { defineConfig } from '@playwright/test';

import { API_SERVER } from './support/apiServer';
import { BROWSER_OPTIONS, createPreviewServer, OUTPUT_DIRECTORY } from './support/previewServer';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: OUTPUT_DIRECTORY,
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...BROWSER_OPTIONS, locale: 'en', viewport: { width: 390, height: 844 } },
  webServer: [createPreviewServer(), API_SERVER],
});
