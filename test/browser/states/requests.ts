import { openRequest, pressButton } from '../support/actions';

async function openList(page, query) {
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor();
}

export const REQUESTS_STATES = {
  'requests-empty': (page) => openList(page, 'sample=empty'),
  'requests-list': (page) => openList(page, 'sample=family'),
  async 'new-request'(page) {
    await openList(page, 'sample=empty');
    await pressButton(page, 'New request');
    await page.getByRole('radio', { name: /^Bench,/ }).click();
  },
  'overview-outdated': (page) => openRequest(page, 'sample=outdated'),
  async 'overview-menu'(page) {
    await openRequest(page, 'sample=signed');
    await pressButton(page, 'Request options');
  },
};
