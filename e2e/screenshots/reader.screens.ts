import { connectToServer, inviteThroughServer, PHOTO_PATH, ReaderDriver } from '../support/review';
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

/** Replaces the draft with one that lacks the noted lines and has two photos, one of them missing. */
async function routeLaterDraft(page) {
  await page.route('**/script', async route => {
    const script = await (await route.fetch()).json();
    const { snapshot } = script;
    const [, scene] = snapshot.scenes;
    scene.photoIds = ['stored', 'missing'];
    snapshot.elements = snapshot.elements.slice(
      snapshot.elements.findIndex(({ id }) => id === scene.headingElementId),
    );
    await route.fulfill({ json: script });
  });
  await page.route('**/photos/stored', route => route.fulfill({ path: PHOTO_PATH }));
}

test.beforeEach(({ page }) => connectToServer(page));

test("the reader's pages", async ({ app, page, captureScreen }) => {
  await app.openSample();
  await app.openTool('review:tool');
  const reader = new ReaderDriver(page, await inviteThroughServer(app));
  const [actionNote, dialogueNote] = SAMPLE_CONTENT[app.language].readerNotes;

  await reader.openInvitation();
  await captureScreen('reader-email');
  await reader.submitEmail();
  await reader.submitCode('000000');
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

  await page.reload();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('reader-notes-failed');
  await page.unroute('**/notes');
  await routeLaterDraft(page);
  await page.reload();
  await page.getByRole('note').waitFor();
  await page.keyboard.press('Escape');
  await captureScreen('reader-detached');
  await page.getByRole('list').scrollIntoViewIfNeeded();
  await captureScreen('reader-photos');

  const scriptResponses = {
    loading: () => undefined,
    failed: route => route.abort(),
    'invalid-link': route => route.fulfill({ status: 404, json: { code: 'not_found' } }),
    ended: route => route.fulfill({ status: 410, json: { code: 'review_ended', message: '' } }),
  };
  for (const [state, respond] of Object.entries(scriptResponses)) {
    await page.route('**/script', respond);
    await page.reload();
    await captureScreen(`reader-${state}`);
  }
});
