import { expect, test } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

import { EMPTY_DEDICATION } from '@/domain/drafts';
import { createRequestHtml } from '@/pdf/createRequestHtml';

import { BENCH_CONTENT, PLAQUE_CONTENT, TREE_CONTENT } from '../../dev/samples/contents';
import { createSignedRequest } from '../../dev/samples/signedRequest';
import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { printHtml } from '../../dev/server/chromium';
import parkData from '../../src/data/parks.json';
import {
  MARKUP_CONTENT,
  MARKUP_VALUES,
  MAX_LENGTH_CONTENT,
  MAX_LENGTH_VALUES,
} from '../support/pdfContents';
import { openSection, pressButton } from './support/actions';
import { readPdf } from './support/pdfText';

const MIN_MARGIN_POINTS = 36;
const MAX_ORDINARY_HEIGHT_FRACTION = 0.85;

/** Also leaves the file in the test's output directory, for inspection. */
async function printRequest(browser, content, dedicationChanges = {}) {
  const dedication = { ...content.dedication, ...dedicationChanges };
  const request = createSignedRequest({ ...content, dedication });
  const bytes = await printHtml(browser, createRequestHtml(request, { strokes: SAMPLE_STROKES }));
  await writeFile(test.info().outputPath('request.pdf'), bytes);
  return readPdf(bytes);
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

function findItemsInMargins({ pages }) {
  return pages.flatMap(({ items, width, height }) =>
    items.filter(
      ({ left, right, baseline }) =>
        Math.min(left, width - right, baseline, height - baseline) < MIN_MARGIN_POINTS,
    ),
  );
}

const ORDINARY_REQUESTS = [
  [BENCH_CONTENT, 'X Bench Bench plaque', 'Preferred spot, first choice Top of the hill'],
  [TREE_CONTENT, 'X Tree', 'Preferred species Sugar Maple'],
  [PLAQUE_CONTENT, 'X Bench plaque', 'Ada and Leo Sample Fifty years of walks by the lake'],
];

for (const [content, ...expectedTexts] of ORDINARY_REQUESTS) {
  test(`a ${content.type} request prints on one Letter page with room to spare`, async ({
    browser,
  }) => {
    const { pages, text } = await printRequest(browser, content);

    expect(pages).toMatchObject([{ width: 612, height: 792 }]);
    expect(pages[0].items.at(-1).baseline).toBeLessThan(792 * MAX_ORDINARY_HEIGHT_FRACTION);
    for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
    expect(text).toContain('Date signed January 10, 2027 Prepared with Heartwood, an independent');
  });
}

test('a tree with no wording and no second park says so', async ({ browser }) => {
  const { pageCount, text } = await printRequest(browser, TREE_CONTENT, EMPTY_DEDICATION);

  expect(pageCount).toBe(1);
  expect(text).toContain('Second choice None');
  expect(text).toContain('Plaque wording None');
});

test('every field at its limit prints whole and inside the margins', async ({ browser }) => {
  const pdf = await printRequest(browser, MAX_LENGTH_CONTENT);

  expect(pdf.pageCount).toBe(2);
  expect(pdf.pages[1].text).toContain('Date signed');
  for (const value of MAX_LENGTH_VALUES) expect(removeSpaces(pdf.text)).toContain(value);
  expect(findItemsInMargins(pdf)).toEqual([]);
});

test('an ordinary request with the longest notes stays on one page', async ({ browser }) => {
  const notes = 'She walked here every morning, whatever the season. '.repeat(10).slice(0, 500);

  const { pageCount } = await printRequest(browser, BENCH_CONTENT, { notes });

  expect(pageCount).toBe(1);
});

test('notes of 250 lines continue over pages and leave none blank', async ({ browser }) => {
  const pdf = await printRequest(browser, BENCH_CONTENT, { notes: '#\n'.repeat(250) });

  expect(pdf.text.match(/#/g)).toHaveLength(250);
  expect(pdf.pages.filter(({ text }) => text === '')).toEqual([]);
  expect(findItemsInMargins(pdf)).toEqual([]);
});

test('markup and quotes in every field print as text', async ({ browser }) => {
  const { pageCount, text, title } = await printRequest(browser, MARKUP_CONTENT);

  expect(pageCount).toBe(1);
  for (const value of MARKUP_VALUES) expect(removeSpaces(text)).toContain(value);
  expect(title).toBe(`Commemorative tree request for ${MARKUP_CONTENT.dedication.honoreeName}`);
});

test('a park name with an ampersand prints unchanged', async ({ browser }) => {
  const { id, name, address } = parkData.parks.find((park) => park.id === 'p-2057');
  const first = { parkId: id, parkName: name, parkAddress: address, preferredLocation: '' };

  const pdf = await printRequest(browser, {
    ...BENCH_CONTENT,
    parkChoices: { first, second: null },
  });

  expect(name).toContain('&');
  expect(pdf.pageCount).toBe(1);
  expect(pdf.text).toContain(`${name}, ${address}`);
});

test('a full line of Chinese prints on one line', async ({ browser }) => {
  const line = '永遠懷念我們的母親，'.repeat(3);

  const { pages } = await printRequest(browser, BENCH_CONTENT, { plaqueLines: [line, '陳美玲'] });

  const [{ items }] = pages;
  const { baseline } = items.find(({ text }) => text.startsWith('永'));
  const lineItems = items.filter((item) => item.baseline === baseline);
  expect(pages).toHaveLength(1);
  expect(
    lineItems
      .map(({ text }) => text)
      .join('')
      .normalize('NFKC'),
  ).toBe(line.normalize('NFKC'));
});

test('Tamil prints as selectable text', async ({ browser }) => {
  const plaqueLines = ['அன்பான அம்மா', 'என்றும் எங்கள் நினைவில்'];

  const { pageCount, text } = await printRequest(browser, BENCH_CONTENT, { plaqueLines });

  expect(pageCount).toBe(1);
  expect(removeSpaces(text)).toContain(removeSpaces(plaqueLines[0]));
});

test('a Persian line runs right to left, with its year at the left end', async ({ browser }) => {
  const plaqueLines = ['مادر 1938', 'به یاد مادر عزیزمان', 'Always with us'];

  const { pages } = await printRequest(browser, BENCH_CONTENT, { plaqueLines });

  const [{ items }] = pages;
  const year = items.find(({ text }) => text.includes('1938'));
  const wordItems = items.filter((item) => item !== year && item.baseline === year.baseline);
  const rightToLeftText = wordItems
    .sort((a, b) => b.left - a.left)
    .map(({ text }) => text)
    .join('');
  expect(pages).toHaveLength(1);
  expect(rightToLeftText.normalize('NFKC')).toBe('مادر');
  expect(year.left).toBeLessThan(wordItems.at(-1).left);
});

test('Share hands over the previewed PDF under a readable name', async ({ page }) => {
  await openSection(page, 'sample=signed', 'Export');
  await pressButton(page, 'Create PDF');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);

  const { title } = await readPdf(await readFile(await download.path()));
  expect(download.suggestedFilename()).toBe('Bench-request-Margaret-Reyes.pdf');
  expect(title).toBe('Commemorative bench request for Margaret Reyes');
});
