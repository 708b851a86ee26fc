import { test } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { enableLargeText } from './support/largeText';

const ANIMATION_WAIT_MS = 400;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 22 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

async function emulatePhone(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function captureScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    const name = `${stateName}-${phone.viewport.width}`;

    test(name, async ({ page }) => {
      await emulatePhone(page, phone);
      await openState(page);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await captureScreenshot(page, `${name}-${colorScheme}`);
      }
    });
  }

  test(`${stateName}-large-text`, async ({ page }) => {
    await emulatePhone(page, SMALL_PHONE);
    await enableLargeText(page);
    await openState(page);
    await captureScreenshot(page, `${stateName}-large-text`);
  });
}
