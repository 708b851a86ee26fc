import { expect, test } from '@playwright/test';

import { getButton, getInput, openSection, pressButton } from './support/actions';

test.use({ viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' });

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

test('setting a choice keeps the scroll position of the list', async ({ page }) => {
  await openSection(page, 'sample=blank', 'Parks');
  await getButton(page, /^20 Castlefield Avenue Park,/).hover();
  await page.mouse.wheel(0, 1300);
  const row = getButton(page, /^Adams Park,.*Bench plaque$/);
  await row.hover();
  const initialTop = await getTop(row);

  await row.click();
  await pressButton(page, 'Set as 1st choice');

  await expect(row).toHaveAccessibleName(/your 1st choice/);
  await expect.poll(() => getTop(row)).toBeCloseTo(initialTop, -1);
});

test('the suggestions are in view after choosing from the top of a search', async ({ page }) => {
  await openSection(page, 'sample=blank', 'Parks');
  await getInput(page, 'Search parks').fill('riverdale');

  await pressButton(page, /^Riverdale Park East,/);
  await pressButton(page, 'Set as 1st choice');

  await expect(getButton(page, /from Riverdale Park East$/).first()).toBeInViewport();
});

test('a new query shows its results from the top', async ({ page }) => {
  await openSection(page, 'sample=blank', 'Parks');
  await getButton(page, /^20 Castlefield Avenue Park,/).hover();
  await page.mouse.wheel(0, 5000);

  await getInput(page, 'Search parks').fill('river');

  await expect(getButton(page, /^Riverdale Park East,/)).toBeInViewport();
});

test('a whole result is in view on a small phone with the keyboard open', async ({ page }) => {
  await openSection(page, 'sample=unsigned', 'Parks');
  await page.setViewportSize({ width: 320, height: 568 - 260 });

  await getInput(page, 'Search parks').fill('kew gardens');

  await expect(getButton(page, /^Kew Gardens,/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^2nd choice,/)).toBeInViewport({ ratio: 1 });
});
