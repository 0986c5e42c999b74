import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { API_PORT, readMailedCode, readMailedLink } from './apiServer';
import type { AppDriver } from './app';
import { ROOT_DIRECTORY } from './previewServer';

export const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'apps/reader/public/mark.png');

/** The database outlives a run, so each test uses addresses of its own. */
function createEmail(name: string) {
  return `${name}-${randomUUID().slice(0, 6)}@example.com`;
}

/** Call it before the `app` fixture loads the page. */
export async function connectToServer(page: Page) {
  await page.addInitScript(port => {
    if (location.pathname === '/') history.replaceState(null, '', `?apiPort=${port}`);
  }, API_PORT);
}

export async function submitInvite(app: AppDriver, readerEmail: string) {
  await app.getControl('review:form.email', 'textbox').fill(readerEmail);
  await app.press('review:form.submit');
}

export async function submitSignInEmail(app: AppDriver, email: string) {
  await app.getControl('account:email.label', 'textbox').fill(email);
  await app.press('account:email.submit');
  const codeField = app.getControl('account:code.label', 'textbox');
  await codeField.waitFor();
  return codeField;
}

/** From the Review Manager: invites a new reader as a new writer, and returns the reader's address. */
export async function inviteThroughServer(app: AppDriver) {
  const writerEmail = createEmail('writer');
  const readerEmail = createEmail('reader');
  await submitInvite(app, readerEmail);
  const codeField = await submitSignInEmail(app, writerEmail);
  await codeField.fill(await readMailedCode(writerEmail));
  await app.page.getByText(app.t('review:send.done', { email: readerEmail })).waitFor();
  return readerEmail;
}

/** Drives the reader's pages in any language. */
export class ReaderDriver {
  constructor(
    readonly page: Page,
    readonly email: string,
  ) {}

  async openInvitation() {
    await this.page.goto(await readMailedLink(this.email));
  }

  async submitEmail() {
    await this.page.getByRole('textbox').fill(this.email);
    await this.page.keyboard.press('Enter');
    await this.page.locator('[autocomplete=one-time-code]').waitFor();
  }

  async submitMailedCode() {
    await this.submitCode(await readMailedCode(this.email));
    await this.page.getByRole('article').waitFor();
  }

  async submitCode(code: string) {
    await this.page.getByRole('textbox').fill(code);
  }

  async writeNote(lineNumber: number, body: string) {
    await this.page
      .locator('.line')
      .nth(lineNumber - 1)
      .click();
    await this.page.getByRole('textbox').fill(body);
  }

  async sendNote(lineNumber: number, body: string) {
    await this.writeNote(lineNumber, body);
    await this.page.keyboard.press('Control+Enter');
    await this.page.getByRole('note').getByText(body).waitFor();
  }
}
