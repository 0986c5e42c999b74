import { test } from './capture';

test('settings and licences', async ({ app, page, captureScreen }) => {
  await app.press('settings:title');
  await captureScreen('settings');
  await app.press('settings:language.title');
  await captureScreen('settings-language');
  await app.press('settings:language.device', 'radio');
  await app.press('settings:licenses.title');
  await captureScreen('settings-licenses');
  await page.getByRole('button', { name: 'Courier Prime' }).click();
  await captureScreen('settings-license');
});
