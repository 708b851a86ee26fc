import { getInput, openSection, pressButton } from '../support/actions';

function openApplicant(page, sample) {
  return openSection(page, `sample=${sample}`, 'Applicant');
}

function openWording(page, sample) {
  return openSection(page, `sample=${sample}`, 'Honoree and wording');
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

async function openPlaque(page, sample) {
  await openWording(page, sample);
  await scrollToText(page, 'Wording ideas');
}

export const FORMS_STATES = {
  'applicant-empty': (page) => openApplicant(page, 'second-request'),
  'applicant-long-names': (page) => openApplicant(page, 'long-names'),
  async 'applicant-errors'(page) {
    await openApplicant(page, 'blank');
    await getInput(page, 'Postal code').fill('12345');
    await pressButton(page, 'Save and continue');
  },
  async 'applicant-contact'(page) {
    await openApplicant(page, 'signed');
    await page.getByRole('radio', { name: 'By phone' }).click();
    await scrollToText(page, 'Not applicable');
  },
  async 'applicant-province'(page) {
    await openApplicant(page, 'signed');
    await pressButton(page, /^Province/);
  },
  'wording-empty': (page) => openWording(page, 'blank'),
  'wording-tree': (page) => openWording(page, 'tree'),
  'wording-filled': (page) => openPlaque(page, 'signed'),
  'wording-wide-letters': (page) => openPlaque(page, 'long-names'),
  'wording-too-long': (page) => openPlaque(page, 'outdated'),
  async 'wording-errors'(page) {
    await openWording(page, 'blank');
    await pressButton(page, 'Save and continue');
  },
  async 'wording-hints'(page) {
    await openWording(page, 'signed');
    await getInput(page, 'Line 2').fill('Margret Reyes 🌳');
    await getInput(page, 'Line 3').fill('2025 – 1938');
    await scrollToText(page, 'Wording ideas');
  },
  async 'wording-fitted'(page) {
    await openWording(page, 'blank');
    await getInput(page, 'Line 1').fill(
      'In memory of Margaret Reyes, who walked here every morning for forty years',
    );
    await pressButton(page, 'Fit to plaque');
    await scrollToText(page, 'Wording ideas');
  },
  async 'wording-ideas'(page) {
    await openWording(page, 'signed');
    await pressButton(page, 'Wording ideas');
  },
  async 'wording-replace'(page) {
    await openWording(page, 'signed');
    await pressButton(page, 'Wording ideas');
    await pressButton(page, /^Remembering/);
  },
  async 'wording-notes'(page) {
    await openWording(page, 'signed');
    await getInput(page, /^Notes/).fill('She liked to watch the sunset from the hill.');
  },
};
