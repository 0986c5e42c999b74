import { connectToServer, inviteThroughServer, ReaderDriver } from '../support/review';
import { test } from './capture';
import { SAMPLE_NOTES } from './sampleNotes';

test("the reader's pages", async ({ app, page, captureScreen }) => {
  await connectToServer(app);
  await app.openSample();
  await app.openTool('review:tool');
  const reader = new ReaderDriver(page, await inviteThroughServer(app));
  const [firstNote, secondNote] = SAMPLE_NOTES[app.language];

  await reader.openInvitation();
  await captureScreen('reader-email');
  await reader.submitEmail();
  await reader.submitField('000000');
  await captureScreen('reader-code-wrong');
  await reader.submitMailedCode();
  await reader.sendNote(3, firstNote);
  await captureScreen('reader-script');
  await reader.writeNote(5, secondNote);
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
