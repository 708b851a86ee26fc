import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCREEN_STATES } from './states';

const MIN_TOUCH_SIZE = 48;

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page) {
  const controls = ['button', 'link', 'checkbox', 'radio', 'textbox']
    .map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ ariaLabel }) => ariaLabel),
    MIN_TOUCH_SIZE,
  );
}

test.use({ reducedMotion: 'reduce' });

for (const [stateName, openState] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} is accessible`, async ({ page }) => {
    await openState(page);

    await expect.poll(() => findViolations(page), { timeout: 8000 }).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });
}
