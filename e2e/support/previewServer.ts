import path from 'node:path';

import { findChromium } from '../../scripts/findChromium';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Set PREVIEW_PORT to run two suites at once. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8190);

const EXPORT_DIRECTORY = `dist/${PREVIEW_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Exports the dev entry for the browser, and serves it. Minifying takes a third of the time. */
export function createPreviewServer({ isMinified = false } = {}) {
  return {
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev'),
    command: [
      `npx expo export --platform web --output-dir ${EXPORT_DIRECTORY}`,
      isMinified ? '' : '--no-minify',
      `&& npx sirv ${EXPORT_DIRECTORY} --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
    ].join(' '),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    timeout: 600_000,
  };
}

export const BROWSER_OPTIONS = {
  baseURL: PREVIEW_URL,
  launchOptions: { executablePath: findChromium() },
  actionTimeout: 20_000,
};

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', String(PREVIEW_PORT));
