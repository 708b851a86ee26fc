import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, getFirstCard, getInput, pressButton, pressSection } from './support/actions';
import { readPdf } from './support/pdfText';
import { drawSignature } from './support/signature';

const PREFERRED_SPOT = 'Top of the hill';
const APPLICANT_INPUTS = {
  'First name': 'Inês',
  'Last name': 'O’Sample',
  Street: '48 Example Cres',
  'Unit (optional)': '1204',
  City: 'North York',
  'Postal code': 'm5v2t6',
  Phone: '+1 (416) 555-0142',
  'E-mail': 'ines+bench@example.com',
  'Relationship to honoree': 'Goddaughter',
};
const DEDICATION_INPUTS = {
  'Honoree’s name': 'Clara Martel',
  'Line 1': 'Clara O’Sample (née Martel)',
  'Line 2': '1931 – 2022',
  'Line 3': 'ANN & LEO <3',
  'Notes for City staff (optional)': 'Please call before noon.',
};

async function chooseParkBySearch(page, parkName, buttonName) {
  await getInput(page, 'Search parks').fill(parkName.toLowerCase());
  await getButton(page, new RegExp(`^${parkName},`))
    .first()
    .click();
  await pressButton(page, buttonName);
}

async function fillInputs(page, values) {
  for (const [label, value] of Object.entries(values)) await getInput(page, label).fill(value);
}

async function prepareBenchRequest(page) {
  await page.goto('/');
  await pressButton(page, 'New request');
  await page.getByRole('radio', { name: /^Bench,/ }).click();
  await pressButton(page, 'Create request');
  await pressButton(page, 'Continue: Parks');

  await chooseParkBySearch(page, 'Riverdale Park East', 'Set as 1st choice');
  await chooseParkBySearch(page, 'Withrow Park', 'Set as 2nd choice');
  await pressButton(page, /^1st choice,/);
  await getInput(page, /^Preferred spot/).fill(PREFERRED_SPOT);
  await pressButton(page, 'Back');
  await pressButton(page, 'Save and continue');

  await fillInputs(page, APPLICANT_INPUTS);
  await pressButton(page, 'Save and continue');

  await fillInputs(page, DEDICATION_INPUTS);
  await page.getByRole('radio', { name: 'In memory' }).click();
  await pressButton(page, 'Save and continue');

  await drawSignature(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Create PDF');
  await page.getByText(/Page 1 of 1/).waitFor();
}

async function readSharedPdf(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  return readPdf(await readFile(await download.path()));
}

test('every value entered in an empty app is in the PDF after a reload', async ({ page }) => {
  await prepareBenchRequest(page);

  await page.reload();
  await getFirstCard(page).click();
  await pressSection(page, 'Export');
  await pressButton(page, /^Your PDF/);
  const { text } = await readSharedPdf(page);

  const expectedValues = [
    'Riverdale Park East',
    'Withrow Park',
    PREFERRED_SPOT,
    'In memory',
    ...Object.values({ ...APPLICANT_INPUTS, 'Postal code': 'M5V 2T6', Phone: '416-555-0142' }),
    ...Object.values(DEDICATION_INPUTS),
  ];
  expect(expectedValues.filter((value) => !text.includes(value))).toEqual([]);
});

test('no request leaves the preview’s origin during the whole job', async ({
  page,
  context,
  baseURL,
}) => {
  const urls = [];
  context.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await prepareBenchRequest(page);
  await readSharedPdf(page);

  const hosts = new Set(urls.map((url) => new URL(url).host).filter(Boolean));
  expect([...hosts]).toEqual([new URL(baseURL).host]);
});
