import { exportFountain, listScenes } from '@fanoos/screenplay';
import { generateScript } from '@fanoos/screenplay/test-utils';
import { expect } from '@playwright/test';

import { test } from './support/app';

/** The editor's header, a page rule and the space above a heading. */
const MAX_HEADING_TOP = 120;

test('the Navigator lands on a heading more than 100 pages away, and back', async ({
  app,
  page,
}) => {
  const document = generateScript({ pageCount: 120 });
  const sceneCount = listScenes(document).length;
  const fountain = exportFountain(document).content;
  await app.openScript(await page.evaluate(text => fanoosDev.addFountainScript(text), fountain));

  for (const number of [sceneCount - 3, 2, sceneCount]) {
    await app.press('scenes:title');
    await app.getControl('scenes:search.field', 'textbox').fill(String(number));
    await page.getByRole('button', { name: `Scene ${number}:` }).click();

    const marginNumber = page.getByLabel(`Scene ${number}`, { exact: true });
    await expect(marginNumber).toBeInViewport({ ratio: 1 });
    await expect
      .poll(async () => (await marginNumber.boundingBox()).y)
      .toBeLessThan(MAX_HEADING_TOP);
  }
});
