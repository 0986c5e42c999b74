import { expect } from '@playwright/test';

import { test as appTest } from './support/app';
import { connectToServer, inviteThroughServer, PHOTO_PATH, ReaderDriver } from './support/review';

/** `openReview(email)` verifies a reader in a browser context of their own. */
const test = appTest.extend<{ openReview: (email: string) => Promise<ReaderDriver> }>({
  openReview: async ({ browser }, use) => {
    const context = await browser.newContext();
    const policyViolations: string[] = [];
    context.on('console', message => {
      if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
    });
    await use(async email => {
      const reader = new ReaderDriver(await context.newPage(), email);
      await reader.openInvitation();
      await reader.submitEmail();
      await reader.submitMailedCode();
      return reader;
    });
    await context.close();
    expect(policyViolations).toEqual([]);
  },
});

async function inviteReader(app) {
  await app.openTool('review:tool');
  return inviteThroughServer(app);
}

test.beforeEach(({ page }) => connectToServer(page));
test.beforeEach(({ app }) => app.openSample());

test('a signed-out writer signs in, and the invite is then pending', async ({ app, page }) => {
  const readerEmail = await inviteReader(app);

  await expect(page.getByText(readerEmail, { exact: true })).toBeVisible();
  await expect(page.getByText('Pending')).toBeVisible();
});

test("a reader's note appears live as a pin on its line", async ({ app, page, openReview }) => {
  const reader = await openReview(await inviteReader(app));
  await app.press('actions.back');

  await reader.sendNote(3, 'Is she short of the fare?');

  const pin = page.getByRole('button', { name: '1 note' });
  const pinBox = await pin.boundingBox();
  const lineBox = await page.getByRole('textbox').nth(2).boundingBox();
  expect(Math.abs(pinBox.y - lineBox.y)).toBeLessThan(pinBox.height / 2);
  await pin.click();
  await expect(page.getByRole('dialog')).toContainText('Is she short of the fare?');
});

test('a long note leaves its line in view in landscape', async ({ app, page, openReview }) => {
  const reader = await openReview(await inviteReader(app));
  await app.press('actions.back');
  await page.setViewportSize({ width: 844, height: 390 });
  await reader.sendNote(2, 'Why at night? '.repeat(140));

  await page.getByRole('button', { name: '1 note' }).click();
  // A trial click waits until the sheet has stopped moving.
  await app.getControl('review:notes.resolve').click({ trial: true });

  const lineBox = await page.locator('textarea', { hasText: 'FERRY DOCK' }).boundingBox();
  const sheetBox = await page.getByRole('dialog').boundingBox();
  expect(lineBox.y + lineBox.height).toBeLessThan(sheetBox.y);
});

test('a closed review has ended when the reader reloads', async ({ app, page, openReview }) => {
  const reader = await openReview(await inviteReader(app));
  await app.press('actions.close');
  await app.press('review:close.confirm');
  await page.getByText('Closed', { exact: true }).waitFor();

  await reader.page.reload();

  await expect(reader.page.getByRole('heading')).toHaveText('This review has ended');
});

test('a note that fails to send survives a reload and then arrives', async ({
  app,
  page,
  openReview,
}) => {
  const reader = await openReview(await inviteReader(app));
  const sendButton = reader.page.getByRole('button', { name: 'Send note' });
  await reader.writeNote(3, 'Written in a tunnel.');
  await reader.page.context().setOffline(true);
  await sendButton.click();
  await reader.page.getByText('No connection').waitFor();
  await reader.page.context().setOffline(false);

  await reader.page.reload();
  await sendButton.click();

  await expect(page.getByText('1 note · ends in 30 days')).toBeVisible();
});

test("the reader's scene list jumps to a scene", async ({ app, openReview }) => {
  const { page } = await openReview(await inviteReader(app));

  await page.getByRole('button', { name: 'Scenes' }).click();
  await page.getByRole('listitem').last().getByRole('button').click();

  await expect(page.locator('.line-heading').last()).toBeFocused();
  await expect(page.locator('.line-heading').last()).toBeInViewport();
});

test('the reader sees a reference photo that the writer includes', async ({
  app,
  page,
  openReview,
}) => {
  await app.getInputs('heading').first().click();
  await app.openTool('scenes:panel.title');
  await app.press('scenes:photos.add');
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('scenes:photos.gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await app.getControl('scenes:photos.position', 'button', { number: 1, total: 1 }).waitFor();
  await app.press('actions.back');
  await app.openTool('review:tool');
  await app.press('review:form.includePhotos', 'switch');

  const reader = await openReview(await inviteThroughServer(app));

  const photo = reader.page.getByRole('img', { name: 'Reference photo 1' });
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('Line Polish rewrites a line without an account', async ({ app }) => {
  const line = app.getInputs('dialogue').first();
  await line.click();
  await line.fill('Well, I mean, it is only one way.');

  await app.openTool('polish:tool');
  await app.press('polish:apply');

  await expect(line).toHaveValue('It is one way.');
});
