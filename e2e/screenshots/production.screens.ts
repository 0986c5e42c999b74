import { openDeskTab, openSampleShootDay } from '../support/desk';
import { test } from './capture';

const DAY_MS = 24 * 60 * 60 * 1000;

test.skip(({ viewport }) => viewport.width < 600, 'The desk is for tablets.');

function fillField(app, key, text) {
  return app.getControl(`production:${key}`, 'textbox').fill(text);
}

test('empty desk', async ({ app, page, captureScreen }) => {
  await app.openSample('bilingual');
  await captureScreen('production-editor');
  await app.press('production:open');
  await captureScreen('production-empty');
  await openDeskTab(app, 'breakdown');
  await captureScreen('production-empty-breakdown');
  await openDeskTab(app, 'notes');
  await captureScreen('production-notes');
  await app.press('production:log.title');
  await captureScreen('production-empty-log');
  await app.getControl('actions.back').last().click();
  await openDeskTab(app, 'shots');
  await app.press('production:shots.add');
  await captureScreen('production-lock-offer');
  await app.press('production:lock.decline');
  await fillField(app, 'shots.code', '');
  await captureScreen('production-shot-form');
  await fillField(app, 'shots.code', '1');
  await app.press('actions.done');
  await captureScreen('production-empty-takes');
  await page.setViewportSize({ width: 420, height: 820 });
  await captureScreen('production-narrow-window');
});

test('takes', async ({ app, captureScreen }) => {
  await openSampleShootDay(app);
  await app.press('production:shots.name', 'button', { code: '1A' });
  await fillField(app, 'columns.tcIn', '21130500');
  await fillField(app, 'columns.tcOut', '21125810');
  await captureScreen('production-takes');
  await app.press('production:takes.edit', 'button', { number: 2 });
  await captureScreen('production-take-edit');
  await app.press('production:takes.changeNumber');
  await fillField(app, 'takes.number', '3');
  await app.setStorageFault('full');
  await app.getControl('actions.retry').waitFor();
  await captureScreen('production-takes-errors');
});

test('lining and breakdown', async ({ app, page, captureScreen }) => {
  await openSampleShootDay(app);
  await captureScreen('production-shots');
  const overview = app.getControl('production:script.spreadLines');
  if (await overview.isVisible()) await overview.click();
  await app.press('production:lining.edit', 'button', { code: '1A' });
  await app.press('production:lining.tools.offCamera', 'checkbox');
  await captureScreen('production-lining');
  await app.press('production:modes.tag', 'radio');
  await page.getByRole('link').nth(6).click();
  await page.getByRole('link').nth(7).click();
  await openDeskTab(app, 'breakdown');
  await captureScreen('production-breakdown');
  await app.press('production:modes.line', 'radio');
  await app.press('production:breakdown.wholeScript', 'radio');
  await app.press('production:breakdown.add');
  await captureScreen('production-breakdown-script');
  await app.press('production:modes.read', 'radio');
  await app.press('sceneNumber', 'radio', { number: 2 });
  await openDeskTab(app, 'shots');
  await captureScreen('production-twelve-setups');
  await app.press('production:script.expand');
  await captureScreen('production-twelve-setups-wide');
  await app.press('production:script.collapse');
  await overview.click();
  await captureScreen('production-twelve-setups-spread');
  await app.press('production:findScene');
  await captureScreen('production-scene-picker');
});

test('script without scenes', async ({ app, page, captureScreen }) => {
  await app.openScript(await page.evaluate(() => fanoosDev.addFountainScript('FADE IN:')));
  await app.press('production:open');
  await captureScreen('production-no-scenes');
});

test('shoot day and log', async ({ app, page, captureScreen }) => {
  await openSampleShootDay(app);
  await app.press('production:log.title');
  await captureScreen('production-log');
  const summaryTab = app.getControl('production:log.summary', 'tab');
  if (await summaryTab.isVisible()) {
    await summaryTab.click();
    await captureScreen('production-log-summary');
  }
  await app.press('production:log.pickDate');
  await captureScreen('production-log-calendar');
  await page.getByRole('dialog').getByRole('radio', { checked: true }).click();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await app.getControl('actions.back').last().click();
  await captureScreen('production-day-confirmation');
  await app.press('production:day.chooseOther');
  await captureScreen('production-day');
  await app.press('production:day.date');
  await captureScreen('production-day-calendar');
});

test('book posture', async ({ app, page, captureScreen }) => {
  await openSampleShootDay(app);
  await app.press('production:shots.name', 'button', { code: '1A' });
  await page.setViewportSize({ width: 840, height: 700 });
  await page.waitForTimeout(100);
  await page.evaluate(() => fanoosDev.setPosture('book'));
  await captureScreen('production-book');
});
