import { getButton, getInput, openSection, pressButton } from '../support/actions';

/** The height that an iPhone's keyboard takes from a 568-point screen. */
const KEYBOARD_HEIGHT = 260;

function openPicker(page, query = 'sample=blank') {
  return openSection(page, query, 'Parks');
}

async function searchParks(page, text, query) {
  await openPicker(page, query);
  await getInput(page, 'Search parks').fill(text);
}

async function sortByDistance(page, postalCode) {
  await pressButton(page, 'Sort by distance');
  await getInput(page, 'Postal code').fill(postalCode);
  await pressButton(page, 'Show nearest first');
}

async function openChoice(page, query, ordinal = '1st') {
  await openPicker(page, query);
  await pressButton(page, new RegExp(`^${ordinal} choice,`));
}

export const PARKS_STATES = {
  'parks-alphabetical': (page) => openPicker(page),
  async 'parks-nearest'(page) {
    await searchParks(page, 'river', 'sample=unsigned');
    await sortByDistance(page, 'm4k');
  },
  'parks-by-street': (page) => searchParks(page, 'logan'),
  async 'parks-keyboard'(page) {
    await searchParks(page, 'river', 'sample=unsigned');
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width, height: Math.min(height - KEYBOARD_HEIGHT, 508) });
  },
  async 'parks-suggestions'(page) {
    await searchParks(page, 'riverdale');
    await pressButton(page, /^Riverdale Park East,/);
    await pressButton(page, 'Set as 1st choice');
    await getButton(page, /from Riverdale Park East$/)
      .first()
      .waitFor();
  },
  'parks-no-match': (page) => searchParks(page, 'zzzz'),
  'parks-long-names': (page) => searchParks(page, 'santa chiara', 'sample=long-names'),
  'parks-unlisted': (page) => openPicker(page, 'sample=unlisted-park'),
  async 'parks-district-sheet'(page) {
    await openPicker(page);
    await pressButton(page, /^District:/);
  },
  async 'parks-malformed-code'(page) {
    await openPicker(page, 'sample=unsigned');
    await sortByDistance(page, '12345');
  },
  async 'parks-area-not-found'(page) {
    await openPicker(page);
    await sortByDistance(page, 'M1A');
  },
  async 'parks-offline-sheet'(page) {
    await openPicker(page, 'sample=blank&fault=offline');
    await pressButton(page, 'Sort by distance');
  },
  async 'parks-offline'(page) {
    await openPicker(page, 'sample=blank&fault=offline');
    await sortByDistance(page, 'M4K');
  },
  async 'park-detail'(page) {
    await searchParks(page, 'wexford hydro');
    await pressButton(page, /^Wexford Hydro,/);
  },
  async 'park-detail-refused'(page) {
    await openChoice(page, 'sample=unsigned');
    await pressButton(page, 'Set as 2nd choice');
  },
  'park-detail-long-name': (page) => openChoice(page, 'sample=long-names'),
  'park-detail-unlisted': (page) => openChoice(page, 'sample=unlisted-park'),
  'request-type': (page) => openSection(page, 'sample=unsigned', 'Type'),
  async 'request-type-cleared-park'(page) {
    await searchParks(page, 'wexford hydro', 'sample=unsigned');
    await pressButton(page, /^Wexford Hydro,/);
    await pressButton(page, 'Set as 1st choice');
    await getInput(page, 'Search parks').waitFor();
    await pressButton(page, 'Back');
    await pressButton(page, /^Type,/);
    await page.getByRole('radio', { name: /^Tree,/ }).click();
  },
};
