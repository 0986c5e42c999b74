import { connectToServer, inviteThroughServer, ReaderDriver } from '../support/review';
import { test } from './capture';
import { SAMPLE_CONTENT } from './sampleContent';

function findLineNumber(page, elementType) {
  return page
    .locator('.line')
    .evaluateAll(
      (lines, type) => lines.findIndex(line => line.matches(`.line-${type}`)) + 1,
      elementType,
    );
}

test("the reader's pages", async ({ app, page, captureScreen }) => {
  await connectToServer(app);
  await app.openSample();
  await app.openTool('review:tool');
  const reader = new ReaderDriver(page, await inviteThroughServer(app));
  const [actionNote, dialogueNote] = SAMPLE_CONTENT[app.language].readerNotes;

  await reader.openInvitation();
  await captureScreen('reader-email');
  await reader.submitEmail();
  await reader.submitField('000000');
  await captureScreen('reader-code-wrong');
  await reader.submitMailedCode();
  await reader.sendNote((await findLineNumber(page, 'heading')) + 1, actionNote);
  await captureScreen('reader-script');
  await reader.writeNote(await findLineNumber(page, 'dialogue'), dialogueNote);
  await captureScreen('reader-note');
  await page.route('**/notes', route => route.abort());
  await page.keyboard.press('Control+Enter');
  await captureScreen('reader-note-failed');
  await page.getByRole('navigation').getByRole('button').click();
  await captureScreen('reader-scenes');

  const scriptResponses = {
    loading: () => undefined,
    failed: route => route.abort(),
    ended: route => route.fulfill({ status: 410, json: { code: 'review_ended', message: '' } }),
  };
  for (const [state, respond] of Object.entries(scriptResponses)) {
    await page.route('**/script', respond);
    await page.reload();
    await captureScreen(`reader-${state}`);
  }
});
