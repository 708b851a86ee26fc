import {
  getButton,
  getFirstCard,
  getInput,
  openRequest,
  openSection,
  pressButton,
} from '../support/actions';
import { swipeCard } from '../support/swipe';

async function openList(page, query) {
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor();
}

async function openMenuItem(page, name) {
  await openRequest(page, 'sample=long-names');
  await pressButton(page, 'Request options');
  await pressButton(page, name);
}

async function openAbout(page) {
  await openList(page, 'sample=family');
  await pressButton(page, 'About Heartwood');
}

export const REQUESTS_STATES = {
  'requests-empty': (page) => openList(page, 'sample=empty'),
  'requests-list': (page) => openList(page, 'sample=family'),
  'requests-blank': (page) => openList(page, 'sample=blank'),
  'requests-outdated': (page) => openList(page, 'sample=outdated'),
  'requests-long-names': (page) => openList(page, 'sample=long-names'),
  'requests-unreadable': (page) => openList(page, 'sample=unreadable'),
  async 'requests-swiped'(page) {
    await openList(page, 'sample=family');
    await swipeCard(page, getFirstCard(page));
  },
  'launch-failure': (page) => openList(page, 'fault=database-failure'),
  'launch-storage-full': (page) => openList(page, 'fault=storage-full-at-launch'),
  'render-error': (page) => openSection(page, 'sample=blank&fault=render-error', 'Parks'),
  'launch-newer-database': (page) => openList(page, 'sample=empty&fault=newer-database'),
  async 'new-request'(page) {
    await openList(page, 'sample=empty');
    await pressButton(page, 'New request');
    await page.getByRole('radio', { name: /^Bench,/ }).click();
  },
  async 'new-request-no-type'(page) {
    await openList(page, 'sample=family');
    await pressButton(page, 'New request');
    await pressButton(page, 'Create request');
  },
  'overview-blank': (page) => openRequest(page, 'sample=blank'),
  'overview-ready': (page) => openRequest(page, 'sample=signed'),
  'overview-outdated': (page) => openRequest(page, 'sample=outdated'),
  'overview-long-names': (page) => openRequest(page, 'sample=long-names'),
  'overview-unlisted-park': (page) => openRequest(page, 'sample=unlisted-park'),
  async 'overview-not-saved'(page) {
    await openSection(page, 'sample=unsigned&fault=storage-full', 'Applicant');
    await getInput(page, 'City').fill('Ottawa');
    await pressButton(page, 'Back');
  },
  async 'overview-menu'(page) {
    await openRequest(page, 'sample=signed');
    await pressButton(page, 'Request options');
  },
  'overview-rename': (page) => openMenuItem(page, /^Rename/),
  'overview-delete': (page) => openMenuItem(page, 'Delete'),
  'checklist-outdated': (page) => openSection(page, 'sample=outdated', 'Checklist'),
  async 'checklist-ready'(page) {
    await openSection(page, 'sample=tree', 'Checklist');
    await page.getByRole('checkbox', { name: /^Reviewed/ }).click();
  },
  about: openAbout,
  async 'about-sources'(page) {
    await openAbout(page);
    await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  },
  async 'about-delete-all'(page) {
    await openAbout(page);
    await pressButton(page, 'Delete all data');
  },
};
