import { expect, test } from '@playwright/test';

import { SHORT_STROKES } from '../support/strokes';
import { openSection, pressButton } from './support/actions';
import { analyzePng } from './support/pixels';
import { createPageMapper, drawSignature, getPad } from './support/signature';

/** Reads the PNG files that the preview's file storage keeps in IndexedDB. */
async function readStoredPngs(page) {
  const values = await page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('keyval-store'));
    return getResult(database.transaction('keyval').objectStore('keyval').getAll());
  });
  return values.map((base64) => Buffer.from(base64, 'base64'));
}

async function savePng(page, strokes) {
  await drawSignature(page, strokes);
  await pressButton(page, 'Save');
  await page.getByRole('img', { name: 'Your saved signature' }).waitFor();
  const pngs = await readStoredPngs(page);
  expect(pngs).toHaveLength(1);
  return analyzePng(pngs[0]);
}

/** Returns the box on the page around the pad's first stroke. */
function measureFirstStroke(page) {
  return getPad(page).locator('path').first().boundingBox();
}

test.use({ colorScheme: 'dark' });

test.beforeEach(({ page }) => openSection(page, 'sample=unsigned&persist', 'Signature'));

test('the PNG is dark on opaque white in dark mode', async ({ page }) => {
  const { colors } = await savePng(page);

  expect(colors.slice(0, 2).map(({ color }) => color)).toEqual(['#FFFFFFFF', '#14213DFF']);
  expect(colors.filter(({ color }) => !color.endsWith('FF'))).toEqual([]);
});

test('the PNG is cropped to the strokes', async ({ page }) => {
  const { width, height, strokeBounds } = await savePng(
    page,
    SHORT_STROKES.with(0, [{ x: 150, y: 120 }]),
  );

  const margins = [
    strokeBounds.left,
    strokeBounds.top,
    width - strokeBounds.right,
    height - strokeBounds.bottom,
  ];
  expect(Math.min(...margins)).toBeGreaterThan(0);
  expect(Math.max(...margins)).toBeLessThan(0.07 * height);
});

test('the PNG has nothing of the baseline or the name under the strokes', async ({ page }) => {
  const lineAboveBaseline = [
    { x: 20, y: 180 },
    { x: 40, y: 180 },
  ];
  const dotBelowName = [{ x: 580, y: 370 }];

  const { width, height, colors } = await savePng(page, [lineAboveBaseline, dotBelowName]);

  // The baseline alone would colour more pixels than the image is wide.
  expect(width * height - colors[0].count).toBeLessThan(width);
});

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the PNG has print resolution and is not stretched from fewer pixels', async ({ page }) => {
    const line = [
      { x: 50, y: 200 },
      { x: 550, y: 200 },
    ];

    const { width, height, colors } = await savePng(page, [line, [{ x: 50, y: 99 }]]);

    // A sharp horizontal line has one blended pixel above and one below in each column.
    const [background, stroke] = colors;
    const blendedCount = width * height - background.count - stroke.count;
    expect(width).toBeGreaterThan(1000);
    expect(blendedCount / width).toBeLessThan(2.3);
  });

  test('the pad and its buttons are in view without scrolling', async ({ page }) => {
    await expect(getPad(page)).toBeInViewport({ ratio: 1 });
    for (const name of ['Undo', 'Larger pad', 'Clear', 'Save']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
    }
  });

  test('a refusal does not move the pad', async ({ page }) => {
    await drawSignature(page, SHORT_STROKES.slice(1));
    const boxBefore = await getPad(page).boundingBox();

    await pressButton(page, 'Save');

    await expect(page.getByText(/Add a dot or a line/)).toBeInViewport({ ratio: 1 });
    expect(await getPad(page).boundingBox()).toEqual(boxBefore);
  });
});

for (const isLarger of [false, true]) {
  test(`a dot appears under the finger on the ${isLarger ? 'larger' : 'smaller'} pad`, async ({
    page,
  }) => {
    if (isLarger) await pressButton(page, 'Larger pad');
    await getPad(page).click({ trial: true });

    await page.touchscreen.tap(100, 300);

    const { x, y, width, height } = await measureFirstStroke(page);
    expect(x + width / 2).toBeCloseTo(100, 0);
    expect(y + height / 2).toBeCloseTo(300, 0);
  });
}

test('a rightward stroke from the left edge draws instead of going back', async ({ page }) => {
  const stroke = [2, 40, 200, 400, 590].map((x) => ({ x, y: 100 }));

  await drawSignature(page, [stroke]);

  expect((await measureFirstStroke(page)).width).toBeGreaterThan(350);
});

test('a second finger ends the stroke where the first finger was', async ({ page, context }) => {
  const toPagePosition = await createPageMapper(page);
  const session = await context.newCDPSession(page);
  const sendTouch = (type, ...positions) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: positions.map((position, id) => ({ ...toPagePosition(position), id })),
    });

  await sendTouch('touchStart', { x: 50, y: 50 });
  await sendTouch('touchMove', { x: 150, y: 50 });
  await sendTouch('touchStart', { x: 150, y: 50 }, { x: 500, y: 300 });
  await sendTouch('touchMove', { x: 160, y: 50 }, { x: 520, y: 320 });
  await sendTouch('touchEnd');

  await expect(getPad(page)).toHaveAccessibleName('Signature pad, 1 stroke');
  expect((await measureFirstStroke(page)).height).toBeLessThan(6);
});
