import { test } from './capture';
import { SAMPLE_CONTENT } from './sampleContent';

async function setPosture(page, kind, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(100);
  await page.evaluate(postureKind => fanoosDev.setPosture(postureKind), kind);
}

test('postures', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await setPosture(page, 'tabletop', page.viewportSize());
  await captureScreen('foldable-tabletop');
  await app.press('foldable:keys.accents');
  await captureScreen('foldable-tabletop-accents');
  await app.press('foldable:keys.symbols');
  await captureScreen('foldable-tabletop-symbols');
  await setPosture(page, 'book', { width: 840, height: 700 });
  await app
    .getControl('scenes:panel.notes', 'textbox')
    .fill(SAMPLE_CONTENT[app.language].sceneNote);
  await captureScreen('foldable-book');
  await app.press('editor:tools.title');
  await captureScreen('foldable-book-tools');
  await app.press('export:title');
  await captureScreen('foldable-book-export');
  await setPosture(page, 'cover', { width: 340, height: 340 });
  await captureScreen('foldable-cover');
  await app.getControl('capture:field', 'textbox').fill(SAMPLE_CONTENT[app.language].captures[0]);
  await page.setViewportSize({ width: 340, height: 180 });
  await captureScreen('foldable-cover-above-keyboard');
  await page.setViewportSize({ width: 340, height: 340 });
  await app.setStorageFault('full');
  await app.press('actions.save');
  await captureScreen('foldable-cover-not-saved');
});
