import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/app';
import { dragFinger, getCenter, startTouchDrag } from './support/desk';
import { readPrintedPages } from './support/printView';

/** Enough to scroll. */
const SHORT_SCENE_BEAT_COUNT = 22;
/** More than the desk mounts at first. */
const LONG_SCENE_BEAT_COUNT = 64;

test.use({ viewport: { width: 1180, height: 820 }, hasTouch: true });

function getRowCenter(page, text) {
  return getCenter(page.getByRole('button', { name: text }));
}

/** Resolves to the text of the first and the last element of each coverage line. */
function readLineEnds(page) {
  return page.evaluate(() => {
    const { document, productionData } = fanoosDev.store.getState().openScript.bundle;
    const getText = id => document.elements.find(element => element.id === id).text;
    return productionData.coverageLines.map(({ elementIds }) =>
      [elementIds[0], elementIds.at(-1)].map(getText),
    );
  });
}

async function startLining(app, beatCount = SHORT_SCENE_BEAT_COUNT) {
  const beats = Array.from({ length: beatCount }, (_, index) => `Beat number ${index + 1}.`);
  const fountain = ['Title: Beats', 'INT. HALL - DAY #4#', ...beats].join('\n\n');
  await app.openScript(
    await app.page.evaluate(text => fanoosDev.addFountainScript(text), fountain),
  );
  await app.press('production:open');
  await app.press('production:modes.line', 'radio');
}

async function dragBetweenRows(page, startText, endText) {
  await dragFinger(page, await getRowCenter(page, startText), await getRowCenter(page, endText));
}

async function logTake(app, number, status) {
  await app.press(`production:statuses.${status}`, 'radio');
  await app.press('production:takes.save', 'button', { number });
}

test('a shoot day runs offline from the first line to the editor’s log', async ({ app, page }) => {
  await app.openSample();
  await page.evaluate(() => fanoosDev.services.connectivity.setValue('offline'));
  await app.press('production:open');

  await app.press('production:modes.line', 'radio');
  await dragBetweenRows(page, 'Rain needles the water', 'Then why is your engine');
  await app.press('scenes:lock.action');
  await expect(page.getByText('1 speech not on camera')).toBeVisible();

  await app.press('production:modes.tag', 'radio');
  await page.getByRole('link', { name: 'brass' }).click();
  await page.getByRole('link', { name: 'key' }).click();
  await app.press('production:categories.prop');
  await expect(page.getByRole('button', { name: 'Remove brass key' })).toBeVisible();

  await app.press('production:lining.openTakes', 'button', { code: '1' });
  await logTake(app, 1, 'falsestart');
  await page.getByRole('textbox', { name: 'Timecode in' }).pressSequentially('21060208');
  await page.keyboard.type('21071120');
  await logTake(app, 2, 'good');
  await app.press('production:takes.prefer', 'checkbox', { number: 2 });
  await page.waitForFunction(() => fanoosDev.store.getState().saveStatus === 'saved');

  await app.start();
  await app.openScript('The Last Ferry');
  await app.press('production:open');
  await app.press('production:log.title');
  await page.getByRole('textbox', { name: 'Notes to the editor' }).fill('Insert of the key owed.');
  await page.getByRole('button', { name: 'Daily Editor’s Log PDF' }).click();
  const [logPage] = await readPrintedPages(page, () =>
    app.press('pro:buy', 'button', { price: '$29.99' }),
  );
  expect(logPage).toMatch(/2 21:06:02:08 21:07:11:20 00:01:09:12 Good\s+Preferred/);
  expect(logPage).toContain('Insert of the key owed.');

  const downloadEvent = page.waitForEvent('download');
  await app.press('production:reports.ale');
  const ale = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(ale).toContain('1-2\tVA1A2\t21:06:02:08\t21:07:11:20');
});

test('a drag on the text draws without scrolling', async ({ app, page }) => {
  await startLining(app);
  const firstRowCenter = await getRowCenter(page, 'Beat number 1.');

  await dragBetweenRows(page, 'Beat number 9.', 'Beat number 3.');

  await expect.poll(() => readLineEnds(page)).toEqual([['Beat number 3.', 'Beat number 9.']]);
  expect((await getRowCenter(page, 'Beat number 1.')).y).toBe(firstRowCenter.y);
});

test('a drag in the margin scrolls without drawing', async ({ app, page }) => {
  await startLining(app);
  const { y } = await getRowCenter(page, 'Beat number 9.');
  const marginX = 640;

  await dragFinger(page, { x: marginX, y }, { x: marginX, y: y - 200 });

  await expect
    .poll(async () => (await getRowCenter(page, 'Beat number 9.')).y)
    .toBeLessThan(y - 100);
  expect(await readLineEnds(page)).toEqual([]);
});

test('a drag on the text scrolls it in Read mode', async ({ app, page }) => {
  await startLining(app);
  await app.press('production:modes.read', 'radio');
  const start = await getCenter(page.getByText('Beat number 9.').last());

  await dragFinger(page, start, { y: start.y - 200 });

  await expect(page.getByText('Beat number 1.').last()).not.toBeInViewport();
  expect(await readLineEnds(page)).toEqual([]);
});

test('a drag held at the edge scrolls to the end of a long scene', async ({ app, page }) => {
  await startLining(app, LONG_SCENE_BEAT_COUNT);
  const start = await getRowCenter(page, 'Beat number 2.');

  const liftFinger = await startTouchDrag(page, start, { y: 780 });
  await expect(page.getByRole('button', { name: 'Beat number 64.' })).toBeInViewport();
  await liftFinger();

  await expect.poll(() => readLineEnds(page)).toEqual([['Beat number 2.', 'Beat number 64.']]);
});

test('the label of a selected line drags its start', async ({ app, page }) => {
  await startLining(app);
  await dragBetweenRows(page, 'Beat number 3.', 'Beat number 9.');
  const label = app.getControl('production:lining.openTakes', 'button', { code: '4' });

  await dragFinger(page, await getCenter(label), await getRowCenter(page, 'Beat number 6.'));

  await expect.poll(() => readLineEnds(page)).toEqual([['Beat number 6.', 'Beat number 9.']]);
});

test('the knob of a selected line drags its end', async ({ app, page }) => {
  await startLining(app);
  await dragBetweenRows(page, 'Beat number 3.', 'Beat number 9.');
  const line = await app
    .getControl('production:lining.edit', 'button', { code: '4' })
    .boundingBox();
  const knobCenter = { x: line.x + line.width / 2, y: line.y + line.height };

  await dragFinger(page, knobCenter, await getRowCenter(page, 'Beat number 12.'));

  await expect.poll(() => readLineEnds(page)).toEqual([['Beat number 3.', 'Beat number 12.']]);
});

test('a mouse drag draws one line and leaves it selected', async ({ app, page }) => {
  await startLining(app);
  const start = await getRowCenter(page, 'Beat number 3.');
  const end = await getRowCenter(page, 'Beat number 9.');

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();

  await expect.poll(() => readLineEnds(page)).toEqual([['Beat number 3.', 'Beat number 9.']]);
  await expect(app.getControl('production:lining.delete')).toBeVisible();
});
