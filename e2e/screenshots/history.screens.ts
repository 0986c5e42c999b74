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
  await checkpointRow.waitFor();
  await captureScreen('history-checkpoint-saved');
  await app.waitForToastToClose('history:checkpoints.created');
  await checkpointRow.click();
  await captureScreen('history-preview-unchanged');
  await app.press('history:restore.action');
  await captureScreen('history-restore');
  await app.press('history:restore.confirm');
  await app.getControl('editor:tools.title').waitFor();
  await app.waitForToastToClose('history:restore.done');

  const action = app.getInputs('action').nth(1);
  const [firstSentence] = (await action.inputValue()).split(/(?<=[.।]) /);
  await action.fill(firstSentence);
  await app.getInputs('dialogue').first().fill(rewrittenDialogue);
  await app.openTool('history:checkpoints.tool');
  await captureScreen('history-checkpoints');
  await app.press('library:rowMenu', 'button', { title: checkpointName });
  await captureScreen('history-checkpoint-menu');
  await app.setStorageFault('slow');
  await app.press('history:checkpoints.preview');
  await captureScreen('history-preview-loading');
  await app.setStorageFault('unavailable');
  await app.getControl('actions.retry').waitFor();
  await captureScreen('history-preview-failed');
  await app.setStorageFault('none');
  await page.evaluate(() => fanoosDev.store.dispatch(fanoosDev.thunks.saveNow()));
  await app.press('actions.retry');
  await captureScreen('history-preview-changes');
  await app.press('history:preview.script', 'tab');
  await captureScreen('history-preview-script');
});

test('a deleted scene in a checkpoint', async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('history:checkpoints.tool');
  await app.press('history:checkpoints.create');
  await app.press('actions.save');
  await page.getByText(app.t('history:checkpoints.created')).click();
  await app.press('actions.back');
  await app.press('scenes:title');
  await app.press('scenes:rowMenu', 'button', { number: 1 });
  await app.press('scenes:delete.action');
  await page.getByText(app.t('scenes:delete.done')).click();
  await app.press('actions.back');
  await app.openTool('history:checkpoints.tool');
  await app.press('history:checkpoints.defaultName', 'button', { number: 1 });
  await captureScreen('history-preview-deleted-scene');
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
