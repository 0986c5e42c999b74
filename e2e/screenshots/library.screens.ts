import { test } from './capture';

test('empty Library and New Script', async ({ app, captureScreen }) => {
  await captureScreen('library-empty');
  await app.press('library:newScript');
  await app.press('library:bilingual.title', 'switch');
  await app.press('library:startWriting');
  await captureScreen('library-new-script-untitled');
  await app.getControl('library:titleField.label', 'textbox').fill('Night Market');
  await captureScreen('library-new-script');
});

test('full Library', async ({ app, page, captureScreen }) => {
  for (const name of ['ru', 'hi', 'ar', 'en']) if (name !== app.language) await app.addSample(name);
  const title = await app.addSample();
  await app.openScript(title);
  await app.getInputs('dialogue').nth(1).click();
  await app.openTool('history:revisions.tool');
  await app.press('history:revisions.mark');
  await app.press('history:revisions.start');
  await app.press('actions.back');
  await app.press('actions.back');
  await captureScreen('library-full');
  await app.press('library:rowMenu', 'button', { title });
  await captureScreen('library-row-menu');
  await app.press('actions.rename');
  await captureScreen('library-rename');
  await app.press('actions.save');
  await app.press('library:rowMenu', 'button', { title });
  await app.press('actions.delete');
  await captureScreen('library-delete');
  await app.press('actions.cancel');
  await app.press('library:search.open');
  await page.keyboard.type('zebra');
  await captureScreen('library-search-empty');
});

test('loading and failed Library', async ({ app, page, captureScreen }) => {
  await app.setStorageFault('unavailable');
  await page.evaluate(() => fanoosDev.reloadLibrary());
  await captureScreen('library-failed');
  await app.setStorageFault('slow');
  await app.press('actions.retry');
  await captureScreen('library-loading');
});

test('Library with a long title and its notices', async ({ app, page, captureScreen }) => {
  const title = 'The Lighthouse Keeper’s Daughter and the Last Ferry Across the Estuary';
  await app.addSample();
  await page.evaluate(text => fanoosDev.addFountainScript(`Title: ${text}\n\nRain.`), title);
  await page.evaluate(async () => {
    const { files, storage, createId } = fanoosDev.services;
    await storage.multiRemove(await storage.getAllKeys());
    await files.writeText(`recovery/${createId()}.1.1.lantern`, '{');
    fanoosDev.reloadLibrary();
  });
  await app.getControl('actions.acknowledge').waitFor();
  await captureScreen('library-notices');
});

test('import', async ({ app, captureScreen }) => {
  await app.importFile('Draft.fdx', '<FinalDraft><Content>');
  await captureScreen('import-failed');
  await app.press('actions.close');
  await app.setStorageFault('slow');
  await app.importFile(
    'Draft.fountain',
    '# Act one\n\nINT. HALL - DAY #1#\n\nDust. /* cut */\n\nEXT. YARD - DAY #2#\n',
  );
  await captureScreen('import-progress');
  await app.setStorageFault('none');
  await app.getControl('library:import.openScript').waitFor();
  await captureScreen('import-report');
});
