import type { Locator, Page } from '@playwright/test';

/** A string must equal the whole accessible name; pass a RegExp to match a part of it. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getFirstCard(page: Page): Locator {
  return getButton(page, /of 8 done/).first();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

/** `section` is the title of a row on the Overview. */
export async function pressSection(page: Page, section: string): Promise<void> {
  await pressButton(page, new RegExp(`^${section},`));
}

/** Opens the first card of a scenario. `query` is the preview's, such as `sample=signed`. */
export async function openRequest(page: Page, query: string): Promise<void> {
  await page.goto(`/?${query}`);
  await getFirstCard(page).click();
}

export async function openSection(page: Page, query: string, section: string): Promise<void> {
  await openRequest(page, query);
  await pressSection(page, section);
}
