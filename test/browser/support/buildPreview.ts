import { launchChromium } from '../../../dev/server/chromium';

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds on the first request; loading the app once keeps that out of each test's timeout. */
export default async function buildPreview(config) {
  const { baseURL, viewport } = config.projects[0].use;
  const browser = await launchChromium();
  const page = await browser.newPage({ baseURL, viewport });
  page.setDefaultTimeout(BUILD_TIMEOUT_MS);
  await page.goto('/');
  await page.getByRole('heading', { name: 'Requests', exact: true }).waitFor();
  await browser.close();
}
