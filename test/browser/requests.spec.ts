import { expect, test } from '@playwright/test';

import { getButton, getFirstCard, openSection, pressButton } from './support/actions';
import { swipeCard } from './support/swipe';

function getLeftEdges(page) {
  return getButton(page, /of 8 done/).evaluateAll((cards) => [
    ...new Set(cards.map((card) => card.getBoundingClientRect().left)),
  ]);
}

test('swiping a card and confirming deletes it', async ({ page }) => {
  await page.goto('/?sample=family');

  await swipeCard(page, getFirstCard(page));
  await page.getByText('Delete', { exact: true }).first().click();
  await pressButton(page, 'Delete');

  await expect(getButton(page, /of 8 done/)).toHaveCount(2);
  await expect(getButton(page, /^Margaret Reyes/)).toHaveCount(0);
});

test('a swiped row is closed when the list recycles it', async ({ page }) => {
  await page.goto('/?sample=many');
  await getFirstCard(page).waitFor({ timeout: 60_000 });
  await swipeCard(page, getFirstCard(page));
  await expect.poll(() => getLeftEdges(page)).toHaveLength(2);

  await page.mouse.wheel(0, 6000);

  await expect.poll(() => getLeftEdges(page)).toEqual([16]);
});

test('30 wide letters and 30 Chinese characters fit inside the plaque', async ({ page }) => {
  await openSection(page, 'sample=long-names', 'Honoree and wording');
  const plaque = page.getByRole('img', { name: /^Plaque preview/ });

  const countClippedLines = () =>
    plaque.evaluate((element) => {
      const lines = [...element.querySelectorAll('[dir="auto"]')];
      return lines.filter(
        (line) =>
          line.scrollWidth > line.clientWidth ||
          line.getBoundingClientRect().width > element.clientWidth,
      ).length;
    });

  await expect(plaque).toContainText('W'.repeat(30));
  await expect.poll(countClippedLines).toBe(0);
});

test('a desktop window shows the app in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.goto('/');

  await expect(page.frameLocator('iframe').getByText('No requests yet')).toBeVisible();
  expect(await page.locator('iframe').evaluate((frame) => frame.clientWidth)).toBe(390);
});
