import { expect, test } from '@playwright/test';

import { getButton, getInput, openSection, pressButton } from './support/actions';

test('a change that blocks export brings its task into view on return', async ({ page }) => {
  await openSection(page, 'sample=signed', 'Export');

  await pressButton(page, /^Change.*wording/i);
  await getInput(page, 'Line 4').fill('Always with us');
  await pressButton(page, 'Save and continue');

  await expect(getButton(page, /^Sign again/)).toBeInViewport();
});
