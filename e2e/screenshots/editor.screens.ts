import { LANGUAGE_ENDONYMS } from '@fanoos/screenplay';

import { test } from './capture';

test('new script', async ({ app, captureScreen }) => {
  await app.press('library:newScript');
  await app.getControl('library:titleField.label', 'textbox').fill(app.t('library:newScript'));
  await app.press('library:startWriting');
  await app.getInputs('heading').waitFor();
  await captureScreen('editor-empty');

  await app.press('editor:language.switch', 'button', {
    language: LANGUAGE_ENDONYMS[app.language],
  });
  await captureScreen('editor-language');
});

test('phone in landscape, above the keyboard', async ({ app, page, captureScreen }) => {
  const { width, height } = page.viewportSize();
  test.skip(width >= 600);
  await app.openSample();
  await page.setViewportSize({ width: height, height: width / 2 });
  await app.getInputs('action').first().click();
  await captureScreen('editor-landscape-writing');

  await app.press('actions.done');
  await app.openTool('editor:tools.find');
  await page.keyboard.type(app.t('editor:tools.find'));
  await captureScreen('editor-landscape-find');
});

test('reading and writing', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await captureScreen('editor-reading');
  await app.getInputs('dialogue').first().click();
  await page.keyboard.press('Control+End');
  await captureScreen('editor-writing');
  await page.keyboard.press('Enter');
  await captureScreen('editor-suggestions');
});

test('page break', async ({ app, page, captureScreen }) => {
  await app.openSample('en');
  await app.press('scenes:title');
  await page.getByRole('button', { name: 'INT. PASSENGER CABIN' }).first().click();
  await captureScreen('editor-page-break');
});

test('bilingual script', async ({ app, captureScreen }) => {
  await app.openSample('bilingual');
  await app.getInputs('character').first().click();
  await captureScreen('editor-bilingual');
});

test('editing tools', async ({ app, page, captureScreen }) => {
  await app.openSample();
  const name = await app.getInputs('character').first().inputValue();
  await app.press('editor:tools.title');
  await captureScreen('editor-tools');
  await app.press('editor:tools.find');
  await app.getControl('editor:tools.find', 'textbox').fill(name);
  await captureScreen('editor-find');
  await app.openTool('editor:tools.select');
  await page.getByRole('checkbox').nth(2).click();
  await page.getByRole('checkbox').nth(4).click();
  await captureScreen('editor-select');
  await app.openTool('editor:tools.format');
  await captureScreen('editor-format');
});

test('storage failures', async ({ app, page, captureScreen }) => {
  const title = await app.addSample();
  await app.setStorageFault('unavailable');
  await page.getByRole('button', { name: title, exact: true }).click();
  await captureScreen('editor-open-failed');
  await app.setStorageFault('slow');
  await app.press('actions.retry');
  await captureScreen('editor-loading');
  await app.setStorageFault('full');
  await app.getInputs('action').first().click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(' ');
  await page.getByText(app.t('storage.notSaved')).last().waitFor();
  await captureScreen('editor-not-saved');
});

test('damaged script', async ({ app, page, captureScreen }) => {
  const title = await app.addSample();
  await page.evaluate(async () => {
    const { storage } = fanoosDev.services;
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter(key => key.startsWith('chunk:script/')));
  });

  await app.openScript(title);
  await captureScreen('editor-recovered');
});

test('rendering error', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await page.evaluate(() => fanoosDev.store.dispatch({ type: 'openScript/analyzed', payload: {} }));
  await app.getControl('crash.action').waitFor();
  await captureScreen('editor-crashed');
});
