import { test } from './capture';
import { SAMPLE_CONTENT } from './sampleContent';

test('empty inbox and Quick Capture', async ({ app, captureScreen }) => {
  await app.press('capture:inbox.title', 'tab');
  await captureScreen('captures-empty');
  await app.press('capture:action');
  await captureScreen('captures-quick');
  await app
    .getControl('capture:field', 'textbox')
    .fill(`${app.t('settings:textSize.sampleAction')} `.repeat(140));
  await captureScreen('captures-too-long');
  await app.press('actions.close');
  await captureScreen('captures-unfinished');
});

test('captures in the editor and the inbox', async ({ app, page, captureScreen }) => {
  await app.openSample();
  const ideas = SAMPLE_CONTENT[app.language].captures;
  for (const idea of ideas) {
    await app.openTool('capture:inbox.title');
    if (idea === ideas[0]) await captureScreen('captures-sheet-empty');
    await app.press('capture:captureIdea');
    await app.getControl('capture:field', 'textbox').fill(idea);
    await app.press('actions.save');
  }
  await app.openTool('capture:inbox.title');
  await app.waitForToastToClose('capture:saved');
  await captureScreen('captures-sheet');
  await app.getControl('capture:attach', 'button', { number: 1 }).first().click();
  await app.openTool('scenes:panel.title');
  await app.waitForToastToClose('capture:attached', { number: 1 });
  await captureScreen('captures-attached');
  await app.press('actions.back');
  await app.press('actions.back');
  await page.getByRole('tab', { name: app.t('capture:inbox.title') }).click();
  await captureScreen('captures-inbox');
  await page.getByRole('button', { name: ideas[0] }).click();
  await captureScreen('captures-edit');
});
