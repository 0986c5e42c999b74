import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './app';

export async function openSampleShootDay(app: AppDriver, name = app.language) {
  await app.openScript(
    await app.page.evaluate(sample => fanoosDev.addSampleShootDay(sample), name),
  );
  await app.press('production:open');
}

/** A tab's name ends in a count. */
export async function openDeskTab(app: AppDriver, tab: string) {
  await app.page.getByRole('tab', { name: app.t(`production:tabs.${tab}`) }).click();
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down at `start` and moves it to `end`. Resolves to a function that lifts it. */
export async function startTouchDrag(page: Page, start, end) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const stepCount = 12;
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= stepCount; step += 1) {
    const y = start.y + ((end.y - start.y) * step) / stepCount;
    await sendTouch('touchMove', [{ x: start.x, y }]);
  }
  return () => sendTouch('touchEnd', []);
}

export async function dragFinger(page: Page, start, end) {
  const liftFinger = await startTouchDrag(page, start, end);
  await liftFinger();
}
