import { test } from './capture';
import { SAMPLE_CONTENT } from './sampleContent';

test('checkpoints', async ({ app, page, captureScreen }) => {
  const { checkpointName, rewrittenDialogue } = SAMPLE_CONTENT[app.language];
  const checkpointRow = page.getByRole('button', { name: checkpointName, exact: true });
  await app.openSample();
  await app.openTool('history:checkpoints.tool');
  await captureScreen('history-checkpoints-empty');
  await app.press('history:checkpoints.create');
  await captureScreen('history-checkpoint-name');
  await app.getControl('history:checkpoints.name', 'textbox').fill(checkpointName);
  await app.press('actions.save');
  await app.waitForToastToClose('history:checkpoints.created');
  await checkpointRow.click();
  await captureScreen('history-preview-unchanged');
  await app.press('history:restore.action');
  await captureScreen('history-restore');
  await app.press('history:restore.confirm');
  await app.waitForToastToClose('history:restore.done');

  const action = app.getInputs('action').nth(1);
  const [firstSentence] = (await action.inputValue()).split(/(?<=[.।]) /);
  await action.fill(firstSentence);
  await app.getInputs('dialogue').first().fill(rewrittenDialogue);
  await app.openTool('history:checkpoints.tool');
  await captureScreen('history-checkpoints');
  await app.setStorageFault('unavailable');
  await checkpointRow.click();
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
