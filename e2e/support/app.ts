import { test as base, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { resources } from '../../apps/mobile/src/i18n/resources';

/** Drives the browser preview in any interface language. Controls are named by their string key. */
export class AppDriver {
  readonly t: (key: string, options?: object) => string;

  constructor(
    readonly page: Page,
    readonly language: string,
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources,
      lng: language,
      defaultNS: 'common',
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  async start() {
    await this.page.goto('/');
    await this.getControl('library:search.open').waitFor();
  }

  getControl(key: string, role = 'button', options = {}) {
    return this.page.getByRole(role, { name: this.t(key, options), exact: true });
  }

  /** The editor's mounted inputs of one element type. */
  getInputs(type: string) {
    return this.getControl('editor:inputLabel', 'textbox', {
      type: this.t(`editor:elementTypes.${type}`),
    });
  }

  async press(key: string, role = 'button', options = {}) {
    await this.getControl(key, role, options).click();
  }

  /** Resolves to the title of the added script. */
  addSample(name = this.language): Promise<string> {
    return this.page.evaluate(sampleName => fanoosDev.addSample(sampleName), name);
  }

  async openScript(title: string) {
    await this.page.getByRole('button', { name: title, exact: true }).click();
    await this.getControl('editor:tools.title').waitFor();
  }

  async openSample(name = this.language) {
    await this.openScript(await this.addSample(name));
  }

  async openTool(key: string) {
    await this.press('editor:tools.title');
    await this.page.getByRole('dialog').locator(this.getControl(key)).click();
  }

  async importFile(name: string, content: string | Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press('library:import.openFile');
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  }

  async waitForToastToClose(key: string, options = {}) {
    await this.page.getByText(this.t(key, options)).waitFor({ state: 'hidden' });
  }

  async setStorageFault(fault: string) {
    await this.page.evaluate(name => (fanoosDev.services.storage.fault = name), fault);
  }
}

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, use) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    const app = new AppDriver(page, locale);
    await app.start();
    await use(app);
    base.expect(errors).toEqual([]);
  },
});
