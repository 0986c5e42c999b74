import path from 'node:path';

import { test as base } from '../support/app';
import { ROOT_DIRECTORY } from '../support/previewServer';

/** Lets a sheet finish opening and the editor finish paginating. */
const SETTLE_MS = 500;

/** `captureScreen(name)` writes screenshots/<variant>/<name>.png. */
export const test = base.extend<{ captureScreen: (name: string) => Promise<void> }>({
  captureScreen: async ({ page }, use, { project }) => {
    await use(async name => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
    });
  },
});
