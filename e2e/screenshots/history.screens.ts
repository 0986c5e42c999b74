import { test } from './capture';

const FIRST_CHECKPOINT = ['history:checkpoints.defaultName', 'button', { number: 1 }] as const;

test('checkpoints', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('history:checkpoints.tool');
  await captureScreen('history-checkpoints-empty');
  await app.press('history:checkpoints.create');
  await captureScreen('history-checkpoint-name');
  await app.press('actions.save');
  await app.press(...FIRST_CHECKPOINT);
  await captureScreen('history-preview-unchanged');
  await app.press('history:restore.action');
  await captureScreen('history-restore');
  await app.press('history:restore.confirm');

  const action = app.getInputs('action').nth(1);
  const words = (await action.inputValue()).split(' ');
  await action.fill(words.toSpliced(2, 3, words[0]).join(' '));
  await app.getInputs('dialogue').first().click();
  await page.keyboard.press('Control+End');
  await page.keyboard.insertText(`\n${words.slice(-4).join(' ')}`);
  await app.openTool('history:checkpoints.tool');
  await captureScreen('history-checkpoints');
  await app.setStorageFault('unavailable');
  await app.press(...FIRST_CHECKPOINT);
  await captureScreen('history-preview-failed');
  await app.setStorageFault('none');
  await page.evaluate(() => fanoosDev.store.dispatch(fanoosDev.thunks.saveNow()));
  await app.press('actions.retry');
  await captureScreen('history-preview-changes');
  await app.press('history:preview.script', 'tab');
  await captureScreen('history-preview-script');
});

test('checkpoints that are slow or fail to load', async ({ app, captureScreen }) => {
  await app.openSample();
  await app.setStorageFault('slow');
  await app.openTool('history:checkpoints.tool');
  await captureScreen('history-checkpoints-loading');
  await app.setStorageFault('unavailable');
  await app.getControl('actions.retry').waitFor();
  await captureScreen('history-checkpoints-failed');
});

test('revisions', async ({ app, captureScreen }) => {
  await app.openSample();
  await app.openTool('history:revisions.tool');
  await captureScreen('history-revisions-empty');
  await app.press('history:revisions.mark');
  await app.press('history:revisions.start');
  await app.press('history:revisions.mark');
  await captureScreen('history-revision-mark');
  await app.press('history:revisions.start');
  await captureScreen('history-revisions');
});
