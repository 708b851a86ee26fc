import { readFile } from 'node:fs/promises';

import { launchChromium } from '../dev/server/chromium';

const IMAGE_SIZE_PX = 1024;

/** Renders each `<symbol>` of assets/artwork.svg to assets/<symbol id>.png. */
async function buildIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  await page.setContent(`<body style="margin: 0">${await readFile('assets/artwork.svg', 'utf8')}`);

  const symbolIds = await page.$$eval('symbol', (symbols) => symbols.map(({ id }) => id));
  for (const symbolId of symbolIds) {
    await page.$eval('svg > use', (use, id) => use.setAttribute('href', `#${id}`), symbolId);
    await page.screenshot({ path: `assets/${symbolId}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
