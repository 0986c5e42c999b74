import { exportFdx, paginateScript } from '@fanoos/screenplay';
import { generateScript } from '@fanoos/screenplay/test-utils';
import { expect } from '@playwright/test';

import { test } from './support/app';
import { readPrintedPages } from './support/printView';

function readElementPairs(page) {
  return page.evaluate(() =>
    fanoosDev.store
      .getState()
      .openScript.bundle.document.elements.map(({ type, text }) => [type, text]),
  );
}

async function createScript(app) {
  await app.press('library:newScript');
  await app.getControl('library:titleField.label', 'textbox').fill('Test');
  await app.press('library:startWriting');
  await expect(app.page.getByRole('textbox', { name: 'Heading text' })).toBeFocused();
}

test('an imported feature keeps an edit through a restart and prints it', async ({ app, page }) => {
  const feature = generateScript({ pageCount: 120 });
  await app.importFile('Feature.fdx', exportFdx(feature).content);
  await app.press('library:import.openScript');
  await page.getByRole('textbox', { name: 'Character text' }).first().fill('QUILLON');
  await page.getByRole('img', { name: 'Saved' }).waitFor();

  await app.start();
  await page.getByRole('button', { name: /^Continue writing/ }).click();
  await expect(page.locator('textarea', { hasText: 'QUILLON' })).toBeInViewport();
  await app.openTool('export:title');
  const pages = await readPrintedPages(page, () => app.press('export:pdf.title'));

  const scriptPages = pages.slice(pages.findIndex(text => text.includes('QUILLON')));
  expect(scriptPages).toHaveLength(paginateScript(feature).pages.length);
});

test('keys typed without a pause reach the right elements', async ({ app, page }) => {
  await createScript(app);

  await page.keyboard.type('HALL - DAY\nHe runs.\n');
  await app.press('editor:elementTypes.character', 'radio');
  await page.keyboard.type('MAYA\nWait.\nEXT. YARD - DAY\nRain.');

  expect(await readElementPairs(page)).toEqual([
    ['heading', 'INT. HALL - DAY'],
    ['action', 'He runs.'],
    ['character', 'MAYA'],
    ['dialogue', 'Wait.'],
    ['heading', 'EXT. YARD - DAY'],
    ['action', 'Rain.'],
  ]);
});

test('Backspace after a split returns the caret to the split point', async ({ app, page }) => {
  await createScript(app);
  await page.keyboard.type('HALL\nHe runs.');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Enter');

  await page.keyboard.press('Backspace');
  await expect(page.locator('textarea:focus')).toHaveValue('He runs.');
  await page.keyboard.type(' home');

  await expect(page.locator('textarea:focus')).toHaveValue('He runs home.');
});

test('the caret stays in view as the script outgrows the screen', async ({ app, page }) => {
  await createScript(app);

  await page.keyboard.type(`HALL${'\nStep.'.repeat(40)}\nLast.`, { delay: 10 });

  await expect(page.locator('textarea:focus')).toHaveValue('Last.');
  await expect(page.locator('textarea:focus')).toBeInViewport({ ratio: 1 });
});

test('the focused input keeps its element while it is scrolled far out of view', async ({
  app,
  page,
}) => {
  await app.openSample();
  const input = page.getByRole('textbox', { name: 'Character text' }).first();
  await input.fill('OMAR');

  for (let step = 0; step < 10; step += 1) await page.mouse.wheel(0, 300);
  await expect(page.locator('textarea:focus')).not.toBeInViewport();
  await page.keyboard.type('A');

  await expect(page.locator('textarea:focus')).toHaveValue('OMARA');
  await expect(page.locator('textarea:focus')).toBeInViewport();
});

for (const posture of ['book', 'tabletop', 'cover']) {
  test(`the scroll position survives ${posture} posture`, async ({ app, page }) => {
    await page.setViewportSize({ width: 840, height: 700 });
    await app.openSample();
    await page.mouse.move(400, 300);
    await page.mouse.wheel(0, 1_500);
    await page.waitForTimeout(500);
    const topText = await page.evaluate(() => {
      const inputs = [...document.querySelectorAll('textarea')].filter(
        input => input.value.length > 20,
      );
      const getTop = input => input.getBoundingClientRect().top;
      return inputs
        .filter(input => getTop(input) > 60)
        .sort((first, second) => getTop(first) - getTop(second))[0].value;
    });

    for (const kind of [posture, 'flat']) {
      await page.evaluate(postureKind => fanoosDev.setPosture(postureKind), kind);
      await page.waitForTimeout(500);

      await expect(page.locator('textarea', { hasText: topText })).toBeInViewport();
    }
  });
}
