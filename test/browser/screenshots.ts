import { test } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { doubleTextSize } from './support/largeText';

const ANIMATION_WAIT_MS = 400;

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 22 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

async function captureScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
  for (const { viewport, insets } of PHONES) {
    const name = `${stateName}-${viewport.width}`;

    test(name, async ({ page, context }) => {
      await page.setViewportSize(viewport);
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openState(page);

      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await captureScreenshot(page, `${name}-${colorScheme}`);
      }
      await doubleTextSize(page);
      await captureScreenshot(page, `${name}-large-text`);
    });
  }
}
